import { SolapaError } from '@solapa/contract';
import { sql } from 'kysely';
import type { Tables } from './tables';

export function requireFound<Value>(value: Value | null | undefined): Value {
  if (value === undefined || value === null) throw new SolapaError('not_found');
  return value;
}

/** `rows` as a relation with the columns of `table`, sent as one parameter whatever their number. */
export function toRecordset(table: keyof Tables, rows: object[]) {
  return sql`jsonb_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)}::jsonb)`;
}

export function splitIntoBatches<Item>(items: Item[], batchSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / batchSize) }, (_, index) =>
    items.slice(index * batchSize, (index + 1) * batchSize),
  );
}
