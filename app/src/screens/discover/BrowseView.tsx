import { EMPTY_TAG_FILTER, type Tag } from '@solapa/contract';
import { useStore } from 'zustand';
import { Carousel } from '../../components/Carousel';
import { QueryView } from '../../components/QueryView';
import { ScrollContent } from '../../components/Screen';
import { Chip, ChipGroup, Column, SectionTitle, Text } from '../../components/ui';
import { useScope } from '../../context/runtime';
import { useTagsQuery } from '../../hooks/useTags';
import { groupTags, setTagState } from '../../utils/tags';
import { BookShelf } from './BookShelf';
import { DiscoverChips } from './DiscoverChips';
import { GenreTiles } from './GenreTiles';
import type { DiscoverSearch } from './useDiscoverSearch';

function RecentSearches({ onSelect }: { onSelect: (term: string) => void }) {
  const { recentSearches } = useScope();
  const { terms } = useStore(recentSearches);
  if (terms.length === 0) return null;
  return (
    <Column>
      <SectionTitle
        title="Búsquedas recientes"
        action={{ label: 'Borrar', onPress: () => recentSearches.setState({ terms: [] }) }}
      />
      <ChipGroup>
        {terms.map(term => (
          <Chip key={term} label={term} icon="clock" state="muted" onPress={() => onSelect(term)} />
        ))}
      </ChipGroup>
    </Column>
  );
}

function TropeGroups({ tropes, onSelect }: { tropes: Tag[]; onSelect: (trope: Tag) => void }) {
  return (
    <Column gap="sm">
      <SectionTitle title="Tropos" detail="Esos clichés que siempre funcionan" />
      {groupTags(tropes).map(({ title, tags }) => (
        <Column key={title}>
          <Text variant="captionStrong" color="quiet">
            {tags[0]?.group}
          </Text>
          <Carousel>
            {tags.map(trope => (
              <Chip key={trope.id} label={trope.name} onPress={() => onSelect(trope)} />
            ))}
          </Carousel>
        </Column>
      ))}
    </Column>
  );
}

export function BrowseView({ search }: { search: DiscoverSearch }) {
  const startSearchWith = (tag: Tag) =>
    search.setFilter(setTagState(EMPTY_TAG_FILTER, tag, 'included'));
  return (
    <ScrollContent>
      <DiscoverChips search={search} />
      <RecentSearches onSelect={search.setText} />
      <QueryView query={useTagsQuery()} isInset>
        {tags => (
          <>
            {search.hasFilters && (
              <BookShelf
                title="Con tus favoritos"
                sort="most_rated"
                filter={search.filter}
                onSeeAll={() => search.setFilter(search.filter)}
              />
            )}
            <GenreTiles
              genres={tags.filter(tag => tag.kind === 'genre')}
              onSelect={startSearchWith}
            />
            <BookShelf sort="most_rated" />
            <TropeGroups
              tropes={tags.filter(tag => tag.kind === 'trope')}
              onSelect={startSearchWith}
            />
            <BookShelf sort="best_rated" />
            <BookShelf sort="newest" />
          </>
        )}
      </QueryView>
    </ScrollContent>
  );
}
