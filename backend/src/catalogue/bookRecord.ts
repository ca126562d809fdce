import { toTitleSortKey } from '@solapa/contract';
import type { Insertable } from 'kysely';
import type { BooksTable } from '../database/tables';
import { buildSearchVector } from './search/lexemes';
import { toTitleKey, type WorkIdentity } from './workIdentity';

/** Everything about a book that an import or a moderator writes. */
export interface BookRecord extends WorkIdentity {
  /** The first is the main one. */
  isbns: string[];
  year: number | null;
  pages: number | null;
  originalTitle: string | null;
  series: string | null;
  synopsis: string | null;
  genres: string[];
  tropes: string[];
  coverId: string | null;
  externalId: string | null;
  editedByModerator: boolean;
}

export interface StoredBook extends BookRecord {
  id: string;
}

export function createBookRecord(
  values: Pick<BookRecord, 'title' | 'authors'> & Partial<BookRecord>,
): BookRecord {
  return {
    isbns: [],
    year: null,
    pages: null,
    originalTitle: null,
    series: null,
    seriesNumber: null,
    synopsis: null,
    genres: [],
    tropes: [],
    coverId: null,
    externalId: null,
    editedByModerator: false,
    ...values,
  };
}

export function toBookRow(book: StoredBook): Insertable<BooksTable> {
  return {
    id: book.id,
    title: book.title,
    authors: [...new Set(book.authors)],
    isbn13: book.isbns[0] ?? null,
    year: book.year,
    pages: book.pages,
    original_title: book.originalTitle,
    series: book.series,
    series_number: book.seriesNumber,
    synopsis: book.synopsis,
    genres: [...new Set(book.genres)],
    tropes: [...new Set(book.tropes)],
    cover_id: book.coverId,
    external_id: book.externalId,
    edited_by_moderator: book.editedByModerator,
    title_key: toTitleKey(book.title),
    original_title_key: book.originalTitle && toTitleKey(book.originalTitle),
    sort_title: toTitleSortKey(book.title),
    search_vector: buildSearchVector(book),
  };
}
