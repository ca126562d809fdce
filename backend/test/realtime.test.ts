import { describe, expect, test } from 'vitest';
import { connectSocket } from './support/sockets';
import { startTestBackend } from './support/testBackend';

const { url, createReader, createReaders, createDebate, hideByReports } = await startTestBackend();

async function joinNewDebate() {
  const [author, reader, other] = await createReaders(3);
  const debate = await createDebate(author);
  const client = await connectSocket(url, reader.token);
  await client.join(debate.id);
  const addAnswer = (participant, fields = {}) =>
    participant.post(`/debates/${debate.id}/answers`, { body: 'Hola', ...fields });
  const pollEvents = name => expect.poll(() => client.getEvents(name));
  return { author, reader, other, debate, client, addAnswer, pollEvents };
}

describe('a joined reader receives', () => {
  test('a new answer and the count', async () => {
    const { author, debate, addAnswer, pollEvents } = await joinNewDebate();
    const answer = await addAnswer(author, { body: '📚'.repeat(2000) });
    await pollEvents('answer:new').toEqual([answer]);
    await pollEvents('debate:count').toEqual([{ debateId: debate.id, answerCount: 1 }]);
  });

  test('an edit', async () => {
    const { author, addAnswer, pollEvents } = await joinNewDebate();
    const edited = await author.patch(`/answers/${(await addAnswer(author)).id}`, {
      body: 'Editada',
    });
    await pollEvents('answer:updated').toEqual([edited]);
  });

  test.each([
    ['deletion', (author, answer) => author.delete(`/answers/${answer.id}`)],
    ['hiding', (_, answer) => hideByReports(answer)],
  ])('a %s as a removal, with the new count', async (_, removeAnswer) => {
    const { author, debate, client, addAnswer, pollEvents } = await joinNewDebate();
    const answer = await addAnswer(author);
    await addAnswer(author);
    await pollEvents('answer:new').toHaveLength(2);
    await removeAnswer(author, answer);
    await pollEvents('answer:removed').toEqual([{ id: answer.id, debateId: debate.id }]);
    await expect.poll(() => client.getEvents('debate:count').at(-1).answerCount).toBe(1);
  });

  test("the debate's deletion", async () => {
    const { author, debate, pollEvents } = await joinNewDebate();
    await author.delete(`/debates/${debate.id}`);
    await pollEvents('debate:removed').toEqual([{ debateId: debate.id }]);
  });

  test('the number of distinct readers present', async () => {
    const { reader, other, debate, client } = await joinNewDebate();
    for (const { token } of [reader, other])
      await (await connectSocket(url, token)).join(debate.id);
    await expect.poll(() => client.getEvents('debate:presence').at(-1)?.readerCount).toBe(2);
  });

  test('their notifications', async () => {
    const { reader, other, pollEvents } = await joinNewDebate();
    await other.put(`/follows/user/${reader.id}`);
    await pollEvents('notification:new').toMatchObject([
      { type: 'follow', refPath: `/readers/${other.id}` },
    ]);
  });

  test("neither a blocked reader's answer nor a quotation of it", async () => {
    const { author, reader, other, addAnswer, pollEvents } = await joinNewDebate();
    await other.put(`/blocks/${reader.id}`);
    const reply = await addAnswer(author, { replyToId: (await addAnswer(other)).id });
    await pollEvents('answer:new').toEqual([{ ...reply, replyTo: null }]);
  });

  test("a removal when the debate's author blocks them", async () => {
    const { author, reader, debate, pollEvents } = await joinNewDebate();
    await author.put(`/blocks/${reader.id}`);
    await pollEvents('debate:removed').toEqual([{ debateId: debate.id }]);
  });
});

describe('guards', () => {
  test.each([[undefined], ['wrong'], [{}]])('token %j cannot connect', async token => {
    await expect(connectSocket(url, token)).rejects.toMatchObject({
      data: { code: 'unauthenticated' },
    });
  });

  test("signing out closes that session's socket", async () => {
    const { reader, client } = await joinNewDebate();
    await reader.post('/auth/logout');
    await expect.poll(() => client.socket.connected).toBe(false);
  });

  test('a hidden debate cannot be joined', async () => {
    const { author, client } = await joinNewDebate();
    const hidden = await createDebate(author);
    await hideByReports(hidden);
    expect(await client.join(hidden.id)).toMatchObject({ ok: false, error: { code: 'not_found' } });
  });

  test('a socket joins at most 10 debates', async () => {
    const author = await createReader();
    const client = await connectSocket(url, author.token);
    const results = [];
    for (let count = 0; count < 11; count++)
      results.push((await client.join((await createDebate(author)).id)).ok);
    expect(results).toEqual([...Array(10).fill(true), false]);
  });

  test('joins are limited to 60 a minute', async () => {
    const { debate, client } = await joinNewDebate();
    const results = await Promise.all(Array.from({ length: 60 }, () => client.join(debate.id)));
    expect(results.filter(result => !result.ok)).toMatchObject([
      { error: { code: 'rate_limited' } },
    ]);
  });
});
