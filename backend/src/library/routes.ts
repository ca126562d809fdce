import {
  entrySnapshotSchema,
  pageQuerySchema,
  progressSchema,
  ratingListSchema,
  ratingSchema,
  readingDatesSchema,
  readingGoalSchema,
  statusChangeSchema,
} from '@solapa/contract';
import type { Context } from '../context';
import { defineRoute, type Route } from '../http/route';
import {
  deleteEntry,
  deleteReading,
  restoreEntry,
  setCurrentPage,
  setStatus,
  updateReading,
} from './entries';
import { listGoals, setGoal } from './goals';
import { LibraryCache } from './libraryCache';
import { listRatings, rateBook } from './ratings';

export function createLibraryRoutes({ db }: Context): Route[] {
  const libraryCache = new LibraryCache(db);
  return [
    defineRoute('GET', '/users/:id/library', {
      access: 'visitor',
      query: pageQuerySchema,
      handle({ caller, params, query, reply }) {
        reply.type('application/json; charset=utf-8');
        return libraryCache.getPageJson(caller, params.id, query.cursor);
      },
    }),
    defineRoute('PUT', '/library/:bookId', {
      body: statusChangeSchema,
      handle: ({ caller, params, body }) => setStatus(db, caller, params.bookId, body),
    }),
    defineRoute('DELETE', '/library/:bookId', {
      handle: ({ caller, params }) => deleteEntry(db, caller, params.bookId),
    }),
    defineRoute('PUT', '/library/:bookId/snapshot', {
      body: entrySnapshotSchema,
      handle: ({ caller, params, body }) => restoreEntry(db, caller, params.bookId, body),
    }),
    defineRoute('PUT', '/library/:bookId/progress', {
      body: progressSchema,
      handle: ({ caller, params, body }) =>
        setCurrentPage(db, caller, params.bookId, body.currentPage),
    }),
    defineRoute('PUT', '/library/:bookId/readings/:readingId', {
      body: readingDatesSchema,
      handle: ({ caller, params, body }) =>
        updateReading(db, caller, params.bookId, Number(params.readingId), body),
    }),
    defineRoute('DELETE', '/library/:bookId/readings/:readingId', {
      handle: ({ caller, params }) =>
        deleteReading(db, caller, params.bookId, Number(params.readingId)),
    }),
    defineRoute('GET', '/library/goals', {
      handle: ({ caller }) => listGoals(db, caller),
    }),
    defineRoute('PUT', '/library/goals', {
      body: readingGoalSchema,
      handle: ({ caller, body }) => setGoal(db, caller, body),
    }),
    defineRoute('PUT', '/books/:id/rating', {
      body: ratingSchema,
      handle: ({ caller, params, body }) => rateBook(db, caller, params.id, body.stars),
    }),
    defineRoute('DELETE', '/books/:id/rating', {
      handle: ({ caller, params }) => rateBook(db, caller, params.id, null),
    }),
    defineRoute('GET', '/books/:id/ratings', {
      access: 'visitor',
      query: ratingListSchema,
      handle: ({ caller, params, query }) => listRatings(db, caller, params.id, query),
    }),
  ];
}
