import { SHELF_FILTERS } from '@solapa/contract';
import { TagFilterView } from '../../components/tags/TagFilterView';
import { SwitchRow } from '../../components/ui';
import { useAccount } from '../../context/runtime';
import { SHELF_FILTER_LABELS, useDiscoverSearch } from './useDiscoverSearch';

export function DiscoverFiltersScreen() {
  const account = useAccount();
  const search = useDiscoverSearch();
  return (
    <TagFilterView
      filter={search.filter}
      facets={search.facets}
      onChange={search.setFilter}
      onClear={search.clearFilters}
    >
      {account &&
        SHELF_FILTERS.map(shelf => (
          <SwitchRow
            key={shelf}
            label={SHELF_FILTER_LABELS[shelf]}
            value={search.query.shelf === shelf}
            onChange={isOn => search.setShelf(isOn ? shelf : undefined)}
          />
        ))}
    </TagFilterView>
  );
}
