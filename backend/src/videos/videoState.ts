import type { VideoState } from '@solapa/contract';
import type { Database } from '../database/connection';

interface Transition {
  from: VideoState;
  to: VideoState;
  durationSec?: number;
  failureMessage?: string;
}

/** Returns false when the video is no longer in the `from` state, or was deleted. */
export async function transitionVideo(
  db: Database,
  videoId: string,
  { from, to, durationSec, failureMessage }: Transition,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('contents')
    .set({ video_state: to, duration_sec: durationSec, failure_message: failureMessage })
    .where('id', '=', videoId)
    .where('video_state', '=', from)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
