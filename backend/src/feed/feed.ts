import type { Activity, Page } from '@solapa/contract';
import { sql } from 'kysely';
import { BOOK_SUMMARY_COLUMNS, toBookSummary } from '../catalogue/bookColumns';
import { loadContentsById } from '../content/contentRows';
import type { Database } from '../database/connection';
import { toPage, type Cursor } from '../database/paging';
import type { Caller } from '../http/route';
import { READER_COLUMNS, toReaderSummary } from '../readers/readerSummary';
import { selectFeedIds } from './feedIds';

const ANSWERED_DEBATE = sql<Activity['debate']>`case when a.type = 'answer' then (
  select json_build_object(
    'question', case when not d.spoiler then d.question end, 'upToChapter', d.up_to_chapter)
  from contents answer join contents d on d.id = answer.debate_id where answer.id = a.content_id
) end`;

export async function listFeed(
  db: Database,
  caller: Caller,
  cursor: Cursor,
): Promise<Page<Activity>> {
  const followsActor = sql<boolean | null>`(
    select true from reader_follows where follower_id = ${caller.id} and followed_id = a.actor_id)`;
  const rows = await db
    .selectFrom(selectFeedIds(caller, cursor).as('page'))
    .innerJoin('activities as a', 'a.id', 'page.id')
    .innerJoin('users as u', 'u.id', 'a.actor_id')
    .innerJoin('books as b', 'b.id', 'a.book_id')
    .select([
      ...READER_COLUMNS,
      ...BOOK_SUMMARY_COLUMNS,
      'a.id',
      'a.type',
      'a.content_id',
      'a.status',
      'a.stars',
      'a.created_at',
    ])
    .select([followsActor.as('follows_actor'), ANSWERED_DEBATE.as('debate')])
    .orderBy('a.created_at', 'desc')
    .orderBy('a.id', 'desc')
    .execute();

  const page = toPage(rows, row => [row.created_at, row.id]);
  const contents = await loadContentsById(
    db,
    caller,
    page.items.flatMap(row => row.content_id ?? []),
  );
  const items = page.items.flatMap((row): Activity | [] => {
    const content = row.content_id ? contents.get(row.content_id) : null;
    // Deleted or hidden between the two statements.
    if (content === undefined || content?.hidden) return [];
    return {
      id: row.id,
      actorId: row.user_id,
      bookId: row.book_id,
      type: row.type,
      refId: row.content_id ?? row.book_id,
      createdAt: row.created_at,
      user: toReaderSummary(row),
      book: toBookSummary(row),
      source: row.follows_actor ? 'user' : 'book',
      content,
      stars: row.stars,
      status: row.status,
      debate: row.debate,
    };
  });
  return { items, nextCursor: page.nextCursor };
}
