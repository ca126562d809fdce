import {
  createFieldError,
  ISBN_MESSAGES,
  LIMITS,
  parseIsbn,
  SolapaError,
  splitWords,
  type BookQuery,
  type TagFilter,
} from '@solapa/contract';
import { sql } from 'kysely';
import type { Condition } from '../../database/condition';
import type { Database } from '../../database/connection';
import { matchAll, matchAny, matchNone, quoteLexeme } from '../../database/tsquery';
import type { Viewer } from '../../http/route';
import { toTitleKey } from '../workIdentity';
import { toAuthorLexeme, toSeriesLexeme, toTagLexeme } from './lexemes';
import { scanBooks } from './sortedScan';
import { buildTolerantQuery, buildWordQueries } from './textQuery';

/** What a search's text, author, series and shelf select, before genres and tropes apply. */
export interface SearchScope {
  /** A tsquery for the text as typed. */
  exactQuery: string;
  /** Equal to `exactQuery`, unless that matches less than a page and typos are forgiven. */
  resolveTolerantQuery(): Promise<string>;
  /** The scope holds few books, whatever the text and tags are. */
  isSelective: boolean;
  /** Combines tsqueries with the rest of the scope into a condition on `books as b`. */
  toCondition(tsqueries: string[]): Condition;
}

function matchesTsquery(tsquery: string): Condition {
  return tsquery ? sql`b.search_vector @@ ${tsquery}::tsquery` : sql`true`;
}

export function hasExactTitle(text: string): Condition {
  const key = toTitleKey(text);
  return sql`(b.title_key = ${key} or b.original_title_key = ${key})`;
}

export function buildTagQuery({ genres, tropes, tropeMatch, exclude }: TagFilter): string {
  const toOperands = (tagIds: string[]) => tagIds.map(tagId => quoteLexeme(toTagLexeme(tagId)));
  const matchTropes = tropeMatch === 'all' ? matchAll : matchAny;
  return matchAll([
    matchAny(toOperands(genres)),
    matchTropes(toOperands(tropes)),
    matchNone(toOperands(exclude)),
  ]);
}

function buildShelfCondition(viewer: Viewer, shelf: BookQuery['shelf']): Condition {
  if (!shelf) return sql`true`;
  if (!viewer) throw new SolapaError('unauthenticated');
  const shelvedIds = sql`select book_id from library_entries where user_id = ${viewer.id}`;
  return shelf === 'want'
    ? sql`b.id in (${shelvedIds} and status = 'want')`
    : sql`b.id not in (${shelvedIds})`;
}

/** The condition for text that is not searched by words: an ISBN, or only symbols. */
function buildLiteralCondition(text: string): Condition | null {
  const isbn = parseIsbn(text);
  if (isbn.valid) return sql`b.id = (select book_id from book_isbns where isbn13 = ${isbn.isbn13})`;
  if (isbn.cause === 'checksum')
    throw createFieldError('q', 'invalid_input', ISBN_MESSAGES.checksum);
  return text && splitWords(text).length === 0 ? hasExactTitle(text) : null;
}

async function fillsPage(db: Database, tsquery: string): Promise<boolean> {
  const matches = await scanBooks(db, matchesTsquery(tsquery), {
    sort: 'most_rated',
    limit: LIMITS.pageSize,
  });
  return matches.length === LIMITS.pageSize;
}

/** Typo tolerance depends on the text alone, so that a chip leaves as many books as it says. */
export async function resolveSearchScope(
  db: Database,
  viewer: Viewer,
  query: BookQuery,
): Promise<SearchScope> {
  const text = query.q ?? '';
  const shelfCondition = buildShelfCondition(viewer, query.shelf);
  const literalCondition = buildLiteralCondition(text);
  const words = literalCondition ? [] : splitWords(text);
  const wordQueries = await buildWordQueries(db, words);
  const exactQuery = matchAll(wordQueries);
  const collectionQuery = matchAll([
    query.author ? quoteLexeme(toAuthorLexeme(query.author)) : '',
    query.series ? quoteLexeme(toSeriesLexeme(query.series)) : '',
  ]);

  return {
    exactQuery,
    isSelective: Boolean(literalCondition ?? collectionQuery) || query.shelf === 'want',
    async resolveTolerantQuery() {
      if (words.length === 0 || (await fillsPage(db, exactQuery))) return exactQuery;
      return buildTolerantQuery(db, words, wordQueries);
    },
    toCondition: tsqueries =>
      sql`(${matchesTsquery(matchAll([...tsqueries, collectionQuery]))}
        and ${literalCondition ?? sql`true`} and ${shelfCondition})`,
  };
}
