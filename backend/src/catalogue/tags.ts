import { createFieldError, toSlug, type Tag, type TagInput, type TagKind } from '@solapa/contract';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { requireFound } from '../database/rows';
import { runTransaction } from '../database/transaction';
import { quoteLexeme } from '../database/tsquery';
import { lockCatalogue } from './bookStore';
import { toTagLexeme } from './search/lexemes';

const TAG_COLUMNS = [
  'id',
  'kind',
  'name',
  'group_name as group',
  'aliases',
  'description',
  'spoiler',
] as const;

export function listTags(db: Database): Promise<Tag[]> {
  return db.selectFrom('tags').select(TAG_COLUMNS).orderBy('position').execute();
}

export async function validateTagIds(
  db: Database,
  kind: TagKind,
  tagIds: string[] | undefined,
  field: string,
): Promise<void> {
  if (!tagIds?.length) return;
  const tags = await listTags(db);
  const unknownId = tagIds.find(id => !tags.some(tag => tag.id === id && tag.kind === kind));
  if (unknownId) {
    const message = `No existe el ${kind === 'genre' ? 'género' : 'tropo'} «${unknownId}».`;
    throw createFieldError(field, 'invalid_input', message);
  }
}

export async function createTag(db: Database, { group, ...values }: TagInput): Promise<Tag> {
  const tag = await db
    .insertInto('tags')
    .values({ ...values, id: toSlug(values.name), group_name: group })
    .onConflict(conflict => conflict.doNothing())
    .returning(TAG_COLUMNS)
    .executeTakeFirst();
  if (!tag) throw createFieldError('name', 'tag_exists');
  return tag;
}

/** A tag keeps its id and kind, because books and saved filters refer to them. */
export async function updateTag(
  db: Database,
  tagId: string,
  { group, kind, ...values }: TagInput,
): Promise<Tag> {
  return requireFound(
    await db
      .updateTable('tags')
      .set({ ...values, group_name: group })
      .where('id', '=', tagId)
      .where('kind', '=', kind)
      .returning(TAG_COLUMNS)
      .executeTakeFirst(),
  );
}

export async function deleteTag(db: Database, tagId: string): Promise<void> {
  const lexeme = toTagLexeme(tagId);
  await runTransaction(db, async transaction => {
    await lockCatalogue(transaction);
    requireFound(
      await transaction
        .deleteFrom('tags')
        .where('id', '=', tagId)
        .returning('id')
        .executeTakeFirst(),
    );
    await sql`
      update users set
        favorite_genres = array_remove(favorite_genres, ${tagId}),
        favorite_tropes = array_remove(favorite_tropes, ${tagId})
      where ${tagId} = any(favorite_genres || favorite_tropes)`.execute(transaction);
    await sql`
      update books set
        genres = array_remove(genres, ${tagId}),
        tropes = array_remove(tropes, ${tagId}),
        search_vector = ts_delete(search_vector, ${lexeme}::text)
      where search_vector @@ ${quoteLexeme(lexeme)}::tsquery`.execute(transaction);
  });
}
