import { describe, expect, test } from 'vitest';
import { startTestBackend, TODAY } from './support/testBackend';

const { visitor, createReader, createReaders, createBook, createBooks } = await startTestBackend();
const getLibrary = reader => reader.getAll(`/users/${reader.id}/library`);

async function createEntry(status) {
  const reader = await createReader();
  const book = await createBook();
  const entry = await reader.put(`/library/${book.id}`, { status, today: TODAY });
  return { reader, book, entry };
}

describe('entries', () => {
  test("a finish is dated with the device's day", async () => {
    const { reader, book } = await createEntry('reading');
    expect(
      await reader.put(`/library/${book.id}`, { status: 'read', today: '2026-06-30' }),
    ).toMatchObject({ startedAt: TODAY, finishedAt: '2026-06-30' });
  });

  test.each([
    ['a finish before the start', { today: TODAY, finishedAt: '2026-06-14' }],
    ['a date in the future everywhere', { today: '2999-01-01' }],
    ['a date that does not exist', { today: '2026-02-30' }],
  ])('%s is refused and changes nothing', async (_, dates) => {
    const { reader, book, entry } = await createEntry('reading');
    expect(
      (await reader.request('PUT', `/library/${book.id}`, { status: 'read', ...dates })).status,
    ).toBe(400);
    expect(await getLibrary(reader)).toEqual([entry]);
  });

  test('a re-read sent several times at once adds one reading', async () => {
    const { reader, book } = await createEntry('read');
    await Promise.all(
      [1, 2, 3].map(() =>
        reader.put(`/library/${book.id}`, { status: 'reading', reread: true, today: TODAY }),
      ),
    );
    expect((await getLibrary(reader))[0].readings).toHaveLength(2);
  });

  test('concurrent changes to different books are all kept', async () => {
    const reader = await createReader();
    const books = await createBooks(Array(20).fill({}));
    await Promise.all(
      books.map(book => reader.put(`/library/${book.id}`, { status: 'want', today: TODAY })),
    );
    expect(await getLibrary(reader)).toHaveLength(20);
  });

  test('removing a book keeps its rating and review', async () => {
    const { reader, book } = await createEntry('read');
    await reader.post(`/books/${book.id}/reviews`, { body: 'Muy bueno', stars: 4 });
    await reader.delete(`/library/${book.id}`);
    expect(await getLibrary(reader)).toEqual([]);
    expect(await visitor.getAll(`/books/${book.id}/reviews`)).toMatchObject([{ stars: 4 }]);
  });

  test('a snapshot undoes a removal', async () => {
    const { reader, book, entry } = await createEntry('read');
    await reader.delete(`/library/${book.id}`);
    expect(await reader.put(`/library/${book.id}/snapshot`, entry)).toEqual({
      ...entry,
      updatedAt: expect.any(String),
    });
  });

  test('an unknown book is 404', async () => {
    expect(
      (
        await (
          await createReader()
        ).request('PUT', '/library/999999', { status: 'want', today: TODAY })
      ).status,
    ).toBe(404);
  });
});

describe('a library that was already fetched', () => {
  test.each([
    [
      'a page',
      (reader, id) => reader.put(`/library/${id}/progress`, { currentPage: 96 }),
      { currentPage: 96 },
    ],
    [
      'a date',
      (reader, id) =>
        reader.put(`/library/${id}/readings/1`, { startedAt: '2026-01-02', today: TODAY }),
      { startedAt: '2026-01-02' },
    ],
    ['a rating', (reader, id) => reader.put(`/books/${id}/rating`, { stars: 3 }), { stars: 3 }],
    [
      "a review's stars",
      (reader, id) => reader.post(`/books/${id}/reviews`, { body: 'Sí', stars: 5 }),
      { stars: 5 },
    ],
    [
      "a moderator's edit",
      async (_, id) =>
        (await createReader({ isModerator: true })).patch(`/moderation/books/${id}`, {
          title: 'Corregido',
        }),
      { book: { title: 'Corregido' } },
    ],
  ])('shows %s at once', async (_, write, expected) => {
    const { reader, book } = await createEntry('reading');
    await getLibrary(reader);
    await write(reader, book.id);
    expect(await getLibrary(reader)).toMatchObject([expected]);
  });
});

describe('ratings', () => {
  test('50 readers rating and re-rating at once leave exact totals', async () => {
    const readers = await createReaders(50);
    const { id } = await createBook();
    await Promise.all(
      readers.map((reader, index) => reader.put(`/books/${id}/rating`, { stars: (index % 5) + 1 })),
    );
    expect(await visitor.get(`/books/${id}`)).toMatchObject({
      ratingSum: 150,
      ratingCount: 50,
      ratingHist: [10, 10, 10, 10, 10],
    });
    await Promise.all(
      readers.map((reader, index) => reader.put(`/books/${id}/rating`, { stars: (index % 2) + 4 })),
    );
    expect(await visitor.get(`/books/${id}`)).toMatchObject({
      ratingSum: 225,
      ratingCount: 50,
      ratingHist: [0, 0, 0, 25, 25],
    });
  });

  test("a review's stars replace the rating", async () => {
    const { reader, book } = await createEntry('read');
    await reader.put(`/books/${book.id}/rating`, { stars: 2 });
    await reader.post(`/books/${book.id}/reviews`, { body: 'Mejoró', stars: 5 });
    expect(await visitor.get(`/books/${book.id}`)).toMatchObject({ ratingSum: 5, ratingCount: 1 });
  });

  test('a rating can be removed', async () => {
    const { reader, book } = await createEntry('read');
    await reader.put(`/books/${book.id}/rating`, { stars: 2 });
    expect(await reader.delete(`/books/${book.id}/rating`)).toMatchObject({
      ratingCount: 0,
      ratingHist: [0, 0, 0, 0, 0],
    });
  });
});

describe('a private library', async () => {
  const { reader, book } = await createEntry('reading');
  await reader.put(`/books/${book.id}/rating`, { stars: 4 });
  await reader.put(`/follows/book/${book.id}`);
  await visitor.get(`/users/${reader.id}/library`);
  await reader.patch('/account', { libraryPublic: false });
  const moderator = await createReader({ isModerator: true });

  test.each(['library', 'followed-books'])(
    'refuses /%s to visitors and moderators',
    async resource => {
      for (const caller of [visitor, moderator]) {
        expect(await caller.request('GET', `/users/${reader.id}/${resource}`)).toMatchObject({
          status: 403,
          body: { code: 'library_private' },
        });
      }
    },
  );

  test('leaves titles and counts out of the profile', async () => {
    const profile = await visitor.get(`/users/${reader.id}`);
    expect(profile.library).toBeNull();
    expect(JSON.stringify(profile)).not.toContain(book.title);
  });

  test('counts its ratings without a name', async () => {
    expect((await visitor.get(`/books/${book.id}`)).ratingCount).toBe(1);
    expect(await moderator.getAll(`/books/${book.id}/ratings`)).toEqual([]);
  });

  test('stays visible to its owner', async () => {
    expect((await reader.get(`/users/${reader.id}`)).library).toMatchObject({
      counts: { reading: 1 },
      readingNow: [{ id: book.id }],
    });
  });
});
