import type { Book, BookDetail, LibraryEntry, Page, RatingResult } from '@solapa/contract';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';
import type { Api } from '../api/api';
import { queryKeys } from '../queryKeys';
import type { LibraryAction, LibraryChange } from './libraryChange';

/** A fetch in flight may predate the change and would undo `update`, so it is restarted. */
async function updateCachedQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data) => Data,
) {
  const filters = { queryKey, exact: true };
  const wasFetching = queryClient.isFetching(filters) > 0;
  await queryClient.cancelQueries(filters);
  // Keeping the timestamp keeps the rest of the data as stale as it was.
  const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
  queryClient.setQueryData<Data>(queryKey, data => data && update(data), { updatedAt });
  if (wasFetching) void queryClient.invalidateQueries(filters);
}

async function sendEntryAction(
  { library }: Api,
  bookId: string,
  action: Exclude<LibraryAction, { type: 'rate' }>,
): Promise<LibraryEntry | null> {
  switch (action.type) {
    case 'setStatus':
      return library.setStatus(bookId, action.change);
    case 'setPage':
      return library.setCurrentPage(bookId, action.currentPage);
    case 'editReading':
      return library.updateReading(bookId, action.readingId, action.dates);
    case 'removeReading':
      return library.deleteReading(bookId, action.readingId);
    case 'restoreEntry':
      return library.restoreEntry(bookId, action.snapshot);
    case 'removeEntry':
      await library.deleteEntry(bookId);
      return null;
  }
}

async function cacheRating(queryClient: QueryClient, { bookId, stars, ...totals }: RatingResult) {
  await updateCachedQuery<LibraryEntry[]>(queryClient, queryKeys.library, entries =>
    entries.map(entry => (entry.bookId === bookId ? { ...entry, stars } : entry)),
  );
  await updateCachedQuery<BookDetail>(queryClient, queryKeys.book(bookId), book => ({
    ...book,
    ...totals,
    viewer: { ...book.viewer, stars },
  }));
  // Search results are patched instead of refetched, so that they keep their order and position.
  queryClient.setQueriesData<InfiniteData<Page<Book>>>(
    { queryKey: queryKeys.searchResults({}) },
    data => {
      const patchBook = (book: Book) => (book.id === bookId ? { ...book, ...totals } : book);
      return (
        data && {
          ...data,
          pages: data.pages.map(page => ({ ...page, items: page.items.map(patchBook) })),
        }
      );
    },
  );
  void queryClient.invalidateQueries({ queryKey: queryKeys.bookContents(bookId, 'review') });
}

/** Sends `change` and puts the server's result in the cache, before it leaves the queue. */
export async function sendChange(
  api: Api,
  queryClient: QueryClient,
  { action, book, userId }: LibraryChange,
): Promise<void> {
  if (action.type === 'rate')
    return cacheRating(queryClient, await api.library.setRating(book.id, action.stars));

  const entry = await sendEntryAction(api, book.id, action);
  await updateCachedQuery<LibraryEntry[]>(queryClient, queryKeys.library, entries =>
    entries.filter(({ bookId }) => bookId !== book.id).concat(entry ?? []),
  );
  void queryClient.invalidateQueries({ queryKey: queryKeys.reader(userId) });
}
