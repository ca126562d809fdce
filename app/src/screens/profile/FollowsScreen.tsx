import { getItemId, PagedList } from '../../components/PagedList';
import { ReaderCard } from '../../components/ReaderRow';
import { Screen } from '../../components/Screen';
import { Button, StateMessage } from '../../components/ui';
import { useScope } from '../../context/runtime';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/routes';
import { queryKeys } from '../../services/queryKeys';

export function FollowsScreen({ route, navigation }: ScreenProps<'Follows'>) {
  const { readerId, direction } = route.params;
  const { api } = useScope();
  return (
    <Screen title={direction === 'followers' ? 'Seguidores' : 'Seguidos'}>
      <PagedList
        query={usePagedQuery(queryKeys.reader(readerId, direction), cursor =>
          api.readers.listFollows(readerId, direction, cursor),
        )}
        getKey={getItemId}
        skeleton="readerRow"
        renderItem={reader => <ReaderCard reader={reader} />}
        empty={
          <StateMessage
            icon="users"
            title="Todavía no hay nadie"
            message="Los debates son un buen lugar para conocer lectores."
          >
            <Button label="Buscar lectores" onPress={() => navigation.navigate('ReaderSearch')} />
          </StateMessage>
        }
      />
    </Screen>
  );
}
