import { pageQuerySchema } from '@solapa/contract';
import type { Context } from '../context';
import { defineRoute, type Route } from '../http/route';
import { listFeed } from './feed';

export function createFeedRoutes({ db }: Context): Route[] {
  return [
    defineRoute('GET', '/feed', {
      query: pageQuerySchema,
      handle: ({ caller, query }) => listFeed(db, caller, query.cursor),
    }),
  ];
}
