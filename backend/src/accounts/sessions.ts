import { hash, randomBytes } from 'node:crypto';
import { SolapaError } from '@solapa/contract';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Caller } from '../http/route';

const IDLE_CUTOFF = sql<string>`now() - interval '90 days'`;

function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/** Fails if the password changed after it was verified, so that no session outlives a reset. */
export async function createSession(
  db: Database,
  user: { id: string; password_hash: string },
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const { numAffectedRows } = await sql`
    insert into sessions (user_id, token_hash)
    select id, ${hashToken(token)} from users
    where id = ${user.id} and password_hash = ${user.password_hash}
    for share`.execute(db);
  if (!numAffectedRows) throw new SolapaError('invalid_credentials');
  return token;
}

export async function authenticateToken(db: Database, token: string): Promise<Caller> {
  const { rows } = await sql<Caller & { needsRenewal: boolean }>`
    select u.id, s.id as "sessionId", u.is_moderator as "isModerator",
      s.last_used_at < now() - interval '1 day' as "needsRenewal"
    from sessions s join users u on u.id = s.user_id
    where s.token_hash = ${hashToken(token)} and s.last_used_at > ${IDLE_CUTOFF}`.execute(db);
  if (!rows[0]) {
    throw new SolapaError('unauthenticated', {
      message: 'Tu sesión venció. Iniciá sesión de nuevo.',
    });
  }

  const { needsRenewal, ...caller } = rows[0];
  if (needsRenewal) {
    await db
      .updateTable('sessions')
      .set({ last_used_at: sql`now()` })
      .where('id', '=', caller.sessionId)
      .execute();
  }
  return caller;
}

export async function deleteSession(db: Database, caller: Caller): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
}

export async function deleteIdleSessions(db: Database): Promise<void> {
  await db.deleteFrom('sessions').where('last_used_at', '<=', IDLE_CUTOFF).execute();
}
