import type { Timestamp } from './dates';
import type { Page } from './paging';
import type { ReaderSummary } from './readers';

export type NotificationKind = 'follow' | 'answer' | 'reply' | 'suggestion';

export interface ReaderNotification {
  id: string;
  userId: string;
  type: NotificationKind;
  /** The app path that a tap opens, such as `/debates/7?answerId=42`. */
  refPath: string;
  read: boolean;
  createdAt: Timestamp;
  /** Who acted; the latest of them when several answers are folded. Null for a suggestion. */
  user: ReaderSummary | null;
  /** The number of events folded into this item. */
  count: number;
  message: string;
  /** A preview of the answer, or a rejection's reason. Never spoiler text. */
  excerpt: string | null;
}

export interface NotificationPage extends Page<ReaderNotification> {
  unreadCount: number;
}
