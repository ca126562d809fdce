import { bookQuerySchema } from '@solapa/contract';
import type { Context } from '../context';
import { defineRoute, type Route } from '../http/route';
import { getBook } from './bookDetail';
import { countFacets } from './search/facets';
import { searchBooks } from './search/searchBooks';
import { listTags } from './tags';

export function createCatalogueRoutes({ db }: Context): Route[] {
  return [
    defineRoute('GET', '/books', {
      access: 'visitor',
      query: bookQuerySchema,
      handle: ({ caller, query }) => searchBooks(db, caller, query),
    }),
    defineRoute('GET', '/books/facets', {
      access: 'visitor',
      query: bookQuerySchema,
      handle: ({ caller, query }) => countFacets(db, caller, query),
    }),
    defineRoute('GET', '/books/:id', {
      access: 'visitor',
      handle: ({ caller, params }) => getBook(db, caller, params.id),
    }),
    defineRoute('GET', '/tags', {
      access: 'visitor',
      handle: async () => ({ items: await listTags(db), nextCursor: null }),
    }),
  ];
}
