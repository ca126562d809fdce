import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeStatus, editReadingDates, READING_STATUSES, removeReading } from '../src';

const toMayDate = day => `2026-05-${String(day).padStart(2, '0')}`;

/** Applies the statuses on consecutive days, starting on 1 May. */
function applyStatuses(statuses, reread = true) {
  return statuses.reduce(
    (state, status, index) => changeStatus(state, { status, reread, today: toMayDate(index + 1) }),
    null,
  );
}

const statusSequence = fc.array(fc.constantFrom(...READING_STATUSES), {
  minLength: 1,
  maxLength: 20,
});

test('reading and then read fills in both dates', () => {
  expect(applyStatuses(['reading', 'read']).readings).toEqual([
    { id: 1, startedAt: '2026-05-01', finishedAt: '2026-05-02', finished: true },
  ]);
});

test('read without reading invents no start date', () => {
  expect(applyStatuses(['read']).readings[0].startedAt).toBeNull();
});

test('resuming an abandoned book keeps its start date', () => {
  expect(applyStatuses(['reading', 'dnf', 'reading']).readings).toMatchObject([
    { startedAt: '2026-05-01' },
  ]);
});

test('dnf keeps the dates and takes the reading out of the log', () => {
  expect(applyStatuses(['reading', 'read', 'dnf']).readings).toMatchObject([
    { startedAt: '2026-05-01', finishedAt: '2026-05-02', finished: false },
  ]);
});

test('a re-read adds a reading and keeps the finished one', () => {
  expect(applyStatuses(['reading', 'read', 'reading', 'read']).readings).toMatchObject([
    { startedAt: '2026-05-01', finishedAt: '2026-05-02' },
    { startedAt: '2026-05-03', finishedAt: '2026-05-04' },
  ]);
});

test('reading a finished book without reread reopens its reading', () => {
  expect(applyStatuses(['reading', 'read', 'reading'], false).readings).toMatchObject([
    { startedAt: '2026-05-01', finishedAt: null, finished: false },
  ]);
});

test.each([
  ['before the start', '2026-04-30', 'anterior a la de inicio'],
  ['after today', '2026-05-11', 'futuro'],
])('a finish date %s is refused', (_, finishedAt, message) => {
  const state = applyStatuses(['reading', 'read']);
  expect(() => editReadingDates(state, 1, { finishedAt, today: '2026-05-10' })).toThrow(message);
});

test('removing a re-read in progress returns the book to read', () => {
  expect(removeReading(applyStatuses(['read', 'reading']), 2)).toMatchObject({
    status: 'read',
    readings: [{ id: 1 }],
  });
});

test('repeating the last status change has no effect', () => {
  fc.assert(
    fc.property(statusSequence, fc.boolean(), (statuses, reread) => {
      expect(applyStatuses([...statuses, statuses.at(-1)], reread)).toEqual(
        applyStatuses(statuses, reread),
      );
    }),
  );
});

test('no status change alters a start date', () => {
  fc.assert(
    fc.property(statusSequence, fc.constantFrom(...READING_STATUSES), (statuses, nextStatus) => {
      const listStarts = state => state.readings.flatMap(reading => reading.startedAt ?? []);
      const expected = listStarts(applyStatuses(statuses));
      expect(
        listStarts(applyStatuses([...statuses, nextStatus])).slice(0, expected.length),
      ).toEqual(expected);
    }),
  );
});
