// Left to choose between the sort index and the search index, the planner scans the whole table
// whenever it misestimates a search. Here the strategies are tried in order, cheapest first.
import type { BookSort } from '@solapa/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Condition } from '../../database/condition';
import type { Database } from '../../database/connection';

const BY_POPULARITY = sql`(-b.rating_count)`;

/** Each order is ascending by (key, id). All but `series` have an index on exactly that. */
const SORT_KEYS: Record<BookSort, RawBuilder<unknown>> = {
  relevance: BY_POPULARITY,
  most_rated: BY_POPULARITY,
  best_rated: sql`(-b.rating_score)`,
  newest: sql`(-coalesce(b.year, -9999))`,
  title: sql`b.sort_title`,
  series: sql`coalesce(b.series_number * 1000, 1e9)::int`,
};

/** The predicates of the partial search indexes. Each selects a leading segment of its orders. */
const OFTEN_RATED: Condition = sql`b.rating_count >= 5`;
const RATED_OR_EARLY: Condition = sql`(b.rating_count > 0 or b.id <= 40000)`;
const LEADING_SEGMENTS: Partial<Record<BookSort, Condition[]>> = {
  relevance: [OFTEN_RATED, RATED_OR_EARLY],
  most_rated: [OFTEN_RATED, RATED_OR_EARLY],
  best_rated: [OFTEN_RATED],
};

/** How many rows of the order to scan first. An order with no segment to fall back on scans more. */
const FIRST_ROW_COUNTS = { withSegments: 400, withoutSegments: 1500 };

export type SortKey = string | number;

export interface Match {
  id: string;
  key: SortKey;
}

interface ScanOptions {
  sort: BookSort;
  limit: number;
  after?: Match | null;
  /** The condition is known to match few books, so all of them are sorted. */
  isSelective?: boolean;
}

/** The first `limit` books after `after` that satisfy `condition`, a condition on `books as b`. */
export async function scanBooks(
  db: Database,
  condition: Condition,
  { sort, limit, after, isSelective }: ScanOptions,
): Promise<Match[]> {
  const columns = sql`b.id, ${SORT_KEYS[sort]} as key`;
  const isAfterCursor = after
    ? sql`(${SORT_KEYS[sort]}, b.id) > (${after.key}, ${after.id})`
    : sql`true`;
  const firstInOrder = sql`order by key, id limit ${limit}`;
  const segments = LEADING_SEGMENTS[sort] ?? [];
  const firstRowCount = FIRST_ROW_COUNTS[segments.length > 0 ? 'withSegments' : 'withoutSegments'];

  const scanFirstRows = sql<Match>`
    select id, key from (
      select ${columns}, ${condition} as is_match from books b where ${isAfterCursor}
      order by key, id limit ${sql.lit(firstRowCount)}
    ) as scanned where is_match ${firstInOrder}`;
  // The planner disregards the outer limit for a materialized CTE, and an `is` test for an index.
  const sortMatchesIn = (segment: Condition) => sql<Match>`
    with matches as materialized (
      select ${columns} from books b where ${condition} and ${segment} and (${isAfterCursor}) is true
    ) table matches ${firstInOrder}`;

  const { rows: firstRows } = isSelective ? { rows: [] } : await scanFirstRows.execute(db);
  if (firstRows.length === limit) return firstRows;
  // With no match among the first rows, there are few enough to sort them all.
  for (const segment of firstRows.length > 0 ? segments : []) {
    const { rows } = await sortMatchesIn(segment).execute(db);
    if (rows.length === limit) return rows;
  }
  return (await sortMatchesIn(sql`true`).execute(db)).rows;
}
