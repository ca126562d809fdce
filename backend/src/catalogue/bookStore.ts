// The only code that writes book details, so that the derived columns and tables stay consistent.
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { ADVISORY_LOCKS } from '../database/locks';
import { requireFound, toRecordset } from '../database/rows';
import { toBookRow, type BookRecord, type StoredBook } from './bookRecord';
import { getSearchableWords } from './search/lexemes';
import { toTitleKey } from './workIdentity';

export const ISBNS_COLUMN = sql<string[]>`array(
  select isbn13 from book_isbns i where i.book_id = b.id order by i.isbn13 <> b.isbn13, i.isbn13)`.as(
  'isbns',
);

/** Serializes catalogue writers, so that two of them cannot both create one work. */
export async function lockCatalogue(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(${ADVISORY_LOCKS.catalogue}, 0)`.execute(transaction);
}

function selectStoredBooks(db: Database) {
  return db
    .selectFrom('books as b')
    .select([
      'id',
      'title',
      'authors',
      'year',
      'pages',
      'series',
      'synopsis',
      'genres',
      'tropes',
      'original_title as originalTitle',
      'series_number as seriesNumber',
      'cover_id as coverId',
      'external_id as externalId',
      'edited_by_moderator as editedByModerator',
      ISBNS_COLUMN,
    ]);
}

export async function getStoredBook(db: Database, bookId: string): Promise<StoredBook> {
  return requireFound(await selectStoredBooks(db).where('id', '=', bookId).executeTakeFirst());
}

export async function findBookIdByIsbn(
  db: Database,
  isbn13: string | null | undefined,
): Promise<string | undefined> {
  if (!isbn13) return undefined;
  const row = await db
    .selectFrom('book_isbns')
    .select('book_id')
    .where('isbn13', '=', isbn13)
    .executeTakeFirst();
  return row?.book_id;
}

/** The books that share an ISBN, a title or an external id with any of `records`. */
export function findCandidateBooks(
  db: Database,
  records: { title: string; isbns: string[]; externalId?: string | null }[],
): Promise<StoredBook[]> {
  const isbns = records.flatMap(record => record.isbns);
  const titleKeys = records.map(record => toTitleKey(record.title));
  const externalIds = records.flatMap(record => record.externalId ?? []);
  return selectStoredBooks(db)
    .where(
      sql<boolean>`b.id = any(array(
        select book_id from book_isbns where isbn13 = any(${isbns})
        union select id from books where title_key = any(${titleKeys})
        union select id from books where original_title_key = any(${titleKeys})
        union select id from books where external_id = any(${externalIds})))`,
    )
    .orderBy('id')
    .execute();
}

async function insertIsbnsAndWords(transaction: Database, books: StoredBook[]) {
  const isbnRows = books.flatMap(book => book.isbns.map(isbn13 => ({ isbn13, book_id: book.id })));
  const words = [...new Set(books.flatMap(getSearchableWords))];
  await sql`
    insert into book_isbns select * from ${toRecordset('book_isbns', isbnRows)}
    on conflict do nothing`.execute(transaction);
  await sql`insert into search_words select unnest(${words}::text[]) on conflict do nothing`.execute(
    transaction,
  );
}

function listColumns(row: object, qualifier = '') {
  return sql.join(Object.keys(row).map(column => sql.ref(qualifier + column)));
}

export async function insertBooks(
  transaction: Database,
  records: BookRecord[],
): Promise<StoredBook[]> {
  const { rows: ids } = await sql<{ id: string }>`
    select nextval('books_id_seq') as id from generate_series(1, ${records.length}::int)`.execute(
    transaction,
  );
  const books = records.map((record, index) => ({ ...record, ...requireFound(ids[index]) }));
  const rows = books.map(toBookRow);
  if (!rows[0]) return [];

  await sql`
    insert into books (${listColumns(rows[0])})
    select ${listColumns(rows[0])} from ${toRecordset('books', rows)}`.execute(transaction);
  await insertIsbnsAndWords(transaction, books);
  return books;
}

export async function updateBooks(transaction: Database, books: StoredBook[]): Promise<void> {
  const rows = books.map(toBookRow);
  if (!rows[0]) return;

  await sql`
    update books set (${listColumns(rows[0])}) = (${listColumns(rows[0], 'source.')})
    from ${toRecordset('books', rows)} as source where books.id = source.id`.execute(transaction);
  await sql`delete from book_isbns where book_id = any(${books.map(book => book.id)})`.execute(
    transaction,
  );
  await insertIsbnsAndWords(transaction, books);
}
