import { RESET_CODE_LENGTH, resetConfirmationSchema, resetRequestSchema } from '@solapa/contract';
import { useState } from 'react';
import { EMAIL_INPUT, FormTextField, NEW_PASSWORD_INPUT } from '../../components/FormFields';
import { ScrollScreen } from '../../components/Screen';
import { Button, Text } from '../../components/ui';
import { useRuntime, useScope } from '../../context/runtime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../utils/toast';

function CodeRequestForm({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { api } = useScope();
  const { control, formState, createSubmitHandler } = useSchemaForm(resetRequestSchema, { email });
  const submit = createSubmitHandler(async input => {
    await api.accounts.requestReset(input.email);
    onSent(input.email);
  });
  return (
    <>
      <Text color="quiet">
        Te mandamos un código por correo para que elijas una contraseña nueva.
      </Text>
      <FormTextField control={control} name="email" {...EMAIL_INPUT} onSubmitEditing={submit} />
      <Button label="Enviar código" busy={formState.isSubmitting} onPress={submit} />
    </>
  );
}

function NewPasswordForm({ email, onRestart }: { email: string; onRestart: () => void }) {
  const { api } = useScope();
  const { sessions } = useRuntime();
  const { control, formState, createSubmitHandler } = useSchemaForm(resetConfirmationSchema, {
    email,
    code: '',
    password: '',
  });
  const submit = createSubmitHandler(async input => {
    await api.accounts.confirmReset(input);
    showToast({ tone: 'success', title: 'Cambiamos tu contraseña' });
    await sessions.startSession(await api.accounts.signIn(input), 'signIn');
  });
  return (
    <>
      <Text color="quiet">
        Si {email} tiene una cuenta, le enviamos un código de {RESET_CODE_LENGTH} dígitos.
      </Text>
      <FormTextField
        control={control}
        name="code"
        label="Código"
        keyboardType="number-pad"
        autoComplete="one-time-code"
      />
      <FormTextField
        control={control}
        name="password"
        {...NEW_PASSWORD_INPUT}
        label="Contraseña nueva"
        onSubmitEditing={submit}
      />
      <Button label="Cambiar la contraseña" busy={formState.isSubmitting} onPress={submit} />
      <Button label="Pedir otro código" variant="ghost" onPress={onRestart} />
    </>
  );
}

export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>) {
  const [{ email, isCodeSent }, setProgress] = useState({
    email: route.params.email,
    isCodeSent: false,
  });
  return (
    <ScrollScreen title="Recuperá tu cuenta">
      {isCodeSent ? (
        <NewPasswordForm
          email={email}
          onRestart={() => setProgress({ email, isCodeSent: false })}
        />
      ) : (
        <CodeRequestForm
          email={email}
          onSent={recipient => setProgress({ email: recipient, isCodeSent: true })}
        />
      )}
    </ScrollScreen>
  );
}
