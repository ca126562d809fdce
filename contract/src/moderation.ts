import { object, type InferType } from 'yup';
import { TAG_KINDS, type BookSummary } from './catalogue';
import { CONTENT_KINDS, type Content, type ContentKind } from './content';
import type { Timestamp } from './dates';
import {
  booleanField,
  enumField,
  idField,
  integerField,
  listField,
  numberField,
  optionalTextField,
  REQUIRED_MESSAGE,
  tagListField,
  textField,
} from './fields';
import { LENGTHS, LIMITS } from './limits';
import { bookIdentitySchema } from './suggestions';

export type ReportState = 'open' | 'actioned' | 'dismissed';
export type ReportDecision = 'hide' | 'dismiss';

export interface Report {
  id: string;
  reporterId: string;
  contentType: ContentKind;
  contentId: string;
  reason: string;
  state: ReportState;
  createdAt: Timestamp;
}

export interface OpenReport extends Report {
  /** The content's text at the time of the report. */
  reportedText: string;
  content: Content;
  book: BookSummary;
}

/** A book that imports are waiting for. */
export interface MissingBook {
  title: string;
  authors: string[];
  isbn13: string | null;
  readerCount: number;
}

export interface EmptySearch {
  term: string;
  searchCount: number;
}

export const reasonSchema = object({ reason: textField(LENGTHS.reason) });

export const reportSchema = reasonSchema.shape({
  contentType: enumField(CONTENT_KINDS).defined(REQUIRED_MESSAGE),
  contentId: idField().defined(REQUIRED_MESSAGE),
});
export type ReportInput = InferType<typeof reportSchema>;

export const bookDetailsSchema = bookIdentitySchema.shape({
  pages: integerField(1, LIMITS.pagesPerBook).nullable(),
  originalTitle: optionalTextField(LENGTHS.title),
  series: optionalTextField(LENGTHS.title),
  seriesNumber: numberField(0, 9999).nullable(),
  synopsis: optionalTextField(LENGTHS.synopsis),
});

const GENRE_MESSAGE = 'Elegí al menos un género.';
const bookTagFields = {
  genres: tagListField().min(1, GENRE_MESSAGE).defined(GENRE_MESSAGE),
  tropes: tagListField(),
};

export const bookSchema = bookDetailsSchema.shape(bookTagFields);
export type BookInput = InferType<typeof bookSchema>;

/** Omitted details are taken from the suggestion. */
export const approvalSchema = bookDetailsSchema.partial().shape(bookTagFields);
export type ApprovalInput = InferType<typeof approvalSchema>;

export const mergeSchema = object({ bookId: idField().defined(REQUIRED_MESSAGE) });

export const tagSchema = object({
  kind: enumField(TAG_KINDS).defined(REQUIRED_MESSAGE),
  name: textField(LENGTHS.tagName).matches(/[\p{L}\p{N}]/u, 'Usá letras o números.'),
  group: textField(LENGTHS.tagName),
  description: textField(LENGTHS.tagDescription),
  aliases: listField(textField(LENGTHS.tagName), 20).default([]),
  spoiler: booleanField().default(false),
});
export type TagInput = InferType<typeof tagSchema>;
