import { SuggestionCard } from '../../components/book/SuggestionCard';
import { getItemId, PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Button, IconButton, StateMessage } from '../../components/ui';
import { useScope } from '../../context/runtime';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/routes';
import { queryKeys } from '../../services/queryKeys';

export function SuggestionsScreen({ navigation }: ScreenProps<'Suggestions'>) {
  const { api } = useScope();
  const suggestBook = () => navigation.navigate('SuggestBook', { searchText: '' });
  return (
    <Screen
      title="Mis sugerencias"
      actions={<IconButton label="Nueva sugerencia" icon="plus" onPress={suggestBook} />}
    >
      <PagedList
        query={usePagedQuery(queryKeys.suggestions, api.suggestions.listSuggestions)}
        getKey={getItemId}
        skeleton="bookRow"
        renderItem={suggestion => {
          const { bookId } = suggestion;
          return (
            <SuggestionCard suggestion={suggestion}>
              {bookId !== null && (
                <Button
                  label="Ver el libro"
                  variant="outline"
                  compact
                  onPress={() => navigation.navigate('Book', { bookId })}
                />
              )}
            </SuggestionCard>
          );
        }}
        empty={
          <StateMessage
            icon="book-plus"
            title="¿Falta algún libro?"
            message="Sugerilo y te avisamos cuando esté en el catálogo."
          >
            <Button label="Sugerir un libro" onPress={suggestBook} />
          </StateMessage>
        }
      />
    </Screen>
  );
}
