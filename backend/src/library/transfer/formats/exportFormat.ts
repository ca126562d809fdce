import {
  LIMITS,
  normalizeText,
  toIsbn13,
  toSlug,
  truncateText,
  type ImportSource,
  type Reading,
  type ReadingStatus,
  type Timestamp,
} from '@solapa/contract';
import { isMissingValue, parseNumberCell, rejectRow, unwrapIsbnCell } from '../../../csv/csvRows';
import type { CsvRow } from '../../../csv/csvTable';
import type { DateParser } from '../dateCells';
import type { ImportedRow } from '../importedRow';

export interface RowContext {
  readDate: DateParser;
  addNotice: (notice: string) => void;
}

export interface ExportFormat {
  source: ImportSource;
  matchesHeader(columns: string[]): boolean;
  /** Every date in the row, as it is written. */
  listDates(row: CsvRow): string[];
  convertRow(row: CsvRow, context: RowContext): ImportedRow;
}

export type ReadingDates = Pick<Reading, 'startedAt' | 'finishedAt'>;

const STATUS_BY_SHELF = new Map<string, ReadingStatus>([
  ['to-read', 'want'],
  ['want-to-read', 'want'],
  ['quiero-leer', 'want'],
  ['currently-reading', 'reading'],
  ['paused', 'reading'],
  ['leyendo', 'reading'],
  ['read', 'read'],
  ['leido', 'read'],
  ['did-not-finish', 'dnf'],
  ['dropped', 'dnf'],
  ['dnf', 'dnf'],
  ['no-lo-termine', 'dnf'],
]);

const UNDATED: ReadingDates = { startedAt: null, finishedAt: null };

/** Returns null for an empty cell. */
export function readStatus(cell: string, { addNotice }: RowContext): ReadingStatus | null {
  if (isMissingValue(cell)) return null;
  const status = STATUS_BY_SHELF.get(toSlug(cell));
  if (!status) addNotice(`Los libros del estante «${truncateText(cell, 40)}» van a Quiero leer.`);
  return status ?? 'want';
}

export function readStars(cell: string, { addNotice }: RowContext): number | null {
  const stars = parseNumberCell(cell);
  if (stars === null || stars === 0) return null;
  if (!(stars > 0 && stars <= 5))
    rejectRow(`La calificación «${truncateText(cell, 20)}» no está entre 1 y 5.`);
  if (!Number.isInteger(stars))
    addNotice('Las calificaciones con fracción se redondearon a estrellas enteras.');
  return Math.max(1, Math.round(stars));
}

export function readIsbns(...cells: string[]): string[] {
  return [...new Set(cells.flatMap(cell => toIsbn13(unwrapIsbnCell(cell)) ?? []))];
}

export function readFlag(cell: string): boolean {
  return ['true', 'yes', 'si', 'verdadero', '1'].includes(normalizeText(cell));
}

/** Noon UTC falls on the same calendar date in almost every time zone. */
export function readAddedAt(cell: string, { readDate }: RowContext): Timestamp | null {
  const date = readDate(cell);
  return date && `${date}T12:00:00.000Z`;
}

export function readCount(cell: string): number {
  return Math.min(Math.trunc(parseNumberCell(cell) ?? 0) || 0, LIMITS.readingsPerEntry - 1);
}

interface ReadingHistory {
  /** Oldest first. */
  finished: ReadingDates[];
  /** The total of finished readings. Those missing from `finished` are earlier and undated. */
  finishedCount: number;
  unfinished?: ReadingDates;
}

/** Adds the undated readings that the count and the status imply. */
export function buildReadings(
  status: ReadingStatus,
  { finished, finishedCount, unfinished }: ReadingHistory,
): Reading[] {
  const undatedCount = Math.max(finishedCount, status === 'read' ? 1 : 0) - finished.length;
  const undated = Array.from({ length: Math.max(0, undatedCount) }, () => UNDATED);
  const readings = [...undated, ...finished].map(dates => ({ ...dates, finished: true }));
  if (unfinished || status === 'reading')
    readings.push({ ...(unfinished ?? UNDATED), finished: false });
  return readings.map((reading, index) => ({ id: index + 1, ...reading }));
}
