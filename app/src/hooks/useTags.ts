import type { Tag } from '@solapa/contract';
import { useQuery } from '@tanstack/react-query';
import { useScope } from '../context/runtime';
import { queryKeys } from '../services/queryKeys';

const STALE_TIME_MS = 5 * 60_000;
const NO_TAGS: Tag[] = [];

export function useTagsQuery() {
  const { api } = useScope();
  return useQuery({
    queryKey: queryKeys.tags,
    queryFn: async () => (await api.catalogue.listTags()).items,
    staleTime: STALE_TIME_MS,
  });
}

export function useTags(): Tag[] {
  return useTagsQuery().data ?? NO_TAGS;
}
