import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { parseInput, SolapaError, videoUploadSchema, type VideoReview } from '@solapa/contract';
import { getContent } from '../content/contentRows';
import { createContentOnce, findByIdempotencyKey } from '../content/idempotency';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { runTransaction } from '../database/transaction';
import type { Caller } from '../http/route';
import type { Upload } from '../http/uploads';
import { ORIGINAL_FILE } from '../media/mediaUrls';
import { enqueueProcessing } from './processing';
import { transitionVideo } from './videoState';

/** A retry replaces an attempt that failed or never finished uploading. */
async function deleteUnfinishedAttempt(
  db: Database,
  caller: Caller,
  idempotencyKey: string | null,
) {
  const attempt = await findByIdempotencyKey(db, caller, 'video', idempotencyKey);
  if (!attempt) return;
  await db
    .deleteFrom('contents')
    .where('id', '=', attempt.id)
    .where('video_state', 'in', ['uploading', 'failed'])
    .execute();
}

async function storeOriginal({ db, media }: Context, { id, mediaId }: VideoReview, upload: Upload) {
  try {
    await media.createDirectory(mediaId);
    await writeFile(media.getPath(mediaId, ORIGINAL_FILE), upload.chunks);
    await media.flush(mediaId, ORIGINAL_FILE);
  } catch (error) {
    const { message } = error instanceof SolapaError ? error : new SolapaError('internal');
    await media.remove(mediaId);
    await transitionVideo(db, id, { from: 'uploading', to: 'failed', failureMessage: message });
    throw error;
  }
}

export async function receiveVideo(
  context: Context,
  caller: Caller,
  upload: Upload,
  idempotencyKey: string | null,
): Promise<VideoReview> {
  const { db } = context;
  const { bookId, caption, spoiler } = parseInput(videoUploadSchema, upload.fields);
  const mediaId = randomUUID();

  await deleteUnfinishedAttempt(db, caller, idempotencyKey);
  const video = await createContentOnce(db, caller, 'video', idempotencyKey, async () => {
    const { id } = await db
      .insertInto('contents')
      .values({
        kind: 'video',
        book_id: bookId,
        user_id: caller.id,
        body: caption,
        spoiler,
        media_id: mediaId,
        video_state: 'uploading',
        idempotency_key: idempotencyKey,
      })
      .returning('id')
      .executeTakeFirstOrThrow();
    return id;
  });

  const isRepeat = video.mediaId !== mediaId;
  if (isRepeat) {
    // Phones read the response only after they have sent the whole body.
    await finished(Readable.from(upload.chunks).resume());
    return video;
  }
  await storeOriginal(context, video, upload);
  await runTransaction(db, async transaction => {
    await transitionVideo(transaction, video.id, { from: 'uploading', to: 'processing' });
    await enqueueProcessing(transaction, video.id);
  });
  return getContent(db, caller, 'video', video.id);
}
