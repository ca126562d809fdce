import { useStore } from 'zustand';
import { QueryView } from '../../components/QueryView';
import { TabScreen } from '../../components/Screen';
import { SignInPrompt } from '../../components/SignInPrompt';
import { Button, StateMessage } from '../../components/ui';
import { useAccount, useScope } from '../../context/runtime';
import { useLibraryEntries, useLibraryQuery } from '../../hooks/useLibrary';
import { useAppNavigation } from '../../navigation/routes';
import { showErrorToast } from '../../utils/toast';
import { CurrentYearCard } from './CurrentYearCard';
import { LibraryMenuButton, VisibilityButton } from './LibraryActions';
import { ShelfBrowser } from './ShelfBrowser';

function OwnShelves({ onRefresh }: { onRefresh: () => Promise<unknown> }) {
  const navigation = useAppNavigation();
  const queryStore = useScope().filters.library;
  const entries = useLibraryEntries();
  return (
    <ShelfBrowser
      entries={entries}
      query={useStore(queryStore)}
      onQueryChange={queryStore.setState}
      onRefresh={onRefresh}
      owner={{
        onOpenFilters: () => navigation.navigate('LibraryFilters'),
        footer: <CurrentYearCard entries={entries} />,
      }}
      emptyShelf={
        <StateMessage
          icon="library-big"
          title="Este estante está vacío"
          message="Sumá libros desde Descubrir, o traé los tuyos de Goodreads o StoryGraph."
        >
          <Button
            label="Descubrir libros"
            onPress={() => navigation.navigate('Tabs', { screen: 'Discover' })}
          />
          <Button
            label="Importar mi biblioteca"
            variant="ghost"
            onPress={() => navigation.navigate('LibraryImport')}
          />
        </StateMessage>
      }
    />
  );
}

export function LibraryScreen() {
  const account = useAccount();
  const query = useLibraryQuery();
  if (!account) {
    return (
      <TabScreen title="Biblioteca">
        <SignInPrompt
          icon="library-big"
          title="Tu pila de pendientes, en orden"
          message="Con una cuenta podés guardar lo que querés leer y llevar el registro de lo que leíste."
        />
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title="Biblioteca"
      actions={
        <>
          <VisibilityButton isPublic={account.libraryPublic} />
          <LibraryMenuButton />
        </>
      }
    >
      <QueryView query={query} skeleton="bookRow">
        {() => (
          <OwnShelves
            onRefresh={() => query.refetch({ throwOnError: true }).catch(showErrorToast)}
          />
        )}
      </QueryView>
    </TabScreen>
  );
}
