import type { ImportOptions, ImportReport } from '@solapa/contract';
import type { Database } from '../../database/connection';
import { runTransaction } from '../../database/transaction';
import type { Caller } from '../../http/route';
import { lockLibrary } from '../libraryLock';
import type { ImportedRow } from './importedRow';
import { readLibraryFile } from './libraryFile';
import { matchRows, mergeRowsByKey } from './matching';
import { findAdditions, insertAdditions } from './shelving';
import { saveWaitingBooks } from './waitingBooks';

function countStatuses(rows: ImportedRow[]): ImportReport['statusCounts'] {
  const counts = { want: 0, reading: 0, read: 0, dnf: 0 };
  for (const { entry } of rows) {
    if (entry) counts[entry.status]++;
  }
  return counts;
}

export async function importLibrary(
  db: Database,
  caller: Caller,
  bytes: Uint8Array,
  { preview, publishReviews }: ImportOptions,
): Promise<ImportReport> {
  const file = readLibraryFile(bytes);
  const rows = publishReviews ? file.rows : file.rows.map(row => ({ ...row, review: null }));
  const bookIds = await matchRows(db, rows);
  const rowsByBookId = mergeRowsByKey(bookIds);
  const unmatchedRows = rows.filter(row => !bookIds.has(row));

  async function writeImport(transaction: Database) {
    await lockLibrary(transaction, caller.id);
    const additions = await findAdditions(transaction, caller.id, rowsByBookId);
    await insertAdditions(transaction, caller.id, additions);
    await saveWaitingBooks(transaction, caller.id, unmatchedRows);
    return additions;
  }
  const additions = preview
    ? await findAdditions(db, caller.id, rowsByBookId)
    : await runTransaction(db, writeImport);

  return {
    source: file.source,
    imported: additions.length,
    waiting: unmatchedRows.length,
    unchanged: bookIds.size - additions.length,
    failed: file.failed,
    statusCounts: countStatuses(rows),
    reviewCount: file.rows.filter(row => row.review).length,
    notices: file.notices,
  };
}
