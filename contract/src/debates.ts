import { object, type InferType } from 'yup';
import type { BookSummary } from './catalogue';
import type { Answer, Debate } from './content';
import { booleanField, idField, REQUIRED_MESSAGE } from './fields';
import { pageQuerySchema, type Page } from './paging';
import { truncateText } from './text';

const EXCERPT_LENGTH = 120;

export interface DebateDetail extends Debate {
  book: BookSummary;
  /** Whether the caller is notified of new answers. */
  following: boolean;
  /** Null on a first visit, and when the caller has read every answer. */
  firstUnreadAnswerId: string | null;
}

export interface FollowedDebate extends Debate {
  book: BookSummary;
  unreadCount: number;
}

/** Answers in ascending id order, which is the order in which they were committed. */
export interface AnswerPage extends Page<Answer> {
  previousCursor: string | null;
}

/** Without a cursor, `from` starts the page at that answer and `last` selects the final page. */
export const answerListSchema = pageQuerySchema.shape({ from: idField(), last: booleanField() });
export type AnswerListQuery = InferType<typeof answerListSchema>;

export const readMarkerSchema = object({ answerId: idField().defined(REQUIRED_MESSAGE) });

/** The text that may appear in a quotation or notification: none for a spoiler. */
export function createExcerpt({ body, spoiler }: Pick<Answer, 'body' | 'spoiler'>): string | null {
  return spoiler ? null : truncateText(body, EXCERPT_LENGTH);
}
