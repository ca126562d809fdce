// The app's offline queue against the real backend.
import { READING_STATUSES, SolapaError } from '@solapa/contract';
import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { createApi } from '../../app/src/services/api/api';
import { ChangeQueue } from '../../app/src/services/queue/changeQueue';
import { applyChange, applyPendingChanges } from '../../app/src/services/queue/libraryChange';
import { sendChange } from '../../app/src/services/queue/sendChange';
import { startTestBackend } from '../../backend/test/support/testBackend';

const backend = await startTestBackend();
const books = await backend.createBooks([{}, {}]);

const toDate = day => new Date(Date.UTC(2026, 0, day + 1)).toISOString().slice(0, 10);
const readingId = fc.integer({ min: 1, max: 2 });

/** Each takes the step's date and the entry as the reader sees it, and returns the actions of one gesture. */
const gesture = fc.oneof(
  {
    weight: 6,
    arbitrary: fc
      .record({ status: fc.constantFrom(...READING_STATUSES), reread: fc.boolean() })
      .map(change => today => [{ type: 'setStatus', change: { ...change, today } }]),
  },
  fc.option(fc.integer({ min: 1, max: 5 })).map(stars => () => [{ type: 'rate', stars }]),
  fc.nat(300).map(currentPage => () => [{ type: 'setPage', currentPage }]),
  fc
    .tuple(readingId, fc.constantFrom('startedAt', 'finishedAt'), fc.nat(10))
    .map(([id, field, day]) => today => [
      { type: 'editReading', readingId: id, dates: { today, [field]: toDate(day) } },
    ]),
  readingId.map(id => () => [{ type: 'removeReading', readingId: id }]),
  fc
    .boolean()
    .map(isUndone => (_, entry) => [
      { type: 'removeEntry' },
      ...(isUndone && entry ? [{ type: 'restoreEntry', snapshot: entry }] : []),
    ]),
);
const steps = fc.array(
  fc.record({ book: fc.constantFrom(...books), gesture, isBrieflyOnline: fc.boolean() }),
  { minLength: 8, maxLength: 20 },
);
const faults = fc.array(
  fc.constantFrom('none', 'none', 'serverError', 'rateLimited', 'lostResponse'),
  { maxLength: 20, size: 'max' },
);

/** Leaves out what the app would refuse before queueing it. */
function toChanges(stepList) {
  const changes = [];
  for (const [day, { book, gesture: createActions, isBrieflyOnline }] of stepList.entries()) {
    const getEntry = () => applyPendingChanges([], changes).get(book.id) ?? null;
    for (const action of createActions(toDate(day), getEntry())) {
      const change = { book, action, isBrieflyOnline, createdAt: `${toDate(day)}T10:00:00.000Z` };
      try {
        applyChange(getEntry(), change);
        changes.push(change);
      } catch (error) {
        if (!(error instanceof SolapaError)) throw error;
      }
    }
  }
  return changes;
}

const toReadingState = entry =>
  entry && { status: entry.status, readings: entry.readings, currentPage: entry.currentPage };

async function createDevice() {
  const reader = await backend.createReader();
  const api = createApi({ apiUrl: backend.url }, reader);
  async function send(change) {
    await backend.query('delete from rate_limits');
    await sendChange(api, new QueryClient(), change);
  }
  async function readServerState() {
    const entries = await api.library.listAllEntries(reader.id);
    return {
      entries: books.map(book => toReadingState(entries.find(entry => entry.bookId === book.id))),
      ratings: await backend.query(
        'select book_id, stars from ratings where user_id = $1 order by 1',
        [reader.id],
      ),
    };
  }
  return { send, readServerState };
}

async function replayThroughFaults(device, changes, faultList) {
  const store = createStore(() => ({ changes: [] }));
  const refusals = [];
  async function sendWithFault(change) {
    const fault = faultList.shift();
    if (fault === 'serverError') throw new SolapaError('internal');
    if (fault === 'rateLimited')
      throw new SolapaError('rate_limited', { retryAfterSeconds: 0.005 });
    await device.send(change);
    if (fault === 'lostResponse') throw new SolapaError('unreachable');
  }
  const queue = new ChangeQueue(store, {
    send: sendWithFault,
    onRefused: change => refusals.push(change),
    initialBackoffMs: 1,
  });
  const stopQueue = queue.start();
  for (const change of changes) {
    queue.enqueue(change);
    if (change.isBrieflyOnline) await new Promise(resolve => setTimeout(resolve, 2));
  }
  await expect.poll(() => store.getState().changes, { interval: 5 }).toEqual([]);
  stopQueue();
  expect(refusals).toEqual([]);
}

test('changes replayed through faults leave the state that they would leave online', async () => {
  await fc.assert(
    fc.asyncProperty(steps, faults, async (stepList, faultList) => {
      const changes = toChanges(stepList);
      const [online, offline] = [await createDevice(), await createDevice()];
      for (const change of changes) await online.send(change);
      const expected = await online.readServerState();

      await replayThroughFaults(offline, changes, [...faultList]);

      expect(await offline.readServerState()).toEqual(expected);
      expect(
        books.map(book => toReadingState(applyPendingChanges([], changes).get(book.id))),
      ).toEqual(expected.entries);
    }),
    { numRuns: 40 },
  );
});
