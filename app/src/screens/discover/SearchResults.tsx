import { BookResultCard } from '../../components/book/BookResultCard';
import { getItemId, PagedList } from '../../components/PagedList';
import { Button, StateMessage } from '../../components/ui';
import { useBookSearch } from '../../hooks/useBooks';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { useTags } from '../../hooks/useTags';
import { useAppNavigation } from '../../navigation/routes';
import { findTags, listFilterTagIds, setTagState } from '../../utils/tags';
import { GENERAL_SORTS } from './bookSorts';
import { DiscoverChips } from './DiscoverChips';
import { ResultsBar } from './ResultsBar';
import { SHELF_FILTER_LABELS, type DiscoverSearch } from './useDiscoverSearch';
import { useSearchHistory } from './useSearchHistory';

const MAX_REMOVAL_OFFERS = 3;

function NoResults({ search, onSuggest }: { search: DiscoverSearch; onSuggest: () => void }) {
  const { filter, hasFilters } = search;
  const { shelf } = search.query;
  const removableTags = findTags(useTags(), listFilterTagIds(filter)).slice(-MAX_REMOVAL_OFFERS);
  return (
    <StateMessage
      icon="search-x"
      title="Sin resultados"
      message={
        hasFilters
          ? 'Ningún libro cumple con todo eso. Probá sin algún filtro.'
          : 'Si falta en el catálogo, sugerilo y lo sumamos.'
      }
    >
      {removableTags.map(tag => (
        <Button
          key={tag.id}
          label={`Quitar «${tag.name}»`}
          variant="outline"
          onPress={() => search.setFilter(setTagState(filter, tag, 'neutral'))}
        />
      ))}
      {shelf && (
        <Button
          label={`Quitar «${SHELF_FILTER_LABELS[shelf]}»`}
          variant="outline"
          onPress={() => search.setShelf(undefined)}
        />
      )}
      <Button
        label="Sugerir este libro"
        variant={hasFilters ? 'ghost' : 'filled'}
        onPress={onSuggest}
      />
    </StateMessage>
  );
}

export function SearchResults({ search }: { search: DiscoverSearch }) {
  const navigation = useAppNavigation();
  const requireSignIn = useSignInGuard();
  const { query, facets, hasFilters } = search;
  const results = useBookSearch(query);
  const suggestBook = requireSignIn(() =>
    navigation.navigate('SuggestBook', { searchText: query.q }),
  );
  const isSettled = results.isSuccess && !results.isPlaceholderData;
  useSearchHistory(isSettled ? query.q : '', {
    hasResults: Boolean(results.data?.pages[0]?.items.length),
    hasFilters,
  });

  return (
    <PagedList
      query={results}
      getKey={getItemId}
      skeleton="bookRow"
      scrollResetKey={JSON.stringify(query)}
      renderItem={book => <BookResultCard book={book} />}
      header={
        <>
          <DiscoverChips search={search} />
          <ResultsBar
            facets={facets}
            sorts={query.q ? ['relevance', ...GENERAL_SORTS] : GENERAL_SORTS}
            sort={query.sort}
            onSortChange={search.setSort}
          />
        </>
      }
      empty={<NoResults search={search} onSuggest={suggestBook} />}
      footer={
        query.q !== '' && (
          <Button label="¿No está el que buscás? Sugerilo" variant="ghost" onPress={suggestBook} />
        )
      }
    />
  );
}
