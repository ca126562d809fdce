import type { BookDetail, BookViewerState } from '@solapa/contract';
import { sql } from 'kysely';
import { canSeeReader, isPublished } from '../access/visibility';
import type { Database } from '../database/connection';
import { requireFound } from '../database/rows';
import type { Viewer } from '../http/route';
import { BOOK_COLUMNS, toBook } from './bookColumns';
import { ISBNS_COLUMN } from './bookStore';

export async function requireBook(db: Database, bookId: string): Promise<void> {
  requireFound(
    await db.selectFrom('books').select('id').where('id', '=', bookId).executeTakeFirst(),
  );
}

export async function getBook(db: Database, viewer: Viewer, bookId: string): Promise<BookDetail> {
  const viewerId = viewer?.id ?? null;
  const contentCounts = sql<Partial<BookDetail['contentCounts']> | null>`(
    select json_object_agg(kind, total) from (
      select c.kind, count(*) as total from contents c
      where c.book_id = b.id and c.debate_id is null
        and ${isPublished('c')} and ${canSeeReader(viewer, 'c.user_id')}
      group by c.kind) as counts)`;
  const viewerState = sql<BookViewerState>`json_build_object(
    'stars', (select stars from ratings where user_id = ${viewerId} and book_id = b.id),
    'following', exists (select from book_follows where follower_id = ${viewerId} and book_id = b.id),
    'reviewId', (select id::text from contents
      where kind = 'review' and user_id = ${viewerId} and book_id = b.id))`;

  const row = requireFound(
    await db
      .selectFrom('books as b')
      .select([...BOOK_COLUMNS, 'b.synopsis', 'b.external_id', 'b.created_at', ISBNS_COLUMN])
      .select([contentCounts.as('content_counts'), viewerState.as('viewer')])
      .where('b.id', '=', bookId)
      .executeTakeFirst(),
  );
  return {
    ...toBook(row),
    synopsis: row.synopsis,
    isbns: row.isbns,
    externalId: row.external_id,
    createdAt: row.created_at,
    contentCounts: { review: 0, video: 0, debate: 0, post: 0, ...row.content_counts },
    viewer: row.viewer,
  };
}
