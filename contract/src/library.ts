import { object, type InferType } from 'yup';
import type { TaggedBook } from './catalogue';
import { isCalendarDate, type CalendarDate, type Timestamp } from './dates';
import {
  booleanField,
  enumField,
  integerField,
  INVALID_MESSAGE,
  listField,
  pastDateField,
  REQUIRED_MESSAGE,
  stringField,
} from './fields';
import { LIMITS } from './limits';

export const READING_STATUSES = ['want', 'reading', 'read', 'dnf'] as const;
export type ReadingStatus = (typeof READING_STATUSES)[number];

export const STATUS_LABELS: Record<ReadingStatus, string> = {
  want: 'Quiero leer',
  reading: 'Leyendo',
  read: 'Leído',
  dnf: 'No lo terminé',
};

export interface Reading {
  /** Unique within the entry, and derived from it, so that a device can assign it offline. */
  id: number;
  startedAt: CalendarDate | null;
  finishedAt: CalendarDate | null;
  /** Whether the reading counts in the log. A finished reading may have no `finishedAt`. */
  finished: boolean;
}

/** The part of an entry that the reading rules operate on. */
export interface ReadingState {
  status: ReadingStatus;
  /** Oldest first. Only the last one can be unfinished. */
  readings: Reading[];
  currentPage: number | null;
}

export interface LibraryEntry extends ReadingState {
  userId: string;
  bookId: string;
  addedAt: Timestamp;
  updatedAt: Timestamp;
  /** The dates of the latest reading. */
  startedAt: CalendarDate | null;
  finishedAt: CalendarDate | null;
  stars: number | null;
  book: TaggedBook;
}

export interface ReadingGoal {
  year: number;
  bookCount: number;
}

const status = enumField(READING_STATUSES).defined(REQUIRED_MESSAGE);
const currentPage = integerField(0, LIMITS.pagesPerBook).nullable().defined(REQUIRED_MESSAGE);

/** An omitted date stays as it is; null clears it. `today` is the device's date at the tap. */
export const readingDatesSchema = object({
  today: pastDateField().defined(REQUIRED_MESSAGE),
  startedAt: pastDateField().nullable(),
  finishedAt: pastDateField().nullable(),
});
export type ReadingDatesInput = InferType<typeof readingDatesSchema>;

/** With `reread`, moving a finished book to `reading` starts a reading instead of reopening one. */
export const statusChangeSchema = readingDatesSchema.shape({ status, reread: booleanField() });
export type StatusChangeInput = InferType<typeof statusChangeSchema>;

export const progressSchema = object({ currentPage });

const readingSchema = object({
  id: integerField(1, 1_000_000).defined(REQUIRED_MESSAGE),
  startedAt: pastDateField().nullable().default(null),
  finishedAt: pastDateField().nullable().default(null),
  finished: booleanField().defined(REQUIRED_MESSAGE),
})
  .typeError(INVALID_MESSAGE)
  .nonNullable(INVALID_MESSAGE);

/** A whole entry, sent to undo its removal. */
export const entrySnapshotSchema = object({
  status,
  currentPage,
  readings: listField(readingSchema, LIMITS.readingsPerEntry).defined(REQUIRED_MESSAGE),
  addedAt: stringField()
    .defined(REQUIRED_MESSAGE)
    .matches(/^.{10}T([01]\d|2[0-3])(:[0-5]\d){2}(\.\d{1,3})?Z$/, INVALID_MESSAGE)
    .test('date', INVALID_MESSAGE, value => isCalendarDate(value.slice(0, 10))),
});
export type EntrySnapshot = InferType<typeof entrySnapshotSchema>;

export const readingGoalSchema = object({
  year: integerField(1900, 2999).defined(REQUIRED_MESSAGE),
  bookCount: integerField(1, 1000).nullable().defined(REQUIRED_MESSAGE),
});
export type ReadingGoalInput = InferType<typeof readingGoalSchema>;
