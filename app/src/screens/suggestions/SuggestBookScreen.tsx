import { LENGTHS } from '@solapa/contract';
import { BookInset } from '../../components/book/BookLine';
import { AUTHORS_INPUT, FormTextField, ISBN_INPUT } from '../../components/FormFields';
import { ScrollScreen } from '../../components/Screen';
import { Button, Column, Notice, Text } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { getErrorMessage } from '../../utils/errors';
import { useSuggestionForm } from './useSuggestionForm';

export function SuggestBookScreen({ route, navigation }: ScreenProps<'SuggestBook'>) {
  const { control, isSubmitting, lookup, existingBookId, submit } = useSuggestionForm(
    route.params.searchText,
  );
  return (
    <ScrollScreen title="Sugerir un libro">
      <Text color="quiet">
        Con el ISBN, o con el título y el autor, buscamos el resto de los datos.
      </Text>
      <Column gap="sm">
        <FormTextField control={control} name="isbn13" {...ISBN_INPUT} />
        <FormTextField control={control} name="title" label="Título" />
        <FormTextField control={control} name="authors" {...AUTHORS_INPUT} />
      </Column>
      <Button
        label="Buscar los datos"
        icon="search"
        variant="outline"
        busy={lookup.isPending}
        onPress={() => lookup.mutate()}
      />
      {lookup.isError && <Notice message={getErrorMessage(lookup.error)} />}
      {lookup.data && <BookInset book={{ ...lookup.data, id: lookup.data.title }} isLink={false} />}
      <FormTextField
        control={control}
        name="note"
        label="Nota (opcional)"
        lineCount={2}
        maxCharacters={LENGTHS.note.max}
      />
      {existingBookId !== undefined && (
        <Notice
          isError
          message="Ese libro ya está en el catálogo."
          action={{
            label: 'Ver el libro',
            onPress: () => navigation.navigate('Book', { bookId: existingBookId }),
          }}
        />
      )}
      <Button label="Enviar sugerencia" busy={isSubmitting} onPress={submit} />
    </ScrollScreen>
  );
}
