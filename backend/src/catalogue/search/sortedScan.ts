import type { BookSort } from '@solapa/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { BOOK_COLUMNS, type BookRow } from '../bookColumns';

/** Each order is ascending by (key, id). All but `series` have an index on exactly that. */
const SORT_KEYS: Record<BookSort, RawBuilder<unknown>> = {
  relevance: sql`(-b.rating_count)`,
  most_rated: sql`(-b.rating_count)`,
  best_rated: sql`(-b.rating_score)`,
  newest: sql`(-coalesce(b.year, -9999))`,
  title: sql`b.sort_title`,
  series: sql`coalesce(b.series_number * 1000, 1e9)::int`,
};

const INDEX_SCAN_ROWS = 1500;

export type SortKey = string | number;
export type SortedBookRow = BookRow & { sort_key: SortKey };

export interface Scan {
  /** A condition on `books as b`. */
  condition: RawBuilder<boolean>;
  /** Whether `condition` is known to match few books. */
  isSelective: boolean;
}

interface ScanWindow {
  sort: BookSort;
  after: { key: SortKey; id: string } | null;
  limit: number;
}

function loadBooks(db: Database, matches: RawBuilder<{ id: string; sort_key: SortKey }>) {
  return db
    .selectFrom(matches.as('match'))
    .innerJoin('books as b', 'b.id', 'match.id')
    .select([...BOOK_COLUMNS, 'match.sort_key'])
    .orderBy('match.sort_key')
    .orderBy('match.id')
    .execute();
}

/**
 * A broad condition fills a page within the first rows of the sort index; any other is cheaper to
 * match in full and sort. The planner's choice between the two scans the whole table when it
 * misestimates, so this tries a bounded index scan first and then falls back.
 */
export async function scanBooks(
  db: Database,
  { condition, isSelective }: Scan,
  { sort, after, limit }: ScanWindow,
): Promise<SortedBookRow[]> {
  const sortKey = SORT_KEYS[sort];
  const isAfterCursor = after ? sql`(${sortKey}, b.id) > (${after.key}, ${after.id})` : sql`true`;

  if (!isSelective && sort !== 'series') {
    const rows = await loadBooks(
      db,
      sql`(select id, sort_key from (
        select b.id, ${sortKey} as sort_key, ${condition} as is_match from books b
        where ${isAfterCursor} order by sort_key, id limit ${sql.lit(INDEX_SCAN_ROWS)}
      ) as scanned where is_match order by sort_key, id limit ${limit})`,
    );
    if (rows.length === limit) return rows;
  }
  // `offset 0` keeps the planner from pushing the limit down into an index scan.
  return loadBooks(
    db,
    sql`(select id, sort_key from (
      select b.id, ${sortKey} as sort_key from books b
      where ${condition} and ${isAfterCursor} offset 0
    ) as matched order by sort_key, id limit ${limit})`,
  );
}
