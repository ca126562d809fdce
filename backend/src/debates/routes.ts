import {
  answerListSchema,
  answerSchema,
  pageQuerySchema,
  readMarkerSchema,
} from '@solapa/contract';
import type { Context } from '../context';
import { defineRoute, readIdempotencyKey, type Route } from '../http/route';
import { listAnswers } from './answerPages';
import { createAnswer } from './createAnswer';
import { getDebate, listFollowedDebates, markAnswersRead, setFollowing } from './debateReaders';

export function createDebateRoutes({ db }: Context): Route[] {
  return [
    defineRoute('GET', '/debates/followed', {
      query: pageQuerySchema,
      handle: ({ caller, query }) => listFollowedDebates(db, caller, query.cursor),
    }),
    defineRoute('GET', '/debates/:id', {
      access: 'visitor',
      handle: ({ caller, params }) => getDebate(db, caller, params.id),
    }),
    defineRoute('GET', '/debates/:id/answers', {
      access: 'visitor',
      query: answerListSchema,
      handle: ({ caller, params, query }) => listAnswers(db, caller, params.id, query),
    }),
    defineRoute('POST', '/debates/:id/answers', {
      status: 201,
      body: answerSchema,
      handle: ({ caller, params, body, request }) =>
        createAnswer(db, caller, {
          debateId: params.id,
          fields: body,
          idempotencyKey: readIdempotencyKey(request),
        }),
    }),
    defineRoute('PUT', '/debates/:id/read-marker', {
      rateLimit: 'readMarker',
      body: readMarkerSchema,
      handle: ({ caller, params, body }) => markAnswersRead(db, caller, params.id, body.answerId),
    }),
    defineRoute('PUT', '/follows/debate/:id', {
      handle: ({ caller, params }) => setFollowing(db, caller, params.id, true),
    }),
    defineRoute('DELETE', '/follows/debate/:id', {
      handle: ({ caller, params }) => setFollowing(db, caller, params.id, false),
    }),
  ];
}
