import { EMPTY_TAG_FILTER, type Tag } from '@solapa/contract';
import { BookResultCard } from '../../components/book/BookResultCard';
import { getItemId, PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Button, Card, StateMessage, Text } from '../../components/ui';
import { useScope } from '../../context/runtime';
import { useBookFacets, useBookSearch } from '../../hooks/useBooks';
import { useTags } from '../../hooks/useTags';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { setTagState } from '../../utils/tags';
import { GENERAL_SORTS } from './bookSorts';
import { ResultsBar } from './ResultsBar';

function TagExplanationCard({ tag }: { tag: Tag }) {
  const navigation = useAppNavigation();
  const { filters } = useScope();

  function continueInDiscover() {
    filters.discover.setState({
      text: '',
      usesFavorites: false,
      filter: setTagState(EMPTY_TAG_FILTER, tag, 'included'),
    });
    navigation.popTo('Tabs', { screen: 'Discover' });
  }

  return (
    <Card>
      <Text>{tag.description}</Text>
      {tag.aliases.length > 0 && (
        <Text variant="caption" color="quiet">
          También le dicen: {tag.aliases.join(', ')}
        </Text>
      )}
      <Button
        label="Combinar con otros filtros"
        icon="sliders-horizontal"
        variant="outline"
        compact
        onPress={continueInDiscover}
      />
    </Card>
  );
}

/** The books of one genre, trope, author or series, or the whole catalogue in one order. */
export function BookCollectionScreen({ route, navigation }: ScreenProps<'BookCollection'>) {
  const { tagId, author, series, sort = series ? 'series' : 'most_rated' } = route.params;
  const tag = useTags().find(({ id }) => id === tagId);
  const query = {
    author,
    series,
    sort,
    ...(tag && setTagState(EMPTY_TAG_FILTER, tag, 'included')),
  };
  const facets = useBookFacets(query);

  return (
    <Screen title={tag?.name ?? author ?? series ?? 'Todo el catálogo'}>
      <PagedList
        query={useBookSearch(query)}
        getKey={getItemId}
        skeleton="bookRow"
        renderItem={book => <BookResultCard book={book} showsSeriesNumber={series !== undefined} />}
        header={
          <>
            {tag && <TagExplanationCard tag={tag} />}
            <ResultsBar
              facets={facets}
              sorts={series ? ['series', ...GENERAL_SORTS] : GENERAL_SORTS}
              sort={sort}
              onSortChange={newSort => navigation.setParams({ sort: newSort })}
            />
          </>
        }
        empty={
          <StateMessage
            icon="library-big"
            title="Todavía no hay libros"
            message="Podés sugerir uno desde Descubrir."
          />
        }
      />
    </Screen>
  );
}
