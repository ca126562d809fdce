import { createFieldError, type Answer, type ContentInputs } from '@solapa/contract';
import { sql } from 'kysely';
import { canSeeReader, isPublished } from '../access/visibility';
import { findContent } from '../content/contentRows';
import { createContentOnce } from '../content/idempotency';
import type { Database } from '../database/connection';
import { requireFound } from '../database/rows';
import { retryOnDeadlock } from '../database/transaction';
import type { Caller } from '../http/route';

interface NewAnswer {
  debateId: string;
  fields: ContentInputs['answer'];
  idempotencyKey: string | null;
}

async function getQuotedAuthorId(
  db: Database,
  caller: Caller,
  debateId: string,
  replyToId: string,
) {
  const quoted = await findContent(db, caller, 'answer', replyToId);
  if (quoted?.debateId !== debateId) {
    throw createFieldError(
      'replyToId',
      'invalid_input',
      'La respuesta que citás ya no está en este debate.',
    );
  }
  return quoted.userId;
}

/**
 * One statement adds the answer, follows the debate and notifies its followers. The id is drawn
 * after the debate's row is locked, so within a debate, id order is commit order.
 */
async function insertAnswer(
  db: Database,
  caller: Caller,
  { debateId, fields, idempotencyKey }: NewAnswer,
) {
  const { body, spoiler = false, replyToId = null } = fields;
  const quotedAuthorId = replyToId && (await getQuotedAuthorId(db, caller, debateId, replyToId));

  const { rows } = await sql<{ id: string }>`
    with debate as (
      select d.id, d.book_id from contents d
      where d.id = ${debateId} and d.kind = 'debate'
        and ${isPublished('d')} and ${canSeeReader(caller, 'd.user_id')}
      for no key update
    ), answer as (
      insert into contents
        (kind, book_id, debate_id, user_id, body, spoiler, reply_to_id, idempotency_key)
      select 'answer', book_id, id, ${caller.id}, ${body}, ${spoiler}, ${replyToId}, ${idempotencyKey}
      from debate returning id, debate_id, user_id
    ), follow as (
      insert into debate_readers (debate_id, user_id, following, last_read_answer_id)
      select debate_id, user_id, true, id from answer
      on conflict (debate_id, user_id) do update set following = true
      where debate_readers.following is null
    ), notification as (
      insert into notifications (user_id, type, debate_id, first_answer_id, last_answer_id)
      select r.user_id, case when r.user_id = ${quotedAuthorId} then 'reply' else 'answer' end,
        a.debate_id, a.id, a.id
      from answer a join debate_readers r on r.debate_id = a.debate_id
      where r.following and r.user_id <> a.user_id and ${canSeeReader(caller, 'r.user_id')}
      on conflict (user_id, debate_id) where type = 'answer' and not read
      do update set last_answer_id = excluded.last_answer_id, created_at = excluded.created_at
    )
    select id from answer`.execute(db);
  return requireFound(rows[0]).id;
}

export function createAnswer(db: Database, caller: Caller, answer: NewAnswer): Promise<Answer> {
  return createContentOnce(db, caller, 'answer', answer.idempotencyKey, () =>
    retryOnDeadlock(() => insertAnswer(db, caller, answer)),
  );
}
