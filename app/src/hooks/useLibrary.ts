import type { LibraryEntry, TaggedBook } from '@solapa/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccount, useScope } from '../context/runtime';
import { queryKeys } from '../services/queryKeys';
import {
  applyChange,
  applyPendingChanges,
  type LibraryAction,
  type LibraryChange,
} from '../services/queue/libraryChange';

/** Many rows observe this query, so by default mounting one does not refetch it. */
export function useLibraryQuery({ refetchOnMount = false } = {}) {
  const { api } = useScope();
  const account = useAccount();
  return useQuery({
    queryKey: queryKeys.library,
    queryFn: account ? () => api.library.listAllEntries(account.id) : skipToken,
    refetchOnMount,
    retryOnMount: refetchOnMount,
  });
}

export function usePendingChanges(): LibraryChange[] {
  return useStore(useScope().changeQueue.store, state => state.changes);
}

/** The reader's entries with their pending changes applied. */
export function useLibraryEntries(): LibraryEntry[] {
  const { data } = useLibraryQuery();
  const changes = usePendingChanges();
  return useMemo(() => [...applyPendingChanges(data ?? [], changes).values()], [data, changes]);
}

function findEntry(
  serverEntries: LibraryEntry[] | undefined,
  changes: LibraryChange[],
  bookId: string,
) {
  const entries = serverEntries?.filter(entry => entry.bookId === bookId) ?? [];
  return (
    applyPendingChanges(
      entries,
      changes.filter(change => change.book.id === bookId),
    ).get(bookId) ?? null
  );
}

export function useLibraryEntry(bookId: string): LibraryEntry | null {
  const { data } = useLibraryQuery();
  const changes = usePendingChanges();
  return useMemo(() => findEntry(data, changes, bookId), [data, changes, bookId]);
}

/** Returns a function that queues a change, or throws if the reading rules refuse it. */
export function useLibraryChanges(): (book: TaggedBook, action: LibraryAction) => void {
  const { changeQueue, queryClient } = useScope();
  const account = useAccount();
  return ({ id, title, authors, coverUrl, genres, tropes, pages }, action) => {
    if (!account) throw new Error('A visitor cannot change a library');
    const book = { id, title, authors, coverUrl, genres, tropes, pages };
    const change = { action, book, userId: account.id, createdAt: new Date().toISOString() };
    applyChange(
      findEntry(
        queryClient.getQueryData(queryKeys.library),
        changeQueue.store.getState().changes,
        id,
      ),
      change,
    );
    changeQueue.enqueue(change);
  };
}
