import { LENGTHS, tagSchema, type Tag, type TagKind } from '@solapa/contract';
import { Controller } from 'react-hook-form';
import { FormSwitch, FormTextField } from '../../components/FormFields';
import { ScrollScreen } from '../../components/Screen';
import { askConfirmation, Button, SegmentedControl } from '../../components/ui';
import { useScope } from '../../context/runtime';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { useModerationForm } from './useModerationForm';

const KIND_LABELS: Record<TagKind, string> = { genre: 'Género', trope: 'Tropo' };
const NEW_TAG: Omit<Tag, 'id'> = {
  kind: 'trope',
  name: '',
  group: '',
  description: '',
  aliases: [],
  spoiler: false,
};

export function TagEditorScreen({ route }: ScreenProps<'TagEditor'>) {
  const { tag } = route.params;
  const { moderation } = useScope().api;
  const initialTag = tag ?? NEW_TAG;
  const { control, formState, submit, closeForm } = useModerationForm(
    tagSchema,
    { ...initialTag, aliases: initialTag.aliases.join(', ') },
    input => (tag ? moderation.updateTag(tag.id, input) : moderation.createTag(input)),
  );

  const deleteTag = useAction(async ({ id, name }: Tag) => {
    const message = 'Se quita de todos los libros y de los favoritos. No se puede deshacer.';
    if (
      !(await askConfirmation({
        title: `¿Eliminar «${name}»?`,
        message,
        confirmLabel: 'Eliminar',
        destructive: true,
      }))
    )
      return;
    await moderation.deleteTag(id);
    closeForm();
  });

  return (
    <ScrollScreen
      title={tag ? KIND_LABELS[tag.kind] : 'Agregar'}
      actions={<Button label="Guardar" compact busy={formState.isSubmitting} onPress={submit} />}
    >
      {!tag && (
        <Controller
          control={control}
          name="kind"
          render={({ field }) => (
            <SegmentedControl labels={KIND_LABELS} value={field.value} onChange={field.onChange} />
          )}
        />
      )}
      <FormTextField control={control} name="name" label="Nombre" />
      <FormTextField
        control={control}
        name="group"
        label="Grupo"
        hint="Por ejemplo: Dinámica, Situación o Trama."
      />
      <FormTextField
        control={control}
        name="description"
        label="Explicación"
        lineCount={2}
        maxCharacters={LENGTHS.tagDescription.max}
      />
      <FormTextField
        control={control}
        name="aliases"
        label="Otros nombres"
        hint="Separalos con comas."
        autoCapitalize="none"
      />
      <FormSwitch
        control={control}
        name="spoiler"
        label="Revela la trama"
        detail="En cada libro queda tapado, como un spoiler."
      />
      {tag && (
        <Button
          label="Eliminar"
          icon="trash"
          variant="destructiveGhost"
          onPress={() => deleteTag.run(tag)}
        />
      )}
    </ScrollScreen>
  );
}
