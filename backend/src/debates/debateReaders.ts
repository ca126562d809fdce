// A reader's relation to a debate: whether they follow it, and how far they have read.
import type { DebateDetail, FollowedDebate, Page } from '@solapa/contract';
import { sql } from 'kysely';
import { canSeeContent } from '../access/visibility';
import { BOOK_SUMMARY_COLUMNS, toBookSummary } from '../catalogue/bookColumns';
import { getContent, selectVisibleContents, toContent } from '../content/contentRows';
import type { Database } from '../database/connection';
import { fetchNewestFirst, type Cursor } from '../database/paging';
import { requireFound } from '../database/rows';
import type { Caller, Viewer } from '../http/route';
import { markAnswerNotificationsRead } from '../notifications/readState';

/** Completes a select over the unread answers of debate `c`, for the `debate_readers` row `r`. */
function fromUnreadAnswers(viewer: Viewer) {
  return sql`from contents a where a.debate_id = c.id and a.id > r.last_read_answer_id
    and a.user_id <> r.user_id and ${canSeeContent(viewer, 'a')}`;
}

function selectDebates(db: Database, viewer: Viewer) {
  return selectVisibleContents(db, viewer, 'debate')
    .innerJoin('books as b', 'b.id', 'c.book_id')
    .leftJoin('debate_readers as r', join =>
      join.onRef('r.debate_id', '=', 'c.id').on('r.user_id', '=', viewer?.id ?? null),
    )
    .select(BOOK_SUMMARY_COLUMNS);
}

export async function getDebate(
  db: Database,
  viewer: Viewer,
  debateId: string,
): Promise<DebateDetail> {
  const firstUnreadId = sql<
    string | null
  >`(select a.id ${fromUnreadAnswers(viewer)} order by a.id limit 1)`;
  const row = requireFound(
    await selectDebates(db, viewer)
      .select(['r.following', firstUnreadId.as('first_unread_id')])
      .where('c.id', '=', debateId)
      .executeTakeFirst(),
  );
  return {
    book: toBookSummary(row),
    following: row.following ?? false,
    firstUnreadAnswerId: row.first_unread_id,
    ...toContent<'debate'>(row),
  };
}

export function listFollowedDebates(
  db: Database,
  caller: Caller,
  cursor: Cursor,
): Promise<Page<FollowedDebate>> {
  const query = selectDebates(db, caller)
    .select(sql<number>`(select count(*)::int ${fromUnreadAnswers(caller)})`.as('unread_count'))
    .where('r.following', 'is', true);
  return fetchNewestFirst(query, {
    orderBy: ['c.last_activity_at', 'c.id'],
    cursor,
    toItem: row => ({
      book: toBookSummary(row),
      unreadCount: row.unread_count,
      ...toContent<'debate'>(row),
    }),
  });
}

export async function setFollowing(
  db: Database,
  caller: Caller,
  debateId: string,
  following: boolean,
): Promise<void> {
  await getContent(db, caller, 'debate', debateId);
  await db
    .insertInto('debate_readers')
    .values({ debate_id: debateId, user_id: caller.id, following })
    .onConflict(conflict => conflict.columns(['debate_id', 'user_id']).doUpdateSet({ following }))
    .execute();
}

/** The marker only advances, and never past the debate's last answer. */
export async function markAnswersRead(
  db: Database,
  caller: Caller,
  debateId: string,
  answerId: string,
): Promise<void> {
  await getContent(db, caller, 'debate', debateId);
  await sql`
    insert into debate_readers (debate_id, user_id, last_read_answer_id)
    select debate_id, ${caller.id}, id from contents
    where debate_id = ${debateId} and id <= ${answerId} order by id desc limit 1
    on conflict (debate_id, user_id) do update set last_read_answer_id =
      greatest(debate_readers.last_read_answer_id, excluded.last_read_answer_id)`.execute(db);
  await markAnswerNotificationsRead(db, caller, debateId, answerId);
}
