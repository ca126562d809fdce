import {
  approvalSchema,
  bookSchema,
  mergeSchema,
  pageQuerySchema,
  reasonSchema,
  reportSchema,
  tagSchema,
} from '@solapa/contract';
import { getBook } from '../catalogue/bookDetail';
import { createTag, deleteTag, updateTag } from '../catalogue/tags';
import type { Context } from '../context';
import { defineRoute, type Route } from '../http/route';
import { readUpload } from '../http/uploads';
import { listMissingBooks } from '../library/transfer/waitingBooks';
import { IMAGE_UPLOAD_LIMIT, storeImage } from '../media/images';
import { listPendingSuggestions } from '../suggestions/suggestions';
import { listEmptySearches } from '../usage/usage';
import { addBook, editBook, setBookCover } from './bookEditing';
import { createReport, listOpenReports, resolveReport } from './reports';
import { approveSuggestion, mergeSuggestion, rejectSuggestion } from './suggestionReview';

const access = 'moderator';

function createReportRoutes({ db }: Context): Route[] {
  return [
    defineRoute('POST', '/reports', {
      status: 201,
      body: reportSchema,
      handle: ({ caller, body }) => createReport(db, caller, body),
    }),
    defineRoute('GET', '/moderation/reports', {
      access,
      query: pageQuerySchema,
      handle: ({ query }) => listOpenReports(db, query.cursor),
    }),
    defineRoute('POST', '/moderation/reports/:id/hide', {
      access,
      handle: ({ params }) => resolveReport(db, params.id, 'hide'),
    }),
    defineRoute('POST', '/moderation/reports/:id/dismiss', {
      access,
      handle: ({ params }) => resolveReport(db, params.id, 'dismiss'),
    }),
  ];
}

function createSuggestionReviewRoutes({ db }: Context): Route[] {
  return [
    defineRoute('GET', '/moderation/suggestions', {
      access,
      query: pageQuerySchema,
      handle: ({ query }) => listPendingSuggestions(db, query.cursor),
    }),
    defineRoute('POST', '/moderation/suggestions/:id/approve', {
      access,
      body: approvalSchema,
      handle: ({ params, body }) => approveSuggestion(db, params.id, body),
    }),
    defineRoute('POST', '/moderation/suggestions/:id/merge', {
      access,
      body: mergeSchema,
      handle: ({ params, body }) => mergeSuggestion(db, params.id, body.bookId),
    }),
    defineRoute('POST', '/moderation/suggestions/:id/reject', {
      access,
      body: reasonSchema,
      handle: ({ params, body }) => rejectSuggestion(db, params.id, body.reason),
    }),
  ];
}

function createCatalogueEditingRoutes({ db, media }: Context): Route[] {
  return [
    defineRoute('POST', '/moderation/books', {
      access,
      status: 201,
      body: bookSchema,
      handle: async ({ caller, body }) => getBook(db, caller, await addBook(db, body)),
    }),
    defineRoute('PATCH', '/moderation/books/:id', {
      access,
      body: bookSchema.partial(),
      handle: async ({ caller, params, body }) =>
        getBook(db, caller, await editBook(db, params.id, body)),
    }),
    defineRoute('PUT', '/moderation/books/:id/cover', {
      access,
      async handle({ caller, params, request }) {
        const coverId = await storeImage(
          media,
          await readUpload(request, IMAGE_UPLOAD_LIMIT),
          'cover',
        );
        return getBook(db, caller, await setBookCover(db, params.id, coverId));
      },
    }),
    defineRoute('DELETE', '/moderation/books/:id/cover', {
      access,
      handle: async ({ caller, params }) =>
        getBook(db, caller, await setBookCover(db, params.id, null)),
    }),
    defineRoute('POST', '/moderation/tags', {
      access,
      status: 201,
      body: tagSchema,
      handle: ({ body }) => createTag(db, body),
    }),
    defineRoute('PUT', '/moderation/tags/:tagId', {
      access,
      body: tagSchema,
      handle: ({ params, body }) => updateTag(db, params.tagId, body),
    }),
    defineRoute('DELETE', '/moderation/tags/:tagId', {
      access,
      handle: ({ params }) => deleteTag(db, params.tagId),
    }),
    defineRoute('GET', '/moderation/missing-books', { access, handle: () => listMissingBooks(db) }),
    defineRoute('GET', '/moderation/empty-searches', {
      access,
      handle: () => listEmptySearches(db),
    }),
  ];
}

export function createModerationRoutes(context: Context): Route[] {
  return [
    ...createReportRoutes(context),
    ...createSuggestionReviewRoutes(context),
    ...createCatalogueEditingRoutes(context),
  ];
}
