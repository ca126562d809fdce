// Who may see what. Every query that returns another reader's data uses these conditions.
import { SolapaError } from '@solapa/contract';
import { sql } from 'kysely';
import type { Condition } from '../database/condition';
import type { Database } from '../database/connection';
import { requireFound } from '../database/rows';
import type { Viewer } from '../http/route';

/** The readers whom `readerId` blocked, or who blocked them. */
function selectBlockedIds(readerId: string) {
  return sql<string[]>`array(
    select blocked_id from blocks where blocker_id = ${readerId}
    union all
    select blocker_id from blocks where blocked_id = ${readerId})`;
}

export async function listBlockedIds(db: Database, readerId: string): Promise<string[]> {
  const { ids } = await db
    .selectNoFrom(selectBlockedIds(readerId).as('ids'))
    .executeTakeFirstOrThrow();
  return ids;
}

/** A block hides each reader from the other. Also true when `idColumn` is null. */
export function canSeeReader(viewer: Viewer, idColumn: string): Condition {
  if (!viewer) return sql`true`;
  return sql`((${sql.ref(idColumn)} = any(${selectBlockedIds(viewer.id)})) is not true)`;
}

/** Content as it counts for everyone: not hidden and, if a video, ready. */
export function isPublished(alias: string): Condition {
  const content = sql.id(alias);
  return sql`(${content}.hidden_by is null and (${content}.video_state is null or ${content}.video_state = 'ready'))`;
}

/** For an answer, the caller must check its debate as well. */
export function canSeeContent(viewer: Viewer, alias: string): Condition {
  if (!viewer) return isPublished(alias);
  return sql`(${sql.id(alias)}.user_id = ${viewer.id}
    or (${isPublished(alias)} and ${canSeeReader(viewer, `${alias}.user_id`)}))`;
}

/** `alias` is a row of `users`. A private library is closed to moderators too. */
export function canSeeLibrary(viewer: Viewer, alias: string): Condition {
  const owner = sql.id(alias);
  return viewer
    ? sql`(${owner}.library_public or ${owner}.id = ${viewer.id})`
    : sql`${owner}.library_public`;
}

/** `activities.hidden` covers hidden content and private libraries; see its triggers. */
export function canSeeActivity(viewer: Viewer, alias: string): Condition {
  return sql`(not ${sql.id(alias)}.hidden
    and ${canSeeReader(viewer, `${alias}.actor_id`)}
    and ${canSeeReader(viewer, `${alias}.debate_author_id`)})`;
}

export async function requireVisibleReader(
  db: Database,
  viewer: Viewer,
  readerId: string,
): Promise<void> {
  requireFound(
    await db
      .selectFrom('users')
      .select('id')
      .where('id', '=', readerId)
      .where(canSeeReader(viewer, 'users.id'))
      .executeTakeFirst(),
  );
}

/** Returns a version that changes whenever the library's response would. */
export async function requireVisibleLibrary(
  db: Database,
  viewer: Viewer,
  ownerId: string,
): Promise<string> {
  const { rows } = await sql<{ is_visible: boolean; version: string }>`
    select ${canSeeLibrary(viewer, 'u')} as is_visible,
      u.library_version || '.' || (select version from catalogue_state) as version
    from users u where u.id = ${ownerId} and ${canSeeReader(viewer, 'u.id')}`.execute(db);
  const library = requireFound(rows[0]);
  if (!library.is_visible) throw new SolapaError('library_private');
  return library.version;
}
