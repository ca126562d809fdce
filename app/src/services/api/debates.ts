import type {
  Answer,
  AnswerListQuery,
  AnswerPage,
  ContentInputs,
  DebateDetail,
  FollowedDebate,
  Page,
} from '@solapa/contract';
import { withIdempotencyKey, type Cursor, type HttpClient } from './httpClient';

export function createDebateEndpoints(http: HttpClient) {
  return {
    getDebate: (debateId: string) => http.get<DebateDetail>(`/debates/${debateId}`),
    listFollowed: (cursor: Cursor) =>
      http.get<Page<FollowedDebate>>('/debates/followed', { cursor }),
    listAnswers: (debateId: string, query: AnswerListQuery) =>
      http.get<AnswerPage>(`/debates/${debateId}/answers`, query),
    createAnswer: (debateId: string, fields: ContentInputs['answer'], idempotencyKey: string) =>
      http.post<Answer>(`/debates/${debateId}/answers`, fields, withIdempotencyKey(idempotencyKey)),
    markRead: (debateId: string, answerId: string) =>
      http.put(`/debates/${debateId}/read-marker`, { answerId }),
  };
}
