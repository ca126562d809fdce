import {
  isId,
  LIMITS,
  type Book,
  type BookQuery,
  type BookSort,
  type Page,
} from '@solapa/contract';
import { sql } from 'kysely';
import type { Condition } from '../../database/condition';
import type { Database } from '../../database/connection';
import { decodeCursor, toPage } from '../../database/paging';
import type { Viewer } from '../../http/route';
import { BOOK_COLUMNS, toBook } from '../bookColumns';
import { buildTagQuery, hasExactTitle, resolveSearchScope, type SearchScope } from './conditions';
import { scanBooks, type Match, type SortKey } from './sortedScan';

interface Tier {
  condition: Condition;
  isSelective: boolean;
}

/** Disjoint result sets, listed one after another. Best match: exact titles, words, typos. */
async function* generateTiers(scope: SearchScope, query: BookQuery): AsyncGenerator<Tier> {
  const { exactQuery, isSelective } = scope;
  const tagQuery = buildTagQuery(query);
  if (query.sort !== 'relevance' || !query.q || !exactQuery) {
    yield {
      condition: scope.toCondition([await scope.resolveTolerantQuery(), tagQuery]),
      isSelective,
    };
    return;
  }

  const matchesAsTyped = scope.toCondition([exactQuery, tagQuery]);
  const isExactTitle = hasExactTitle(query.q);
  // An `is` test cannot use an index, so each tier is driven by its first condition.
  yield { condition: sql`(${isExactTitle} and ${matchesAsTyped} is true)`, isSelective: true };
  yield { condition: sql`(${matchesAsTyped} and ${isExactTitle} is not true)`, isSelective };

  const tolerantQuery = await scope.resolveTolerantQuery();
  if (tolerantQuery === exactQuery) return;
  const matchesWithTypos = scope.toCondition([tolerantQuery, tagQuery]);
  yield { condition: sql`(${matchesWithTypos} and ${matchesAsTyped} is not true)`, isSelective };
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

async function loadBooksInOrder(db: Database, ids: string[]): Promise<Book[]> {
  const rows = await db
    .selectFrom('books as b')
    .select(BOOK_COLUMNS)
    .where(sql<boolean>`b.id = any(${ids})`)
    .execute();
  return rows.map(toBook).sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id));
}

export async function searchBooks(
  db: Database,
  viewer: Viewer,
  query: BookQuery,
): Promise<Page<Book>> {
  const start = query.cursor ? decodeSearchCursor(query.cursor, query.sort) : null;
  const scope = await resolveSearchScope(db, viewer, query);

  const matches: (Match & { tier: number })[] = [];
  let tier = 0;
  for await (const { condition, isSelective } of generateTiers(scope, query)) {
    if (tier >= (start?.tier ?? 0)) {
      const limit = LIMITS.pageSize + 1 - matches.length;
      const after = tier === start?.tier ? start : null;
      const tierMatches = await scanBooks(db, condition, {
        sort: query.sort,
        limit,
        after,
        isSelective,
      });
      matches.push(...tierMatches.map(match => ({ ...match, tier })));
    }
    if (matches.length > LIMITS.pageSize) break;
    tier++;
  }

  const { items, nextCursor } = toPage(matches, ({ tier, key, id }) => [tier, key, id]);
  return {
    items: await loadBooksInOrder(
      db,
      items.map(match => match.id),
    ),
    nextCursor,
  };
}
