import { describe, expect, test, vi } from 'vitest';
import { removeExpiredData } from '../src/jobs/cleanup';
import { startTestBackend } from './support/testBackend';

const backend = await startTestBackend();
const { visitor, createReader, createReaders, createBook, hideByReports, query } = backend;
const createModerator = () => createReader({ isModerator: true });

describe('suggestions', () => {
  const suggestBook = (reader, title, fields = {}) =>
    reader.post('/suggestions', { title, authors: ['Eva Sol'], ...fields });
  const decide = async (suggestion, action, body) =>
    (await createModerator()).request(
      'POST',
      `/moderation/suggestions/${suggestion.id}/${action}`,
      body,
    );
  const approve = suggestion => decide(suggestion, 'approve', { genres: ['terror'] });

  test('an approved look-up becomes a searchable book with a cover that we serve', async () => {
    const reader = await createReader();
    const found = await reader.get('/books/lookup?isbn=978-987-00-0001-3');
    await approve(await reader.post('/suggestions', { ...found, isbn13: '9789870000013' }));
    const [book] = await visitor.getAll('/books?q=faro polillas');
    expect(book).toMatchObject({ isbn13: '9789870000013', year: 2021, genres: ['terror'] });
    expect((await visitor.request('GET', book.coverUrl)).headers.get('content-type')).toBe(
      'image/jpeg',
    );
  });

  test('a failing look-up is told apart from a miss', async () => {
    const reader = await createReader();
    vi.spyOn(backend.context.bookLookup, 'findByIsbn').mockRejectedValueOnce(new Error('Timeout'));
    expect((await reader.request('GET', '/books/lookup?isbn=9781783303502')).body.code).toBe(
      'lookup_unavailable',
    );
    expect((await reader.request('GET', '/books/lookup?isbn=9781783303502')).body.code).toBe(
      'not_found',
    );
  });

  test('a known ISBN in any spelling is refused with its book', async () => {
    const book = await createBook({ isbns: ['9788420437484', '9788420414706'] });
    const response = await (
      await createReader()
    ).request('POST', '/suggestions', { title: 'Otro', authors: ['Eva'], isbn13: '84-204-1470-0' });
    expect(response).toMatchObject({ status: 409, body: { code: 'book_exists', bookId: book.id } });
  });

  test('at most 10 are pending, even when sent at once', async () => {
    const reader = await createReader();
    await Promise.allSettled(
      Array.from({ length: 14 }, (_, index) => suggestBook(reader, `Sugerido ${index}`)),
    );
    expect(await reader.getAll('/suggestions')).toHaveLength(10);
  });

  test('two with one ISBN, both approved, make one book', async () => {
    const readers = await createReaders(2);
    const suggestions = await Promise.all(
      readers.map((reader, index) =>
        suggestBook(reader, `Doble ${index}`, { isbn13: '080442957X' }),
      ),
    );
    const results = (await Promise.all(suggestions.map(approve))).map(response => response.body);
    expect(results.map(result => result.state).sort()).toEqual(['approved', 'merged']);
    expect(results[0].bookId).toBe(results[1].bookId);
  });

  test('two moderators acting at once give one result', async () => {
    const reader = await createReader();
    const suggestion = await suggestBook(reader, 'Disputado');
    const responses = await Promise.all([
      approve(suggestion),
      decide(suggestion, 'reject', { reason: 'No' }),
    ]);
    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
    expect(await reader.getAll('/notifications')).toHaveLength(1);
  });

  test('a rejection notifies with its reason', async () => {
    const reader = await createReader();
    await decide(await suggestBook(reader, 'Revista'), 'reject', { reason: 'No es un libro' });
    expect(await reader.getAll('/notifications')).toMatchObject([
      { type: 'suggestion', excerpt: 'No es un libro' },
    ]);
  });

  test.each([[[]], [['fae']]])('approving with genres %j is refused', async genres => {
    expect(
      (await decide(await suggestBook(await createReader(), 'Sin género'), 'approve', { genres }))
        .status,
    ).toBe(400);
  });
});

