import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { requireFound } from '../database/rows';

/**
 * Starts a transaction's write to a reader's entries or ratings. Updating the `users` row
 * invalidates cached responses, and serializes the write with others and with the privacy switch.
 */
export async function lockLibrary(
  transaction: Database,
  userId: string,
): Promise<{ isPublic: boolean }> {
  return requireFound(
    await transaction
      .updateTable('users')
      .set({ library_version: sql`library_version + 1` })
      .where('id', '=', userId)
      .returning('library_public as isPublic')
      .executeTakeFirst(),
  );
}
