import { SolapaError, type Content, type ContentInputs, type ContentKind } from '@solapa/contract';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { retryOnDeadlock, runTransaction } from '../database/transaction';
import type { Caller } from '../http/route';
import { setReviewStars } from '../library/ratings';
import { getContent } from './contentRows';
import { createContentOnce } from './idempotency';

/** The fields of any kind. Each route's schema lets only its own kind's through. */
export type ContentFields = Partial<
  ContentInputs['review'] & ContentInputs['debate'] & ContentInputs['video']
>;

/** Undefined values are left out of the statement. */
function toColumns({ body, detail, caption, question, upToChapter, spoiler }: ContentFields) {
  return {
    body: [body, detail, caption].find(text => text !== undefined),
    question,
    up_to_chapter: upToChapter,
    spoiler,
  };
}

interface NewContent {
  kind: 'review' | 'post' | 'debate';
  bookId: string;
  fields: ContentFields;
  idempotencyKey: string | null;
}

export function createBookContent(
  db: Database,
  caller: Caller,
  { kind, bookId, fields, idempotencyKey }: NewContent,
): Promise<Content> {
  return createContentOnce(db, caller, kind, idempotencyKey, () =>
    runTransaction(db, async transaction => {
      if (fields.stars !== undefined)
        await setReviewStars(transaction, caller, bookId, fields.stars);
      const { id } = await transaction
        .insertInto('contents')
        .values({
          kind,
          book_id: bookId,
          user_id: caller.id,
          idempotency_key: idempotencyKey,
          ...toColumns(fields),
        })
        .returning('id')
        .executeTakeFirstOrThrow();
      return id;
    }),
  );
}

async function getOwnContent(db: Database, caller: Caller, kind: ContentKind, id: string) {
  const content = await getContent(db, caller, kind, id);
  if (content.userId !== caller.id) throw new SolapaError('forbidden');
  return content;
}

export async function updateContent(
  db: Database,
  caller: Caller,
  kind: ContentKind,
  id: string,
  fields: ContentFields,
): Promise<Content> {
  const content = await getOwnContent(db, caller, kind, id);
  const currentFields: ContentFields = content;
  const hasChanged = (name: keyof ContentFields) =>
    fields[name] !== undefined && fields[name] !== currentFields[name];
  if (!(Object.keys(fields) as (keyof ContentFields)[]).some(hasChanged)) return content;

  await runTransaction(db, async transaction => {
    if (hasChanged('stars'))
      await setReviewStars(transaction, caller, content.bookId, fields.stars ?? null);
    await transaction
      .updateTable('contents')
      .set({ ...toColumns(fields), edited_at: sql`now()` })
      .where('id', '=', id)
      .execute();
  });
  return getContent(db, caller, kind, id);
}

/** Cascades and triggers remove its answers, activity, reports and files, and correct the counts. */
export async function deleteContent(
  db: Database,
  caller: Caller,
  kind: ContentKind,
  id: string,
): Promise<void> {
  await getOwnContent(db, caller, kind, id);
  await retryOnDeadlock(() => db.deleteFrom('contents').where('id', '=', id).execute());
}