describe('reports', () => {
  async function createPost() {
    const author = await createReader();
    const post = await author.post(`/books/${(await createBook()).id}/posts`, {
      body: 'Texto original',
    });
    const reportAs = reader =>
      reader.post('/reports', { contentType: 'post', contentId: post.id, reason: 'Spam' });
    return {
      author,
      post,
      reportAs,
      listAs: caller => caller.getAll(`/books/${post.bookId}/posts`),
    };
  }

  test('three reporters hide an item from everyone but its author', async () => {
    const { author, post, listAs } = await createPost();
    await hideByReports(post);
    expect(await listAs(visitor)).toEqual([]);
    expect(await listAs(author)).toMatchObject([{ hidden: true }]);
    expect((await visitor.get(`/books/${post.bookId}`)).contentCounts.post).toBe(0);
  });

  test('one reader reporting three times hides nothing', async () => {
    const { reportAs, listAs } = await createPost();
    await Promise.all(
      Array(3)
        .fill(await createReader())
        .map(reportAs),
    );
    expect(await listAs(visitor)).toHaveLength(1);
  });

  test('after a dismissal, the same readers cannot hide it again', async () => {
    const { reportAs, listAs } = await createPost();
    const reporters = await createReaders(3);
    const [report] = await Promise.all(reporters.map(reportAs));
    await (await createModerator()).post(`/moderation/reports/${report.id}/dismiss`);
    await Promise.all(reporters.map(reportAs));
    expect(await listAs(visitor)).toHaveLength(1);
  });

  test('a moderator hides an item on one report', async () => {
    const { reportAs, listAs } = await createPost();
    await (
      await createModerator()
    ).post(`/moderation/reports/${(await reportAs(await createReader())).id}/hide`);
    expect(await listAs(visitor)).toEqual([]);
  });

  test('opposite decisions at once give one result', async () => {
    const { id } = await (await createPost()).reportAs(await createReader());
    const moderator = await createModerator();
    const responses = await Promise.all(
      ['hide', 'dismiss'].map(decision =>
        moderator.request('POST', `/moderation/reports/${id}/${decision}`),
      ),
    );
    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });

  test('a report keeps the text as it was reported', async () => {
    const { author, post, reportAs } = await createPost();
    await reportAs(await createReader());
    await author.patch(`/posts/${post.id}`, { body: 'Texto inocente' });
    expect((await (await createModerator()).getAll('/moderation/reports'))[0]).toMatchObject({
      reportedText: 'Texto original',
      content: { body: 'Texto inocente' },
    });
  });
});

describe('tags', () => {
  test('a deleted tag leaves books, filters and favourites', async () => {
    const moderator = await createModerator();
    const tag = await moderator.post('/moderation/tags', {
      kind: 'trope',
      name: 'Piratas del río',
      group: 'Ambiente',
      description: 'Hay piratas.',
    });
    const book = await createBook({ tropes: [tag.id, 'fae'] });
    await moderator.patch('/account', { favoriteTropes: [tag.id] });

    await moderator.delete('/moderation/tags/piratas-del-rio');

    expect((await visitor.get(`/books/${book.id}`)).tropes).toEqual(['fae']);
    expect(await visitor.getAll(`/books?tropes=${tag.id}`)).toEqual([]);
    expect((await moderator.get('/account')).favoriteTropes).toEqual([]);
  });
});

describe('usage', () => {
  test('moderators see the searches that most often find nothing', async () => {
    const searches = ['Raro', 'Muy  Buscado', 'muy buscado', 'ana@example.test'].map(term => ({
      term,
      hasResults: false,
    }));
    await visitor.post('/usage', {
      searches: [...searches, { term: 'rayuela', hasResults: true }],
      screens: ['Discover'],
    });
    expect(await (await createModerator()).getAll('/moderation/empty-searches')).toEqual([
      { term: 'muy buscado', searchCount: 2 },
      { term: 'raro', searchCount: 1 },
    ]);
  });

  test('a crash report is stored without identity', async () => {
    await (
      await createReader()
    ).post('/usage/crashes', { message: 'Bad value ana@example.test', platform: 'ios' });
    expect(await query('select * from crash_reports')).toEqual([
      { day: expect.any(String), message: 'Bad value [email]', stack: null, platform: 'ios' },
    ]);
  });

  test('counts are deleted after 90 days', async () => {
    await query(
      "insert into usage_counts values (current_date - 90, 'screen', 'Expired', 1), (current_date - 89, 'screen', 'Kept', 1)",
    );
    await removeExpiredData(backend.context);
    expect(await query('select name from usage_counts where day < current_date - 1')).toEqual([
      { name: 'Kept' },
    ]);
  });
});
