import type { Book, BookDetail, BookFacets, BookQuery, Page, Rating, Tag } from '@solapa/contract';
import type { Cursor, HttpClient } from './httpClient';

function toParams(query: Partial<BookQuery>) {
  const entries = Object.entries(query).map(
    ([name, value]) => [name, Array.isArray(value) ? value.join(',') : value] as const,
  );
  return Object.fromEntries(entries.filter(([, value]) => value));
}

export function createCatalogueEndpoints(http: HttpClient) {
  return {
    searchBooks: (query: Partial<BookQuery>, signal?: AbortSignal) =>
      http.get<Page<Book>>('/books', toParams(query), signal),
    countFacets: (query: Partial<BookQuery>, signal?: AbortSignal) =>
      http.get<BookFacets>('/books/facets', toParams(query), signal),
    getBook: (bookId: string) => http.get<BookDetail>(`/books/${bookId}`),
    listRatings: (bookId: string, stars: number | undefined, cursor: Cursor) =>
      http.get<Page<Rating>>(`/books/${bookId}/ratings`, { stars, cursor }),
    listTags: () => http.get<Page<Tag>>('/tags'),
  };
}
