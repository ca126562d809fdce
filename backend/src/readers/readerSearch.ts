import { splitWords, type Page, type ReaderSummary } from '@solapa/contract';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { fetchNewestFirst, type Cursor } from '../database/paging';
import { matchAll, matchPrefix } from '../database/tsquery';
import type { Viewer } from '../http/route';
import { selectVisibleReaders, toReaderSummary } from './readerSummary';

export function toReaderSearchWords(username: string, displayName: string): string[] {
  return [...new Set(splitWords(`${username} ${displayName}`))];
}

/** Finds readers with a name or username that has a word starting with each word of `text`. */
export async function searchReaders(
  db: Database,
  viewer: Viewer,
  text: string,
  cursor: Cursor,
): Promise<Page<ReaderSummary>> {
  const tsquery = matchAll(splitWords(text).map(matchPrefix));
  if (!tsquery) return { items: [], nextCursor: null };

  const query = selectVisibleReaders(db, viewer).where(
    sql<boolean>`array_to_tsvector(u.search_words) @@ ${tsquery}::tsquery`,
  );
  return fetchNewestFirst(query, {
    orderBy: ['u.created_at', 'u.id'],
    cursor,
    toItem: toReaderSummary,
  });
}
