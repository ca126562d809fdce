import cors from '@fastify/cors';
import { createBackend, type Backend } from '@solapa/backend/backend';
import { createLogger } from '@solapa/backend/logger';
import { createSmtpMailer } from '@solapa/backend/mail/mailer';
import { readSettings } from '@solapa/backend/settings';
import { createOpenLibraryLookup } from '@solapa/backend/suggestions/openLibraryLookup';
import { FaultSwitches, type FaultSettings } from '../faultSwitches';
import { sampleLookup } from './sampleLookup';
import { startSmtpServer, type ReceivedMail } from './smtpServer';

/** Phones need no CORS; the browser preview, served from another port, does. */
async function allowBrowserPreview({ http }: Backend) {
  await http.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 600,
  });
  http.addHook('onRequest', async (_request, reply) => {
    reply.header('cross-origin-resource-policy', 'cross-origin');
  });
}

function addFaultSwitches({ http }: Backend) {
  const switches = new FaultSwitches();
  http.put<{ Body: FaultSettings | undefined }>('/dev/faults', request => {
    switches.set(request.body ?? {});
    return request.body ?? {};
  });
  http.addHook('preHandler', async request => {
    if (!['/dev/faults', '/health'].includes(request.url)) await switches.apply();
  });
}

/** The real backend with a local SMTP server, a sample book look-up and fault switches. */
export async function createDevBackend(
  environment: Record<string, string | undefined>,
  onMail: (mail: ReceivedMail) => void,
): Promise<Backend> {
  const smtpServer = await startSmtpServer(onMail);
  const settings = readSettings({
    MAIL_FROM: 'Solapa <hola@solapa.test>',
    ...environment,
    SMTP_URL: smtpServer.url,
  });
  const backend = await createBackend(settings, {
    logger: createLogger('warn'),
    mailer: createSmtpMailer(settings),
    bookLookup: environment.BOOK_LOOKUP_URL ? createOpenLibraryLookup(settings) : sampleLookup,
  });
  await allowBrowserPreview(backend);
  addFaultSwitches(backend);

  return {
    ...backend,
    async close() {
      await backend.close();
      await smtpServer.close();
    },
  };
}
