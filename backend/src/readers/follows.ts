import { SolapaError, type BookSummary, type Page, type ReaderSummary } from '@solapa/contract';
import { requireVisibleLibrary, requireVisibleReader } from '../access/visibility';
import { BOOK_SUMMARY_COLUMNS, toBookSummary } from '../catalogue/bookColumns';
import type { Database } from '../database/connection';
import { fetchNewestFirst, type Cursor } from '../database/paging';
import { runTransaction } from '../database/transaction';
import type { Caller, Viewer } from '../http/route';
import { notifyFollow } from '../notifications/delivery';
import { lockReaderPair } from './blocks';
import { selectVisibleReaders, toReaderSummary } from './readerSummary';

export async function followReader(db: Database, caller: Caller, readerId: string): Promise<void> {
  if (readerId === caller.id)
    throw new SolapaError('invalid_input', { message: 'No podés seguir tu propia cuenta.' });
  await runTransaction(db, async transaction => {
    await lockReaderPair(transaction, caller.id, readerId);
    await requireVisibleReader(transaction, caller, readerId);
    await transaction
      .insertInto('reader_follows')
      .values({ follower_id: caller.id, followed_id: readerId })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await notifyFollow(transaction, readerId, caller.id);
  });
}

export async function unfollowReader(
  db: Database,
  caller: Caller,
  readerId: string,
): Promise<void> {
  await db
    .deleteFrom('reader_follows')
    .where('follower_id', '=', caller.id)
    .where('followed_id', '=', readerId)
    .execute();
}

export async function followBook(db: Database, caller: Caller, bookId: string): Promise<void> {
  await db
    .insertInto('book_follows')
    .values({ follower_id: caller.id, book_id: bookId })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function unfollowBook(db: Database, caller: Caller, bookId: string): Promise<void> {
  await db
    .deleteFrom('book_follows')
    .where('follower_id', '=', caller.id)
    .where('book_id', '=', bookId)
    .execute();
}

const FOLLOW_COLUMNS = {
  followers: { subject: 'f.followed_id', listed: 'f.follower_id' },
  following: { subject: 'f.follower_id', listed: 'f.followed_id' },
} as const;

export async function listFollows(
  db: Database,
  viewer: Viewer,
  readerId: string,
  direction: keyof typeof FOLLOW_COLUMNS,
  cursor: Cursor,
): Promise<Page<ReaderSummary>> {
  await requireVisibleReader(db, viewer, readerId);
  const { subject, listed } = FOLLOW_COLUMNS[direction];
  const query = selectVisibleReaders(db, viewer)
    .innerJoin('reader_follows as f', listed, 'u.id')
    .where(subject, '=', readerId);
  return fetchNewestFirst(query, {
    orderBy: ['f.created_at', listed],
    cursor,
    toItem: toReaderSummary,
  });
}

export async function listFollowedBooks(
  db: Database,
  viewer: Viewer,
  readerId: string,
  cursor: Cursor,
): Promise<Page<BookSummary>> {
  await requireVisibleLibrary(db, viewer, readerId);
  const query = db
    .selectFrom('book_follows as f')
    .innerJoin('books as b', 'b.id', 'f.book_id')
    .select(BOOK_SUMMARY_COLUMNS)
    .where('f.follower_id', '=', readerId);
  return fetchNewestFirst(query, {
    orderBy: ['f.created_at', 'f.book_id'],
    cursor,
    toItem: toBookSummary,
  });
}
