import { Controller } from 'react-hook-form';
import { BookInset } from '../../components/book/BookLine';
import { FormSwitch, FormTextField } from '../../components/FormFields';
import { QueryFallback } from '../../components/QueryView';
import { Screen, ScrollScreen } from '../../components/Screen';
import { Button, Column, StarPicker, Text } from '../../components/ui';
import { useBook } from '../../hooks/useBooks';
import type { ScreenProps } from '../../navigation/routes';
import { COMPOSER_KINDS, SPOILER_SWITCH } from './composerKinds';
import { useComposerForm, type ComposerTarget } from './useComposerForm';

function Composer(target: ComposerTarget) {
  const { kind, book, content } = target;
  const { title, inputs } = COMPOSER_KINDS[kind];
  const { control, isValid, isSubmitting, submit, deleteContent } = useComposerForm(target);

  return (
    <ScrollScreen
      title={title}
      actions={
        <Button
          label={content ? 'Guardar' : 'Publicar'}
          compact
          disabled={!isValid}
          busy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <BookInset book={book} isLink={false} />
      {kind === 'review' && (
        <Column>
          <Text variant="label">Tu calificación (opcional)</Text>
          <Controller
            control={control}
            name="stars"
            render={({ field }) => <StarPicker value={field.value} onChange={field.onChange} />}
          />
        </Column>
      )}
      {inputs.map(input => (
        <FormTextField key={input.name} control={control} {...input} />
      ))}
      <FormSwitch control={control} name="spoiler" {...SPOILER_SWITCH} />
      {content && (
        <Button label="Eliminar" icon="trash" variant="destructiveGhost" onPress={deleteContent} />
      )}
    </ScrollScreen>
  );
}

export function ComposerScreen({ route }: ScreenProps<'Composer'>) {
  const { kind, bookId, content } = route.params;
  const query = useBook(bookId);
  if (query.data) return <Composer kind={kind} book={query.data} content={content} />;
  return (
    <Screen title={COMPOSER_KINDS[kind].title}>
      <QueryFallback query={query} />
    </Screen>
  );
}
