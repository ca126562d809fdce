import {
  changeStatus,
  editReadingDates,
  getLatestDates,
  removeReading,
  SolapaError,
  type EntrySnapshot,
  type LibraryEntry,
  type ReadingDatesInput,
  type ReadingState,
  type StatusChangeInput,
  type TaggedBook,
  type Timestamp,
} from '@solapa/contract';

export type LibraryAction =
  | { type: 'setStatus'; change: StatusChangeInput }
  | { type: 'setPage'; currentPage: number | null }
  | { type: 'editReading'; readingId: number; dates: ReadingDatesInput }
  | { type: 'removeReading'; readingId: number }
  | { type: 'removeEntry' }
  | { type: 'restoreEntry'; snapshot: EntrySnapshot }
  | { type: 'rate'; stars: number | null };

/** Stored on the device as it is: a change to this shape needs a migration of the queue. */
export interface LibraryChange {
  action: LibraryAction;
  /** Enough of the book to show an entry that the server does not have yet. */
  book: TaggedBook;
  userId: string;
  createdAt: Timestamp;
}

function getNextState(entry: LibraryEntry | null, action: LibraryAction): ReadingState | null {
  if (action.type === 'setStatus') return changeStatus(entry, action.change);
  if (action.type === 'restoreEntry') return entry ?? action.snapshot;
  if (action.type === 'removeEntry') return null;
  if (action.type === 'rate') return entry;

  if (!entry)
    throw new SolapaError('not_found', { message: 'Ese libro no está en tu biblioteca.' });
  if (action.type === 'setPage') return { ...entry, currentPage: action.currentPage };
  if (action.type === 'editReading') return editReadingDates(entry, action.readingId, action.dates);
  return removeReading(entry, action.readingId);
}

/** The entry as the server will have it. Throws where the server would refuse the change. */
export function applyChange(
  entry: LibraryEntry | null,
  { action, book, userId, createdAt }: LibraryChange,
): LibraryEntry | null {
  const state = getNextState(entry, action);
  if (!state) return null;
  return {
    ...(entry ?? { userId, bookId: book.id, book, addedAt: createdAt }),
    ...state,
    ...getLatestDates(state.readings),
    stars: action.type === 'rate' ? action.stars : (entry?.stars ?? null),
    updatedAt: createdAt,
  };
}

/** The rating that is waiting to be sent: null for a removal, undefined when there is none. */
export function findPendingStars(
  changes: LibraryChange[],
  bookId: string,
): number | null | undefined {
  return changes
    .flatMap(({ book, action }) =>
      book.id === bookId && action.type === 'rate' ? [action.stars] : [],
    )
    .at(-1);
}

/** The server's entries, by book id, with the pending changes applied on top. */
export function applyPendingChanges(
  serverEntries: LibraryEntry[],
  changes: LibraryChange[],
): Map<string, LibraryEntry> {
  const entries = new Map(serverEntries.map(entry => [entry.bookId, entry]));
  for (const change of changes) {
    const bookId = change.book.id;
    try {
      const entry = applyChange(entries.get(bookId) ?? null, change);
      // The book may have been rated before it was shelved.
      if (entry)
        entries.set(bookId, {
          ...entry,
          stars: entry.stars ?? findPendingStars(changes, bookId) ?? null,
        });
      else entries.delete(bookId);
    } catch (error) {
      // Another device has changed the entry. The server will refuse this change too.
      if (!(error instanceof SolapaError)) throw error;
    }
  }
  return entries;
}

/** A status change is superseded only by a removal, because each one may set a date. */
export function isSupersededBy(earlier: LibraryChange, later: LibraryChange): boolean {
  if (earlier.book.id !== later.book.id) return false;
  if (later.action.type === 'removeEntry') return earlier.action.type !== 'rate';
  return (
    ['rate', 'setPage'].includes(later.action.type) && earlier.action.type === later.action.type
  );
}
