import {
  changeStatus,
  editReadingDates,
  removeReading,
  SolapaError,
  validateReadingState,
  type EntrySnapshot,
  type LibraryEntry,
  type ReadingDatesInput,
  type ReadingState,
  type StatusChangeInput,
} from '@solapa/contract';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import type { Caller } from '../http/route';
import { writeEntry } from './entryWriter';
import { lockLibrary } from './libraryLock';

function requireEntry(state: ReadingState | null): ReadingState {
  if (!state)
    throw new SolapaError('not_found', { message: 'Ese libro no está en tu biblioteca.' });
  return state;
}

export function setStatus(
  db: Database,
  caller: Caller,
  bookId: string,
  change: StatusChangeInput,
): Promise<LibraryEntry> {
  return writeEntry(db, caller, bookId, state => changeStatus(state, change));
}

export function setCurrentPage(
  db: Database,
  caller: Caller,
  bookId: string,
  currentPage: number | null,
): Promise<LibraryEntry> {
  return writeEntry(db, caller, bookId, state => ({ ...requireEntry(state), currentPage }));
}

export function updateReading(
  db: Database,
  caller: Caller,
  bookId: string,
  readingId: number,
  dates: ReadingDatesInput,
): Promise<LibraryEntry> {
  return writeEntry(db, caller, bookId, state =>
    editReadingDates(requireEntry(state), readingId, dates),
  );
}

export function deleteReading(
  db: Database,
  caller: Caller,
  bookId: string,
  readingId: number,
): Promise<LibraryEntry> {
  return writeEntry(db, caller, bookId, state => removeReading(requireEntry(state), readingId));
}

/** Undoes a removal. An entry that exists is left as it is. */
export function restoreEntry(
  db: Database,
  caller: Caller,
  bookId: string,
  snapshot: EntrySnapshot,
): Promise<LibraryEntry> {
  return writeEntry(db, caller, bookId, state => state ?? validateReadingState(snapshot), {
    restoredAddedAt: snapshot.addedAt,
  });
}

/** Removes the entry and its status activities. The rating and the review stay. */
export async function deleteEntry(db: Database, caller: Caller, bookId: string): Promise<void> {
  await runTransaction(db, async transaction => {
    await lockLibrary(transaction, caller.id);
    await transaction
      .deleteFrom('library_entries')
      .where('user_id', '=', caller.id)
      .where('book_id', '=', bookId)
      .execute();
    await transaction
      .deleteFrom('activities')
      .where('actor_id', '=', caller.id)
      .where('book_id', '=', bookId)
      .where('type', '=', 'status')
      .execute();
  });
}
