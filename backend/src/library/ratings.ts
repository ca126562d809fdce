import type { Page, Rating, RatingResult } from '@solapa/contract';
import { sql } from 'kysely';
import { canSeeLibrary } from '../access/visibility';
import { RATING_COLUMNS, toRatingTotals } from '../catalogue/bookColumns';
import { requireBook } from '../catalogue/bookDetail';
import type { Database } from '../database/connection';
import { fetchNewestFirst, type Cursor } from '../database/paging';
import { requireFound } from '../database/rows';
import { runTransaction } from '../database/transaction';
import type { Caller, Viewer } from '../http/route';
import { selectVisibleReaders, toReaderSummary } from '../readers/readerSummary';
import { lockLibrary } from './libraryLock';

/** Returns whether the rating changed. A trigger adjusts the book's totals. */
async function storeRating(
  transaction: Database,
  caller: Caller,
  bookId: string,
  stars: number | null,
) {
  const statement =
    stars === null
      ? sql`delete from ratings where user_id = ${caller.id} and book_id = ${bookId}`
      : sql`
        insert into ratings (user_id, book_id, stars) values (${caller.id}, ${bookId}, ${stars})
        on conflict (user_id, book_id) do update set stars = excluded.stars, updated_at = now()
        where ratings.stars <> excluded.stars`;
  return Boolean((await statement.execute(transaction)).numAffectedRows);
}

async function deleteRatingActivity(transaction: Database, caller: Caller, bookId: string) {
  await sql`
    delete from activities
    where type = 'rating' and actor_id = ${caller.id} and book_id = ${bookId}`.execute(transaction);
}

/** The review's own activity announces these stars, so it replaces the rating's. */
export async function setReviewStars(
  transaction: Database,
  caller: Caller,
  bookId: string,
  stars: number | null,
): Promise<void> {
  await lockLibrary(transaction, caller.id);
  await storeRating(transaction, caller, bookId, stars);
  await deleteRatingActivity(transaction, caller, bookId);
}

/** Null removes the rating. */
export function rateBook(
  db: Database,
  caller: Caller,
  bookId: string,
  stars: number | null,
): Promise<RatingResult> {
  return runTransaction(db, async transaction => {
    const { isPublic } = await lockLibrary(transaction, caller.id);
    if (await storeRating(transaction, caller, bookId, stars)) {
      await deleteRatingActivity(transaction, caller, bookId);
      if (isPublic && stars !== null) {
        await transaction
          .insertInto('activities')
          .values({ actor_id: caller.id, book_id: bookId, type: 'rating', stars })
          .execute();
      }
    }
    const totals = await transaction
      .selectFrom('books as b')
      .select(RATING_COLUMNS)
      .where('b.id', '=', bookId)
      .executeTakeFirst();
    return { bookId, stars, ...toRatingTotals(requireFound(totals)) };
  });
}

/** Ratings from private libraries count in the totals but are not listed. */
export async function listRatings(
  db: Database,
  viewer: Viewer,
  bookId: string,
  { stars, cursor }: { stars?: number; cursor?: Cursor },
): Promise<Page<Rating>> {
  await requireBook(db, bookId);
  const query = selectVisibleReaders(db, viewer)
    .innerJoin('ratings as r', 'r.user_id', 'u.id')
    .select(['r.stars', 'r.updated_at'])
    .where('r.book_id', '=', bookId)
    .where(canSeeLibrary(viewer, 'u'));
  return fetchNewestFirst(stars ? query.where('r.stars', '=', stars) : query, {
    orderBy: ['r.updated_at', 'r.user_id'],
    cursor,
    toItem: row => ({
      userId: row.user_id,
      bookId,
      stars: row.stars,
      updatedAt: row.updated_at,
      user: toReaderSummary(row),
    }),
  });
}
