import {
  createFieldError,
  SolapaError,
  type Session,
  type SignInInput,
  type SignUpInput,
} from '@solapa/contract';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { getViolatedConstraint } from '../database/transaction';
import { toReaderSearchWords } from '../readers/readerSearch';
import { toAccount } from './account';
import { hashSecret, verifySecret } from './passwords';
import { createSession } from './sessions';

export async function signUp(
  db: Database,
  { email, password, username }: SignUpInput,
): Promise<Session> {
  try {
    const user = await db
      .insertInto('users')
      .values({
        email,
        username,
        display_name: username,
        search_words: toReaderSearchWords(username, username),
        password_hash: await hashSecret(password),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return { token: await createSession(db, user), user: toAccount(user) };
  } catch (error) {
    const constraint = getViolatedConstraint(error);
    if (constraint === 'users_email_unique') throw createFieldError('email', 'email_taken');
    if (constraint === 'users_username_unique')
      throw createFieldError('username', 'username_taken');
    throw error;
  }
}

export async function signIn(
  { db, rateLimits }: Context,
  { email, password }: SignInInput,
): Promise<Session> {
  await rateLimits.consume('passwordAttempt', email);
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  const isPasswordValid = await verifySecret(user?.password_hash, password);
  if (!user || !isPasswordValid) throw new SolapaError('invalid_credentials');

  await rateLimits.reset('passwordAttempt', email);
  return { token: await createSession(db, user), user: toAccount(user) };
}
