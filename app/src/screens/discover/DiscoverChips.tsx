import { normalizeText } from '@solapa/contract';
import { FilterChips } from '../../components/tags/FilterChips';
import { Chip } from '../../components/ui';
import { useTags } from '../../hooks/useTags';
import { useAppNavigation } from '../../navigation/routes';
import { getTagState, searchTags, setTagState } from '../../utils/tags';
import { SHELF_FILTER_LABELS, type DiscoverSearch } from './useDiscoverSearch';

const MAX_OFFERED_TAGS = 2;

export function DiscoverChips({ search }: { search: DiscoverSearch }) {
  const navigation = useAppNavigation();
  const tags = useTags();
  const { filter, facets } = search;
  const { q, shelf } = search.query;
  const typedTags =
    normalizeText(q).length >= 2
      ? searchTags(tags, q).filter(tag => getTagState(filter, tag) === 'neutral')
      : [];

  return (
    <FilterChips
      filter={filter}
      facets={facets}
      onChange={search.setFilter}
      suggestionCount={typedTags.length > 0 ? 0 : MAX_OFFERED_TAGS}
    >
      <Chip
        label="Filtros"
        icon="sliders-horizontal"
        onPress={() => navigation.navigate('DiscoverFilters')}
      />
      {typedTags.slice(0, MAX_OFFERED_TAGS).map(tag => (
        <Chip
          key={tag.id}
          label={tag.name}
          accessibilityLabel={`Filtrar por ${tag.name}`}
          icon="plus"
          onPress={() => search.replaceTextWithFilter(setTagState(filter, tag, 'included'))}
        />
      ))}
      {shelf && (
        <Chip
          label={SHELF_FILTER_LABELS[shelf]}
          accessibilityHint="Tocá para quitar el filtro"
          state="included"
          onPress={() => search.setShelf(undefined)}
        />
      )}
    </FilterChips>
  );
}
