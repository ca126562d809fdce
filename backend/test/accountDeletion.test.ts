import { readdir } from 'node:fs/promises';
import { sampleLookup } from '@solapa/dev/backend/sampleLookup';
import { expect, test } from 'vitest';
import { createClip } from '../../test/support/videoClips';
import { connectSocket } from './support/sockets';
import { createForm, PASSWORD, startTestBackend, TODAY } from './support/testBackend';

const backend = await startTestBackend();
const { visitor, createReader, createReaders, createBook, createDebate, query } = backend;
const deleteAccount = reader => reader.delete('/account', { password: PASSWORD });

async function listTablesMatching(pattern) {
  const tables = await query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  const matches = [];
  for (const { name } of tables) {
    if ((await query(`select from ${name} t where t::text ~ $1`, [pattern])).length > 0)
      matches.push(name);
  }
  return matches;
}

async function useEveryFeature(reader, other, text) {
  const debate = await createDebate(other);
  const bookPath = `/books/${debate.bookId}`;
  await reader.put('/account/avatar', createForm(await sampleLookup.fetchCover(1)));
  await reader.put(`/library/${debate.bookId}`, { status: 'read', today: TODAY });
  await reader.put('/library/goals', { year: 2026, bookCount: 10 });
  await reader.post(
    '/library/import',
    createForm(`Title,Author,Exclusive Shelf\n${text},Nadie,read`),
  );
  await reader.post(`${bookPath}/reviews`, { body: text, stars: 4 });
  await reader.post(`${bookPath}/posts`, { body: text });
  await reader.post('/media', createForm(createClip(), { bookId: debate.bookId, caption: text }));
  await reader.post('/suggestions', { title: text, authors: ['Nadie'] });
  await reader.post('/reports', { contentType: 'debate', contentId: debate.id, reason: text });
  await reader.put(`/follows/user/${other.id}`);
  await reader.put(`/follows/book/${debate.bookId}`);
  await reader.put(`/blocks/${(await createReader()).id}`);
  await other.put(`/follows/user/${reader.id}`);
  await visitor.post('/auth/reset', { email: reader.email });

  const answer = await reader.post(`/debates/${debate.id}/answers`, { body: text });
  await other.post(`/debates/${debate.id}/answers`, { body: 'De acuerdo', replyToId: answer.id });
  await other.post('/reports', { contentType: 'answer', contentId: answer.id, reason: 'Spam' });
  const ownDebate = await createDebate(reader, { detail: text });
  for (const author of [reader, other, reader])
    await author.post(`/debates/${ownDebate.id}/answers`, { body: 'Sí' });
  await (await connectSocket(backend.url, reader.token)).join(debate.id);
}

test('no table and no media file keeps a trace of the reader', async () => {
  const other = await createReader();
  await query("select setval('users_id_seq', 987654320)");
  const reader = await createReader({ username: 'huella' });
  await useEveryFeature(reader, other, 'Texto de huella');
  const pattern = `${reader.id}|huella`;
  expect((await listTablesMatching(pattern)).length).toBeGreaterThanOrEqual(16);

  await deleteAccount(reader);

  await expect.poll(() => listTablesMatching(pattern)).toEqual([]);
  await expect.poll(() => readdir(backend.environment.variables.MEDIA_DIR)).toEqual([]);
});

test('a wrong password deletes nothing and keeps the session', async () => {
  const reader = await createReader();
  expect(await reader.request('DELETE', '/account', { password: 'incorrecta' })).toMatchObject({
    status: 403,
    body: { code: 'wrong_password' },
  });
  expect((await reader.get('/account')).id).toBe(reader.id);
});

test("averages lose the reader's rating", async () => {
  const [first, second] = await createReaders(2);
  const book = await createBook();
  await first.put(`/books/${book.id}/rating`, { stars: 5 });
  await second.put(`/books/${book.id}/rating`, { stars: 2 });
  await deleteAccount(first);
  expect(await visitor.get(`/books/${book.id}`)).toMatchObject({
    ratingSum: 2,
    ratingCount: 1,
    ratingHist: [0, 1, 0, 0, 0],
  });
});

test("answer counts lose the reader's answers", async () => {
  const [author, reader] = await createReaders(2);
  const debate = await createDebate(author);
  for (const participant of [reader, author, reader])
    await participant.post(`/debates/${debate.id}/answers`, { body: 'Hola' });
  await deleteAccount(reader);
  expect((await visitor.get(`/debates/${debate.id}`)).answerCount).toBe(1);
});

test("the reader's sockets close", async () => {
  const reader = await createReader();
  const { socket } = await connectSocket(backend.url, reader.token);
  await deleteAccount(reader);
  await expect.poll(() => socket.connected).toBe(false);
});
