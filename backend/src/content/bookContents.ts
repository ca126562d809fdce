import type { BookContentKind, Content, Page } from '@solapa/contract';
import { requireBook } from '../catalogue/bookDetail';
import type { Database } from '../database/connection';
import { fetchNewestFirst, type Cursor } from '../database/paging';
import type { Viewer } from '../http/route';
import { selectVisibleContents, toContent } from './contentRows';

export async function listBookContents(
  db: Database,
  viewer: Viewer,
  kind: BookContentKind,
  bookId: string,
  cursor: Cursor,
): Promise<Page<Content>> {
  const query = selectVisibleContents(db, viewer, kind)
    .where('c.book_id', '=', bookId)
    .where('c.debate_id', 'is', null);
  const page = await fetchNewestFirst(query, {
    orderBy: ['c.created_at', 'c.id'],
    cursor,
    toItem: row => toContent(row),
  });
  if (page.items.length === 0) await requireBook(db, bookId);
  return page;
}
