import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { queryServer } from '@solapa/dev/backend/databases';
import { expect, test } from 'vitest';
import { sendUntilAcknowledged } from '../../test/support/apiClient';
import { createClip } from '../../test/support/videoClips';
import { startDeployment } from './support/serverProcess';
import { connectSocket } from './support/sockets';
import { createForm, TODAY } from './support/testBackend';

const ROUNDS_PER_READER = 5;

const cutConnections = ({ databaseName }) =>
  queryServer('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1', [
    databaseName,
  ]);

const RECOUNT_MISMATCHES = `
  select id from books b where (rating_sum, rating_count, rating_hist) <> (
    select coalesce(sum(stars), 0)::int, count(*)::int, array(
      select (select count(*)::int from ratings where book_id = b.id and stars = n)
      from generate_series(1, 5) n)
    from ratings where book_id = b.id)
  union all
  select id from contents d
  where answer_count <> (select count(*) from contents where debate_id = d.id and hidden_by is null)`;

test('under load, through a kill and cut connections, every acknowledged write is stored once', async () => {
  const { environment, server, createReaders, createBooks, createDebate, query } =
    await startDeployment();
  const readers = await createReaders(30);
  const books = await createBooks(Array(ROUNDS_PER_READER).fill({}));
  const debate = await createDebate(readers[0]);
  const contentIds = [];

  const load = Promise.all(
    readers.map(async (reader, index) => {
      for (const book of books) {
        await sendUntilAcknowledged(reader, 'PUT', `/library/${book.id}`, {
          status: 'read',
          today: TODAY,
        });
        await sendUntilAcknowledged(reader, 'PUT', `/books/${book.id}/rating`, {
          stars: (index % 5) + 1,
        });
        for (const resource of [`/debates/${debate.id}/answers`, `/books/${book.id}/posts`]) {
          const content = await sendUntilAcknowledged(
            reader,
            'POST',
            resource,
            { body: 'Hola' },
            { 'idempotency-key': randomUUID() },
          );
          contentIds.push(content.id);
        }
      }
    }),
  );
  const waitForMoreWrites = () =>
    expect.poll(() => contentIds.length, { interval: 5 }).toBeGreaterThan(contentIds.length + 15);

  await waitForMoreWrites();
  await cutConnections(environment);
  await waitForMoreWrites();
  await server.stop('SIGKILL');
  await server.restart();
  await waitForMoreWrites();
  await cutConnections(environment);
  await load;

  const expectedCount = readers.length * books.length;
  expect(
    (await query("select id from contents where kind <> 'debate'")).map(row => row.id).sort(),
  ).toEqual(contentIds.sort());
  expect(await query('select from ratings')).toHaveLength(expectedCount);
  expect(
    await query('select from library_entries where jsonb_array_length(readings) = 1'),
  ).toHaveLength(expectedCount);
  expect(await query("select from activities where type <> 'debate'")).toHaveLength(
    expectedCount * 4,
  );
  expect(await query(RECOUNT_MISMATCHES)).toEqual([]);
});

test('jobs run again after the database connections are cut', async () => {
  const { environment, createReader, createBook } = await startDeployment();
  const [reader, book] = [await createReader(), await createBook()];
  await cutConnections(environment);
  const { id } = await sendUntilAcknowledged(
    reader,
    'POST',
    '/media',
    createForm(createClip(), { bookId: book.id }),
  );
  await expect.poll(async () => (await reader.get(`/videos/${id}`)).state).toBe('ready');
});

test('sockets are made to reconnect after events could have been missed', async () => {
  const { environment, server, createReader } = await startDeployment();
  const { socket } = await connectSocket(server.url, (await createReader()).token);
  const disconnectReason = new Promise(resolve => socket.once('disconnect', resolve));
  await cutConnections(environment);
  expect(await disconnectReason).toBe('transport close');
});

test('a video whose server is killed while processing ends ready, with no stray file', async () => {
  const { environment, server, createReader, createBook, query } = await startDeployment();
  const reader = await createReader();
  const video = await reader.post(
    '/media',
    createForm(createClip({ seconds: 30, size: '1280x720' }), { bookId: (await createBook()).id }),
  );
  const listFiles = () => readdir(path.join(environment.variables.MEDIA_DIR, video.mediaId));
  await expect.poll(listFiles, { interval: 5 }).toHaveLength(2);
  await server.stop('SIGKILL');
  expect(await query('select video_state from contents')).toEqual([{ video_state: 'processing' }]);

  await server.restart();

  await expect.poll(async () => (await reader.get(`/videos/${video.id}`)).state).toBe('ready');
  await expect.poll(listFiles).toEqual(['poster.jpg', 'video.mp4']);
});
