import type { Reading, ReadingStatus, Timestamp } from '@solapa/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Caller } from '../../http/route';
import { writeLibraryCsv } from './formats/solapa';
import type { ImportedRow } from './importedRow';
import { selectWaitingBooks } from './waitingBooks';

interface ExportRow extends Omit<ImportedRow, 'entry'> {
  status: ReadingStatus | null;
  readings: Reading[];
  currentPage: number | null;
  addedAt: Timestamp | null;
}

/** Every book that the caller has shelved, rated or reviewed, followed by the waiting ones. */
export async function exportLibrary(db: Database, caller: Caller): Promise<string> {
  const { rows } = await sql<ExportRow>`
    select b.title, b.authors, b.series_number as "seriesNumber",
      array_remove(array[b.isbn13], null) as isbns, r.stars, c.review,
      e.status, e.readings, e.current_page as "currentPage", e.added_at as "addedAt"
    from (select * from library_entries where user_id = ${caller.id}) as e
    full join (select book_id, stars from ratings where user_id = ${caller.id}) as r using (book_id)
    full join (
      select book_id, json_build_object('body', body, 'spoiler', spoiler) as review
      from contents where kind = 'review' and user_id = ${caller.id}
    ) as c using (book_id)
    join books b on b.id = book_id
    order by b.sort_title, b.id`.execute(db);
  const waiting = await selectWaitingBooks(db, caller.id).orderBy('w.work_key').execute();

  const catalogued = rows.map(({ status, readings, currentPage, addedAt, ...book }) => ({
    entry: status && { status, readings, currentPage, addedAt },
    ...book,
  }));
  return writeLibraryCsv([...catalogued, ...waiting.map(({ row }) => row)]);
}
