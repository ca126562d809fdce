import { SolapaError, type Page, type ReaderSummary } from '@solapa/contract';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { ADVISORY_LOCKS } from '../database/locks';
import { fetchNewestFirst, type Cursor } from '../database/paging';
import { runTransaction } from '../database/transaction';
import type { Caller } from '../http/route';
import { READER_COLUMNS, toReaderSummary } from './readerSummary';

/** Serializes follows and blocks between two readers, so that no follow survives a block. */
export async function lockReaderPair(
  transaction: Database,
  firstId: string,
  secondId: string,
): Promise<void> {
  const pairKey = [firstId, secondId].sort().join(':');
  await sql`select pg_advisory_xact_lock(${ADVISORY_LOCKS.readerPair}, hashtext(${pairKey}))`.execute(
    transaction,
  );
}

export async function blockReader(db: Database, caller: Caller, readerId: string): Promise<void> {
  if (readerId === caller.id)
    throw new SolapaError('invalid_input', { message: 'No podés bloquear tu propia cuenta.' });
  await runTransaction(db, async transaction => {
    await lockReaderPair(transaction, caller.id, readerId);
    await transaction
      .insertInto('blocks')
      .values({ blocker_id: caller.id, blocked_id: readerId })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await transaction
      .deleteFrom('reader_follows')
      .where('follower_id', 'in', [caller.id, readerId])
      .where('followed_id', 'in', [caller.id, readerId])
      .execute();
  });
}

export async function unblockReader(db: Database, caller: Caller, readerId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('blocker_id', '=', caller.id)
    .where('blocked_id', '=', readerId)
    .execute();
}

export function listBlockedReaders(
  db: Database,
  caller: Caller,
  cursor: Cursor,
): Promise<Page<ReaderSummary>> {
  const query = db
    .selectFrom('blocks')
    .innerJoin('users as u', 'u.id', 'blocks.blocked_id')
    .select(READER_COLUMNS)
    .where('blocks.blocker_id', '=', caller.id);
  return fetchNewestFirst(query, {
    orderBy: ['blocks.created_at', 'u.id'],
    cursor,
    toItem: toReaderSummary,
  });
}
