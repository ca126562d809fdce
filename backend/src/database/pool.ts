import { userInfo } from 'node:os';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';
import { parse as parseArray } from 'postgres-array';

const CONNECTION_TIMEOUT_MS = 10_000;
const MAX_PREPARED_STATEMENTS = 500;
const MAX_PREPARED_PARAMETERS = 64;
const TEXT_ARRAY_OID = 1009;

const SESSION_SETTINGS = [
  'timezone=UTC',
  'datestyle=ISO',
  // Starting the JIT compiler or a parallel worker takes longer than a request's query.
  'jit=off',
  'max_parallel_workers_per_gather=0',
  // The default assumes spinning disks, and sorts a whole thread to read one page of it.
  'random_page_cost=1.1',
];

/** Rewrites PostgreSQL's `2026-03-01 10:00:00.5+00` as `2026-03-01T10:00:00.500Z`. */
function parseUtcTimestamp(text: string): string {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, parseUtcTimestamp);
types.setTypeParser(pg.types.builtins.DATE, text => text);
// pg depends on an older, much slower version of this parser.
types.setTypeParser(TEXT_ARRAY_OID, text => parseArray(text));

export function getClientConfig(connectionString: string): pg.ClientConfig {
  // pg takes the default role from $USER, which services often lack; psql asks the OS instead.
  if (!new URL(connectionString).username) pg.defaults.user ||= userInfo().username;
  return {
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    options: SESSION_SETTINGS.map(setting => `-c ${setting}`).join(' '),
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
      // With `client.query(config)`, every result stays in memory until a major garbage collection.
      const query = (text: string, values: unknown[]) =>
        new Promise((resolve, reject) => {
          const name = getStatementName(text, values.length);
          client.query(
            new pg.Query({ name, text, values }, (error, result) =>
              error ? reject(error) : resolve(result),
            ),
          );
        });
      // Kysely's other `query` overload takes a cursor, which is only used for streaming.
      return { query, release: () => client.release() } as unknown as PostgresPoolClient;
    },
  };
}
