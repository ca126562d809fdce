import {
  countCharacters,
  getLatestCurrentDate,
  LENGTHS,
  LIMITS,
  validateReadingState,
  type ImportSource,
  type LineMessage,
} from '@solapa/contract';
import { convertRows, rejectRow } from '../../csv/csvRows';
import { readCsvTable } from '../../csv/csvTable';
import { requireFound } from '../../database/rows';
import { createDateParser } from './dateCells';
import type { RowContext } from './formats/exportFormat';
import { goodreadsFormat } from './formats/goodreads';
import { solapaFormat } from './formats/solapa';
import { storygraphFormat } from './formats/storygraph';
import type { ImportedRow } from './importedRow';

const FORMATS = [goodreadsFormat, storygraphFormat, solapaFormat];
const MAX_NOTICES = 50;

export interface LibraryFile {
  source: ImportSource;
  rows: ImportedRow[];
  failed: LineMessage[];
  notices: string[];
}

function validateRow(row: ImportedRow, line: number, { addNotice }: RowContext): ImportedRow {
  if (!row.title) rejectRow('Falta el título.');
  if (countCharacters(row.title) > LENGTHS.title.max) rejectRow('El título es demasiado largo.');
  if (row.authors.some(name => countCharacters(name) > LENGTHS.author.max))
    rejectRow('El nombre del autor es demasiado largo.');

  if (row.entry) {
    const latestDate = getLatestCurrentDate();
    const dates = validateReadingState(row.entry).readings.flatMap(reading => [
      reading.startedAt,
      reading.finishedAt,
    ]);
    if (dates.some(date => date && date > latestDate))
      rejectRow('Una fecha de lectura está en el futuro.');
  }

  const reviewLength = countCharacters(row.review?.body ?? '');
  const isReviewTooLong = reviewLength > LENGTHS.review.max;
  if (isReviewTooLong)
    addNotice(
      `La reseña de la línea ${line} supera los 5.000 caracteres, así que el libro se importa sin ella.`,
    );
  return {
    ...row,
    authors: row.authors.slice(0, LIMITS.authorsPerBook),
    review: reviewLength === 0 || isReviewTooLong ? null : row.review,
  };
}

/** Reads a Goodreads, StoryGraph or Solapa export. */
export function readLibraryFile(bytes: Uint8Array): LibraryFile {
  const findFormat = (columns: string[]) => FORMATS.find(format => format.matchesHeader(columns));
  const table = readCsvTable(bytes, {
    isHeader: columns => findFormat(columns) !== undefined,
    missingHeaderMessage:
      'El archivo no es una exportación de Goodreads, StoryGraph ni Solapa: no encontramos sus columnas de título, autor y estado.',
    maxRows: LIMITS.importRows,
  });
  const format = requireFound(findFormat(table.columns));

  const notices = new Set<string>();
  const addNotice = (notice: string) => void notices.add(notice);
  const dateCells = table.rows.flatMap(row =>
    format.listDates(row).map(text => ({ line: row.line, text })),
  );
  const context = { addNotice, readDate: createDateParser(dateCells, addNotice) };

  const { values, failed } = convertRows(table.rows, row =>
    validateRow(format.convertRow(row, context), row.line, context),
  );
  return {
    source: format.source,
    rows: values,
    failed,
    notices: [...notices].slice(0, MAX_NOTICES),
  };
}
