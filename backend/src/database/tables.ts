import type {
  ActivityType,
  CalendarDate,
  ContentKind,
  NotificationKind,
  Reading,
  ReadingStatus,
  ReportState,
  SuggestionState,
  TagKind,
  Timestamp,
  VideoState,
} from '@solapa/contract';
import type { ColumnType, Generated, JSONColumnType } from 'kysely';

interface RecordColumns {
  id: Generated<string>;
  created_at: Generated<Timestamp>;
}

export interface UsersTable extends RecordColumns {
  email: string;
  username: string;
  password_hash: string;
  display_name: string;
  search_words: string[];
  bio: Generated<string>;
  avatar_id: string | null;
  library_public: Generated<boolean>;
  library_version: Generated<string>;
  is_moderator: Generated<boolean>;
  favorite_genres: Generated<string[]>;
  favorite_tropes: Generated<string[]>;
}

export interface BooksTable extends RecordColumns {
  title: string;
  authors: string[];
  year: number | null;
  isbn13: string | null;
  pages: number | null;
  original_title: string | null;
  series: string | null;
  series_number: number | null;
  synopsis: string | null;
  genres: string[];
  tropes: string[];
  cover_id: string | null;
  external_id: string | null;
  edited_by_moderator: boolean;
  rating_sum: Generated<number>;
  rating_count: Generated<number>;
  rating_hist: Generated<number[]>;
  title_key: string;
  original_title_key: string | null;
  sort_title: string;
  search_vector: string;
}

export interface ContentsTable extends RecordColumns {
  kind: ContentKind;
  book_id: string;
  user_id: string;
  /** A debate's detail, a video's caption, or the text of the other kinds. */
  body: string | null;
  spoiler: Generated<boolean>;
  hidden_by: 'reports' | 'moderator' | null;
  edited_at: Timestamp | null;
  idempotency_key: string | null;
  question: string | null;
  up_to_chapter: number | null;
  answer_count: Generated<number>;
  last_activity_at: Generated<Timestamp>;
  debate_id: string | null;
  reply_to_id: string | null;
  media_id: string | null;
  video_state: VideoState | null;
  duration_sec: number | null;
  failure_message: string | null;
}

export interface SuggestionsTable extends RecordColumns {
  user_id: string;
  title: string;
  authors: string[];
  isbn13: string | null;
  year: number | null;
  cover_id: string | null;
  note: string | null;
  state: Generated<SuggestionState>;
  reason: string | null;
  book_id: string | null;
  idempotency_key: string | null;
}

export interface Tables {
  users: UsersTable;
  sessions: RecordColumns & {
    user_id: string;
    token_hash: Buffer;
    last_used_at: Generated<Timestamp>;
  };
  password_resets: {
    user_id: string;
    code_hash: string;
    attempt_count: number;
    expires_at: Timestamp;
  };
  rate_limits: { key: string; points: number; expire: string | null };

  tags: {
    id: string;
    position: Generated<number>;
    kind: TagKind;
    name: string;
    group_name: string;
    aliases: string[];
    description: string;
    spoiler: boolean;
  };
  books: BooksTable;
  book_isbns: { isbn13: string; book_id: string };
  search_words: { word: string };
  catalogue_state: { version: string };

  library_entries: {
    user_id: string;
    book_id: string;
    status: ReadingStatus;
    readings: JSONColumnType<Reading[]>;
    current_page: number | null;
    added_at: Generated<Timestamp>;
    updated_at: Generated<Timestamp>;
  };
  ratings: { user_id: string; book_id: string; stars: number; updated_at: Generated<Timestamp> };
  reading_goals: { user_id: string; year: number; book_count: number };
  waiting_books: RecordColumns & {
    user_id: string;
    work_key: string;
    title_key: string;
    isbn13: string | null;
    imported_row: ColumnType<unknown, string, string>;
  };

  reader_follows: { follower_id: string; followed_id: string; created_at: Generated<Timestamp> };
  book_follows: { follower_id: string; book_id: string; created_at: Generated<Timestamp> };
  blocks: { blocker_id: string; blocked_id: string; created_at: Generated<Timestamp> };

  contents: ContentsTable;
  activities: RecordColumns & {
    actor_id: string;
    book_id: string;
    type: ActivityType;
    content_id: string | null;
    debate_author_id: string | null;
    status: ReadingStatus | null;
    stars: number | null;
    hidden: Generated<boolean>;
  };
  debate_readers: {
    debate_id: string;
    user_id: string;
    following: boolean | null;
    last_read_answer_id: Generated<string>;
  };
  debate_viewers: {
    socket_id: string;
    debate_id: string;
    session_id: string;
    user_id: string;
    seen_at: Generated<Timestamp>;
  };
  notifications: RecordColumns & {
    user_id: string;
    type: NotificationKind;
    actor_id: string | null;
    debate_id: string | null;
    first_answer_id: string | null;
    last_answer_id: string | null;
    suggestion_id: string | null;
    read: Generated<boolean>;
  };

  suggestions: SuggestionsTable;
  reports: RecordColumns & {
    reporter_id: string;
    content_id: string;
    reason: string;
    reported_text: string;
    state: Generated<ReportState>;
  };

  usage_counts: {
    day: CalendarDate;
    kind: 'screen' | 'search' | 'empty_search';
    name: string;
    count: number;
  };
  crash_reports: {
    day: Generated<CalendarDate>;
    message: string;
    stack: string | null;
    platform: string;
  };
}
