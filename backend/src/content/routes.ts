import {
  answerSchema,
  CONTENT_KINDS,
  debateSchema,
  pageQuerySchema,
  postSchema,
  reviewSchema,
  videoSchema,
  type ContentKind,
  type InputSchema,
} from '@solapa/contract';
import type { Context } from '../context';
import { defineRoute, readIdempotencyKey, type Route } from '../http/route';
import { listBookContents } from './bookContents';
import { getContent } from './contentRows';
import {
  createBookContent,
  deleteContent,
  updateContent,
  type ContentFields,
} from './contentWrites';

const CREATE_SCHEMAS: Record<'review' | 'post' | 'debate', InputSchema<ContentFields>> = {
  review: reviewSchema,
  post: postSchema,
  debate: debateSchema,
};

const UPDATE_SCHEMAS: Record<ContentKind, InputSchema<ContentFields>> = {
  review: reviewSchema.partial(),
  post: postSchema.partial(),
  debate: debateSchema.partial(),
  answer: answerSchema.omit(['replyToId']).partial(),
  video: videoSchema,
};

export function createContentRoutes({ db }: Context): Route[] {
  const listRoutes = (['review', 'post', 'debate', 'video'] as const).map(kind =>
    defineRoute('GET', `/books/:id/${kind}s`, {
      access: 'visitor',
      query: pageQuerySchema,
      handle: ({ caller, params, query }) =>
        listBookContents(db, caller, kind, params.id, query.cursor),
    }),
  );
  const createRoutes = (['review', 'post', 'debate'] as const).map(kind =>
    defineRoute('POST', `/books/:id/${kind}s`, {
      status: 201,
      body: CREATE_SCHEMAS[kind],
      handle: ({ caller, params, body, request }) =>
        createBookContent(db, caller, {
          kind,
          bookId: params.id,
          fields: body,
          idempotencyKey: readIdempotencyKey(request),
        }),
    }),
  );
  const readRoutes = (['review', 'post', 'answer', 'video'] as const).map(kind =>
    defineRoute('GET', `/${kind}s/:id`, {
      access: 'visitor',
      handle: ({ caller, params }) => getContent(db, caller, kind, params.id),
    }),
  );
  const ownerRoutes = CONTENT_KINDS.flatMap(kind => [
    defineRoute('PATCH', `/${kind}s/:id`, {
      body: UPDATE_SCHEMAS[kind],
      handle: ({ caller, params, body }) => updateContent(db, caller, kind, params.id, body),
    }),
    defineRoute('DELETE', `/${kind}s/:id`, {
      handle: ({ caller, params }) => deleteContent(db, caller, kind, params.id),
    }),
  ]);
  return [...listRoutes, ...createRoutes, ...readRoutes, ...ownerRoutes];
}
