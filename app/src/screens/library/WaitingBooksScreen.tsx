import { STATUS_LABELS, type WaitingBook } from '@solapa/contract';
import { BookIdentity } from '../../components/book/BookLine';
import { getItemId, PagedList } from '../../components/PagedList';
import { Screen, Toolbar } from '../../components/Screen';
import { STATUS_STYLES } from '../../components/status/statusStyles';
import { Badge, IconButton, Notice, openMenu, RowCard, StateMessage } from '../../components/ui';
import { useScope } from '../../context/runtime';
import { useAction } from '../../hooks/useAction';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/routes';
import { queryKeys } from '../../services/queryKeys';

export function WaitingBooksScreen({ navigation }: ScreenProps<'WaitingBooks'>) {
  const { api } = useScope();
  const removeBook = useAction(api.library.deleteWaitingBook, [queryKeys.waitingBooks]);

  const openOptions = ({ id, title, isbn13 }: WaitingBook) =>
    openMenu(title, [
      {
        label: 'Sugerir este libro',
        icon: 'book-plus',
        onPress: () => navigation.navigate('SuggestBook', { searchText: isbn13 ?? title }),
      },
      {
        label: 'Dejar de esperarlo',
        icon: 'trash',
        destructive: true,
        onPress: () => removeBook.run(id),
      },
    ]);

  return (
    <Screen title="Libros en espera">
      <Toolbar>
        <Notice
          icon="lock"
          message="Solo vos ves esta lista. Cada libro pasa a tus estantes cuando entra al catálogo."
        />
      </Toolbar>
      <PagedList
        query={usePagedQuery(queryKeys.waitingBooks, api.library.listWaitingBooks)}
        getKey={getItemId}
        skeleton="bookRow"
        renderItem={book => (
          <RowCard
            action={
              <IconButton
                label={`Opciones de ${book.title}`}
                icon="ellipsis-vertical"
                variant="plain"
                onPress={() => openOptions(book)}
              />
            }
          >
            <BookIdentity book={{ ...book, coverUrl: null }}>
              {book.status && (
                <Badge
                  label={STATUS_LABELS[book.status]}
                  color={STATUS_STYLES[book.status].color}
                />
              )}
            </BookIdentity>
          </RowCard>
        )}
        empty={
          <StateMessage
            icon="hourglass"
            title="Nada en espera"
            message="Si importás un libro que todavía no tenemos, lo vas a ver acá."
          />
        }
      />
    </Screen>
  );
}
