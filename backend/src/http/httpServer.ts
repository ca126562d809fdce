import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import { SolapaError } from '@solapa/contract';
import { fastify, LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import helmet from 'helmet';
import type { Context } from '../context';
import { authorizeRequest } from './authorization';
import { sendError } from './errorResponse';
import type { Route } from './route';

const JSON_BODY_LIMIT_BYTES = 128 * 1024;
const IDLE_CONNECTION_TIMEOUT_MS = 120_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Many clients send a JSON content type with a bodiless PUT or DELETE, which Fastify rejects. */
function acceptEmptyJsonBodies(server: FastifyInstance) {
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      if (body === '') done(null, undefined);
      else void parseJson(request, body, done);
    },
  );
}

export async function createHttpServer(
  context: Context,
  routes: Route[],
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const server = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: context.settings.trustProxy,
    bodyLimit: JSON_BODY_LIMIT_BYTES,
    connectionTimeout: IDLE_CONNECTION_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  const setSecurityHeaders = helmet();
  server.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  await server.register(multipart, { limits: { files: 1, fields: 10, fieldSize: 8192 } });
  await server.register(fastifyStatic, { root: context.media.rootDirectory, serve: false });
  acceptEmptyJsonBodies(server);

  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request, reply) =>
    sendError(new SolapaError('not_found'), request, reply),
  );
  // The route pattern is logged instead of the URL, which holds ids and search terms.
  server.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, durationMs });
    done();
  });
  server.addHook('preClose', done => {
    setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    done();
  });

  for (const route of routes) {
    server.route({
      method: route.method,
      url: route.path,
      async handler(request, reply) {
        const caller = await authorizeRequest(context, route, request);
        reply.header('cache-control', 'no-store');
        const result = await route.handle(caller, request, reply);
        if (reply.sent || reply.raw.destroyed) return reply;
        return reply.code(route.status ?? (result === undefined ? 204 : 200)).send(result);
      },
    });
  }
  return server;
}
