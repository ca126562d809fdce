import {
  IMPORT_TOO_LARGE_MESSAGE,
  importOptionsSchema,
  LIMITS,
  pageQuerySchema,
} from '@solapa/contract';
import type { Context } from '../../context';
import { defineRoute, type Route } from '../../http/route';
import { readUpload } from '../../http/uploads';
import { exportLibrary } from './exportLibrary';
import { importLibrary } from './importLibrary';
import { deleteWaitingBook, listWaitingBooks } from './waitingBooks';

const UPLOAD_LIMIT = { maxBytes: LIMITS.importBytes, tooLargeMessage: IMPORT_TOO_LARGE_MESSAGE };

export function createTransferRoutes({ db }: Context): Route[] {
  return [
    defineRoute('POST', '/library/import', {
      query: importOptionsSchema,
      handle: async ({ caller, query, request }) =>
        importLibrary(db, caller, await readUpload(request, UPLOAD_LIMIT), query),
    }),
    defineRoute('GET', '/library/export', {
      rateLimit: 'export',
      async handle({ caller, reply }) {
        const csv = await exportLibrary(db, caller);
        reply
          .type('text/csv; charset=utf-8')
          .header('content-disposition', 'attachment; filename="solapa.csv"');
        return csv;
      },
    }),
    defineRoute('GET', '/library/waiting', {
      query: pageQuerySchema,
      handle: ({ caller, query }) => listWaitingBooks(db, caller, query.cursor),
    }),
    defineRoute('DELETE', '/library/waiting/:id', {
      handle: ({ caller, params }) => deleteWaitingBook(db, caller, params.id),
    }),
  ];
}
