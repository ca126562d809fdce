import { sql } from 'kysely';
import { deleteIdleSessions } from '../accounts/sessions';
import type { Context } from '../context';
import { splitIntoBatches } from '../database/rows';
import { deleteExpiredUsage } from '../usage/usage';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Covers that were looked up but never suggested, replaced covers, and leftovers of a crash. */
async function removeUnreferencedMedia({ db, media }: Context, modifiedBefore: Date) {
  for (const mediaIds of splitIntoBatches(await media.listIds(modifiedBefore), 1000)) {
    const { rows } = await sql<{ id: string }>`
      select candidate.id from unnest(${mediaIds}::text[]) as candidate(id)
      where not exists (select from contents where media_id = candidate.id)
        and not exists (select from users where avatar_id = candidate.id)
        and not exists (select from books where cover_id = candidate.id)
        and not exists (select from suggestions where cover_id = candidate.id)`.execute(db);
    for (const { id } of rows) await media.remove(id);
  }
}

export async function removeExpiredData(context: Context): Promise<void> {
  const { db } = context;
  const now = new Date();
  const oneDayAgo = new Date(now.getTime() - DAY_MS);

  await db
    .deleteFrom('contents')
    .where('video_state', '=', sql.lit('uploading'))
    .where('created_at', '<', oneDayAgo.toISOString())
    .execute();
  await db.deleteFrom('password_resets').where('expires_at', '<', now.toISOString()).execute();
  await db.deleteFrom('rate_limits').where('expire', '<', String(now.getTime())).execute();
  await deleteIdleSessions(db);
  await deleteExpiredUsage(db);
  await removeUnreferencedMedia(context, oneDayAgo);
}
