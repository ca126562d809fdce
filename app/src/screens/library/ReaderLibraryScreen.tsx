import { EMPTY_TAG_FILTER } from '@solapa/contract';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/ui';
import { useScope } from '../../context/runtime';
import type { ScreenProps } from '../../navigation/routes';
import { queryKeys } from '../../services/queryKeys';
import type { ShelfQuery } from '../../services/session/filterStores';
import { ShelfBrowser } from './ShelfBrowser';

export function ReaderLibraryScreen({ route }: ScreenProps<'ReaderLibrary'>) {
  const { readerId, status } = route.params;
  const { api } = useScope();
  const [shelfQuery, setShelfQuery] = useState<ShelfQuery>({
    status,
    text: '',
    filter: EMPTY_TAG_FILTER,
  });
  const query = useQuery({
    queryKey: queryKeys.reader(readerId, 'library'),
    queryFn: () => api.library.listAllEntries(readerId),
  });

  return (
    <Screen title="Su biblioteca">
      <QueryView query={query} skeleton="bookRow">
        {entries => (
          <ShelfBrowser
            entries={entries}
            query={shelfQuery}
            onQueryChange={changes => setShelfQuery({ ...shelfQuery, ...changes })}
            onRefresh={query.refetch}
            emptyShelf={
              <StateMessage
                icon="library-big"
                title="Este estante está vacío"
                message="Probá con otro de sus estantes."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
