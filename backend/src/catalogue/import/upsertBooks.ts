import { isDeepStrictEqual } from 'node:util';
import type { Database } from '../../database/connection';
import { runTransaction } from '../../database/transaction';
import type { BookRecord } from '../bookRecord';
import { findCandidateBooks, insertBooks, lockCatalogue, updateBooks } from '../bookStore';
import { WorkIndex } from '../workIndex';
import { foldEditions, type MergePolicy } from './foldEditions';

export const UPSERT_BATCH_SIZE = 1000;

export interface UpsertCounts {
  added: number;
  updated: number;
  unchanged: number;
}

function upsertBatch(db: Database, records: BookRecord[], policy: MergePolicy) {
  return runTransaction(db, async transaction => {
    await lockCatalogue(transaction);
    const candidates = await findCandidateBooks(transaction, records);
    const originals = candidates.map(book => ({ ...book }));
    const newWorks = foldEditions(new WorkIndex<BookRecord>(candidates), records, policy);
    const changedBooks = candidates.filter(
      (book, index) => !isDeepStrictEqual(book, originals[index]),
    );

    await updateBooks(transaction, changedBooks);
    await insertBooks(transaction, newWorks);
    return { added: newWorks.length, updated: changedBooks.length };
  });
}

/** Commits each batch separately, so an interrupted import is completed by running it again. */
export async function upsertBooks(
  db: Database,
  batches: Iterable<BookRecord[]> | AsyncIterable<BookRecord[]>,
  policy: MergePolicy,
  onProgress: (recordCount: number) => void,
): Promise<UpsertCounts> {
  const counts = { added: 0, updated: 0, unchanged: 0 };
  for await (const batch of batches) {
    const { added, updated } = await upsertBatch(db, batch, policy);
    counts.added += added;
    counts.updated += updated;
    counts.unchanged += batch.length - added - updated;
    onProgress(counts.added + counts.updated + counts.unchanged);
  }
  return counts;
}
