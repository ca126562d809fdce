import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dropDatabase, ensureDatabase } from '@solapa/dev/backend/databases';
import { sampleLookup } from '@solapa/dev/backend/sampleLookup';
import { startSmtpServer } from '@solapa/dev/backend/smtpServer';
import { afterAll, inject, vi } from 'vitest';
import { createFixtures } from '../../../test/support/fixtures';
import { createBackend } from '../../src/backend';
import { createLogger } from '../../src/logger';
import { createSmtpMailer } from '../../src/mail/mailer';
import { readSettings } from '../../src/settings';

export { createClient, createForm } from '../../../test/support/apiClient';
export { PASSWORD, TODAY } from '../../../test/support/fixtures';

/** Settings for a backend with a database and a media directory of its own. */
export async function createEnvironment(template = inject('templateDatabase')) {
  const databaseName = `${inject('templateDatabase')}_${randomBytes(4).toString('hex')}`;
  const variables = {
    DATABASE_URL: await ensureDatabase(databaseName, template),
    MEDIA_DIR: await mkdtemp(path.join(tmpdir(), 'solapa-media-')),
    SMTP_URL: 'smtp://127.0.0.1:1',
    MAIL_FROM: 'hola@solapa.test',
    PORT: '0',
  };
  async function remove() {
    await dropDatabase(databaseName);
    await rm(variables.MEDIA_DIR, { recursive: true });
  }
  return { databaseName, variables, remove };
}

/** Starts an in-process backend that lives until the test file ends. */
export async function startTestBackend() {
  const environment = await createEnvironment();
  const onMail = vi.fn();
  const smtpServer = await startSmtpServer(onMail);
  const settings = readSettings({ ...environment.variables, SMTP_URL: smtpServer.url });
  const logLines = [];
  const backend = await createBackend(settings, {
    logger: createLogger('info', { write: line => logLines.push(line) }),
    mailer: createSmtpMailer(settings),
    bookLookup: { ...sampleLookup },
  });
  const url = await backend.listen();

  afterAll(async () => {
    await backend.close();
    await smtpServer.close();
    await environment.remove();
    for (const line of logLines) if (JSON.parse(line).level >= 50) console.error(line);
  });
  return {
    ...createFixtures(backend.context.db, url),
    context: backend.context,
    environment,
    onMail,
    logLines,
  };
}
