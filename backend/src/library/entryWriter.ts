import type { LibraryEntry, ReadingState, Timestamp } from '@solapa/contract';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { requireFound } from '../database/rows';
import type { Caller } from '../http/route';
import { toLibraryEntry, type EntryRow } from './entryRow';

interface WriteOptions {
  /** Marks the write as undoing a removal: it keeps this date and makes no activity. */
  restoredAddedAt?: Timestamp;
}

async function readState(db: Database, caller: Caller, bookId: string) {
  const { rows } = await sql<{ version: string; state: ReadingState | null }>`
    select library_version as version, (
      select json_build_object('status', status, 'readings', readings, 'currentPage', current_page)
      from library_entries where user_id = users.id and book_id = ${bookId}
    ) as state
    from users where id = ${caller.id}`.execute(db);
  return requireFound(rows[0]);
}

/**
 * Replaces an entry's state with `update` of it, creating the entry if needed. The write is one
 * statement, conditional on the library's version, and is retried when another write came first.
 */
export async function writeEntry(
  db: Database,
  caller: Caller,
  bookId: string,
  update: (state: ReadingState | null) => ReadingState,
  { restoredAddedAt }: WriteOptions = {},
): Promise<LibraryEntry> {
  for (;;) {
    const { version, state } = await readState(db, caller, bookId);
    const { status, readings, currentPage } = update(state);
    const makesActivity = status !== state?.status && !restoredAddedAt;

    const { rows } = await sql<EntryRow>`
      with owner as (
        update users set library_version = library_version + 1
        where id = ${caller.id} and library_version = ${version}
        returning id, library_public
      ), entry as (
        insert into library_entries (user_id, book_id, status, readings, current_page, added_at)
        select id, ${bookId}, ${status}, ${JSON.stringify(readings)}, ${currentPage},
          coalesce(${restoredAddedAt ?? null}, now())
        from owner
        on conflict (user_id, book_id) do update set status = excluded.status,
          readings = excluded.readings, current_page = excluded.current_page, updated_at = now()
        returning *
      ), activity as (
        insert into activities (actor_id, book_id, type, status)
        select user_id, book_id, 'status', status from entry, owner
        where owner.library_public and ${makesActivity}
      )
      select e.*, r.stars, b.title, b.authors, b.cover_id, b.genres, b.tropes, b.pages
      from entry e join books b on b.id = e.book_id left join ratings r using (user_id, book_id)
    `.execute(db);
    if (rows[0]) return toLibraryEntry(caller.id, rows[0]);
  }
}
