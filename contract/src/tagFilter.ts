import type { TaggedBook } from './catalogue';

export interface TagFilter {
  /** A book matches with any of these. */
  genres: string[];
  tropes: string[];
  tropeMatch: 'all' | 'any';
  /** Genres and tropes that a book must not have. */
  exclude: string[];
}

export const EMPTY_TAG_FILTER: TagFilter = {
  genres: [],
  tropes: [],
  tropeMatch: 'all',
  exclude: [],
};

function includesAny(actual: string[], selected: string[]): boolean {
  return selected.some(tagId => actual.includes(tagId));
}

export function matchesTagFilter(
  book: Pick<TaggedBook, 'genres' | 'tropes'>,
  { genres, tropes, tropeMatch, exclude }: TagFilter,
): boolean {
  if (includesAny(book.genres, exclude) || includesAny(book.tropes, exclude)) return false;
  if (genres.length > 0 && !includesAny(book.genres, genres)) return false;
  if (tropeMatch === 'all') return tropes.every(tagId => book.tropes.includes(tagId));
  return tropes.length === 0 || includesAny(book.tropes, tropes);
}
