import type { Page, ReadingGoal, ReadingGoalInput } from '@solapa/contract';
import type { Database } from '../database/connection';
import type { Caller } from '../http/route';

export async function listGoals(db: Database, caller: Caller): Promise<Page<ReadingGoal>> {
  const items = await db
    .selectFrom('reading_goals')
    .select(['year', 'book_count as bookCount'])
    .where('user_id', '=', caller.id)
    .orderBy('year', 'desc')
    .execute();
  return { items, nextCursor: null };
}

/** A null `bookCount` removes the year's goal. */
export async function setGoal(
  db: Database,
  caller: Caller,
  { year, bookCount }: ReadingGoalInput,
): Promise<void> {
  if (bookCount === null) {
    await db
      .deleteFrom('reading_goals')
      .where('user_id', '=', caller.id)
      .where('year', '=', year)
      .execute();
    return;
  }
  await db
    .insertInto('reading_goals')
    .values({ user_id: caller.id, year, book_count: bookCount })
    .onConflict(conflict =>
      conflict.columns(['user_id', 'year']).doUpdateSet({ book_count: bookCount }),
    )
    .execute();
}
