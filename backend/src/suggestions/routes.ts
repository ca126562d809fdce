import { bookLookupSchema, pageQuerySchema, suggestionSchema } from '@solapa/contract';
import type { Context } from '../context';
import { defineRoute, readIdempotencyKey, type Route } from '../http/route';
import { lookUpBook } from './lookUpBook';
import { createSuggestion, listOwnSuggestions } from './suggestions';

export function createSuggestionRoutes(context: Context): Route[] {
  const { db } = context;
  return [
    defineRoute('GET', '/books/lookup', {
      rateLimit: 'lookup',
      query: bookLookupSchema,
      handle: ({ query }) => lookUpBook(context, query),
    }),
    defineRoute('GET', '/suggestions', {
      query: pageQuerySchema,
      handle: ({ caller, query }) => listOwnSuggestions(db, caller, query.cursor),
    }),
    defineRoute('POST', '/suggestions', {
      status: 201,
      body: suggestionSchema,
      handle: ({ caller, body, request }) =>
        createSuggestion(db, caller, body, readIdempotencyKey(request)),
    }),
  ];
}
