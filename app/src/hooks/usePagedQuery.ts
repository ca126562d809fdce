import type { Page } from '@solapa/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Cursor } from '../services/api/httpClient';

const POLL_INTERVAL_MS = 2000;

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>>;

interface PagedQueryOptions<Result> {
  enabled?: boolean;
  /** Keeps showing the previous key's items until the new key's arrive. */
  keepsPrevious?: boolean;
  /** Refetches periodically while this holds for a loaded page. */
  pollsWhile?: (page: Result) => boolean;
}

export function usePagedQuery<Result extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: Cursor, signal: AbortSignal) => Promise<Result>,
  { enabled, keepsPrevious, pollsWhile }: PagedQueryOptions<Result> = {},
): UseInfiniteQueryResult<InfiniteData<Result>> {
  return useInfiniteQuery<Result, Error, InfiniteData<Result>, QueryKey, Cursor>({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    enabled,
    placeholderData: keepsPrevious ? keepPreviousData : undefined,
    refetchInterval: ({ state }) =>
      pollsWhile && state.data?.pages.some(pollsWhile) ? POLL_INTERVAL_MS : false,
  });
}

/** Joining a fetch that is in flight for other pages would not add this one, so it waits first. */
export async function fetchAdjacentPage(
  query: UseInfiniteQueryResult,
  direction: 'previous' | 'next',
): Promise<void> {
  const [hasPage, isFetchingPage, fetchPage] =
    direction === 'next'
      ? [query.hasNextPage, query.isFetchingNextPage, query.fetchNextPage]
      : [query.hasPreviousPage, query.isFetchingPreviousPage, query.fetchPreviousPage];
  if (!hasPage || isFetchingPage) return;
  if (query.isFetching) await query.refetch({ cancelRefetch: false });
  await fetchPage({ cancelRefetch: false });
}
