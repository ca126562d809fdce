import { EMPTY_TAG_FILTER, type BookFacets, type Tag, type TagFilter } from '@solapa/contract';
import type { ReactNode } from 'react';
import { useTags } from '../../hooks/useTags';
import { formatTagCount, getTagState, setTagState } from '../../utils/tags';
import { Chip, ChipGroup } from '../ui';

const CHIP_STATES = {
  neutral: { next: 'included', spoken: '', hint: 'Tocá para incluirlo' },
  included: { next: 'excluded', spoken: 'incluido', hint: 'Tocá para excluirlo' },
  excluded: { next: 'neutral', spoken: 'excluido', hint: 'Tocá para quitar el filtro' },
} as const;

export interface TagFilterProps {
  filter: TagFilter;
  facets: BookFacets | undefined;
  onChange: (filter: TagFilter) => void;
}

interface FilterChipsProps extends TagFilterProps {
  /** How many unselected tags to offer: the most common ones among the results. */
  suggestionCount: number;
  /** Chips that come before the tags. */
  children?: ReactNode;
}

function listSuggestedTags(
  tags: Tag[],
  { filter, facets, suggestionCount }: FilterChipsProps,
): Tag[] {
  const getCount = (tag: Tag) => facets?.counts[tag.id] ?? 0;
  // A spoiler trope's count would give away the plot of a short list of results.
  return tags
    .filter(tag => tag.kind === (filter.genres.length > 0 ? 'trope' : 'genre') && !tag.spoiler)
    .filter(
      tag =>
        getTagState(filter, tag) === 'neutral' &&
        getCount(tag) > 0 &&
        getCount(tag) !== facets?.total,
    )
    .sort((left, right) => getCount(right) - getCount(left))
    .slice(0, suggestionCount);
}

/** A tap takes a chip from neutral to included, to excluded, and back. */
export function FilterChips(props: FilterChipsProps) {
  const { filter, facets, onChange, children } = props;
  const tags = useTags();
  const selectedTags = tags.filter(tag => getTagState(filter, tag) !== 'neutral');

  return (
    <ChipGroup>
      {children}
      {[...selectedTags, ...listSuggestedTags(tags, props)].map(tag => {
        const state = getTagState(filter, tag);
        const { next, spoken, hint } = CHIP_STATES[state];
        const count = state === 'neutral' ? formatTagCount(facets, tag) : undefined;
        return (
          <Chip
            key={tag.id}
            label={tag.name}
            state={state}
            count={count}
            accessibilityLabel={[tag.name, spoken, count].filter(Boolean).join(', ')}
            accessibilityHint={hint}
            onPress={() => onChange(setTagState(filter, tag, next))}
          />
        );
      })}
      {selectedTags.length > 0 && (
        <Chip
          label="Limpiar"
          accessibilityLabel="Limpiar los filtros"
          icon="x"
          onPress={() => onChange(EMPTY_TAG_FILTER)}
        />
      )}
    </ChipGroup>
  );
}
