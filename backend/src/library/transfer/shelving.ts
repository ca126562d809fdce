import { compareIds } from '@solapa/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { toRecordset } from '../../database/rows';
import type { ImportedRow } from './importedRow';

/** The parts of an imported row that the reader does not have yet. */
export interface Addition extends Pick<ImportedRow, 'entry' | 'stars' | 'review'> {
  bookId: string;
}

export async function findAdditions(
  db: Database,
  userId: string,
  rowsByBookId: Map<string, ImportedRow>,
): Promise<Addition[]> {
  const { rows } = await sql<{ part: string }>`
    select 'entry:' || book_id as part from library_entries where user_id = ${userId}
    union all select 'stars:' || book_id from ratings where user_id = ${userId}
    union all select 'review:' || book_id from contents where user_id = ${userId} and kind = 'review'
  `.execute(db);
  const existingParts = new Set(rows.map(row => row.part));

  return Array.from(rowsByBookId, ([bookId, row]) => ({
    bookId,
    entry: existingParts.has(`entry:${bookId}`) ? null : row.entry,
    stars: existingParts.has(`stars:${bookId}`) ? null : row.stars,
    review: existingParts.has(`review:${bookId}`) ? null : row.review,
  })).filter(({ entry, stars, review }) => entry ?? stars ?? review);
}

/** Writes `additions` without any feed activity. The transaction must hold the library's lock. */
export async function insertAdditions(
  transaction: Database,
  userId: string,
  additions: Addition[],
): Promise<void> {
  // Ratings lock their books. A common order keeps two imports from deadlocking.
  const sorted = additions.toSorted((left, right) => compareIds(left.bookId, right.bookId));
  const entries = sorted.flatMap(({ bookId, entry }) =>
    entry
      ? {
          book_id: bookId,
          status: entry.status,
          readings: entry.readings,
          current_page: entry.currentPage,
          added_at: entry.addedAt,
        }
      : [],
  );
  const ratings = sorted.flatMap(({ bookId, stars }) => (stars ? { book_id: bookId, stars } : []));
  const reviews = sorted.flatMap(({ bookId, review }) =>
    review ? { book_id: bookId, ...review } : [],
  );

  await sql`
    insert into library_entries (user_id, book_id, status, readings, current_page, added_at)
    select ${userId}, book_id, status, readings, current_page, least(added_at, now())
    from ${toRecordset('library_entries', entries)}`.execute(transaction);
  await sql`
    insert into ratings (user_id, book_id, stars)
    select ${userId}, book_id, stars from ${toRecordset('ratings', ratings)}`.execute(transaction);
  // Read by the trigger that creates an activity for new content.
  await sql`set local solapa.importing = 'on'`.execute(transaction);
  await sql`
    insert into contents (kind, user_id, book_id, body, spoiler)
    select 'review', ${userId}, book_id, body, spoiler from ${toRecordset('contents', reviews)}
    on conflict do nothing`.execute(transaction);
}
