import { expect, test } from 'vitest';
import { startTestBackend, TODAY } from './support/testBackend';

const { visitor, createReader, createReaders, createBook, query } = await startTestBackend();

async function createFollowedReader() {
  const [actor, follower] = await createReaders(2);
  await follower.put(`/follows/user/${actor.id}`);
  return { actor, follower, book: await createBook() };
}

test('65 activities with one timestamp page as 30, 30 and 5 while a newer one arrives', async () => {
  const { actor, follower, book } = await createFollowedReader();
  await query(
    `insert into activities (actor_id, book_id, type, status, created_at)
     select $1, $2, 'status', 'want', '2026-01-01' from generate_series(1, 65)`,
    [actor.id, book.id],
  );
  const first = await follower.get('/feed');
  await actor.post(`/books/${book.id}/posts`, { body: 'Nuevo' });
  const second = await follower.get(`/feed?cursor=${first.nextCursor}`);
  const pages = [first, second, await follower.get(`/feed?cursor=${second.nextCursor}`)];

  expect(pages.map(page => page.items.length)).toEqual([30, 30, 5]);
  expect(new Set(pages.flatMap(page => page.items.map(item => item.id))).size).toBe(65);
});

test('an activity says when it comes from a followed book', async () => {
  const { actor, follower, book } = await createFollowedReader();
  await follower.put(`/follows/book/${book.id}`);
  for (const author of [actor, await createReader()])
    await author.post(`/books/${book.id}/posts`, { body: 'Hola' });
  expect((await follower.getAll('/feed')).map(item => item.source)).toEqual(['book', 'user']);
});

test('going private hides past status changes', async () => {
  const { actor, follower, book } = await createFollowedReader();
  await follower.put(`/follows/book/${book.id}`);
  for (const status of ['want', 'reading', 'read'])
    await actor.put(`/library/${book.id}`, { status, today: TODAY });
  expect(await follower.getAll('/feed')).toHaveLength(3);
  await actor.patch('/account', { libraryPublic: false });
  expect(await follower.getAll('/feed')).toEqual([]);
});

test("an answer's activity does not quote a spoiler question", async () => {
  const { actor, follower, book } = await createFollowedReader();
  const debate = await (
    await createReader()
  ).post(`/books/${book.id}/debates`, { question: '¿Por qué muere Ana?', spoiler: true });
  await actor.post(`/debates/${debate.id}/answers`, { body: 'No sé' });
  expect(await follower.getAll('/feed')).toMatchObject([
    { type: 'answer', debate: { question: null } },
  ]);
});

test('a block ends follows in both directions', async () => {
  const { actor, follower } = await createFollowedReader();
  await actor.put(`/follows/user/${follower.id}`);
  await actor.put(`/blocks/${follower.id}`);
  expect(await visitor.get(`/users/${actor.id}`)).toMatchObject({
    followerCount: 0,
    followingCount: 0,
  });
});

test('a reader is found by the start of any of their names, without their e-mail', async () => {
  const reader = await createReader({ username: 'tinta_azul' });
  await reader.patch('/account', { displayName: 'Inés Vidal' });
  for (const text of ['INES vid', 'azul', '@tinta_azul']) {
    expect(await visitor.getAll(`/users?q=${text}`)).toEqual([
      { id: reader.id, username: 'tinta_azul', displayName: 'Inés Vidal', avatarUrl: null },
    ]);
  }
});
