import { createFieldError } from '@solapa/contract';
import type { Context } from '../context';
import { requireFound } from '../database/rows';
import { runTransaction } from '../database/transaction';
import type { Caller } from '../http/route';
import { withdrawReports } from '../moderation/reports';
import { verifySecret } from './passwords';

/** Cascades delete the reader's records; their triggers fix counts, remove media and close sockets. */
export async function deleteAccount(
  { db, rateLimits }: Context,
  caller: Caller,
  password: string,
): Promise<void> {
  const user = requireFound(
    await db
      .selectFrom('users')
      .select(['email', 'password_hash'])
      .where('id', '=', caller.id)
      .executeTakeFirst(),
  );
  await rateLimits.consume('passwordAttempt', user.email);
  if (!(await verifySecret(user.password_hash, password)))
    throw createFieldError('password', 'wrong_password');

  await runTransaction(db, async transaction => {
    await withdrawReports(transaction, caller);
    // Before the user: the answer-count trigger must not update a debate whose author is gone.
    await transaction.deleteFrom('contents').where('user_id', '=', caller.id).execute();
    await transaction.deleteFrom('users').where('id', '=', caller.id).execute();
  });
  await rateLimits.resetAll(caller.id);
  await rateLimits.resetAll(user.email);
}
