// The app's socket and thread synchronization against two real backend processes.
import { randomUUID } from 'node:crypto';
import { QueryClient } from '@tanstack/react-query';
import { expect, onTestFinished, test } from 'vitest';
import { createApi } from '../../app/src/services/api/api';
import { createSocketConnection } from '../../app/src/services/realtime/socketConnection';
import { listAnswers } from '../../app/src/services/realtime/threadPages';
import { createThreadSync } from '../../app/src/services/realtime/threadSync';
import { startDeployment, startServerProcess } from '../../backend/test/support/serverProcess';
import { createClient, sendUntilAcknowledged } from '../support/apiClient';

const ANSWERS_PER_READER = 6;

function openThread(apiUrl, { token }, debateId) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });
  const realtime = createSocketConnection(apiUrl, token);
  const sync = createThreadSync(
    { api: createApi({ apiUrl }, { token }), queryClient },
    debateId,
    null,
  );
  const stopSync = sync.start(realtime);
  onTestFinished(() => {
    stopSync();
    realtime.close();
  });
  return {
    client: createClient(apiUrl, token),
    getStatus: () => sync.store.getState().status,
    getAnswers: () =>
      listAnswers(queryClient.getQueryData(sync.options.queryKey)).map(({ id, body }) => ({
        id,
        body,
      })),
  };
}

test("20 readers on two processes end with the database's thread after one process is killed", async () => {
  const { environment, server, createReaders, createDebate, query, visitor } =
    await startDeployment();
  const secondServer = await startServerProcess(environment.variables);
  const readers = await createReaders(20);
  const debate = await createDebate(readers[0]);
  const threads = readers.map((reader, index) =>
    openThread(index % 2 ? secondServer.url : server.url, reader, debate.id),
  );
  await expect.poll(() => threads.every(thread => thread.getStatus() === 'live')).toBe(true);

  const sending = Promise.all(
    threads.map(async ({ client }, readerIndex) => {
      for (let index = 0; index < ANSWERS_PER_READER; index++) {
        const body = index === readerIndex ? '📚'.repeat(2000) : `${readerIndex}.${index}`;
        const answer = await sendUntilAcknowledged(
          client,
          'POST',
          `/debates/${debate.id}/answers`,
          { body },
          { 'idempotency-key': randomUUID() },
        );
        if (index === 2)
          await sendUntilAcknowledged(client, 'PATCH', `/answers/${answer.id}`, {
            body: 'Editada',
          });
      }
    }),
  );
  await expect.poll(() => threads[1].getAnswers().length, { interval: 2 }).toBeGreaterThan(5);
  await secondServer.stop('SIGKILL');
  await secondServer.restart();
  await sending;

  const expected = await query('select id, body from contents where debate_id = $1 order by id', [
    debate.id,
  ]);
  expect(expected).toHaveLength(readers.length * ANSWERS_PER_READER);
  expect((await visitor.get(`/debates/${debate.id}`)).answerCount).toBe(expected.length);
  for (const thread of threads) await expect.poll(thread.getAnswers).toEqual(expected);
});
