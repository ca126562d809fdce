import pg from 'pg';
import { getErrorCode } from '../operatorError';
import type { Database } from './connection';

const DEADLOCK_DETECTED = '40P01';
const FOREIGN_KEY_VIOLATION = '23503';
const MAX_ATTEMPTS = 4;

/** `operation` must be atomic: one statement or one transaction. */
export async function retryOnDeadlock<Result>(operation: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await operation();
    } catch (error) {
      if (getErrorCode(error) !== DEADLOCK_DETECTED || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

/** `work` may run more than once, so it must have no effect outside the database. */
export function runTransaction<Result>(
  db: Database,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return retryOnDeadlock(() => db.transaction().execute(work));
}

export function getViolatedConstraint(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.constraint : undefined;
}

export function isForeignKeyViolation(error: unknown): boolean {
  return getErrorCode(error) === FOREIGN_KEY_VIOLATION;
}
