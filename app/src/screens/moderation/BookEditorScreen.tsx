import { bookSchema, LENGTHS, type BookInput } from '@solapa/contract';
import { useController } from 'react-hook-form';
import { Cover } from '../../components/book/Cover';
import { AUTHORS_INPUT, FormTextField, ISBN_INPUT, joinAuthors } from '../../components/FormFields';
import { ImageEditor } from '../../components/ImageEditor';
import { Screen, ScrollContent, Toolbar } from '../../components/Screen';
import { TagPicker } from '../../components/tags/TagPicker';
import { Button, Column, Notice } from '../../components/ui';
import { useScope } from '../../context/runtime';
import { useBook } from '../../hooks/useBooks';
import type { ScreenProps } from '../../navigation/routes';
import { useModerationForm } from './useModerationForm';

const TEXT_INPUTS = [
  { name: 'title', label: 'Título' },
  { name: 'authors', ...AUTHORS_INPUT },
  { name: 'isbn13', ...ISBN_INPUT },
  { name: 'year', label: 'Año', keyboardType: 'numbers-and-punctuation' },
  { name: 'pages', label: 'Páginas', keyboardType: 'number-pad' },
  { name: 'originalTitle', label: 'Título original' },
  { name: 'series', label: 'Serie' },
  { name: 'seriesNumber', label: 'Número en la serie', keyboardType: 'decimal-pad' },
  { name: 'synopsis', label: 'Sinopsis', lineCount: 4, maxCharacters: LENGTHS.synopsis.max },
] as const;

function toFormValues(book: Partial<BookInput>) {
  const texts = Object.fromEntries(
    TEXT_INPUTS.map(({ name }) => [name, String(book[name] ?? '')]),
  ) as Record<(typeof TEXT_INPUTS)[number]['name'], string>;
  return {
    ...texts,
    authors: joinAuthors(book.authors ?? []),
    genres: book.genres ?? [],
    tropes: book.tropes ?? [],
  };
}

function CoverEditor({ bookId }: { bookId: string }) {
  const { api } = useScope();
  const book = useBook(bookId).data;
  if (!book) return null;
  return (
    <ImageEditor
      usage="cover"
      hasImage={book.coverUrl !== null}
      onUpload={file => api.moderation.uploadCover(bookId, file)}
      onRemove={() => api.moderation.deleteCover(bookId)}
    >
      <Cover book={book} width={96} />
    </ImageEditor>
  );
}

export function BookEditorScreen({ route }: ScreenProps<'BookEditor'>) {
  const { values, bookId, suggestionId } = route.params;
  const { moderation } = useScope().api;

  function saveBook(input: BookInput) {
    if (suggestionId) return moderation.approveSuggestion(suggestionId, input);
    return bookId ? moderation.updateBook(bookId, input) : moderation.addBook(input);
  }
  const { control, formState, submit } = useModerationForm(
    bookSchema,
    toFormValues(values),
    saveBook,
  );
  const genres = useController({ control, name: 'genres' });
  const tropes = useController({ control, name: 'tropes' });
  const tagError = (genres.fieldState.error ?? tropes.fieldState.error)?.message;

  return (
    <Screen
      title={bookId ? 'Editar libro' : 'Nuevo libro'}
      actions={
        <Button
          label={suggestionId ? 'Aprobar' : 'Guardar'}
          compact
          busy={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <Toolbar>{tagError !== undefined && <Notice isError message={tagError} />}</Toolbar>
      <ScrollContent>
        {bookId !== undefined && <CoverEditor bookId={bookId} />}
        <Column gap="sm">
          {TEXT_INPUTS.map(input => (
            <FormTextField key={input.name} control={control} {...input} />
          ))}
        </Column>
        <TagPicker
          value={{ genres: genres.field.value, tropes: tropes.field.value }}
          onChange={selection => {
            genres.field.onChange(selection.genres);
            tropes.field.onChange(selection.tropes);
          }}
        />
      </ScrollContent>
    </Screen>
  );
}
