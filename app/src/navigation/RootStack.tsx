import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAccount } from '../context/runtime';
import { OnboardingScreen } from '../screens/auth/OnboardingScreen';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { BookRatingsScreen } from '../screens/book/BookRatingsScreen';
import { BookScreen } from '../screens/book/BookScreen';
import { ComposerScreen } from '../screens/compose/ComposerScreen';
import { VideoComposerScreen } from '../screens/compose/VideoComposerScreen';
import { DebateScreen } from '../screens/debate/DebateScreen';
import { FollowedDebatesScreen } from '../screens/debate/FollowedDebatesScreen';
import { BookCollectionScreen } from '../screens/discover/BookCollectionScreen';
import { DiscoverFiltersScreen } from '../screens/discover/DiscoverFiltersScreen';
import { InfoScreen } from '../screens/info/InfoScreen';
import { LibraryEntryScreen } from '../screens/library/LibraryEntryScreen';
import { LibraryFiltersScreen } from '../screens/library/LibraryFiltersScreen';
import { LibraryImportScreen } from '../screens/library/LibraryImportScreen';
import { ReaderLibraryScreen } from '../screens/library/ReaderLibraryScreen';
import { ReadingLogScreen } from '../screens/library/ReadingLogScreen';
import { WaitingBooksScreen } from '../screens/library/WaitingBooksScreen';
import { BookEditorScreen } from '../screens/moderation/BookEditorScreen';
import { EmptySearchesScreen } from '../screens/moderation/EmptySearchesScreen';
import { MergeSuggestionScreen } from '../screens/moderation/MergeSuggestionScreen';
import { MissingBooksScreen } from '../screens/moderation/MissingBooksScreen';
import { ModerationScreen } from '../screens/moderation/ModerationScreen';
import { RejectSuggestionScreen } from '../screens/moderation/RejectSuggestionScreen';
import { ReportQueueScreen } from '../screens/moderation/ReportQueueScreen';
import { SuggestionQueueScreen } from '../screens/moderation/SuggestionQueueScreen';
import { TagEditorScreen } from '../screens/moderation/TagEditorScreen';
import { TagListScreen } from '../screens/moderation/TagListScreen';
import { AccountScreen } from '../screens/profile/AccountScreen';
import { BlockedReadersScreen } from '../screens/profile/BlockedReadersScreen';
import { DeleteAccountScreen } from '../screens/profile/DeleteAccountScreen';
import { FavoritesScreen } from '../screens/profile/FavoritesScreen';
import { FollowedBooksScreen } from '../screens/profile/FollowedBooksScreen';
import { FollowsScreen } from '../screens/profile/FollowsScreen';
import { ProfileEditorScreen } from '../screens/profile/ProfileEditorScreen';
import { ReaderScreen } from '../screens/profile/ReaderScreen';
import { ReaderSearchScreen } from '../screens/profile/ReaderSearchScreen';
import { SuggestBookScreen } from '../screens/suggestions/SuggestBookScreen';
import { SuggestionsScreen } from '../screens/suggestions/SuggestionsScreen';
import { MainTabs } from './MainTabs';
import type { StackParams } from './routes';

const Stack = createNativeStackNavigator<StackParams>();

/** Not a native modal, which on iOS would cover our sheets, dialogs and toasts. */
const SLIDE_UP = { animation: 'slide_from_bottom' } as const;

export function RootStack() {
  const account = useAccount();
  return (
    <Stack.Navigator
      initialRouteName={account ? 'Tabs' : 'Welcome'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Info" component={InfoScreen} />
      <Stack.Screen name="Book" component={BookScreen} />
      <Stack.Screen name="BookRatings" component={BookRatingsScreen} />
      <Stack.Screen name="BookCollection" component={BookCollectionScreen} />
      <Stack.Screen name="DiscoverFilters" component={DiscoverFiltersScreen} options={SLIDE_UP} />
      <Stack.Screen name="Debate" component={DebateScreen} />
      <Stack.Screen name="Reader" component={ReaderScreen} />
      <Stack.Screen name="ReaderLibrary" component={ReaderLibraryScreen} />
      <Stack.Screen name="ReaderSearch" component={ReaderSearchScreen} />
      <Stack.Screen name="Follows" component={FollowsScreen} />
      <Stack.Screen name="FollowedBooks" component={FollowedBooksScreen} />
      {!account && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        </>
      )}
      {account && (
        <>
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
          <Stack.Screen name="Composer" component={ComposerScreen} options={SLIDE_UP} />
          <Stack.Screen name="VideoComposer" component={VideoComposerScreen} options={SLIDE_UP} />
          <Stack.Screen name="FollowedDebates" component={FollowedDebatesScreen} />
          <Stack.Screen name="LibraryEntry" component={LibraryEntryScreen} />
          <Stack.Screen name="LibraryFilters" component={LibraryFiltersScreen} options={SLIDE_UP} />
          <Stack.Screen name="LibraryImport" component={LibraryImportScreen} />
          <Stack.Screen name="ReadingLog" component={ReadingLogScreen} />
          <Stack.Screen name="WaitingBooks" component={WaitingBooksScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
          <Stack.Screen name="Favorites" component={FavoritesScreen} />
          <Stack.Screen name="BlockedReaders" component={BlockedReadersScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="SuggestBook" component={SuggestBookScreen} />
          <Stack.Screen name="Suggestions" component={SuggestionsScreen} />
        </>
      )}
      {account?.isModerator && (
        <>
          <Stack.Screen name="Moderation" component={ModerationScreen} />
          <Stack.Screen name="SuggestionQueue" component={SuggestionQueueScreen} />
          <Stack.Screen name="MergeSuggestion" component={MergeSuggestionScreen} />
          <Stack.Screen name="RejectSuggestion" component={RejectSuggestionScreen} />
          <Stack.Screen name="ReportQueue" component={ReportQueueScreen} />
          <Stack.Screen name="BookEditor" component={BookEditorScreen} />
          <Stack.Screen name="TagList" component={TagListScreen} />
          <Stack.Screen name="TagEditor" component={TagEditorScreen} />
          <Stack.Screen name="MissingBooks" component={MissingBooksScreen} />
          <Stack.Screen name="EmptySearches" component={EmptySearchesScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
