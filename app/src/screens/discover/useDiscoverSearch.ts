import {
  EMPTY_TAG_FILTER,
  type BookQuery,
  type BookSort,
  type ShelfFilter,
  type TagFilter,
} from '@solapa/contract';
import { useStore } from 'zustand';
import { useScope } from '../../context/runtime';
import { useBookFacets } from '../../hooks/useBooks';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useFavoritesFilter } from '../../hooks/useFavoritesFilter';
import type { DiscoverState } from '../../services/session/filterStores';
import { listFilterTagIds } from '../../utils/tags';

export const SHELF_FILTER_LABELS: Record<ShelfFilter, string> = {
  unshelved: 'Ocultar los que ya tengo',
  want: 'Solo mis pendientes',
};

/** The search that the Discover tab and its filter screen share. */
export function useDiscoverSearch() {
  const store = useScope().filters.discover;
  const state = useStore(store);
  const favoritesFilter = useFavoritesFilter();
  const debouncedText = useDebouncedValue(state.text.trim());

  const q = state.text === '' ? '' : debouncedText;
  const filter = state.usesFavorites ? favoritesFilter : state.filter;
  const sort = state.sort === 'relevance' && !q ? 'most_rated' : state.sort;
  const query = { ...filter, q, sort, shelf: state.shelf } satisfies Partial<BookQuery>;
  const hasFilters = listFilterTagIds(filter).length > 0 || state.shelf !== undefined;
  const updateSearch = (changes: Partial<DiscoverState>) =>
    store.setState({ filter, usesFavorites: false, ...changes });

  return {
    text: state.text,
    filter,
    query,
    hasFilters,
    facets: useBookFacets(query),
    /** Whether the reader has not searched yet. Pre-filled favourites do not count as a search. */
    isBrowsing: !q && (state.usesFavorites || !hasFilters),
    // Typing drops pre-filled favourites, which would hide the book that the reader is naming.
    setText: (text: string) => updateSearch({ text, filter: state.filter }),
    setFilter: (newFilter: TagFilter) => updateSearch({ filter: newFilter }),
    replaceTextWithFilter: (newFilter: TagFilter) => updateSearch({ text: '', filter: newFilter }),
    setShelf: (shelf: ShelfFilter | undefined) => updateSearch({ shelf }),
    setSort: (newSort: BookSort) => updateSearch({ sort: newSort }),
    clearFilters: () => updateSearch({ filter: EMPTY_TAG_FILTER, shelf: undefined }),
  };
}

export type DiscoverSearch = ReturnType<typeof useDiscoverSearch>;
