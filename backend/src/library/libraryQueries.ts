import { LIMITS, type LibraryEntry, type LibraryOverview, type Page } from '@solapa/contract';
import { sql } from 'kysely';
import { TAGGED_BOOK_COLUMNS, toBookSummary } from '../catalogue/bookColumns';
import type { Database } from '../database/connection';
import { fetchNewestFirst, type Cursor } from '../database/paging';
import { toLibraryEntry } from './entryRow';

// Callers check that the viewer may see the library.

function selectEntries(db: Database, ownerId: string) {
  return db
    .selectFrom('library_entries as e')
    .innerJoin('books as b', 'b.id', 'e.book_id')
    .leftJoin('ratings as r', join =>
      join.onRef('r.user_id', '=', 'e.user_id').onRef('r.book_id', '=', 'e.book_id'),
    )
    .select([
      ...TAGGED_BOOK_COLUMNS,
      'e.status',
      'e.readings',
      'e.current_page',
      'e.added_at',
      'e.updated_at',
      'r.stars',
    ])
    .where('e.user_id', '=', ownerId);
}

export function listEntries(
  db: Database,
  ownerId: string,
  cursor: Cursor,
): Promise<Page<LibraryEntry>> {
  return fetchNewestFirst(selectEntries(db, ownerId), {
    orderBy: ['e.added_at', 'e.book_id'],
    cursor,
    pageSize: LIMITS.libraryPageSize,
    toItem: row => toLibraryEntry(ownerId, row),
  });
}

export async function getLibraryOverview(db: Database, ownerId: string): Promise<LibraryOverview> {
  const totals = await db
    .selectFrom('library_entries')
    .select(['status', sql<number>`count(*)::int`.as('total')])
    .where('user_id', '=', ownerId)
    .groupBy('status')
    .execute();
  const readingNow = await selectEntries(db, ownerId)
    .where('e.status', '=', 'reading')
    .orderBy('e.updated_at', 'desc')
    .limit(LIMITS.pageSize)
    .execute();

  const counts = { want: 0, reading: 0, read: 0, dnf: 0 };
  for (const { status, total } of totals) counts[status] = total;
  return { counts, readingNow: readingNow.map(toBookSummary) };
}
