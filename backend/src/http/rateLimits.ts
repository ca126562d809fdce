import { hash } from 'node:crypto';
import { LIMITS, SolapaError } from '@solapa/contract';
import type pg from 'pg';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

interface Policy {
  points: number;
  durationSeconds: number;
  /** Counted by each process in memory, instead of across processes in the database. */
  perProcess?: boolean;
  message?: string;
}

const POLICIES = {
  write: { points: LIMITS.writesPerMinute, durationSeconds: 60 },
  readMarker: { points: 240, durationSeconds: 60 },
  lookup: { points: 20, durationSeconds: 60 },
  lookupSource: { points: 3, durationSeconds: 1 },
  export: { points: 10, durationSeconds: 60 },
  authByAddress: { points: 300, durationSeconds: 60 },
  passwordAttempt: {
    points: 10,
    durationSeconds: 15 * 60,
    message: 'Hubo demasiados intentos. Esperá unos minutos o restablecé tu contraseña.',
  },
  resetRequest: {
    points: 5,
    durationSeconds: 6 * 60 * 60,
    message: 'Ya pediste varios códigos. Usá el último o probá de nuevo en unas horas.',
  },
  usage: { points: 120, durationSeconds: 60, perProcess: true },
  debateJoin: { points: 60, durationSeconds: 60, perProcess: true },
} satisfies Record<string, Policy>;

export type RateLimitName = keyof typeof POLICIES;

/** A subject is a reader id, an e-mail address or a network address. Only its hash is stored. */
export interface RateLimits {
  /** Throws `rate_limited` when `subject` has exceeded the limit. */
  consume(name: RateLimitName, subject: string): Promise<void>;
  reset(name: RateLimitName, subject: string): Promise<void>;
  resetAll(subject: string): Promise<void>;
}

function createLimiter(pool: pg.Pool, name: string, policy: Policy) {
  const options = { keyPrefix: name, points: policy.points, duration: policy.durationSeconds };
  if (policy.perProcess) return new RateLimiterMemory(options);
  return new RateLimiterPostgres({
    ...options,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

const hashSubject = (subject: string) => hash('sha256', subject, 'base64url');

export function createRateLimits(pool: pg.Pool): RateLimits {
  const limiters = Object.fromEntries(
    Object.entries(POLICIES).map(([name, policy]) => [name, createLimiter(pool, name, policy)]),
  ) as Record<RateLimitName, ReturnType<typeof createLimiter>>;

  return {
    async consume(name, subject) {
      try {
        await limiters[name].consume(hashSubject(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        const { message }: Policy = POLICIES[name];
        const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
        throw new SolapaError('rate_limited', { message, retryAfterSeconds });
      }
    },
    async reset(name, subject) {
      await limiters[name].delete(hashSubject(subject));
    },
    async resetAll(subject) {
      for (const limiter of Object.values(limiters)) await limiter.delete(hashSubject(subject));
    },
  };
}
