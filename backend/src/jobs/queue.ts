import { sql } from 'kysely';
import type { Database } from '../database/connection';

export interface JobPayloads {
  send_reset_code: { userId: string | null };
  process_video: { videoId: string };
  /** Enqueued by triggers, when an avatar or a video is deleted. */
  remove_media: { mediaId: string };
  resume_videos: unknown;
  /** Catches books added while an import was running, or just before a crash. */
  shelve_waiting_books: unknown;
  remove_expired_data: unknown;
}

const MAX_ATTEMPTS = 8;

/** Enqueues within `db`'s transaction, if any. A waiting job with the same `key` is replaced. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  db: Database,
  name: Name,
  payload: JobPayloads[Name],
  key: string | null = null,
): Promise<void> {
  await sql`
    select from graphile_worker.add_job(
      ${name}, ${JSON.stringify(payload)}::json, max_attempts => ${MAX_ATTEMPTS}, job_key => ${key}
    )`.execute(db);
}
