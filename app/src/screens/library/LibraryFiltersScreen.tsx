import { EMPTY_TAG_FILTER, type TagFilter } from '@solapa/contract';
import { useStore } from 'zustand';
import { TagFilterView } from '../../components/tags/TagFilterView';
import { useScope } from '../../context/runtime';
import { useLibraryEntries } from '../../hooks/useLibrary';
import { useShelf } from './useShelf';

export function LibraryFiltersScreen() {
  const queryStore = useScope().filters.library;
  const query = useStore(queryStore);
  const { facets } = useShelf(useLibraryEntries(), query);
  const setFilter = (filter: TagFilter) => queryStore.setState({ filter });
  return (
    <TagFilterView
      filter={query.filter}
      facets={facets}
      onChange={setFilter}
      onClear={() => setFilter(EMPTY_TAG_FILTER)}
    />
  );
}
