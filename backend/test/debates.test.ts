import { describe, expect, test } from 'vitest';
import { startTestBackend } from './support/testBackend';

const { visitor, createReaders, createDebate, hideByReports, query } = await startTestBackend();

async function createThread(values = {}) {
  const [author, reader, other] = await createReaders(3);
  const debate = await createDebate(author, values);
  const path = `/debates/${debate.id}`;
  const addAnswer = (participant, fields = {}, headers = {}) =>
    participant.post(`${path}/answers`, { body: 'Hola', ...fields }, headers);
  return { author, reader, other, debate, path, addAnswer };
}

describe('answers', () => {
  test('one idempotency key makes one answer', async () => {
    const { reader, path, addAnswer } = await createThread();
    const answers = await Promise.all(
      [1, 2, 3].map(() => addAnswer(reader, {}, { 'idempotency-key': 'tap' })),
    );
    expect(new Set(answers.map(answer => answer.id)).size).toBe(1);
    expect((await visitor.get(path)).answerCount).toBe(1);
  });

  test('an edit is marked and keeps the fields that it omits', async () => {
    const { reader, addAnswer } = await createThread();
    const { id } = await addAnswer(reader, { spoiler: true });
    expect(await reader.patch(`/answers/${id}`, { body: 'Mejor así' })).toMatchObject({
      body: 'Mejor así',
      spoiler: true,
      editedAt: expect.any(String),
    });
  });

  test('deleting a debate deletes its answers', async () => {
    const { author, reader, path, addAnswer } = await createThread();
    const { id } = await addAnswer(reader);
    await author.delete(path);
    expect((await reader.request('GET', `/answers/${id}`)).status).toBe(404);
  });

  test("a hidden debate's answers are gone with it", async () => {
    const { reader, debate, path, addAnswer } = await createThread();
    const { id } = await addAnswer(reader);
    await hideByReports(debate);
    for (const resource of [`${path}/answers`, `/answers/${id}`])
      expect((await visitor.request('GET', resource)).status).toBe(404);
  });
});

describe('quotations', () => {
  test('a spoiler is quoted without its text', async () => {
    const { author, reader, addAnswer } = await createThread();
    const quoted = await addAnswer(reader, { body: 'Muere', spoiler: true });
    expect((await addAnswer(author, { replyToId: quoted.id })).replyTo).toEqual({
      authorId: reader.id,
      authorName: reader.displayName,
      excerpt: null,
    });
  });

  test.each([
    ['deleted', ({ reader }, quoted) => reader.delete(`/answers/${quoted.id}`)],
    ['hidden', (_, quoted) => hideByReports(quoted)],
    ['by a blocked reader', ({ other, reader }) => other.put(`/blocks/${reader.id}`)],
  ])('an answer that is %s is no longer quoted', async (_, removeQuoted) => {
    const thread = await createThread();
    const quoted = await thread.addAnswer(thread.reader);
    await thread.addAnswer(thread.author, { replyToId: quoted.id });
    await removeQuoted(thread, quoted);
    expect(await thread.other.getAll(`${thread.path}/answers`)).toMatchObject([
      { replyToId: quoted.id, replyTo: null },
    ]);
  });

  test('an answer of another debate cannot be quoted', async () => {
    const [first, second] = [await createThread(), await createThread()];
    const foreign = await first.addAnswer(first.reader);
    await expect(second.addAnswer(second.reader, { replyToId: foreign.id })).rejects.toThrow('400');
  });
});

describe('paging', async () => {
  const { reader, debate, path } = await createThread();
  const rows = await query(
    `insert into contents (kind, book_id, debate_id, user_id, body)
     select 'answer', $1, $2, $3, n::text from generate_series(1, 70) n returning id`,
    [debate.bookId, debate.id, reader.id],
  );
  const ids = rows.map(row => row.id);
  const listIds = page => page.items.map(answer => answer.id);

  test('runs oldest first, 30 at a time', async () => {
    expect((await visitor.getPages(`${path}/answers`)).map(listIds)).toEqual([
      ids.slice(0, 30),
      ids.slice(30, 60),
      ids.slice(60),
    ]);
  });

  test('runs backwards from any answer', async () => {
    const middle = await visitor.get(`${path}/answers?from=${ids[35]}`);
    const previous = await visitor.get(`${path}/answers?cursor=${middle.previousCursor}`);
    const first = await visitor.get(`${path}/answers?cursor=${previous.previousCursor}`);
    expect([first, previous, middle].flatMap(listIds)).toEqual(ids.slice(0, 65));
    expect(first.previousCursor).toBeNull();
  });

  test('can start at the last page', async () => {
    const page = await visitor.get(`${path}/answers?last=true`);
    expect([listIds(page), page.nextCursor]).toEqual([ids.slice(40), null]);
  });
});

