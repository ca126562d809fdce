import type { BookSummary } from './catalogue';
import type { Timestamp } from './dates';
import { textField } from './fields';
import type { ReadingStatus } from './library';
import { LENGTHS } from './limits';
import { pageQuerySchema } from './paging';

export interface ReaderSummary {
  id: string;
  username: string;
  displayName: string;
  avatarUrl: string | null;
}

export interface LibraryOverview {
  counts: Record<ReadingStatus, number>;
  readingNow: BookSummary[];
}

export interface ReaderProfile extends ReaderSummary {
  bio: string;
  libraryPublic: boolean;
  createdAt: Timestamp;
  followerCount: number;
  followingCount: number;
  /** Whether the caller follows this reader. */
  following: boolean;
  /** Null when the library is private and the caller is not its owner. */
  library: LibraryOverview | null;
}

export type FollowTargetType = 'user' | 'book';

export const readerSearchSchema = pageQuerySchema.shape({ q: textField(LENGTHS.search) });
