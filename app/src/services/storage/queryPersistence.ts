import {
  dehydrate,
  focusManager,
  hydrate,
  type DehydratedState,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { ignoreError } from '../../utils/errors';
import type { Unsubscribe } from '../unsubscribe';
import { readJson, STORAGE_KEYS, writeJson } from './jsonStorage';

const SAVE_DELAY_MS = 300;

interface CacheGroup {
  name: string;
  /** First elements of the query keys that the group holds. */
  keyRoots: string[];
  /** In characters of JSON. The least recently updated queries beyond it are not stored. */
  maxLength: number;
}

/** Stored separately, so that opening a book does not write the whole library again. */
const CACHE_GROUPS: CacheGroup[] = [
  { name: 'library', keyRoots: ['library', 'tags', 'goals'], maxLength: Infinity },
  { name: 'books', keyRoots: ['book'], maxLength: 1_500_000 },
];

const belongsTo = (group: CacheGroup, queryKey: QueryKey) =>
  group.keyRoots.includes(String(queryKey[0]));

function dehydrateGroup(queryClient: QueryClient, group: CacheGroup): DehydratedState {
  // A query keeps its data when a refetch fails, and that data is what offline use needs.
  const { queries } = dehydrate(queryClient, {
    shouldDehydrateQuery: query =>
      belongsTo(group, query.queryKey) && query.state.data !== undefined,
  });
  if (group.maxLength === Infinity) return { queries, mutations: [] };

  let totalLength = 0;
  const recentQueries = queries
    .sort((left, right) => right.state.dataUpdatedAt - left.state.dataUpdatedAt)
    .filter(query => {
      totalLength += JSON.stringify(query).length;
      return totalLength <= group.maxLength;
    });
  return { queries: recentQueries, mutations: [] };
}

async function persistGroup(
  queryClient: QueryClient,
  ownerId: string,
  group: CacheGroup,
): Promise<Unsubscribe> {
  const storageKey = STORAGE_KEYS.cache(ownerId, group.name);
  for (const root of group.keyRoots) queryClient.setQueryDefaults([root], { gcTime: Infinity });
  // An unreadable cache is only a cache: the queries are fetched again.
  hydrate(queryClient, (await readJson<DehydratedState>(storageKey).catch(ignoreError)) ?? {});

  let saveTimer: ReturnType<typeof setTimeout> | undefined;
  function savePendingUpdates() {
    if (saveTimer === undefined) return;
    clearTimeout(saveTimer);
    saveTimer = undefined;
    writeJson(storageKey, dehydrateGroup(queryClient, group)).catch(ignoreError);
  }

  const unsubscribeFromFocus = focusManager.subscribe(savePendingUpdates);
  const unsubscribeFromCache = queryClient.getQueryCache().subscribe(event => {
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (hasNewData && belongsTo(group, event.query.queryKey as QueryKey))
      saveTimer ??= setTimeout(savePendingUpdates, SAVE_DELAY_MS);
  });
  return () => {
    clearTimeout(saveTimer);
    unsubscribeFromFocus();
    unsubscribeFromCache();
  };
}

/** Restores the queries that are available offline, and keeps storing them. */
export function persistQueries(queryClient: QueryClient, ownerId: string): Promise<Unsubscribe[]> {
  return Promise.all(CACHE_GROUPS.map(group => persistGroup(queryClient, ownerId, group)));
}
