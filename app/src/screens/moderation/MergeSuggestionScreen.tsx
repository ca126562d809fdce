import type { Book } from '@solapa/contract';
import { BookLine } from '../../components/book/BookLine';
import { BookPicker } from '../../components/book/BookPicker';
import { Screen } from '../../components/Screen';
import { askConfirmation, Card } from '../../components/ui';
import { useScope } from '../../context/runtime';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { queryKeys } from '../../services/queryKeys';

export function MergeSuggestionScreen({ route, navigation }: ScreenProps<'MergeSuggestion'>) {
  const { suggestion } = route.params;
  const { api } = useScope();

  async function confirmAndMerge(book: Book) {
    const message = `La sugerencia queda unida a «${book.title}», que suma su ISBN si lo tiene.`;
    if (!(await askConfirmation({ title: '¿Es el mismo libro?', message, confirmLabel: 'Unir' })))
      return;
    await api.moderation.mergeSuggestion(suggestion.id, book.id);
    navigation.goBack();
  }
  const merge = useAction(confirmAndMerge, [queryKeys.moderation('suggestions')]);

  return (
    <Screen title="Unir con un libro">
      <BookPicker
        instructions={`Elegí el libro del catálogo que corresponde a «${suggestion.title}».`}
        initialText={suggestion.authors[0]}
        renderBook={book => (
          <Card compact>
            <BookLine book={book} onPress={() => merge.run(book)} />
          </Card>
        )}
      />
    </Screen>
  );
}
