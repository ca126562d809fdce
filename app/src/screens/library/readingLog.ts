import {
  compareStrings,
  type CalendarDate,
  type LibraryEntry,
  type Reading,
} from '@solapa/contract';
import { getYear } from '../../utils/dates';

export interface LogLine {
  entry: LibraryEntry;
  reading: Reading;
}

/** Null stands for "Sin fecha". */
export type LogYear = number | null;

function getLogYear({ reading }: LogLine): LogYear {
  return reading.finishedAt ? getYear(reading.finishedAt) : null;
}

const getMonthIndex = (date: CalendarDate) => Number(date.slice(5, 7)) - 1;

export function listFinishedReadings(entries: LibraryEntry[]): LogLine[] {
  return entries.flatMap(entry =>
    entry.readings.filter(reading => reading.finished).map(reading => ({ entry, reading })),
  );
}

/** Newest first, always with `currentYear`, and ending with null if any reading is undated. */
export function listLogYears(lines: LogLine[], currentYear: number): LogYear[] {
  return [...new Set([currentYear, ...lines.map(getLogYear)])].sort(
    (left, right) => (right ?? 0) - (left ?? 0),
  );
}

export function summarizeYear(allLines: LogLine[], year: LogYear) {
  const lines = allLines
    .filter(line => getLogYear(line) === year)
    .sort((left, right) =>
      compareStrings(right.reading.finishedAt ?? '', left.reading.finishedAt ?? ''),
    );
  const monthIndexes = lines.flatMap(({ reading }) =>
    reading.finishedAt ? getMonthIndex(reading.finishedAt) : [],
  );
  return {
    lines,
    countsByMonth: Array.from(
      { length: 12 },
      (_, month) => monthIndexes.filter(index => index === month).length,
    ),
    pageCount: lines.reduce((total, { entry }) => total + (entry.book.pages ?? 0), 0),
  };
}

export type YearSummary = ReturnType<typeof summarizeYear>;
