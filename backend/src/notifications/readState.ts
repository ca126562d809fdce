import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { requireFound } from '../database/rows';
import { retryOnDeadlock } from '../database/transaction';
import type { Caller } from '../http/route';
import { fromNotifiedAnswers } from './notifications';

function updateAsRead(db: Database, caller: Caller) {
  return db
    .updateTable('notifications as n')
    .set({ read: true })
    .where('n.user_id', '=', caller.id);
}

export async function markNotificationRead(
  db: Database,
  caller: Caller,
  id: string,
): Promise<void> {
  requireFound(
    await updateAsRead(db, caller).where('n.id', '=', id).returning('n.id').executeTakeFirst(),
  );
}

export async function markAllNotificationsRead(db: Database, caller: Caller): Promise<void> {
  await retryOnDeadlock(() => updateAsRead(db, caller).where('n.read', '=', false).execute());
}

/** Marks a debate's notifications as read once none of their answers comes after `answerId`. */
export async function markAnswerNotificationsRead(
  db: Database,
  caller: Caller,
  debateId: string,
  answerId: string,
): Promise<void> {
  await updateAsRead(db, caller)
    .where('n.debate_id', '=', debateId)
    .where('n.read', '=', false)
    .where(sql<boolean>`not exists (select ${fromNotifiedAnswers(caller)} and a.id > ${answerId})`)
    .execute();
}
