import { createFieldError, isCalendarDate, isId, LIMITS, type Page } from '@solapa/contract';
import { sql, type SelectQueryBuilder } from 'kysely';

export type Cursor = string | null | undefined;

export function encodeCursor(values: unknown[]): string {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Decodes a cursor whose values satisfy `guards`, position by position. */
export function decodeCursor<Values extends unknown[]>(
  cursor: string,
  ...guards: { [Index in keyof Values]: (value: unknown) => value is Values[Index] }
): Values {
  const values = parseJson(Buffer.from(cursor, 'base64url').toString());
  if (!Array.isArray(values) || !guards.every((guard, index) => guard(values[index]))) {
    throw createFieldError('cursor', 'invalid_input', 'La lista cambió. Volvé a cargarla.');
  }
  return values as Values;
}

function isTimestamp(value: unknown): value is string {
  return (
    typeof value === 'string' &&
    isCalendarDate(value.slice(0, 10)) &&
    new Date(value).toJSON() === value
  );
}

/** The keyset condition of a newest-first list. */
export function isOlderThanCursor(timeColumn: string, idColumn: string, cursor: Cursor) {
  if (!cursor) return sql<boolean>`true`;
  const [time, id] = decodeCursor(cursor, isTimestamp, isId);
  return sql<boolean>`(${sql.ref(timeColumn)}, ${sql.ref(idColumn)}) < (${time}::timestamptz, ${id}::bigint)`;
}

/** `rows` holds one row more than `pageSize` when there is a next page. */
export function toPage<Row>(
  rows: Row[],
  getCursorValues: (row: Row) => unknown[],
  pageSize: number = LIMITS.pageSize,
): Page<Row> {
  const items = rows.slice(0, pageSize);
  const lastRow = items.at(-1);
  return {
    items,
    nextCursor: lastRow && rows.length > pageSize ? encodeCursor(getCursorValues(lastRow)) : null,
  };
}

interface NewestFirstOptions<Row, Item> {
  /** Qualified column names. Together they must be unique within the list. */
  orderBy: [timeColumn: string, idColumn: string];
  cursor: Cursor;
  toItem: (row: Row) => Item;
  pageSize?: number;
}

export async function fetchNewestFirst<Schema, Table extends keyof Schema, Row, Item>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  {
    orderBy: [timeColumn, idColumn],
    cursor,
    toItem,
    pageSize = LIMITS.pageSize,
  }: NewestFirstOptions<NoInfer<Row>, Item>,
): Promise<Page<Item>> {
  const rows = (await query
    .select([sql.ref(timeColumn).as('cursor_time'), sql.ref(idColumn).as('cursor_id')])
    .where(isOlderThanCursor(timeColumn, idColumn, cursor))
    .orderBy(sql.ref(timeColumn), 'desc')
    .orderBy(sql.ref(idColumn), 'desc')
    .limit(sql.lit(pageSize + 1))
    .execute()) as (Row & { cursor_time: string; cursor_id: string })[];
  const page = toPage(rows, row => [row.cursor_time, row.cursor_id], pageSize);
  return { items: page.items.map(toItem), nextCursor: page.nextCursor };
}
