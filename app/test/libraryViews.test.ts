import {
  listFinishedReadings,
  listLogYears,
  summarizeYear,
} from '../src/screens/library/readingLog';
import { searchEntries, sortEntries } from '../src/screens/library/shelves';
import { applyPendingChanges } from '../src/services/queue/libraryChange';

const createEntry = (title, index = 0, values = {}) => ({
  bookId: String(index + 1),
  book: { id: String(index + 1), title, authors: ['Carlos Ruiz Zafón'], pages: 100 },
  status: 'want',
  readings: [],
  ...values,
});
const finishedOn = (id, finishedAt) => ({ id, startedAt: null, finishedAt, finished: true });

test('a shelf sorts by title in Spanish order', () => {
  const expected = ['A sangre fría', 'El Hobbit', 'Nube', 'Ñandú', '¿Quién?'];
  const entries = expected.toReversed().map((title, index) => createEntry(title, index));
  expect(sortEntries(entries, 'title').map(entry => entry.book.title)).toEqual(expected);
});

test.each([
  ['zafon MAR', 1],
  ['rina', 0],
])('searching a shelf for "%s" finds %i', (text, expected) => {
  expect(searchEntries([createEntry('Marina')], text)).toHaveLength(expected);
});

test('a re-read is a second line in the log', () => {
  const entry = createEntry('Marina', 0, {
    readings: [finishedOn(1, '2026-05-02'), finishedOn(2, '2026-05-04')],
  });
  const summary = summarizeYear(listFinishedReadings([entry]), 2026);
  expect([summary.lines.length, summary.countsByMonth[4], summary.pageCount]).toEqual([2, 2, 200]);
});

test('an undated reading has its own group, after the years', () => {
  const entry = createEntry('Marina', 0, {
    readings: [finishedOn(1, null), finishedOn(2, '2024-03-01')],
  });
  expect(listLogYears(listFinishedReadings([entry]), 2026)).toEqual([2026, 2024, null]);
});

test('a pending change applies on top of refetched entries', () => {
  const refetched = createEntry('Marina', 0, { stars: 5 });
  const change = {
    book: refetched.book,
    action: { type: 'setStatus', change: { status: 'reading', today: '2026-05-01' } },
  };
  expect(applyPendingChanges([refetched], [change]).get('1')).toMatchObject({
    status: 'reading',
    startedAt: '2026-05-01',
    stars: 5,
  });
});
