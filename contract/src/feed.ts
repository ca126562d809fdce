import type { BookSummary } from './catalogue';
import type { Content, ContentKind } from './content';
import type { Timestamp } from './dates';
import type { ReadingStatus } from './library';
import type { FollowTargetType, ReaderSummary } from './readers';

export type ActivityType = ContentKind | 'rating' | 'status';

export interface Activity {
  id: string;
  actorId: string;
  bookId: string;
  type: ActivityType;
  /** The content's id, or the book's id for a rating or status change. */
  refId: string;
  createdAt: Timestamp;
  user: ReaderSummary;
  book: BookSummary;
  /** `book` when the caller follows the book but not the actor. */
  source: FollowTargetType;
  content: Content | null;
  stars: number | null;
  status: ReadingStatus | null;
  /** For an answer: its debate. `question` is null when the debate is a spoiler. */
  debate: { question: string | null; upToChapter: number | null } | null;
}
