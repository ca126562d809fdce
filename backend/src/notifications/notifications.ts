import type { NotificationPage, ReaderNotification } from '@solapa/contract';
import { sql, type InferResult } from 'kysely';
import { canSeeContent, canSeeReader, isPublished } from '../access/visibility';
import type { Database } from '../database/connection';
import { fetchNewestFirst, type Cursor } from '../database/paging';
import type { Viewer } from '../http/route';
import { READER_COLUMNS, toReaderSummary, type ReaderRow } from '../readers/readerSummary';
import { describeNotification, type NotificationFacts } from './notificationText';

type Recipient = NonNullable<Viewer>;

/**
 * Completes a select over the answers `a` that notification `n` stands for. A reply has a
 * notification of its own, so the folded one leaves it out.
 */
export function fromNotifiedAnswers(recipient: Recipient) {
  return sql`from contents a
    where a.debate_id = n.debate_id and a.id between n.first_answer_id and n.last_answer_id
      and a.user_id <> n.user_id and ${canSeeContent(recipient, 'a')}
      and (n.type = 'reply' or a.reply_to_id is null or not exists (
        select from notifications reply where reply.debate_id = n.debate_id
          and reply.user_id = n.user_id and reply.type = 'reply' and reply.first_answer_id = a.id))`;
}

function selectVisibleNotifications(db: Database, recipient: Recipient) {
  const answers = sql<{ total: number; first_id: string | null; last_id: string | null }>`(
    select count(*)::int as total, min(a.id) as first_id, max(a.id) as last_id
    ${fromNotifiedAnswers(recipient)})`;
  return db
    .selectFrom('notifications as n')
    .crossJoinLateral(answers.as('answers'))
    .leftJoin('contents as d', 'd.id', 'n.debate_id')
    .where('n.user_id', '=', recipient.id)
    .where(sql<boolean>`(n.debate_id is null or (answers.total > 0 and ${isPublished('d')}))`)
    .where(canSeeReader(recipient, 'd.user_id'))
    .where(canSeeReader(recipient, 'n.actor_id'));
}

function selectNotifications(db: Database, recipient: Recipient) {
  const suggestion = sql<NotificationFacts['suggestion']>`(
    select json_build_object('state', state, 'title', title, 'reason', reason, 'bookId', book_id::text)
    from suggestions where id = n.suggestion_id)`;
  return selectVisibleNotifications(db, recipient)
    .leftJoin('contents as latest', 'latest.id', 'answers.last_id')
    .leftJoin('users as u', join =>
      join.on('u.id', '=', sql<string>`coalesce(n.actor_id, latest.user_id)`),
    )
    .leftJoin('books as b', 'b.id', 'd.book_id')
    .select([
      ...READER_COLUMNS,
      'n.id',
      'n.type',
      'n.read',
      'n.created_at',
      'n.debate_id',
      'n.user_id as recipient_id',
      'b.title as book_title',
      'answers.total as answer_count',
      'answers.first_id as first_answer_id',
      'latest.body as answer_body',
      sql<boolean | null>`latest.spoiler or d.spoiler`.as('is_spoiler'),
      suggestion.as('suggestion'),
    ]);
}

function toNotification(
  row: InferResult<ReturnType<typeof selectNotifications>>[number],
): ReaderNotification {
  return {
    id: row.id,
    userId: row.recipient_id,
    type: row.type,
    read: row.read,
    createdAt: row.created_at,
    user: row.user_id ? toReaderSummary(row as ReaderRow) : null,
    count: Math.max(1, row.answer_count),
    ...describeNotification(row),
  };
}

export async function findNotification(
  db: Database,
  recipient: Recipient,
  id: string,
): Promise<ReaderNotification | undefined> {
  const row = await selectNotifications(db, recipient).where('n.id', '=', id).executeTakeFirst();
  return row && toNotification(row);
}

export async function listNotifications(
  db: Database,
  recipient: Recipient,
  cursor: Cursor,
): Promise<NotificationPage> {
  const page = await fetchNewestFirst(selectNotifications(db, recipient), {
    orderBy: ['n.created_at', 'n.id'],
    cursor,
    toItem: toNotification,
  });
  const { unreadCount } = await selectVisibleNotifications(db, recipient)
    .select(sql<number>`count(*)::int`.as('unreadCount'))
    .where('n.read', 'is', false)
    .executeTakeFirstOrThrow();
  return { unreadCount, ...page };
}
