import type { Account, AccountUpdate } from '@solapa/contract';
import type { Selectable, Updateable } from 'kysely';
import { validateTagIds } from '../catalogue/tags';
import type { Database } from '../database/connection';
import { requireFound } from '../database/rows';
import type { UsersTable } from '../database/tables';
import type { Caller } from '../http/route';
import { toReaderSearchWords } from '../readers/readerSearch';
import { toReaderSummary } from '../readers/readerSummary';

export function toAccount(row: Selectable<UsersTable>): Account {
  return {
    ...toReaderSummary({ ...row, user_id: row.id }),
    email: row.email,
    bio: row.bio,
    libraryPublic: row.library_public,
    isModerator: row.is_moderator,
    favoriteGenres: row.favorite_genres,
    favoriteTropes: row.favorite_tropes,
    createdAt: row.created_at,
  };
}

export async function getAccount(db: Database, caller: Caller): Promise<Account> {
  const row = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', caller.id)
    .executeTakeFirst();
  return toAccount(requireFound(row));
}

async function updateUserRow(db: Database, caller: Caller, values: Updateable<UsersTable>) {
  const row = await db
    .updateTable('users')
    .set(values)
    .where('id', '=', caller.id)
    .returningAll()
    .executeTakeFirst();
  return toAccount(requireFound(row));
}

export async function updateAccount(
  db: Database,
  caller: Caller,
  update: AccountUpdate,
): Promise<Account> {
  const account = await getAccount(db, caller);
  if (Object.keys(update).length === 0) return account;

  await validateTagIds(db, 'genre', update.favoriteGenres, 'favoriteGenres');
  await validateTagIds(db, 'trope', update.favoriteTropes, 'favoriteTropes');
  return updateUserRow(db, caller, {
    display_name: update.displayName,
    search_words: update.displayName
      ? toReaderSearchWords(account.username, update.displayName)
      : undefined,
    bio: update.bio,
    library_public: update.libraryPublic,
    favorite_genres: update.favoriteGenres,
    favorite_tropes: update.favoriteTropes,
  });
}

export function setAvatar(db: Database, caller: Caller, mediaId: string | null): Promise<Account> {
  return updateUserRow(db, caller, { avatar_id: mediaId });
}

/** Returns false when no reader has `username`. */
export async function appointModerator(db: Database, username: string): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('users')
    .set({ is_moderator: true })
    .where('username', '=', username.trim().toLowerCase())
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
