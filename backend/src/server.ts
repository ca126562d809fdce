import { createBackend } from './backend';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { exitWithError, OperatorError } from './operatorError';
import { readSettings } from './settings';
import { createOpenLibraryLookup } from './suggestions/openLibraryLookup';
import { isFfmpegInstalled } from './videos/ffmpeg';

async function startServer() {
  const settings = readSettings(process.env);
  if (!(await isFfmpegInstalled())) {
    throw new OperatorError(
      'ffmpeg and ffprobe must be on PATH: video reviews are transcoded with them.',
    );
  }
  const logger = createLogger('info');
  const backend = await createBackend(settings, {
    logger,
    mailer: createSmtpMailer(settings),
    bookLookup: createOpenLibraryLookup(settings),
  });
  const stopSignal = new Promise<string>(resolve => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  await backend.listen();

  logger.info({ signal: await stopSignal }, 'Shutting down');
  await backend.close();
}

startServer().catch(exitWithError);
