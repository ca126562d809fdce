// Who has a debate open, across processes. Each process refreshes the rows of its own sockets, so
// the rows of a process that was killed expire.
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { ReaderSocket } from './socketServer';

export const PRESENCE_REFRESH_INTERVAL_MS = 10_000;

export async function addViewer(
  db: Database,
  socket: ReaderSocket,
  debateId: string,
): Promise<void> {
  const { id, sessionId } = socket.data.caller;
  await db
    .insertInto('debate_viewers')
    .values({ socket_id: socket.id, debate_id: debateId, session_id: sessionId, user_id: id })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Without `debateId`, removes the socket from every debate. */
export async function removeViewer(
  db: Database,
  socket: ReaderSocket,
  debateId?: string,
): Promise<void> {
  const query = db.deleteFrom('debate_viewers').where('socket_id', '=', socket.id);
  await (debateId ? query.where('debate_id', '=', debateId) : query).execute();
}

export async function countViewers(db: Database, debateId: string): Promise<number> {
  const { total } = await db
    .selectFrom('debate_viewers')
    .select(sql<number>`count(distinct user_id)::int`.as('total'))
    .where('debate_id', '=', debateId)
    .executeTakeFirstOrThrow();
  return total;
}

export async function refreshViewers(db: Database, socketIds: string[]): Promise<void> {
  await sql`update debate_viewers set seen_at = now() where socket_id = any(${socketIds})`.execute(
    db,
  );
  await sql`delete from debate_viewers where seen_at < now() - interval '35 seconds'`.execute(db);
}
