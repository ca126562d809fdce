import { execFileSync } from 'node:child_process';
import { cp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { sampleLookup } from '@solapa/dev/backend/sampleLookup';
import { describe, expect, onTestFinished, test } from 'vitest';
import { spawnEntry, startDeployment, startServerProcess } from './support/serverProcess';
import { connectSocket } from './support/sockets';
import { createClient, createEnvironment, createForm, TODAY } from './support/testBackend';

async function createEmptyEnvironment() {
  const { variables, remove } = await createEnvironment('template0');
  onTestFinished(remove);
  return variables;
}

describe('the server', () => {
  test.each([
    ['a missing setting', { SMTP_URL: '' }, 'SMTP_URL is not set'],
    [
      'an unreachable database',
      { DATABASE_URL: 'postgres://solapa:secret@127.0.0.1:1/solapa' },
      'Cannot connect to PostgreSQL at 127.0.0.1:1/solapa',
    ],
    ['no ffmpeg', { PATH: '/nonexistent' }, 'ffmpeg and ffprobe must be on PATH'],
  ])('refuses to start with %s, in one line', async (_, overrides, expected) => {
    const { code, output } = await spawnEntry('server', {
      ...(await createEmptyEnvironment()),
      ...overrides,
    }).exit;
    expect(code).toBe(1);
    expect(output.trim().split('\n')).toEqual([expect.stringContaining(expected)]);
  });

  test('migrates once when several processes start together', async () => {
    const variables = await createEmptyEnvironment();
    const servers = await Promise.all([1, 2, 3].map(() => startServerProcess(variables)));
    for (const { url } of servers)
      expect(await createClient(url).getAll('/tags')).toHaveLength(109);
  });

  test('exits cleanly on SIGTERM with a socket open, having logged only JSON', async () => {
    const { server, createReader } = await startDeployment();
    await connectSocket(server.url, (await createReader()).token);
    const { code, output } = await server.stop('SIGTERM');
    expect(code).toBe(0);
    expect(
      output
        .trim()
        .split('\n')
        .map(line => JSON.parse(line).level),
    ).not.toContain(50);
  });

  test('counts the 30 writes a minute across processes', async () => {
    const { environment, createReader } = await startDeployment();
    const reader = await createReader();
    const clients = [
      reader,
      createClient((await startServerProcess(environment.variables)).url, reader.token),
    ];
    const responses = await Promise.all(
      Array.from({ length: 32 }, (_, index) =>
        clients[index % 2].request('PATCH', '/account', { bio: 'Leo' }),
      ),
    );
    const refused = responses.filter(response => response.status === 429);
    expect(refused).toHaveLength(2);
    expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(0);
  });

  test('works from a restored backup', async () => {
    const { environment, createReader, createBook } = await startDeployment();
    const reader = await createReader();
    const book = await createBook({ title: 'Respaldo' });
    await reader.put(`/library/${book.id}`, { status: 'read', today: TODAY });
    const { avatarUrl } = await reader.put(
      '/account/avatar',
      createForm(await sampleLookup.fetchCover(1)),
    );

    const target = await createEmptyEnvironment();
    const dump = execFileSync('pg_dump', ['--format=custom', environment.variables.DATABASE_URL]);
    execFileSync('pg_restore', ['--no-owner', '--dbname', target.DATABASE_URL], { input: dump });
    await cp(environment.variables.MEDIA_DIR, target.MEDIA_DIR, { recursive: true });

    const restored = createClient((await startServerProcess(target)).url, reader.token);
    await restored.put(`/books/${book.id}/rating`, { stars: 5 });
    expect(await restored.getAll(`/users/${reader.id}/library`)).toMatchObject([
      { finishedAt: TODAY, stars: 5 },
    ]);
    expect(await restored.getAll('/books?q=respaldo')).toMatchObject([{ ratingCount: 1 }]);
    expect((await restored.request('GET', avatarUrl)).status).toBe(200);
  });
});

describe('the operator CLI', () => {
  test('make-moderator appoints a reader', async () => {
    const { environment, createReader } = await startDeployment();
    const reader = await createReader({ username: 'ana' });
    await spawnEntry('admin', environment.variables, ['make-moderator', 'Ana']).exit;
    expect((await reader.get('/account')).isModerator).toBe(true);
  });

  test('import-books shelves the books that imports were waiting for', async () => {
    const { environment, createReader } = await startDeployment();
    const reader = await createReader();
    await reader.post(
      '/library/import',
      createForm('Title,Author,Exclusive Shelf\nNada,Carmen Laforet,to-read'),
    );
    const filePath = path.join(environment.variables.MEDIA_DIR, 'books.csv');
    await writeFile(filePath, 'title,authors\nNada,Carmen Laforet');

    await spawnEntry('admin', environment.variables, ['import-books', filePath]).exit;

    expect(await reader.getAll(`/users/${reader.id}/library`)).toMatchObject([
      { book: { title: 'Nada' } },
    ]);
  });
});
