import {
  EMPTY_TAG_FILTER,
  type BookSort,
  type ReadingStatus,
  type ShelfFilter,
  type TagFilter,
} from '@solapa/contract';
import { createStore } from 'zustand/vanilla';

export interface DiscoverState {
  text: string;
  filter: TagFilter;
  shelf: ShelfFilter | undefined;
  sort: BookSort;
  /** True until the reader changes the search. Until then their favourites stand in for `filter`. */
  usesFavorites: boolean;
}

export interface ShelfQuery {
  /** Null until the library has a book: then the first shelf with books is selected. */
  status: ReadingStatus | null;
  text: string;
  filter: TagFilter;
}

const INITIAL_DISCOVER_STATE: DiscoverState = {
  text: '',
  filter: EMPTY_TAG_FILTER,
  shelf: undefined,
  sort: 'relevance',
  usesFavorites: true,
};

/** State that a tab shares with its filter screen. */
export function createFilterStores() {
  return {
    discover: createStore<DiscoverState>(() => INITIAL_DISCOVER_STATE),
    library: createStore<ShelfQuery>(() => ({ status: null, text: '', filter: EMPTY_TAG_FILTER })),
  };
}

export type FilterStores = ReturnType<typeof createFilterStores>;
