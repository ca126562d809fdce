import { LENGTHS, reasonSchema } from '@solapa/contract';
import { SuggestionCard } from '../../components/book/SuggestionCard';
import { FormTextField } from '../../components/FormFields';
import { ScrollScreen } from '../../components/Screen';
import { Button } from '../../components/ui';
import { useScope } from '../../context/runtime';
import type { ScreenProps } from '../../navigation/routes';
import { useModerationForm } from './useModerationForm';

export function RejectSuggestionScreen({ route }: ScreenProps<'RejectSuggestion'>) {
  const { suggestion } = route.params;
  const { api } = useScope();
  const { control, formState, submit } = useModerationForm(
    reasonSchema,
    { reason: '' },
    ({ reason }) => api.moderation.rejectSuggestion(suggestion.id, reason),
  );
  return (
    <ScrollScreen title="Rechazar sugerencia">
      <SuggestionCard suggestion={suggestion} />
      <FormTextField
        control={control}
        name="reason"
        label="Motivo"
        hint="Lo va a leer quien sugirió el libro."
        lineCount={3}
        maxCharacters={LENGTHS.reason.max}
      />
      <Button
        label="Rechazar"
        variant="destructive"
        busy={formState.isSubmitting}
        onPress={submit}
      />
    </ScrollScreen>
  );
}
