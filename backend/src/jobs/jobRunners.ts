import { Logger, run, type TaskList } from 'graphile-worker';
import { sendResetCode } from '../accounts/passwordReset';
import type { Context } from '../context';
import { createPool } from '../database/pool';
import { shelveWaitingBooks } from '../library/transfer/waitingBooks';
import { processVideo, resumeVideos } from '../videos/processing';
import { removeExpiredData } from './cleanup';
import type { JobPayloads } from './queue';

type Tasks = { [Name in keyof JobPayloads]?: (payload: JobPayloads[Name]) => Promise<void> };

const CRONTAB = [
  '*/5 * * * * resume_videos',
  '17 * * * * remove_expired_data',
  '47 * * * * shelve_waiting_books',
].join('\n');

/** Videos have a runner of their own, so that a long transcode never delays an e-mail. */
export async function startJobRunners(context: Context): Promise<{ stop(): Promise<void> }> {
  const pgPool = createPool(context.settings.databaseUrl, { max: 4 });
  const shutdown = new AbortController();
  const logger = new Logger(() => (level, message) => {
    if (['error', 'warning'].includes(level)) context.logger.warn(message);
  });
  const startRunner = (tasks: Tasks, concurrency: number, crontab?: string) =>
    run({
      pgPool,
      logger,
      concurrency,
      noHandleSignals: true,
      taskList: tasks as TaskList,
      ...(crontab ? { crontab } : { parsedCronItems: [] }),
    });

  await resumeVideos(context.db);
  const videoTasks: Tasks = {
    process_video: ({ videoId }) => processVideo(context, videoId, shutdown.signal),
  };
  const shortTasks: Tasks = {
    send_reset_code: ({ userId }) => sendResetCode(context, userId),
    remove_media: ({ mediaId }) => context.media.remove(mediaId),
    resume_videos: () => resumeVideos(context.db),
    shelve_waiting_books: () => shelveWaitingBooks(context.db),
    remove_expired_data: () => removeExpiredData(context),
  };
  const runners = [await startRunner(videoTasks, 1), await startRunner(shortTasks, 3, CRONTAB)];

  return {
    async stop() {
      shutdown.abort();
      await Promise.all(runners.map(runner => runner.stop()));
      await pgPool.end();
    },
  };
}
