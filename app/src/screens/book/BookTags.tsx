import { formatCount, type BookDetail } from '@solapa/contract';
import { useState } from 'react';
import { Chip, ChipGroup } from '../../components/ui';
import { useTags } from '../../hooks/useTags';
import { useAppNavigation } from '../../navigation/routes';
import { findTags } from '../../utils/tags';

const COLLAPSED_TAG_COUNT = 3;

/** The book's series, genres and tropes. Spoiler tropes are not rendered until they are asked for. */
export function BookTags({ book }: { book: BookDetail }) {
  const { series, seriesNumber, genres, tropes } = book;
  const navigation = useAppNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [areSpoilersRevealed, setAreSpoilersRevealed] = useState(false);

  const tags = findTags(useTags(), [...genres.slice(0, 1), ...tropes, ...genres.slice(1)]);
  const safeTags = tags.filter(tag => !tag.spoiler);
  const spoilerTags = tags.filter(tag => tag.spoiler);
  const collapsedCount = isExpanded ? 0 : Math.max(0, safeTags.length - COLLAPSED_TAG_COUNT);
  const visibleTags = [
    ...safeTags.slice(0, safeTags.length - collapsedCount),
    ...(areSpoilersRevealed ? spoilerTags : []),
  ];

  return (
    <ChipGroup>
      {series !== null && (
        <Chip
          role="link"
          label={seriesNumber === null ? series : `${series}, libro ${seriesNumber}`}
          icon="library-big"
          state="muted"
          onPress={() => navigation.navigate('BookCollection', { series })}
        />
      )}
      {visibleTags.map(tag => (
        <Chip
          key={tag.id}
          role="link"
          label={tag.name}
          state="muted"
          onPress={() => navigation.navigate('BookCollection', { tagId: tag.id })}
        />
      ))}
      {collapsedCount > 0 && (
        <Chip
          label={`+${collapsedCount}`}
          accessibilityLabel="Ver todos los géneros y tropos"
          state="muted"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {collapsedCount === 0 && spoilerTags.length > 0 && !areSpoilersRevealed && (
        <Chip
          label={`Ver ${formatCount(spoilerTags.length, 'tropo')} con spoiler`}
          icon="eye-off"
          state="muted"
          onPress={() => setAreSpoilersRevealed(true)}
        />
      )}
    </ChipGroup>
  );
}
