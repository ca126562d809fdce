import type {
  BookLookupQuery,
  BookLookupResult,
  Page,
  Suggestion,
  SuggestionInput,
} from '@solapa/contract';
import { withIdempotencyKey, type Cursor, type HttpClient } from './httpClient';

export function createSuggestionEndpoints(http: HttpClient) {
  return {
    lookUpBook: (query: BookLookupQuery) => http.get<BookLookupResult>('/books/lookup', query),
    listSuggestions: (cursor: Cursor) => http.get<Page<Suggestion>>('/suggestions', { cursor }),
    createSuggestion: (input: SuggestionInput, idempotencyKey: string) =>
      http.post<Suggestion>('/suggestions', input, withIdempotencyKey(idempotencyKey)),
  };
}
