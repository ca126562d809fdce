import type { MissingBook, Page, WaitingBook } from '@solapa/contract';
import { sql } from 'kysely';
import { toAuthorKey, toTitleKey } from '../../catalogue/workIdentity';
import type { Database } from '../../database/connection';
import { fetchNewestFirst, type Cursor } from '../../database/paging';
import { requireFound, toRecordset } from '../../database/rows';
import { runTransaction } from '../../database/transaction';
import type { Caller } from '../../http/route';
import { lockLibrary } from '../libraryLock';
import type { ImportedRow } from './importedRow';
import { matchRows, mergeRowsByKey } from './matching';
import { findAdditions, insertAdditions } from './shelving';

const MISSING_BOOK_COUNT = 100;

function toWorkKey({ title, authors, seriesNumber }: ImportedRow): string {
  return [toTitleKey(title), toAuthorKey(authors[0] ?? ''), seriesNumber].join('|');
}

export function selectWaitingBooks(db: Database, userId: string) {
  return db
    .selectFrom('waiting_books as w')
    .select(['w.id', sql<ImportedRow>`w.imported_row`.as('row')])
    .where('w.user_id', '=', userId);
}

export async function saveWaitingBooks(
  transaction: Database,
  userId: string,
  rows: ImportedRow[],
): Promise<void> {
  const rowsByWorkKey = mergeRowsByKey(rows.map(row => [row, toWorkKey(row)] as const));
  const records = Array.from(rowsByWorkKey, ([workKey, row]) => ({
    work_key: workKey,
    title_key: toTitleKey(row.title),
    isbn13: row.isbns[0],
    imported_row: row,
  }));
  await sql`
    insert into waiting_books (user_id, work_key, title_key, isbn13, imported_row)
    select ${userId}, work_key, title_key, isbn13, imported_row
    from ${toRecordset('waiting_books', records)}
    on conflict (user_id, work_key)
    do update set isbn13 = excluded.isbn13, imported_row = excluded.imported_row`.execute(
    transaction,
  );
}

export function listWaitingBooks(
  db: Database,
  caller: Caller,
  cursor: Cursor,
): Promise<Page<WaitingBook>> {
  return fetchNewestFirst(selectWaitingBooks(db, caller.id), {
    orderBy: ['w.created_at', 'w.id'],
    cursor,
    toItem: ({ id, row }) => ({
      id,
      title: row.title,
      authors: row.authors,
      isbn13: row.isbns[0] ?? null,
      status: row.entry?.status ?? null,
    }),
  });
}

export async function deleteWaitingBook(db: Database, caller: Caller, id: string): Promise<void> {
  requireFound(
    await db
      .deleteFrom('waiting_books')
      .where('id', '=', id)
      .where('user_id', '=', caller.id)
      .returning('id')
      .executeTakeFirst(),
  );
}

export async function listMissingBooks(db: Database): Promise<Page<MissingBook>> {
  const { rows } = await sql<MissingBook>`
    select min(imported_row->>'title') as title, min(imported_row->>'authors')::json as authors,
      mode() within group (order by isbn13) as isbn13, count(*)::int as "readerCount"
    from waiting_books group by work_key
    order by count(*) desc, work_key limit ${MISSING_BOOK_COUNT}`.execute(db);
  return { items: rows, nextCursor: null };
}

async function shelveForReader(transaction: Database, userId: string, waitingIds: string[]) {
  await lockLibrary(transaction, userId);
  const waiting = await selectWaitingBooks(transaction, userId)
    .where(sql<boolean>`w.id = any(${waitingIds})`)
    .execute();
  const bookIds = await matchRows(
    transaction,
    waiting.map(({ row }) => row),
  );
  const shelvedIds = waiting.filter(({ row }) => bookIds.has(row)).map(({ id }) => id);

  await insertAdditions(
    transaction,
    userId,
    await findAdditions(transaction, userId, mergeRowsByKey(bookIds)),
  );
  await sql`delete from waiting_books where id = any(${shelvedIds})`.execute(transaction);
}

/** Moves waiting books that the catalogue now has onto their shelves; with `bookId`, only that one. */
export async function shelveWaitingBooks(db: Database, bookId?: string): Promise<void> {
  const { rows } = await sql<{ user_id: string; ids: string[] }>`
    select user_id, array_agg(distinct id) as ids from (
      select w.id, w.user_id, i.book_id from waiting_books w join book_isbns i using (isbn13)
      union all
      select w.id, w.user_id, b.id from waiting_books w join books b using (title_key)
      union all
      select w.id, w.user_id, b.id from waiting_books w
      join books b on b.original_title_key = w.title_key
    ) as candidates
    where ${bookId ? sql`book_id = ${bookId}` : sql`true`} group by user_id`.execute(db);
  for (const { user_id: userId, ids } of rows) {
    await runTransaction(db, transaction => shelveForReader(transaction, userId, ids));
  }
}
