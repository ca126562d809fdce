import { object, type InferType } from 'yup';
import type { Timestamp } from './dates';
import {
  authorListField,
  integerField,
  INVALID_MESSAGE,
  isbnField,
  optionalTextField,
  stringField,
  textField,
} from './fields';
import { LENGTHS } from './limits';
import type { ReaderSummary } from './readers';

export type SuggestionState = 'pending' | 'approved' | 'merged' | 'rejected';

export interface Suggestion {
  id: string;
  userId: string;
  user: ReaderSummary;
  title: string;
  authors: string[];
  isbn13: string | null;
  year: number | null;
  coverUrl: string | null;
  note: string | null;
  state: SuggestionState;
  reason: string | null;
  bookId: string | null;
  createdAt: Timestamp;
}

export interface BookLookupResult {
  title: string;
  authors: string[];
  year: number | null;
  coverUrl: string | null;
  /** Sent back with the suggestion to attach this cover to it. */
  coverId: string | null;
}

/** Either `isbn`, or `title` with an optional `author`. */
export const bookLookupSchema = object({
  isbn: isbnField(),
  title: optionalTextField(LENGTHS.title),
  author: optionalTextField(LENGTHS.title),
});
export type BookLookupQuery = InferType<typeof bookLookupSchema>;

export const bookIdentitySchema = object({
  title: textField(LENGTHS.title),
  authors: authorListField(),
  isbn13: isbnField(),
  year: integerField(-3000, 2999).nullable(),
});

export const suggestionSchema = bookIdentitySchema.shape({
  note: optionalTextField(LENGTHS.note),
  coverId: stringField()
    .matches(/^lookup-\d{1,12}$/, INVALID_MESSAGE)
    .nullable(),
});
export type SuggestionInput = InferType<typeof suggestionSchema>;
