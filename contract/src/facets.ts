import type { BookFacets, Tag, TagKind } from './catalogue';
import type { TagFilter } from './tagFilter';

/** How many of the books that match a filter have each tag. */
export interface TagSample {
  size: number;
  counts: Record<string, number>;
  /** False when more books match than were counted. */
  isComplete: boolean;
}

/**
 * Where selected tags match "any", one more tag adds books: those that have it and none of the
 * selected ones. Returns the filter for those books, or null where a tag narrows the results.
 */
export function getWideningFilter(filter: TagFilter, kind: TagKind): TagFilter | null {
  const group = kind === 'genre' ? 'genres' : 'tropes';
  if (filter[group].length === 0 || (kind === 'trope' && filter.tropeMatch === 'all')) return null;
  return { ...filter, [group]: [], exclude: [...filter.exclude, ...filter[group]] };
}

/** `additions` holds, for each kind, the sample of its widening filter. */
export function buildFacets(
  tags: Pick<Tag, 'id' | 'kind'>[],
  results: TagSample,
  additions: Record<TagKind, TagSample | null>,
): BookFacets {
  const counts: BookFacets['counts'] = {};
  for (const { id, kind } of tags) {
    const added = additions[kind];
    const count = added ? results.size + (added.counts[id] ?? 0) : results.counts[id];
    if (count) counts[id] = count;
  }
  const isExact = (kind: TagKind) => results.isComplete && additions[kind]?.isComplete !== false;
  return {
    total: results.size,
    totalExact: results.isComplete,
    counts,
    countsExact: { genre: isExact('genre'), trope: isExact('trope') },
  };
}
