import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {
  BookInput,
  BookSort,
  Content,
  ContentKind,
  ReadingStatus,
  Suggestion,
  Tag,
  VideoReview,
} from '@solapa/contract';
import type { FollowDirection } from '../services/api/readers';

export type InfoPage = 'rules' | 'privacy' | 'contact';

export type TabParams = {
  Feed: undefined;
  Discover: undefined;
  Library: undefined;
  Notifications: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Info: { page: InfoPage };
  Book: { bookId: string };
  BookRatings: { bookId: string };
  BookCollection: { tagId?: string; author?: string; series?: string; sort?: BookSort };
  DiscoverFilters: undefined;
  Debate: { debateId: string; answerId?: string };
  Reader: { readerId: string };
  ReaderLibrary: { readerId: string; status: ReadingStatus };
  ReaderSearch: undefined;
  Follows: { readerId: string; direction: FollowDirection };
  FollowedBooks: { readerId: string };

  Welcome: undefined;
  PasswordReset: { email: string };

  Onboarding: undefined;
  /** With `content`, edits it. */
  Composer: { kind: ContentKind; bookId: string; content?: Content };
  VideoComposer: { bookId: string; failedVideo?: VideoReview };
  FollowedDebates: undefined;
  LibraryEntry: { bookId: string };
  LibraryFilters: undefined;
  LibraryImport: undefined;
  ReadingLog: undefined;
  WaitingBooks: undefined;
  Account: undefined;
  ProfileEditor: undefined;
  Favorites: undefined;
  BlockedReaders: undefined;
  DeleteAccount: undefined;
  SuggestBook: { searchText: string };
  Suggestions: undefined;

  Moderation: undefined;
  SuggestionQueue: undefined;
  MergeSuggestion: { suggestion: Suggestion };
  RejectSuggestion: { suggestion: Suggestion };
  ReportQueue: undefined;
  /** Edits `bookId`, approves `suggestionId`, or with neither adds a book. */
  BookEditor: { values: Partial<BookInput>; bookId?: string; suggestionId?: string };
  TagList: undefined;
  TagEditor: { tag?: Tag };
  MissingBooks: undefined;
  EmptySearches: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
