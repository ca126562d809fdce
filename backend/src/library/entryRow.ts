import {
  getLatestDates,
  type LibraryEntry,
  type Reading,
  type ReadingStatus,
  type Timestamp,
} from '@solapa/contract';
import { toTaggedBook, type TaggedBookRow } from '../catalogue/bookColumns';

export interface EntryRow extends TaggedBookRow {
  status: ReadingStatus;
  readings: Reading[];
  current_page: number | null;
  added_at: Timestamp;
  updated_at: Timestamp;
  stars: number | null;
}

export function toLibraryEntry(userId: string, row: EntryRow): LibraryEntry {
  return {
    userId,
    bookId: row.book_id,
    status: row.status,
    readings: row.readings,
    currentPage: row.current_page,
    addedAt: row.added_at,
    updatedAt: row.updated_at,
    stars: row.stars,
    book: toTaggedBook(row),
    ...getLatestDates(row.readings),
  };
}
