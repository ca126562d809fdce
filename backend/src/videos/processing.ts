import { randomUUID } from 'node:crypto';
import { readdir, rename } from 'node:fs/promises';
import { isVideoTooLong, LIMITS, SolapaError, VIDEO_TOO_LONG_MESSAGE } from '@solapa/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { ADVISORY_LOCKS } from '../database/locks';
import { enqueueJob } from '../jobs/queue';
import type { MediaStore } from '../media/mediaStore';
import { ORIGINAL_FILE, POSTER_FILE, VIDEO_FILE } from '../media/mediaUrls';
import { extractPoster, probeDuration, transcodeVideo } from './ffmpeg';
import { transitionVideo } from './videoState';

const UNREADABLE_MESSAGE = 'No pudimos procesar ese archivo. Probá con un video MP4 o MOV.';

export function enqueueProcessing(db: Database, videoId: string): Promise<void> {
  return enqueueJob(db, 'process_video', { videoId }, `video:${videoId}`);
}

/** The queue keeps a killed process's jobs locked for hours, so unfinished videos are enqueued again. */
export async function resumeVideos(db: Database): Promise<void> {
  const videos = await db
    .selectFrom('contents')
    .select('id')
    .where('video_state', '=', sql.lit('processing'))
    .execute();
  for (const { id } of videos) await enqueueProcessing(db, id);
}

async function checkDuration(filePath: string, signal: AbortSignal): Promise<number> {
  const seconds = await probeDuration(filePath, signal);
  if (isVideoTooLong(seconds))
    throw new SolapaError('invalid_file', { message: VIDEO_TOO_LONG_MESSAGE });
  return seconds;
}

/** Returns the duration. Output names are unique, because a killed server's ffmpeg may still run. */
async function convertOriginal(
  media: MediaStore,
  mediaId: string,
  signal: AbortSignal,
): Promise<number> {
  const originalPath = media.getPath(mediaId, ORIGINAL_FILE);
  const videoPath = media.getPath(mediaId, randomUUID());
  const posterPath = media.getPath(mediaId, randomUUID());

  await checkDuration(originalPath, signal);
  // A container can omit or understate its duration, so the output is measured as well.
  await transcodeVideo(originalPath, videoPath, LIMITS.videoSeconds + 2, signal);
  const seconds = await checkDuration(videoPath, signal);
  await extractPoster(videoPath, posterPath, signal);

  await rename(videoPath, media.getPath(mediaId, VIDEO_FILE));
  await rename(posterPath, media.getPath(mediaId, POSTER_FILE));
  await media.flush(mediaId, VIDEO_FILE);
  await media.flush(mediaId, POSTER_FILE);
  return Math.max(1, Math.round(seconds));
}

async function convertAndRecordResult(
  { db, media, logger }: Context,
  videoId: string,
  mediaId: string,
  signal: AbortSignal,
) {
  const result = await convertOriginal(media, mediaId, signal).then(
    durationSec => ({ to: 'ready' as const, durationSec }),
    (error: unknown) => {
      if (error instanceof SolapaError)
        return { to: 'failed' as const, failureMessage: error.message };
      logger.warn({ err: error, videoId }, 'Video conversion failed');
      return { to: 'failed' as const, failureMessage: UNREADABLE_MESSAGE };
    },
  );
  // A conversion interrupted by a shutdown stays in `processing`, and is resumed.
  if (result.to === 'failed' && signal.aborted) return;
  await transitionVideo(db, videoId, { from: 'processing', ...result });
}

function findVideo(db: Database, videoId: string) {
  return db
    .selectFrom('contents')
    .select(['media_id as mediaId', 'video_state as state'])
    .where('id', '=', videoId)
    .executeTakeFirst();
}

async function removeWorkFiles({ db, media }: Context, videoId: string, mediaId: string) {
  const state = (await findVideo(db, videoId))?.state;
  if (state === 'processing') return;
  if (state !== 'ready') return media.remove(mediaId);
  for (const fileName of await readdir(media.getPath(mediaId))) {
    if (fileName !== VIDEO_FILE && fileName !== POSTER_FILE) await media.remove(mediaId, fileName);
  }
}

/** An advisory lock, which ends with its process, keeps two processes off the same video. */
export async function processVideo(
  context: Context,
  videoId: string,
  signal: AbortSignal,
): Promise<void> {
  const lockKey = sql`${ADVISORY_LOCKS.videoProcessing}, hashtext(${videoId})`;
  await context.db.connection().execute(async connection => {
    const { rows } = await sql<{
      acquired: boolean;
    }>`select pg_try_advisory_lock(${lockKey}) as acquired`.execute(connection);
    if (!rows[0]?.acquired) return;
    try {
      const video = await findVideo(connection, videoId);
      if (!video?.mediaId) return;
      if (video.state === 'processing')
        await convertAndRecordResult(context, videoId, video.mediaId, signal);
      await removeWorkFiles(context, videoId, video.mediaId);
    } finally {
      await sql`select pg_advisory_unlock(${lockKey})`.execute(connection);
    }
  });
}
