import { getItemId, PagedList } from '../../components/PagedList';
import { ReaderIdentity } from '../../components/ReaderRow';
import { Screen } from '../../components/Screen';
import { Button, RowCard, StateMessage } from '../../components/ui';
import { useScope } from '../../context/runtime';
import { useAction } from '../../hooks/useAction';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { queryKeys } from '../../services/queryKeys';

export function BlockedReadersScreen() {
  const { api } = useScope();
  const unblock = useAction(
    (readerId: string) => api.readers.setBlocked(readerId, false),
    [queryKeys.all],
  );
  return (
    <Screen title="Lectores bloqueados">
      <PagedList
        query={usePagedQuery(queryKeys.blockedReaders, api.readers.listBlocked)}
        getKey={getItemId}
        skeleton="readerRow"
        renderItem={reader => (
          <RowCard
            action={
              <Button
                label="Desbloquear"
                accessibilityLabel={`Desbloquear a ${reader.displayName}`}
                variant="outline"
                compact
                onPress={() => unblock.run(reader.id)}
              />
            }
          >
            <ReaderIdentity reader={reader} />
          </RowCard>
        )}
        empty={
          <StateMessage
            icon="ban"
            title="No bloqueaste a nadie"
            message="Podés hacerlo desde un perfil o desde lo que esa persona publica."
          />
        }
      />
    </Screen>
  );
}
