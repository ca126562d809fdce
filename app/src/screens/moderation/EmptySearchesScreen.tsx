import { formatCount, USAGE_RETENTION_DAYS, type EmptySearch } from '@solapa/contract';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/ui';
import { useScope } from '../../context/runtime';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { queryKeys } from '../../services/queryKeys';
import { CatalogueGapCard } from './CatalogueGapCard';

const getSearchKey = (search: EmptySearch) => search.term;

export function EmptySearchesScreen() {
  const { api } = useScope();
  return (
    <Screen title="Búsquedas sin resultados">
      <PagedList
        query={usePagedQuery(
          queryKeys.moderation('emptySearches'),
          api.moderation.listEmptySearches,
        )}
        getKey={getSearchKey}
        skeleton="readerRow"
        renderItem={({ term, searchCount }) => (
          <CatalogueGapCard book={{ title: term }} detail={formatCount(searchCount, 'búsqueda')} />
        )}
        empty={
          <StateMessage
            icon="circle-check"
            title="Todo se encontró"
            message={`Ninguna búsqueda quedó vacía en los últimos ${USAGE_RETENTION_DAYS} días.`}
          />
        }
      />
    </Screen>
  );
}
