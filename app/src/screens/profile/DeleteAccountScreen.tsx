import { accountDeletionSchema } from '@solapa/contract';
import { FormTextField, PASSWORD_INPUT } from '../../components/FormFields';
import { ScrollScreen } from '../../components/Screen';
import { Button, Notice, Text } from '../../components/ui';
import { useRequiredAccount, useRuntime, useScope } from '../../context/runtime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { showToast } from '../../utils/toast';

export function DeleteAccountScreen() {
  const { sessions } = useRuntime();
  const scope = useScope();
  const account = useRequiredAccount();
  const { control, formState, createSubmitHandler } = useSchemaForm(accountDeletionSchema, {
    password: '',
  });
  const submit = createSubmitHandler(async ({ password }) => {
    await sessions.deleteAccount(scope, account, password);
    showToast({ tone: 'success', title: 'Eliminamos tu cuenta' });
  });

  return (
    <ScrollScreen title="Eliminar mi cuenta">
      <Text>
        Se borran tu perfil, tu biblioteca, tus calificaciones y todo lo que publicaste, incluidos
        tus videos y tus debates con sus respuestas. No se puede deshacer.
      </Text>
      <Notice message="Si querés conservar tus lecturas, antes exportalas desde Biblioteca." />
      <FormTextField
        control={control}
        name="password"
        {...PASSWORD_INPUT}
        hint="Escribila para confirmar que sos vos."
      />
      <Button
        label="Eliminar para siempre"
        variant="destructive"
        busy={formState.isSubmitting}
        onPress={submit}
      />
    </ScrollScreen>
  );
}
