import { useState } from 'react';
import { getItemId, PagedList } from '../../components/PagedList';
import { ReaderCard } from '../../components/ReaderRow';
import { Screen, Toolbar } from '../../components/Screen';
import { SearchField, StateMessage } from '../../components/ui';
import { useScope } from '../../context/runtime';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { Cursor } from '../../services/api/httpClient';
import { queryKeys } from '../../services/queryKeys';

function ReaderResults({ term }: { term: string }) {
  const { api } = useScope();
  const fetchPage = (cursor: Cursor) => api.readers.searchReaders(term, cursor);
  return (
    <PagedList
      query={usePagedQuery(queryKeys.readerSearch(term), fetchPage, { keepsPrevious: true })}
      getKey={getItemId}
      skeleton="readerRow"
      renderItem={reader => <ReaderCard reader={reader} />}
      empty={
        <StateMessage
          icon="search-x"
          title="Sin resultados"
          message="Probá con otra parte de su nombre."
        />
      }
    />
  );
}

export function ReaderSearchScreen() {
  const [text, setText] = useState('');
  const term = useDebouncedValue(text.trim());
  return (
    <Screen title="Buscar lectores">
      <Toolbar>
        <SearchField label="Nombre o usuario" value={text} onChange={setText} />
      </Toolbar>
      {term ? (
        <ReaderResults term={term} />
      ) : (
        <StateMessage
          icon="user-search"
          title="¿A quién buscás?"
          message="Escribí un nombre. También podés tocar a cualquiera en una reseña o un debate."
        />
      )}
    </Screen>
  );
}
