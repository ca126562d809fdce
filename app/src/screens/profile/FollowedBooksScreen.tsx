import { BookLine } from '../../components/book/BookLine';
import { getItemId, PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Card, StateMessage } from '../../components/ui';
import { useScope } from '../../context/runtime';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/routes';
import { queryKeys } from '../../services/queryKeys';

export function FollowedBooksScreen({ route }: ScreenProps<'FollowedBooks'>) {
  const { readerId } = route.params;
  const { api } = useScope();
  return (
    <Screen title="Libros seguidos">
      <PagedList
        query={usePagedQuery(queryKeys.reader(readerId, 'followedBooks'), cursor =>
          api.readers.listFollowedBooks(readerId, cursor),
        )}
        getKey={getItemId}
        skeleton="bookRow"
        renderItem={book => (
          <Card compact>
            <BookLine book={book} />
          </Card>
        )}
        empty={
          <StateMessage
            icon="bell"
            title="Ningún libro por ahora"
            message="Con «Seguir», en la página de un libro, su actividad llega al inicio."
          />
        }
      />
    </Screen>
  );
}
