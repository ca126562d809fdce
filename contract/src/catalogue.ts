import type { InferType } from 'yup';
import type { Timestamp } from './dates';
import { enumField, optionalTextField, tagListField } from './fields';
import { LENGTHS } from './limits';
import { pageQuerySchema } from './paging';

export const TAG_KINDS = ['genre', 'trope'] as const;
export type TagKind = (typeof TAG_KINDS)[number];

export interface Tag {
  /** The slug of the name that the tag was created with. */
  id: string;
  kind: TagKind;
  name: string;
  group: string;
  aliases: string[];
  description: string;
  /** Whether seeing this trope on a book gives its plot away. */
  spoiler: boolean;
}

export interface RatingTotals {
  ratingSum: number;
  ratingCount: number;
  /** Index 0 counts one-star ratings. */
  ratingHist: number[];
}

export interface BookSummary {
  id: string;
  title: string;
  authors: string[];
  coverUrl: string | null;
}

export interface TaggedBook extends BookSummary {
  genres: string[];
  tropes: string[];
  pages: number | null;
}

/** A book as a search result. */
export interface Book extends TaggedBook, RatingTotals {
  year: number | null;
  isbn13: string | null;
  originalTitle: string | null;
  series: string | null;
  seriesNumber: number | null;
}

export interface BookViewerState {
  stars: number | null;
  following: boolean;
  reviewId: string | null;
}

export interface BookDetail extends Book {
  synopsis: string | null;
  isbns: string[];
  externalId: string | null;
  createdAt: Timestamp;
  contentCounts: Record<'review' | 'video' | 'debate' | 'post', number>;
  viewer: BookViewerState;
}

export const BOOK_SORTS = [
  'relevance',
  'most_rated',
  'best_rated',
  'newest',
  'title',
  'series',
] as const;
export type BookSort = (typeof BOOK_SORTS)[number];

/** `unshelved`: not in the caller's library. `want`: on the caller's want-to-read shelf. */
export const SHELF_FILTERS = ['unshelved', 'want'] as const;
export type ShelfFilter = (typeof SHELF_FILTERS)[number];

export const bookQuerySchema = pageQuerySchema.shape({
  q: optionalTextField(LENGTHS.search),
  genres: tagListField().default([]),
  tropes: tagListField().default([]),
  exclude: tagListField().default([]),
  tropeMatch: enumField(['all', 'any']).default('all'),
  author: optionalTextField(LENGTHS.author),
  series: optionalTextField(LENGTHS.title),
  shelf: enumField(SHELF_FILTERS),
  sort: enumField(BOOK_SORTS).default('relevance'),
});
export type BookQuery = InferType<typeof bookQuerySchema>;

export interface BookFacets {
  total: number;
  /** By tag id: the number of results if that tag were also included. Absent means none found. */
  counts: Record<string, number>;
  /** False when counting stopped at `LIMITS.exactResultCount`, which makes the value a lower bound. */
  totalExact: boolean;
  countsExact: Record<TagKind, boolean>;
}
