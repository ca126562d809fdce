import {
  isId,
  LIMITS,
  type Book,
  type BookQuery,
  type BookSort,
  type Page,
} from '@solapa/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { decodeCursor, toPage } from '../../database/paging';
import { matchNone } from '../../database/tsquery';
import type { Viewer } from '../../http/route';
import { toBook } from '../bookColumns';
import { buildTagQuery, hasExactTitle, resolveSearchScope, type SearchScope } from './conditions';
import { scanBooks, type Scan, type SortedBookRow, type SortKey } from './sortedScan';

/** Disjoint result sets, listed one after another. Best match: exact titles, words, typos. */
function buildTiers(scope: SearchScope, query: BookQuery): Scan[] {
  const { exactQuery, tolerantQuery, isSelective } = scope;
  const tagQuery = buildTagQuery(query);
  if (query.sort !== 'relevance' || !query.q || !exactQuery) {
    return [{ condition: scope.toCondition([tolerantQuery, tagQuery]), isSelective }];
  }

  const matchesAsTyped = scope.toCondition([exactQuery, tagQuery]);
  const isExactTitle = hasExactTitle(query.q);
  // `is true` leaves the title indexes as the only usable ones.
  const tiers: Scan[] = [
    { condition: sql`(${isExactTitle} and ${matchesAsTyped} is true)`, isSelective: true },
    { condition: sql`(${matchesAsTyped} and ${isExactTitle} is not true)`, isSelective },
  ];
  if (tolerantQuery !== exactQuery) {
    tiers.push({
      condition: scope.toCondition([tolerantQuery, matchNone([exactQuery]), tagQuery]),
      isSelective,
    });
  }
  return tiers;
}

function isInt32(value: unknown): value is number {
  return Number.isInteger(value) && Math.abs(value as number) < 2 ** 31;
}

function decodeSearchCursor(cursor: string, sort: BookSort) {
  const isSortKey = (value: unknown): value is SortKey =>
    sort === 'title' ? typeof value === 'string' && !value.includes('\0') : isInt32(value);
  const [tier, key, id] = decodeCursor(cursor, isInt32, isSortKey, isId);
  return { tier, key, id };
}

export async function searchBooks(
  db: Database,
  viewer: Viewer,
  query: BookQuery,
): Promise<Page<Book>> {
  const start = query.cursor ? decodeSearchCursor(query.cursor, query.sort) : null;
  const tiers = buildTiers(await resolveSearchScope(db, viewer, query), query);

  const matches: { tier: number; row: SortedBookRow }[] = [];
  for (const [tier, scan] of tiers.entries()) {
    const limit = LIMITS.pageSize + 1 - matches.length;
    if (limit === 0 || tier < (start?.tier ?? 0)) continue;
    const rows = await scanBooks(db, scan, {
      sort: query.sort,
      after: tier === start?.tier ? start : null,
      limit,
    });
    matches.push(...rows.map(row => ({ tier, row })));
  }

  const { items, nextCursor } = toPage(matches, ({ tier, row }) => [
    tier,
    row.sort_key,
    row.book_id,
  ]);
  return { items: items.map(({ row }) => toBook(row)), nextCursor };
}
