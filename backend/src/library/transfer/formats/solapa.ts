// Our own export format, written and read here so that the two directions stay in step.
import {
  parseInput,
  progressSchema,
  STATUS_LABELS,
  type Reading,
  type ReadingStatus,
} from '@solapa/contract';
import { stringify } from 'csv-stringify/sync';
import { isMissingValue, parseNumberCell, rejectRow, splitCell } from '../../../csv/csvRows';
import type { CsvRow } from '../../../csv/csvTable';
import type { ImportedRow } from '../importedRow';
import {
  readAddedAt,
  readFlag,
  readIsbns,
  readStars,
  readStatus,
  type ExportFormat,
  type RowContext,
} from './exportFormat';

const HEADER = [
  'Título',
  'Autores',
  'Número en la serie',
  'ISBN',
  'Estado',
  'Estrellas',
  'Lecturas',
  'Página',
  'Agregado',
  'Reseña',
  'Spoiler',
];
const UNKNOWN_DATE = '?';
const UNFINISHED_SUFFIX = ' (sin terminar)';
const READING = /^(\S+) a (\S+)( \(sin terminar\))?$/i;

/** A leading apostrophe makes a spreadsheet treat the cell as text. Escaping it too keeps this reversible. */
function escapeFormula(cell: string): string {
  return /^[=+\-@\t\r'＝＋－＠]/.test(cell) ? `'${cell}` : cell;
}

function unescapeFormula(cell: string): string {
  return cell.replace(/^'/, '');
}

function formatReading({ startedAt, finishedAt, finished }: Reading): string {
  return `${startedAt ?? UNKNOWN_DATE} a ${finishedAt ?? UNKNOWN_DATE}${finished ? '' : UNFINISHED_SUFFIX}`;
}

function toCells({
  title,
  authors,
  seriesNumber,
  isbns,
  entry,
  stars,
  review,
}: ImportedRow): string[] {
  const values = [
    title,
    authors.join(' | '),
    seriesNumber,
    // The hyphen keeps a spreadsheet from rounding the ISBN as a number.
    isbns[0]?.replace(/^\d{3}/, '$&-'),
    entry && STATUS_LABELS[entry.status],
    stars,
    entry?.readings.map(formatReading).join(' | '),
    entry?.currentPage,
    entry?.addedAt,
    review?.body,
    review?.spoiler ? 'sí' : '',
  ];
  return values.map(value => escapeFormula(String(value ?? '')));
}

export function writeLibraryCsv(rows: ImportedRow[]): string {
  return stringify([HEADER, ...rows.map(toCells)], {
    bom: true,
    quoted: true,
    record_delimiter: 'windows',
  });
}

function splitReadings(row: CsvRow) {
  const cell = row.get('lecturas');
  return isMissingValue(cell) ? [] : splitCell(cell, '|').map(text => READING.exec(text));
}

function readEntry(row: CsvRow, status: ReadingStatus, context: RowContext): ImportedRow['entry'] {
  const readDate = (text = '') => (text === UNKNOWN_DATE ? null : context.readDate(text));
  const readings = splitReadings(row).map((match, index) => {
    if (!match) rejectRow('Cada lectura se escribe como «2024-05-01 a 2024-05-20».');
    return {
      id: index + 1,
      startedAt: readDate(match[1]),
      finishedAt: readDate(match[2]),
      finished: !match[3],
    };
  });
  const addedCell = row.get('agregado');
  const addedDay = readAddedAt(addedCell, context);
  return {
    status,
    readings,
    currentPage: parseInput(progressSchema, { currentPage: parseNumberCell(row.get('pagina')) })
      .currentPage,
    addedAt: new Date(addedCell).toJSON() === addedCell ? addedCell : addedDay,
  };
}

export const solapaFormat: ExportFormat = {
  source: 'solapa',
  matchesHeader: columns =>
    ['titulo', 'autores', 'estado', 'lecturas'].every(name => columns.includes(name)),
  listDates: row => [
    row.get('agregado'),
    ...splitReadings(row).flatMap(match => match?.slice(1, 3) ?? []),
  ],
  convertRow(row, context) {
    const status = readStatus(row.get('estado'), context);
    const body = unescapeFormula(row.get('resena'));
    const seriesNumber = parseNumberCell(row.get('numero en la serie'));
    return {
      title: unescapeFormula(row.get('titulo')),
      authors: splitCell(unescapeFormula(row.get('autores')), '|'),
      seriesNumber: Number.isNaN(seriesNumber) ? null : seriesNumber,
      isbns: readIsbns(row.get('isbn')),
      entry: status && readEntry(row, status, context),
      stars: readStars(row.get('estrellas'), context),
      review: body ? { body, spoiler: readFlag(row.get('spoiler')) } : null,
    };
  },
};
