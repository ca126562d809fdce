import { isId, parseInput, SLUG_PATTERN, SolapaError, type InputSchema } from '@solapa/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { RateLimitName } from './rateLimits';

/** The signed-in reader who made a request. */
export interface Caller {
  id: string;
  sessionId: string;
  isModerator: boolean;
}

/** Null for a visitor. */
export type Viewer = Pick<Caller, 'id'> | null;

export type Access = 'visitor' | 'reader' | 'moderator';
type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

type ParamNames<Path extends string> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

interface RouteInput<Path extends string, Level extends Access, Body, Query> {
  caller: Level extends 'visitor' ? Caller | null : Caller;
  params: Record<ParamNames<Path>, string>;
  body: Body;
  query: Query;
  request: FastifyRequest;
  reply: FastifyReply;
}

interface RouteDefinition<Path extends string, Level extends Access, Body, Query> {
  /** The least privileged caller allowed. Defaults to `reader`. */
  access?: Level;
  /** Defaults to `write` for every method but GET. */
  rateLimit?: RateLimitName | 'none';
  /** Defaults to 200, or to 204 when `handle` returns nothing. */
  status?: number;
  body?: InputSchema<Body>;
  query?: InputSchema<Query>;
  handle(input: RouteInput<Path, NoInfer<Level>, Body, Query>): unknown;
}

export interface Route {
  method: Method;
  path: string;
  access: Access;
  rateLimit: RateLimitName | 'none';
  status?: number;
  handle(caller: Caller | null, request: FastifyRequest, reply: FastifyReply): unknown;
}

/** `mediaId` and `tagId` are slugs; every other path parameter is a numeric id. */
function validateParams(params: Record<string, string>): Record<string, string> {
  for (const [name, value] of Object.entries(params)) {
    const isValid = name === 'mediaId' || name === 'tagId' ? SLUG_PATTERN.test(value) : isId(value);
    if (!isValid) throw new SolapaError('not_found');
  }
  return params;
}

export function defineRoute<
  Path extends string,
  Level extends Access = 'reader',
  Body = undefined,
  Query = undefined,
>(method: Method, path: Path, definition: RouteDefinition<Path, Level, Body, Query>): Route {
  return {
    method,
    path,
    access: definition.access ?? 'reader',
    rateLimit: definition.rateLimit ?? (method === 'GET' ? 'none' : 'write'),
    status: definition.status,
    handle: (caller, request, reply) =>
      definition.handle({
        caller,
        params: validateParams(request.params as Record<string, string>),
        body: definition.body && parseInput(definition.body, request.body ?? {}),
        query: definition.query && parseInput(definition.query, request.query),
        request,
        reply,
      } as RouteInput<Path, Level, Body, Query>),
  };
}

export function readIdempotencyKey(request: FastifyRequest): string | null {
  const key = request.headers['idempotency-key'];
  if (key === undefined) return null;
  if (typeof key !== 'string' || !/^[\x20-\x7e]{1,200}$/.test(key))
    throw new SolapaError('invalid_input');
  return key;
}
