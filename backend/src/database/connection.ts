import { Kysely, PostgresDialect } from 'kysely';
import type pg from 'pg';
import { getErrorCode, OperatorError } from '../operatorError';
import { migrateDatabase } from './migrate';
import { createPool, withPreparedStatements } from './pool';
import type { Tables } from './tables';

/** The pool, or a transaction. */
export type Database = Kysely<Tables>;

export function createConnectionError(databaseUrl: string, error: unknown): OperatorError {
  const { host, pathname } = new URL(databaseUrl);
  const cause = (error instanceof Error && error.message) || getErrorCode(error);
  return new OperatorError(
    `Cannot connect to PostgreSQL at ${host}${pathname} (${cause}): start it, or set DATABASE_URL to a server and role that you can use.`,
  );
}

/** Connects and applies pending migrations. `db.destroy()` also ends `pool`. */
export async function openDatabase(databaseUrl: string): Promise<{ db: Database; pool: pg.Pool }> {
  const pool = createPool(databaseUrl);
  try {
    await pool.query('select 1');
  } catch (error) {
    await pool.end();
    throw createConnectionError(databaseUrl, error);
  }
  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: withPreparedStatements(pool) }),
  });
  await migrateDatabase(db, pool);
  return { db, pool };
}
