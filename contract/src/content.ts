import { object, type InferType } from 'yup';
import type { Timestamp } from './dates';
import {
  booleanField,
  idField,
  integerField,
  optionalTextField,
  REQUIRED_MESSAGE,
  textField,
} from './fields';
import { LENGTHS, LIMITS } from './limits';
import { starsField } from './ratings';
import type { ReaderSummary } from './readers';

export const CONTENT_KINDS = ['review', 'post', 'debate', 'answer', 'video'] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

/** The kinds that are listed on a book's page. */
export type BookContentKind = Exclude<ContentKind, 'answer'>;

export interface ContentBase {
  id: string;
  bookId: string;
  userId: string;
  user: ReaderSummary;
  spoiler: boolean;
  /** Only the author and the moderation queue ever receive hidden content. */
  hidden: boolean;
  createdAt: Timestamp;
  editedAt: Timestamp | null;
}

export interface Review extends ContentBase {
  kind: 'review';
  body: string;
  /** The author's current rating of the book. */
  stars: number | null;
}

export interface Post extends ContentBase {
  kind: 'post';
  body: string;
}

export interface Debate extends ContentBase {
  kind: 'debate';
  question: string;
  detail: string | null;
  upToChapter: number | null;
  answerCount: number;
  lastActivityAt: Timestamp;
}

export interface Quotation {
  authorId: string;
  authorName: string;
  /** Null when the quoted answer is a spoiler. */
  excerpt: string | null;
}

export interface Answer extends ContentBase {
  kind: 'answer';
  debateId: string;
  body: string;
  replyToId: string | null;
  /** Null with a `replyToId` when the quoted answer is deleted, hidden or blocked. */
  replyTo: Quotation | null;
}

export type VideoState = 'uploading' | 'processing' | 'ready' | 'failed';

export interface VideoReview extends ContentBase {
  kind: 'video';
  mediaId: string;
  caption: string | null;
  state: VideoState;
  durationSec: number;
  failureMessage: string | null;
  videoUrl: string | null;
  posterUrl: string | null;
}

export type Content = Review | Post | Debate | Answer | VideoReview;
export type ContentOfKind<Kind extends ContentKind> = Extract<Content, { kind: Kind }>;

export const VIDEO_TOO_LONG_MESSAGE = 'El video dura más de 3 minutos. Elegí uno más corto.';
export const VIDEO_TOO_LARGE_MESSAGE = 'El video pesa más de 1,5 GB. Elegí uno más liviano.';

/** Rounds first, because a recorder stops a fraction of a second after its limit. */
export function isVideoTooLong(seconds: number): boolean {
  return Math.round(seconds) > LIMITS.videoSeconds;
}

const spoiler = booleanField();

export const reviewSchema = object({
  body: textField(LENGTHS.review),
  stars: starsField.nullable(),
  spoiler,
});
export const postSchema = object({ body: textField(LENGTHS.post), spoiler });
export const debateSchema = object({
  question: textField(LENGTHS.question),
  detail: optionalTextField(LENGTHS.debateDetail),
  upToChapter: integerField(1, 999).nullable(),
  spoiler,
});
export const answerSchema = object({
  body: textField(LENGTHS.answer),
  replyToId: idField().nullable(),
  spoiler,
});
export const videoSchema = object({ caption: optionalTextField(LENGTHS.caption), spoiler });
export const videoUploadSchema = videoSchema.shape({ bookId: idField().defined(REQUIRED_MESSAGE) });

export interface ContentInputs {
  review: InferType<typeof reviewSchema>;
  post: InferType<typeof postSchema>;
  debate: InferType<typeof debateSchema>;
  answer: InferType<typeof answerSchema>;
  video: InferType<typeof videoSchema>;
}
export type VideoUploadInput = InferType<typeof videoUploadSchema>;
