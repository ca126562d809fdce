import {
  countCharacters,
  ISBN_MESSAGES,
  LENGTHS,
  LIMITS,
  parseIsbn,
  toSlug,
  type LengthRange,
  type LineMessage,
  type Tag,
  type TagKind,
} from '@solapa/contract';
import {
  convertRows,
  isMissingValue,
  parseNumberCell,
  rejectRow,
  splitCell,
  unwrapIsbnCell,
} from '../../csv/csvRows';
import { readCsvTable, type CsvRow } from '../../csv/csvTable';
import { createBookRecord, type BookRecord } from '../bookRecord';
import { parseTitle } from '../workIdentity';

export interface CatalogueFile {
  records: BookRecord[];
  skippedRows: LineMessage[];
  /** Values dropped from rows that were otherwise kept. */
  droppedValues: LineMessage[];
}

type FindTagId = (kind: TagKind, name: string) => string | undefined;

/** A cell may name a tag by its id, its name or an alias. Ids take precedence. */
function createTagFinder(tags: Tag[]): FindTagId {
  const tagIds = new Map<string, string>();
  for (const tag of tags) {
    for (const name of [...tag.aliases, tag.name])
      tagIds.set(`${tag.kind}:${toSlug(name)}`, tag.id);
  }
  for (const tag of tags) tagIds.set(`${tag.kind}:${tag.id}`, tag.id);
  return (kind, name) => tagIds.get(`${kind}:${toSlug(name)}`);
}

function checkLength(column: string, value: string, { max }: LengthRange): string {
  if (countCharacters(value) > max) rejectRow(`La columna ${column} supera los ${max} caracteres.`);
  return value;
}

function toBookRecord(
  row: CsvRow,
  findTagId: FindTagId,
  reportDropped: (message: string) => void,
): BookRecord {
  const readText = (column: string, range: LengthRange) =>
    checkLength(column, row.get(column), range) || null;
  const readList = (column: string) =>
    splitCell(row.get(column), '|').filter(value => !isMissingValue(value));

  function readNumber(column: string, isValid: (value: number) => boolean) {
    const value = parseNumberCell(row.get(column));
    if (value === null || isValid(value)) return value;
    reportDropped(`Se ignoró «${row.get(column)}» en la columna ${column}.`);
    return null;
  }

  function readTags(column: string, kind: TagKind) {
    const tagIds = readList(column).flatMap(name => {
      const tagId = findTagId(kind, name);
      if (!tagId) reportDropped(`Se ignoró «${name}»: no está en la lista de ${column}.`);
      return tagId ?? [];
    });
    return [...new Set(tagIds)];
  }

  function readIsbns() {
    return readList('isbn').flatMap(text => {
      const result = parseIsbn(unwrapIsbnCell(text));
      if (result.valid) return result.isbn13;
      reportDropped(`Se ignoró el ISBN «${text}». ${ISBN_MESSAGES[result.cause]}`);
      return [];
    });
  }

  const parsedTitle = parseTitle(readText('title', LENGTHS.title) ?? rejectRow('Falta el título.'));
  const authors = readList('authors').map(name => checkLength('authors', name, LENGTHS.author));
  if (authors.length === 0) rejectRow('Falta el autor.');
  if (toSlug(parsedTitle.title) === 'title' && toSlug(authors.join()) === 'authors')
    rejectRow('La fila repite el encabezado.');
  if (authors.length > LIMITS.authorsPerBook)
    rejectRow(`Tiene más de ${LIMITS.authorsPerBook} autores.`);

  return createBookRecord({
    title: parsedTitle.title,
    authors,
    originalTitle: readText('original title', LENGTHS.title),
    series: readText('series', LENGTHS.title) ?? parsedTitle.series,
    synopsis: readText('synopsis', LENGTHS.synopsis),
    seriesNumber:
      readNumber('series number', value => value >= 0 && value < 10_000) ??
      parsedTitle.seriesNumber,
    year: readNumber(
      'year',
      value => Number.isInteger(value) && value !== 0 && Math.abs(value) < 3000,
    ),
    pages: readNumber(
      'pages',
      value => Number.isInteger(value) && value > 0 && value <= LIMITS.pagesPerBook,
    ),
    isbns: readIsbns(),
    genres: readTags('genres', 'genre'),
    tropes: readTags('tropes', 'trope'),
  });
}

export function readCatalogueCsv(bytes: Uint8Array, tags: Tag[]): CatalogueFile {
  const { rows } = readCsvTable(bytes, {
    isHeader: columns => columns.includes('title') && columns.includes('authors'),
    missingHeaderMessage: 'El archivo no tiene un encabezado con las columnas title y authors.',
  });
  const findTagId = createTagFinder(tags);
  const droppedValues: LineMessage[] = [];
  const { values, failed } = convertRows(rows, row =>
    toBookRecord(row, findTagId, message => droppedValues.push({ line: row.line, message })),
  );
  return { records: values, skippedRows: failed, droppedValues };
}
