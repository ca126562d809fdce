import { LIMITS, VIDEO_TOO_LARGE_MESSAGE } from '@solapa/contract';
import { sql } from 'kysely';
import { canSeeContent } from '../access/visibility';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { requireFound } from '../database/rows';
import { defineRoute, readIdempotencyKey, type Caller, type Route } from '../http/route';
import { openUpload } from '../http/uploads';
import { POSTER_FILE, VIDEO_FILE } from '../media/mediaUrls';
import { receiveVideo } from './upload';

const UPLOAD_LIMIT = { maxBytes: LIMITS.videoBytes, tooLargeMessage: VIDEO_TOO_LARGE_MESSAGE };

/** A moderator may also watch a video that has an open report, in order to judge it. */
async function requireWatchableVideo(db: Database, caller: Caller | null, mediaId: string) {
  const isUnderReview = sql`exists (select from reports where content_id = c.id and state = 'open')`;
  requireFound(
    await db
      .selectFrom('contents as c')
      .select('c.id')
      .where('c.media_id', '=', mediaId)
      .where('c.video_state', '=', 'ready')
      .where(
        sql<boolean>`(${canSeeContent(caller, 'c')} or ${caller?.isModerator ? isUnderReview : sql`false`})`,
      )
      .executeTakeFirst(),
  );
}

export function createVideoRoutes(context: Context): Route[] {
  const fileRoutes = ([VIDEO_FILE, POSTER_FILE] as const).map(fileName =>
    defineRoute('GET', `/media/:mediaId/${fileName}`, {
      access: 'visitor',
      async handle({ caller, params, reply }) {
        await requireWatchableVideo(context.db, caller, params.mediaId);
        // Caches must revalidate, so that hiding or deleting the video takes effect at once.
        return reply
          .header('cache-control', 'private, no-cache')
          .sendFile(`${params.mediaId}/${fileName}`, { cacheControl: false });
      },
    }),
  );
  return [
    defineRoute('POST', '/media', {
      status: 201,
      async handle({ caller, request }) {
        const idempotencyKey = readIdempotencyKey(request);
        return receiveVideo(
          context,
          caller,
          await openUpload(request, UPLOAD_LIMIT),
          idempotencyKey,
        );
      },
    }),
    ...fileRoutes,
  ];
}
