import { randomInt } from 'node:crypto';
import { createFieldError, RESET_CODE_LENGTH, type ResetConfirmationInput } from '@solapa/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import { runTransaction } from '../database/transaction';
import { enqueueJob } from '../jobs/queue';
import { hashSecret, verifySecret } from './passwords';

const CODE_LIFETIME_MINUTES = 15;
const MAX_ATTEMPTS = 5;

/** Runs the same statements for an unknown e-mail, so that timing does not reveal it. */
export async function requestPasswordReset(
  { db, rateLimits }: Context,
  email: string,
): Promise<void> {
  await rateLimits.consume('resetRequest', email);
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  await enqueueJob(db, 'send_reset_code', { userId: user?.id ?? null });
}

/** The job generates the code itself, so the queue never stores one. */
export async function sendResetCode({ db, mailer }: Context, userId: string | null): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('id', '=', userId)
    .executeTakeFirst();
  if (!user) return;

  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
  const values = {
    code_hash: await hashSecret(code),
    attempt_count: 0,
    expires_at: sql<string>`now() + make_interval(mins => ${CODE_LIFETIME_MINUTES})`,
  };
  await db
    .insertInto('password_resets')
    .values({ user_id: user.id, ...values })
    .onConflict(conflict => conflict.column('user_id').doUpdateSet(values))
    .execute();
  await mailer.send({
    to: user.email,
    subject: 'Tu código para volver a Solapa',
    text: [
      `Tu código es ${code}`,
      `Escribilo en la app para elegir una contraseña nueva. Vence en ${CODE_LIFETIME_MINUTES} minutos y sirve una sola vez.`,
      'Si no lo pediste vos, ignorá este correo: tu contraseña sigue igual.',
    ].join('\n\n'),
  });
}

export async function confirmPasswordReset(
  { db, rateLimits }: Context,
  { email, code, password }: ResetConfirmationInput,
): Promise<void> {
  const reset = await db
    .updateTable('password_resets')
    .set({ attempt_count: sql`attempt_count + 1` })
    .where('user_id', '=', db.selectFrom('users').select('id').where('email', '=', email))
    .where('attempt_count', '<', MAX_ATTEMPTS)
    .where('expires_at', '>', sql<string>`now()`)
    .returning(['user_id', 'code_hash'])
    .executeTakeFirst();
  const isCodeValid = await verifySecret(reset?.code_hash, code);
  if (!reset || !isCodeValid) throw createFieldError('code', 'invalid_reset_code');

  const passwordHash = await hashSecret(password);
  await runTransaction(db, async transaction => {
    const { numDeletedRows } = await transaction
      .deleteFrom('password_resets')
      .where('user_id', '=', reset.user_id)
      .where('code_hash', '=', reset.code_hash)
      .executeTakeFirstOrThrow();
    if (!numDeletedRows) throw createFieldError('code', 'invalid_reset_code');

    await transaction
      .updateTable('users')
      .set({ password_hash: passwordHash })
      .where('id', '=', reset.user_id)
      .execute();
    await transaction.deleteFrom('sessions').where('user_id', '=', reset.user_id).execute();
  });
  await rateLimits.reset('passwordAttempt', email);
}
