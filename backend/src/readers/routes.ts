import { pageQuerySchema, readerSearchSchema } from '@solapa/contract';
import type { Context } from '../context';
import { defineRoute, type Route } from '../http/route';
import { blockReader, listBlockedReaders, unblockReader } from './blocks';
import {
  followBook,
  followReader,
  listFollowedBooks,
  listFollows,
  unfollowBook,
  unfollowReader,
} from './follows';
import { getProfile } from './profile';
import { searchReaders } from './readerSearch';

export function createReaderRoutes({ db }: Context): Route[] {
  const publicList = { access: 'visitor', query: pageQuerySchema } as const;
  return [
    defineRoute('GET', '/users', {
      access: 'visitor',
      query: readerSearchSchema,
      handle: ({ caller, query }) => searchReaders(db, caller, query.q, query.cursor),
    }),
    defineRoute('GET', '/users/:id', {
      access: 'visitor',
      handle: ({ caller, params }) => getProfile(db, caller, params.id),
    }),
    defineRoute('GET', '/users/:id/followers', {
      ...publicList,
      handle: ({ caller, params, query }) =>
        listFollows(db, caller, params.id, 'followers', query.cursor),
    }),
    defineRoute('GET', '/users/:id/following', {
      ...publicList,
      handle: ({ caller, params, query }) =>
        listFollows(db, caller, params.id, 'following', query.cursor),
    }),
    defineRoute('GET', '/users/:id/followed-books', {
      ...publicList,
      handle: ({ caller, params, query }) => listFollowedBooks(db, caller, params.id, query.cursor),
    }),
    defineRoute('PUT', '/follows/user/:id', {
      handle: ({ caller, params }) => followReader(db, caller, params.id),
    }),
    defineRoute('DELETE', '/follows/user/:id', {
      handle: ({ caller, params }) => unfollowReader(db, caller, params.id),
    }),
    defineRoute('PUT', '/follows/book/:id', {
      handle: ({ caller, params }) => followBook(db, caller, params.id),
    }),
    defineRoute('DELETE', '/follows/book/:id', {
      handle: ({ caller, params }) => unfollowBook(db, caller, params.id),
    }),
    defineRoute('GET', '/blocks', {
      query: pageQuerySchema,
      handle: ({ caller, query }) => listBlockedReaders(db, caller, query.cursor),
    }),
    defineRoute('PUT', '/blocks/:id', {
      handle: ({ caller, params }) => blockReader(db, caller, params.id),
    }),
    defineRoute('DELETE', '/blocks/:id', {
      handle: ({ caller, params }) => unblockReader(db, caller, params.id),
    }),
  ];
}
