import { useMemo } from 'react';
import { useOnlineStatus } from '../hooks/useOnlineStatus';
import { fetchAdjacentPage, type PagedQuery } from '../hooks/usePagedQuery';
import { showErrorToast } from '../utils/toast';
import { FailureMessage, isRefusedRequest } from './QueryView';
import { Notice, Skeleton, type SkeletonLayout } from './ui';
import { VirtualList, type VirtualListProps } from './VirtualList';

export const getItemId = (item: { id: string }) => item.id;

interface PagedListProps<Item> extends Omit<VirtualListProps<Item>, 'items' | 'onEndReached'> {
  query: PagedQuery<Item>;
  skeleton: SkeletonLayout;
}

/** A cursor-paged list with pull-to-refresh and its loading, empty and failed states. */
export function PagedList<Item>({
  query,
  skeleton,
  empty,
  footer,
  getKey,
  onRefresh,
  ...props
}: PagedListProps<Item>) {
  const { data, error, hasNextPage, isFetchNextPageError } = query;
  const isOnline = useOnlineStatus();
  const isRefused = isRefusedRequest(error);
  // An item whose position changes between two pages would otherwise appear in both.
  const items = useMemo(
    () => [
      ...new Map(
        data?.pages.flatMap(page => page.items.map(item => [getKey(item), item] as const)),
      ).values(),
    ],
    [data, getKey],
  );
  const loadNextPage = () => fetchAdjacentPage(query, 'next');

  function renderEmptyState() {
    if (error && (!data || isRefused))
      return <FailureMessage error={error} onRetry={query.refetch} />;
    return data ? empty : <Skeleton layout={skeleton} />;
  }

  function renderFooter() {
    if (!hasNextPage || isRefused) return items.length > 0 && footer;
    if (isOnline && !isFetchNextPageError) return <Skeleton layout={skeleton} count={1} />;
    return (
      <Notice
        message="No pudimos cargar más."
        action={{ label: 'Reintentar', onPress: loadNextPage }}
      />
    );
  }

  return (
    <VirtualList
      {...props}
      items={isRefused ? [] : items}
      getKey={getKey}
      empty={renderEmptyState()}
      footer={renderFooter()}
      onEndReached={() => void loadNextPage()}
      onRefresh={() =>
        Promise.all([query.refetch({ throwOnError: true }), onRefresh?.()]).catch(showErrorToast)
      }
    />
  );
}
