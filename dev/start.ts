import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { exitWithError, OperatorError } from '@solapa/backend/operatorError';
import { isFfmpegInstalled } from '@solapa/backend/videos/ffmpeg';
import { DEV_DATABASE_URL, ensureDatabase } from './backend/databases';
import { createDevBackend } from './backend/devBackend';
import type { ReceivedMail } from './backend/smtpServer';
import { loadSamplesOnce } from './samples/loadSamples';

const APP_PORT = process.env.APP_PORT || '8081';
const APP_URL = `http://localhost:${APP_PORT}`;

async function requireFreeAppPort() {
  const server = createServer().listen(Number(APP_PORT));
  await once(server, 'listening').catch(() => {
    throw new OperatorError(`Port ${APP_PORT} is in use: stop the process on it or set APP_PORT.`);
  });
  await once(server.close(), 'close');
}

function printMail({ to, subject, text }: ReceivedMail) {
  console.log(`\nMail to ${to.join(', ')}: ${subject}\n${text}`);
}

function startPreview(apiUrl: string) {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [expoCli, 'start', '--port', APP_PORT], {
    cwd: import.meta.dirname,
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

async function isPreviewReady(): Promise<boolean> {
  return (await fetch(`${APP_URL}/status`).catch(() => undefined))?.ok ?? false;
}

async function startDevelopment() {
  await requireFreeAppPort();
  const databaseUrl = await ensureDatabase(
    decodeURIComponent(new URL(DEV_DATABASE_URL).pathname.slice(1)),
  );
  const environment = {
    MEDIA_DIR: path.join(import.meta.dirname, '.data', 'media'),
    ...process.env,
    DATABASE_URL: databaseUrl,
  };
  const backend = await createDevBackend(environment, printMail);
  const apiUrl = await backend.listen();
  await loadSamplesOnce(backend.context.db);
  if (!(await isFfmpegInstalled()))
    console.warn('ffmpeg is not on PATH, so uploaded videos will fail.');

  const preview = startPreview(apiUrl);
  const previewExit = once(preview, 'exit');
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => preview.kill());
  while (preview.exitCode === null && !preview.killed && !(await isPreviewReady()))
    await delay(200);
  console.log(
    `\nOpen Solapa at ${APP_URL} (API: ${apiUrl}).\nTest logins are in dev/README.md. Ctrl-C stops everything.\n`,
  );

  await previewExit;
  await backend.close();
  process.exitCode = preview.killed ? 0 : 1;
}

startDevelopment().catch(exitWithError);
