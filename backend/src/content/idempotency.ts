import { SolapaError, type ContentKind, type ContentOfKind } from '@solapa/contract';
import type { Database } from '../database/connection';
import { getViolatedConstraint } from '../database/transaction';
import type { Caller } from '../http/route';
import { getContent, selectAllContents, toContent } from './contentRows';

export async function findByIdempotencyKey<Kind extends ContentKind>(
  db: Database,
  caller: Caller,
  kind: Kind,
  key: string | null,
): Promise<ContentOfKind<Kind> | undefined> {
  if (!key) return undefined;
  const row = await selectAllContents(db, caller, kind)
    .where('c.user_id', '=', caller.id)
    .where('c.idempotency_key', '=', key)
    .executeTakeFirst();
  return row && toContent<Kind>(row);
}

/**
 * Runs `insert`, which must store `key` and return the new id. A repeat violates the unique index
 * on the key, so it writes nothing, and returns the first request's content instead.
 */
export async function createContentOnce<Kind extends ContentKind>(
  db: Database,
  caller: Caller,
  kind: Kind,
  key: string | null,
  insert: () => Promise<string>,
): Promise<ContentOfKind<Kind>> {
  try {
    return await getContent(db, caller, kind, await insert());
  } catch (error) {
    const original = await findByIdempotencyKey(db, caller, kind, key);
    if (original) return original;
    throw getViolatedConstraint(error) === 'contents_one_review'
      ? new SolapaError('review_exists')
      : error;
  }
}
