import { EMPTY_TAG_FILTER, type TagFilter } from '@solapa/contract';
import { useQuery } from '@tanstack/react-query';
import { useAccount, useScope } from '../context/runtime';
import type { Api } from '../services/api/api';
import { queryKeys } from '../services/queryKeys';

async function findFilterWithResults(
  api: Api,
  genres: string[],
  tropes: string[],
): Promise<TagFilter> {
  const favorites: TagFilter = {
    genres,
    tropes,
    tropeMatch: tropes.length > 1 ? 'any' : 'all',
    exclude: [],
  };
  for (const filter of [favorites, { ...EMPTY_TAG_FILTER, genres }, { ...favorites, genres: [] }]) {
    if ((await api.catalogue.searchBooks(filter)).items.length > 0) return filter;
  }
  return EMPTY_TAG_FILTER;
}

/** The reader's favourites as a filter, loosened until it leaves at least one book. */
export function useFavoritesFilter(): TagFilter {
  const { api } = useScope();
  const { favoriteGenres = [], favoriteTropes = [] } = useAccount() ?? {};
  const favoriteIds = [...favoriteGenres, ...favoriteTropes];
  const { data = EMPTY_TAG_FILTER } = useQuery({
    queryKey: queryKeys.favoritesFilter(favoriteIds),
    queryFn: () => findFilterWithResults(api, favoriteGenres, favoriteTropes),
    enabled: favoriteIds.length > 0,
    staleTime: Infinity,
  });
  return data;
}
