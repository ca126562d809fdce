import { userInfo } from 'node:os';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_PREPARED_STATEMENTS = 500;
const MAX_PREPARED_PARAMETERS = 64;

/** Rewrites PostgreSQL's `2026-03-01 10:00:00.5+00` as `2026-03-01T10:00:00.500Z`. */
function parseUtcTimestamp(text: string): string {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseUtcTimestamp);
types.setTypeParser(pg.types.builtins.DATE, text => text);

export function getClientConfig(connectionString: string): pg.ClientConfig {
  // pg takes the default role from $USER, which services often lack; psql asks the OS instead.
  if (!new URL(connectionString).username) pg.defaults.user ||= userInfo().username;
  return {
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    options: '-c jit=off -c timezone=UTC -c datestyle=ISO',
  };
}

export function createPool(connectionString: string, config: pg.PoolConfig = { types }): pg.Pool {
  const pool = new pg.Pool({ ...getClientConfig(connectionString), ...config });
  // A lost connection rejects its own queries and the pool replaces it. These listeners only
  // keep the accompanying 'error' event from terminating the process.
  pool.on('error', () => undefined);
  pool.on('connect', client => client.on('error', () => undefined));
  return pool;
}

/** Adapts `pool` for Kysely so that each connection parses and plans a statement only once. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  const statementNames = new Map<string, string>();

  function getStatementName(text: string, parameterCount: number): string | undefined {
    if (parameterCount > MAX_PREPARED_PARAMETERS) return undefined;
    if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENTS) {
      statementNames.set(text, `solapa_${statementNames.size}`);
    }
    return statementNames.get(text);
  }

  return {
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({ name: getStatementName(text, values.length), text, values });
      // Kysely's other `query` overload takes a cursor, which is only used for streaming.
      return { query, release: () => client.release() } as unknown as PostgresPoolClient;
    },
  };
}
