import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql, type Kysely, type Migration } from 'kysely';
import type pg from 'pg';
import { ADVISORY_LOCKS } from './locks';
import { MIGRATIONS } from './migrations';
import type { Tables } from './tables';

/** A `do` block makes the script one statement, as a prepared statement must be. */
function toMigration(script: string): Migration {
  return {
    async up(db) {
      await sql.raw(`do $migration$ begin ${script} end $migration$`).execute(db);
    },
  };
}

/** Applies the job queue's migrations, then ours, while holding a lock against other processes. */
export async function migrateDatabase(db: Kysely<Tables>, pool: pg.Pool): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, script]) => [name, toMigration(script)]),
  );
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  });

  const lockHolder = await pool.connect();
  try {
    await lockHolder.query('select pg_advisory_lock($1, 0)', [ADVISORY_LOCKS.migrations]);
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => undefined) });
    const { error } = await migrator.migrateToLatest();
    if (error) throw new Error('Database migration failed', { cause: error });
  } finally {
    // Destroying the connection releases its lock.
    lockHolder.release(true);
  }
}
