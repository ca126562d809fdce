import { compareStrings, LIMITS, type Reading, type ReadingStatus } from '@solapa/contract';
import { findCandidateBooks } from '../../catalogue/bookStore';
import { WorkIndex } from '../../catalogue/workIndex';
import type { Database } from '../../database/connection';
import { splitIntoBatches } from '../../database/rows';
import type { ImportedRow } from './importedRow';

const STATUS_PRECEDENCE: ReadingStatus[] = ['want', 'dnf', 'read', 'reading'];

/** The book id of each row that matches by ISBN, or by title and author with no other candidate. */
export async function matchRows(
  db: Database,
  rows: ImportedRow[],
): Promise<Map<ImportedRow, string>> {
  const bookIds = new Map<ImportedRow, string>();
  for (const batch of splitIntoBatches(rows, 2000)) {
    const index = new WorkIndex(await findCandidateBooks(db, batch));
    for (const row of batch) {
      const isbnMatch = index.findByIdentifier(row.isbns);
      const [book, ...otherCandidates] = isbnMatch ? [isbnMatch] : index.findByTitleAndAuthor(row);
      if (book && otherCandidates.length === 0) bookIds.set(row, book.id);
    }
  }
  return bookIds;
}

function mergeReadings(primary: Reading[], secondary: Reading[]): Reading[] {
  const isKnown = (reading: Reading) =>
    primary.some(known => known.finished && known.finishedAt === reading.finishedAt);
  const additions = secondary.filter(reading => reading.finished && !isKnown(reading));
  const finished = [...primary.filter(reading => reading.finished), ...additions].sort(
    (left, right) => compareStrings(left.finishedAt ?? '', right.finishedAt ?? ''),
  );
  return [...finished, ...primary.filter(reading => !reading.finished)]
    .slice(-LIMITS.readingsPerEntry)
    .map((reading, index) => ({ ...reading, id: index + 1 }));
}

function mergeRows(first: ImportedRow, second: ImportedRow): ImportedRow {
  const getPrecedence = ({ entry }: ImportedRow) =>
    entry ? STATUS_PRECEDENCE.indexOf(entry.status) : -1;
  const [primary, secondary] =
    getPrecedence(second) > getPrecedence(first) ? [second, first] : [first, second];
  return {
    ...primary,
    isbns: [...new Set([...first.isbns, ...second.isbns])],
    stars: primary.stars ?? secondary.stars,
    review: primary.review ?? secondary.review,
    entry: primary.entry && {
      ...primary.entry,
      readings: mergeReadings(primary.entry.readings, secondary.entry?.readings ?? []),
    },
  };
}

/** Other apps list each edition separately. Rows with one key become one, with all their readings. */
export function mergeRowsByKey(
  keyedRows: Iterable<readonly [row: ImportedRow, key: string]>,
): Map<string, ImportedRow> {
  const rowsByKey = new Map<string, ImportedRow>();
  for (const [row, key] of keyedRows) {
    const earlierRow = rowsByKey.get(key);
    rowsByKey.set(key, earlierRow ? mergeRows(earlierRow, row) : row);
  }
  return rowsByKey;
}
