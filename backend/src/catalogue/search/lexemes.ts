// A book's `search_vector` holds its words and everything else that it can be filtered by, so that
// one GIN scan intersects them all. A leading symbol keeps the kinds of lexeme apart.
import { normalizeText, splitWords } from '@solapa/contract';
import { quoteLexeme } from '../../database/tsquery';
import { toAuthorKey } from '../workIdentity';

/** Prefixes up to this length are stored, because GIN expands a prefix to every word that has it. */
const STORED_PREFIX_LENGTH = 3;

interface SearchableBook {
  title: string;
  originalTitle: string | null;
  series: string | null;
  authors: string[];
  genres: string[];
  tropes: string[];
}

export const toTagLexeme = (tagId: string) => `#${tagId}`;
export const toAuthorLexeme = (name: string) => `@${toAuthorKey(name)}`;
export const toSeriesLexeme = (series: string) => `=${normalizeText(series)}`;
/** Null for a prefix that is too long to be stored. */
export function toPrefixLexeme(prefix: string): string | null {
  return Array.from(prefix).length <= STORED_PREFIX_LENGTH ? `^${prefix}` : null;
}

export function getSearchableWords({
  title,
  originalTitle,
  series,
  authors,
}: SearchableBook): string[] {
  return splitWords([title, originalTitle, series, ...authors].join(' '));
}

function getStoredPrefixes(word: string): string[] {
  const characters = Array.from(word).slice(0, STORED_PREFIX_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

export function buildSearchVector(book: SearchableBook): string {
  const words = getSearchableWords(book);
  const lexemes = new Set([
    ...words,
    ...words.flatMap(getStoredPrefixes).flatMap(prefix => toPrefixLexeme(prefix) ?? []),
    ...[...book.genres, ...book.tropes].map(toTagLexeme),
    ...book.authors.map(toAuthorLexeme),
    ...(book.series ? [toSeriesLexeme(book.series)] : []),
  ]);
  return [...lexemes].map(quoteLexeme).join(' ');
}
