import type { Book, BookSummary, RatingTotals, TaggedBook } from '@solapa/contract';
import type { Selectable } from 'kysely';
import type { BooksTable } from '../database/tables';
import { toImageUrl } from '../media/mediaUrls';

// Each list is for a query that joins `books as b`.
export const BOOK_SUMMARY_COLUMNS = [
  'b.id as book_id',
  'b.title',
  'b.authors',
  'b.cover_id',
] as const;
export const TAGGED_BOOK_COLUMNS = [
  ...BOOK_SUMMARY_COLUMNS,
  'b.genres',
  'b.tropes',
  'b.pages',
] as const;
export const RATING_COLUMNS = ['b.rating_sum', 'b.rating_count', 'b.rating_hist'] as const;
export const BOOK_COLUMNS = [
  ...TAGGED_BOOK_COLUMNS,
  ...RATING_COLUMNS,
  'b.year',
  'b.isbn13',
  'b.original_title',
  'b.series',
  'b.series_number',
] as const;

type Columns<Name extends keyof BooksTable> = Pick<Selectable<BooksTable>, Name>;
type SummaryRow = { book_id: string } & Columns<'title' | 'authors' | 'cover_id'>;
export type TaggedBookRow = SummaryRow & Columns<'genres' | 'tropes' | 'pages'>;
type RatingRow = Columns<'rating_sum' | 'rating_count' | 'rating_hist'>;
export type BookRow = TaggedBookRow &
  RatingRow &
  Columns<'year' | 'isbn13' | 'original_title' | 'series' | 'series_number'>;

export function toBookSummary(row: SummaryRow): BookSummary {
  return {
    id: row.book_id,
    title: row.title,
    authors: row.authors,
    coverUrl: toImageUrl(row.cover_id),
  };
}

export function toTaggedBook(row: TaggedBookRow): TaggedBook {
  return { genres: row.genres, tropes: row.tropes, pages: row.pages, ...toBookSummary(row) };
}

export function toRatingTotals(row: RatingRow): RatingTotals {
  return { ratingSum: row.rating_sum, ratingCount: row.rating_count, ratingHist: row.rating_hist };
}

export function toBook(row: BookRow): Book {
  return {
    year: row.year,
    isbn13: row.isbn13,
    originalTitle: row.original_title,
    series: row.series,
    seriesNumber: row.series_number,
    ...toTaggedBook(row),
    ...toRatingTotals(row),
  };
}
