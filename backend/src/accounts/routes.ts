import {
  accountDeletionSchema,
  accountUpdateSchema,
  resetConfirmationSchema,
  resetRequestSchema,
  signInSchema,
  signUpSchema,
} from '@solapa/contract';
import type { Context } from '../context';
import { defineRoute, type Route } from '../http/route';
import { readUpload } from '../http/uploads';
import { IMAGE_UPLOAD_LIMIT, storeImage } from '../media/images';
import { getAccount, setAvatar, updateAccount } from './account';
import { signIn, signUp } from './credentials';
import { deleteAccount } from './deletion';
import { confirmPasswordReset, requestPasswordReset } from './passwordReset';
import { deleteSession } from './sessions';

export function createAccountRoutes(context: Context): Route[] {
  const { db, media } = context;
  const anonymous = { access: 'visitor', rateLimit: 'authByAddress' } as const;
  return [
    defineRoute('POST', '/auth/signup', {
      ...anonymous,
      status: 201,
      body: signUpSchema,
      handle: ({ body }) => signUp(db, body),
    }),
    defineRoute('POST', '/auth/login', {
      ...anonymous,
      body: signInSchema,
      handle: ({ body }) => signIn(context, body),
    }),
    defineRoute('POST', '/auth/reset', {
      ...anonymous,
      body: resetRequestSchema,
      handle: ({ body }) => requestPasswordReset(context, body.email),
    }),
    defineRoute('POST', '/auth/reset/confirm', {
      ...anonymous,
      body: resetConfirmationSchema,
      handle: ({ body }) => confirmPasswordReset(context, body),
    }),
    defineRoute('POST', '/auth/logout', {
      rateLimit: 'none',
      handle: ({ caller }) => deleteSession(db, caller),
    }),
    defineRoute('GET', '/account', {
      handle: ({ caller }) => getAccount(db, caller),
    }),
    defineRoute('PATCH', '/account', {
      body: accountUpdateSchema,
      handle: ({ caller, body }) => updateAccount(db, caller, body),
    }),
    defineRoute('DELETE', '/account', {
      body: accountDeletionSchema,
      handle: ({ caller, body }) => deleteAccount(context, caller, body.password),
    }),
    defineRoute('PUT', '/account/avatar', {
      async handle({ caller, request }) {
        const bytes = await readUpload(request, IMAGE_UPLOAD_LIMIT);
        return setAvatar(db, caller, await storeImage(media, bytes, 'avatar'));
      },
    }),
    defineRoute('DELETE', '/account/avatar', {
      handle: ({ caller }) => setAvatar(db, caller, null),
    }),
  ];
}
