import {
  LIMITS,
  SolapaError,
  type Page,
  type Suggestion,
  type SuggestionInput,
} from '@solapa/contract';
import { sql, type InferResult } from 'kysely';
import { findBookIdByIsbn } from '../catalogue/bookStore';
import type { Database } from '../database/connection';
import { fetchNewestFirst, type Cursor } from '../database/paging';
import { requireFound } from '../database/rows';
import { runTransaction } from '../database/transaction';
import type { Caller } from '../http/route';
import { toImageUrl } from '../media/mediaUrls';
import { READER_COLUMNS, toReaderSummary } from '../readers/readerSummary';

function selectSuggestions(db: Database) {
  return db
    .selectFrom('suggestions as s')
    .innerJoin('users as u', 'u.id', 's.user_id')
    .selectAll('s')
    .select(READER_COLUMNS);
}

type SuggestionQuery = ReturnType<typeof selectSuggestions>;

function toSuggestion(row: InferResult<SuggestionQuery>[number]): Suggestion {
  return {
    id: row.id,
    userId: row.user_id,
    user: toReaderSummary(row),
    title: row.title,
    authors: row.authors,
    isbn13: row.isbn13,
    year: row.year,
    coverUrl: toImageUrl(row.cover_id),
    note: row.note,
    state: row.state,
    reason: row.reason,
    bookId: row.book_id,
    createdAt: row.created_at,
  };
}

function fetchSuggestionPage(query: SuggestionQuery, cursor: Cursor) {
  return fetchNewestFirst(query, {
    orderBy: ['s.created_at', 's.id'],
    cursor,
    toItem: toSuggestion,
  });
}

export function listOwnSuggestions(
  db: Database,
  caller: Caller,
  cursor: Cursor,
): Promise<Page<Suggestion>> {
  return fetchSuggestionPage(selectSuggestions(db).where('s.user_id', '=', caller.id), cursor);
}

export function listPendingSuggestions(db: Database, cursor: Cursor): Promise<Page<Suggestion>> {
  return fetchSuggestionPage(
    selectSuggestions(db).where('s.state', '=', sql.lit('pending')),
    cursor,
  );
}

export async function getSuggestion(db: Database, suggestionId: string): Promise<Suggestion> {
  return toSuggestion(
    requireFound(await selectSuggestions(db).where('s.id', '=', suggestionId).executeTakeFirst()),
  );
}

export function createSuggestion(
  db: Database,
  caller: Caller,
  { coverId, ...fields }: SuggestionInput,
  idempotencyKey: string | null,
): Promise<Suggestion> {
  return runTransaction(db, async transaction => {
    // Locking the reader makes the count of pending suggestions exact under concurrent requests.
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', caller.id)
      .forNoKeyUpdate()
      .execute();
    const ownSuggestions = selectSuggestions(transaction).where('s.user_id', '=', caller.id);
    const original = await ownSuggestions
      .where('s.idempotency_key', '=', idempotencyKey)
      .executeTakeFirst();
    if (original) return toSuggestion(original);

    const bookId = await findBookIdByIsbn(transaction, fields.isbn13);
    if (bookId) throw new SolapaError('book_exists', { bookId });
    const pending = await ownSuggestions.where('s.state', '=', 'pending').execute();
    if (pending.length >= LIMITS.pendingSuggestions) throw new SolapaError('too_many_suggestions');

    const { id } = await transaction
      .insertInto('suggestions')
      .values({ ...fields, user_id: caller.id, cover_id: coverId, idempotency_key: idempotencyKey })
      .returning('id')
      .executeTakeFirstOrThrow();
    return getSuggestion(transaction, id);
  });
}
