import { createConnectionError } from '@solapa/backend/database/connection';
import { getClientConfig } from '@solapa/backend/database/pool';
import { OperatorError } from '@solapa/backend/operatorError';
import pg from 'pg';

export const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost/solapa_dev';

/** The address of database `name` on the same server as the dev database. */
function getDatabaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs a statement on the server's maintenance database. */
export async function queryServer(text: string, values: unknown[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(getClientConfig(getDatabaseUrl('postgres')));
  try {
    await client.connect();
  } catch (error) {
    throw createConnectionError(DEV_DATABASE_URL, error);
  }
  return client.query(text, values).finally(() => client.end());
}

/** Creates database `name` unless it exists, and returns its address. */
export async function ensureDatabase(name: string, template = 'template0'): Promise<string> {
  const { rowCount } = await queryServer('select from pg_database where datname = $1', [name]);
  if (rowCount === 0) {
    const statement = `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template ${pg.escapeIdentifier(template)}`;
    await queryServer(statement).catch((error: Error) => {
      throw new OperatorError(
        `Cannot create database ${name} (${error.message}): create it with createdb, or use a role that can.`,
      );
    });
  }
  return getDatabaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await queryServer(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`);
}
