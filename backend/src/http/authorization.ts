import { SolapaError } from '@solapa/contract';
import type { FastifyRequest } from 'fastify';
import { authenticateToken } from '../accounts/sessions';
import type { Context } from '../context';
import type { Caller, Route } from './route';

/**
 * Applies the route's access level and rate limit. An invalid token is rejected even where
 * visitors are allowed, so that the app learns that its session has ended.
 */
export async function authorizeRequest(
  { db, rateLimits }: Context,
  route: Route,
  request: FastifyRequest,
): Promise<Caller | null> {
  const token = request.headers.authorization?.replace(/^Bearer /i, '');
  const caller = token ? await authenticateToken(db, token) : null;

  if (route.access !== 'visitor' && !caller) throw new SolapaError('unauthenticated');
  if (route.access === 'moderator' && !caller?.isModerator) throw new SolapaError('forbidden');
  if (route.rateLimit !== 'none') {
    // `request.ip` is undefined once the client has disconnected.
    const subject = caller && route.access !== 'visitor' ? caller.id : String(request.ip);
    await rateLimits.consume(route.rateLimit, subject);
  }
  return caller;
}
