import { replaceRating, type BookDetail, type BookQuery } from '@solapa/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useScope } from '../context/runtime';
import { queryKeys } from '../services/queryKeys';
import { findPendingStars } from '../services/queue/libraryChange';
import { usePagedQuery } from './usePagedQuery';

function withStars(book: BookDetail, stars: number | null): BookDetail {
  return {
    ...book,
    ...replaceRating(book, book.viewer.stars, stars),
    viewer: { ...book.viewer, stars },
  };
}

/** The book, with the reader's pending rating already counted. */
export function useBook(bookId: string) {
  const { api, changeQueue } = useScope();
  const pendingStars = useStore(changeQueue.store, ({ changes }) =>
    findPendingStars(changes, bookId),
  );
  return useQuery({
    queryKey: queryKeys.book(bookId),
    queryFn: () => api.catalogue.getBook(bookId),
    select: book => (pendingStars === undefined ? book : withStars(book, pendingStars)),
  });
}

/** Each query has its own cache key, so a late response can never replace a newer one. */
export function useBookSearch(query: Partial<BookQuery>) {
  const { api } = useScope();
  return usePagedQuery(
    queryKeys.searchResults(query),
    (cursor, signal) => api.catalogue.searchBooks({ ...query, cursor }, signal),
    { keepsPrevious: true },
  );
}

export function useBookFacets(query: Partial<BookQuery>) {
  const { api } = useScope();
  const unsortedQuery = { ...query, sort: undefined };
  return useQuery({
    queryKey: queryKeys.searchFacets(unsortedQuery),
    queryFn: ({ signal }) => api.catalogue.countFacets(unsortedQuery, signal),
    placeholderData: keepPreviousData,
  }).data;
}