describe('following', () => {
  test('the read marker decides the first unread answer and the unread count', async () => {
    const { author, reader, path, addAnswer } = await createThread();
    const answers = [await addAnswer(reader), await addAnswer(reader), await addAnswer(reader)];
    await author.put(`${path}/read-marker`, { answerId: answers[0].id });
    expect((await author.get(path)).firstUnreadAnswerId).toBe(answers[1].id);
    expect(await author.getAll('/debates/followed')).toMatchObject([{ unreadCount: 2 }]);
  });

  test('followed debates are ordered by last activity', async () => {
    const { author, reader, debate, addAnswer } = await createThread();
    const newer = await createDebate(author);
    await addAnswer(reader);
    expect((await author.getAll('/debates/followed')).map(({ id }) => id)).toEqual([
      debate.id,
      newer.id,
    ]);
  });
});

describe('notifications', () => {
  test('unread answers fold into one item that opens the first of them', async () => {
    const { author, reader, other, path, addAnswer } = await createThread();
    const first = await addAnswer(reader);
    await addAnswer(other);
    expect(await author.get('/notifications')).toMatchObject({
      unreadCount: 1,
      items: [
        {
          type: 'answer',
          count: 2,
          user: { id: other.id },
          refPath: `${path}?answerId=${first.id}`,
        },
      ],
    });
  });

  test('answering follows the debate, without notifying the answerer', async () => {
    const { reader, other, addAnswer } = await createThread();
    await addAnswer(reader);
    await addAnswer(other);
    expect(await reader.getAll('/notifications')).toMatchObject([{ count: 1 }]);
    expect(await other.getAll('/notifications')).toEqual([]);
  });

  test('a reply notifies its addressee once', async () => {
    const { author, reader, addAnswer } = await createThread();
    await addAnswer(reader, { replyToId: (await addAnswer(author)).id });
    expect(await author.getAll('/notifications')).toMatchObject([{ type: 'reply' }]);
  });

  test('a muted debate notifies nothing', async () => {
    const { author, reader, debate, addAnswer } = await createThread();
    await author.delete(`/follows/debate/${debate.id}`);
    await addAnswer(reader, { replyToId: (await addAnswer(author)).id });
    expect(await author.getAll('/notifications')).toEqual([]);
  });

  test.each([
    ['answer', {}, { spoiler: true }],
    ['debate', { spoiler: true }, {}],
  ])('a spoiler %s shows no text', async (_, debateFields, answerFields) => {
    const { author, reader, addAnswer } = await createThread(debateFields);
    await addAnswer(reader, { body: 'Estaba vivo', ...answerFields });
    const notifications = await author.getAll('/notifications');
    expect(notifications).toHaveLength(1);
    expect(JSON.stringify(notifications)).not.toMatch(/vivo|final/);
  });

  test('a deleted answer takes its notification with it', async () => {
    const { author, reader, addAnswer } = await createThread();
    await reader.delete(`/answers/${(await addAnswer(reader)).id}`);
    expect(await author.get('/notifications')).toMatchObject({ items: [], unreadCount: 0 });
  });

  test('reading the thread clears its notification', async () => {
    const { author, reader, path, addAnswer } = await createThread();
    await author.put(`${path}/read-marker`, { answerId: (await addAnswer(reader)).id });
    expect((await author.get('/notifications')).unreadCount).toBe(0);
  });

  test('an answer after "mark all read" starts a new item', async () => {
    const { author, reader, addAnswer } = await createThread();
    await addAnswer(reader);
    await author.post('/notifications/read');
    await addAnswer(reader);
    expect(await author.getAll('/notifications')).toMatchObject([
      { read: false, count: 1 },
      { read: true, count: 1 },
    ]);
  });
});
