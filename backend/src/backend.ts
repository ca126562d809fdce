import type { FastifyInstance } from 'fastify';
import type { BackendServices, Context } from './context';
import { openDatabase } from './database/connection';
import { createHttpServer } from './http/httpServer';
import { createRateLimits } from './http/rateLimits';
import { startJobRunners } from './jobs/jobRunners';
import { MediaStore } from './media/mediaStore';
import { getErrorCode, OperatorError } from './operatorError';
import { attachRealtime } from './realtime/realtime';
import { createRoutes } from './routes';
import type { Settings } from './settings';

export interface Backend {
  context: Context;
  /** Accepts further hooks and plugins until `listen` is called. */
  http: FastifyInstance;
  /** Resolves to the base URL. */
  listen(): Promise<string>;
  close(): Promise<void>;
}

/** Migrates the database, then assembles the HTTP server, the sockets and the job runners. */
export async function createBackend(
  settings: Settings,
  services: BackendServices,
): Promise<Backend> {
  const { db, pool } = await openDatabase(settings.databaseUrl);
  const context: Context = {
    ...services,
    settings,
    db,
    media: await MediaStore.open(settings.mediaDirectory),
    rateLimits: createRateLimits(pool),
  };
  const http = await createHttpServer(context, createRoutes(context));
  await attachRealtime(context, http);
  const jobRunners = await startJobRunners(context);

  async function listen() {
    try {
      return await http.listen({ port: settings.port, host: settings.host });
    } catch (error) {
      if (getErrorCode(error) !== 'EADDRINUSE') throw error;
      throw new OperatorError(
        `Port ${settings.port} is in use: stop the process on it or set PORT.`,
      );
    }
  }

  async function close() {
    await http.close();
    await jobRunners.stop();
    await db.destroy();
  }

  return { context, http, listen, close };
}
