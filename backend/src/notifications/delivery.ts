// Answer and reply notifications are written with the answer, in debates/createAnswer.ts.
import type { Database } from '../database/connection';

/** Following the same reader again does not notify them again. */
export async function notifyFollow(
  transaction: Database,
  userId: string,
  followerId: string,
): Promise<void> {
  await transaction
    .insertInto('notifications')
    .values({ user_id: userId, type: 'follow', actor_id: followerId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function notifySuggestionResult(
  transaction: Database,
  userId: string,
  suggestionId: string,
): Promise<void> {
  await transaction
    .insertInto('notifications')
    .values({ user_id: userId, type: 'suggestion', suggestion_id: suggestionId })
    .execute();
}
