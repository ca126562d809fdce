import type {
  ApprovalInput,
  BookDetail,
  BookInput,
  EmptySearch,
  MissingBook,
  OpenReport,
  Page,
  ReportDecision,
  Suggestion,
  Tag,
  TagInput,
} from '@solapa/contract';
import type { LocalFile } from '../appServices';
import type { Cursor, HttpClient } from './httpClient';

export function createModerationEndpoints(http: HttpClient) {
  return {
    listSuggestions: (cursor: Cursor) =>
      http.get<Page<Suggestion>>('/moderation/suggestions', { cursor }),
    approveSuggestion: (id: string, input: ApprovalInput) =>
      http.post<Suggestion>(`/moderation/suggestions/${id}/approve`, input),
    mergeSuggestion: (id: string, bookId: string) =>
      http.post<Suggestion>(`/moderation/suggestions/${id}/merge`, { bookId }),
    rejectSuggestion: (id: string, reason: string) =>
      http.post<Suggestion>(`/moderation/suggestions/${id}/reject`, { reason }),
    listReports: (cursor: Cursor) => http.get<Page<OpenReport>>('/moderation/reports', { cursor }),
    resolveReport: (id: string, decision: ReportDecision) =>
      http.post(`/moderation/reports/${id}/${decision}`),
    addBook: (input: BookInput) => http.post<BookDetail>('/moderation/books', input),
    updateBook: (bookId: string, input: BookInput) =>
      http.patch<BookDetail>(`/moderation/books/${bookId}`, input),
    uploadCover: (bookId: string, file: LocalFile) =>
      http.upload<BookDetail>({ method: 'put', url: `/moderation/books/${bookId}/cover` }, file),
    deleteCover: (bookId: string) => http.delete<BookDetail>(`/moderation/books/${bookId}/cover`),
    createTag: (input: TagInput) => http.post<Tag>('/moderation/tags', input),
    updateTag: (tagId: string, input: TagInput) =>
      http.put<Tag>(`/moderation/tags/${encodeURIComponent(tagId)}`, input),
    deleteTag: (tagId: string) => http.delete(`/moderation/tags/${encodeURIComponent(tagId)}`),
    listMissingBooks: () => http.get<Page<MissingBook>>('/moderation/missing-books'),
    listEmptySearches: () => http.get<Page<EmptySearch>>('/moderation/empty-searches'),
  };
}
