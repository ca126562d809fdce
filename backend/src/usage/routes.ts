import { crashSchema, usageSchema } from '@solapa/contract';
import type { Context } from '../context';
import { defineRoute, type Route } from '../http/route';
import { recordCrash, recordUsage } from './usage';

export function createUsageRoutes({ db }: Context): Route[] {
  const anonymous = { access: 'visitor', rateLimit: 'usage' } as const;
  return [
    defineRoute('POST', '/usage', {
      ...anonymous,
      body: usageSchema,
      handle: ({ body }) => recordUsage(db, body),
    }),
    defineRoute('POST', '/usage/crashes', {
      ...anonymous,
      body: crashSchema,
      handle: ({ body }) => recordCrash(db, body),
    }),
  ];
}
