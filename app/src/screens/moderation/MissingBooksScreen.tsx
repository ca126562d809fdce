import { formatCount, type MissingBook } from '@solapa/contract';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/ui';
import { useScope } from '../../context/runtime';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { queryKeys } from '../../services/queryKeys';
import { CatalogueGapCard } from './CatalogueGapCard';

const getBookKey = (book: MissingBook) => JSON.stringify(book);

export function MissingBooksScreen() {
  const { api } = useScope();
  return (
    <Screen title="Libros más esperados">
      <PagedList
        query={usePagedQuery(queryKeys.moderation('missingBooks'), api.moderation.listMissingBooks)}
        getKey={getBookKey}
        skeleton="readerRow"
        renderItem={book => (
          <CatalogueGapCard
            book={book}
            detail={`${book.authors.join(', ')} · ${formatCount(book.readerCount, 'persona')}`}
          />
        )}
        empty={
          <StateMessage
            icon="circle-check"
            title="No falta ninguno"
            message="Todos los libros importados están en el catálogo."
          />
        }
      />
    </Screen>
  );
}
