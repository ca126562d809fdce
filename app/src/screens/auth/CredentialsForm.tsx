import { signInSchema, signUpSchema, type InputSchema, type SignInInput } from '@solapa/contract';
import { useState } from 'react';
import {
  EMAIL_INPUT,
  FormTextField,
  NEW_PASSWORD_INPUT,
  PASSWORD_INPUT,
} from '../../components/FormFields';
import { Button, Column, Notice } from '../../components/ui';
import { useRuntime, useScope } from '../../context/runtime';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppNavigation } from '../../navigation/routes';
import { getErrorMessage } from '../../utils/errors';

export type AuthMode = 'signIn' | 'signUp';

export function CredentialsForm({ mode }: { mode: AuthMode }) {
  const { api } = useScope();
  const { sessions } = useRuntime();
  const navigation = useAppNavigation();
  const [failure, setFailure] = useState<{ mode: AuthMode; message: string } | null>(null);
  const isSignUp = mode === 'signUp';
  const schema: InputSchema<SignInInput & { username?: string }> = isSignUp
    ? signUpSchema
    : signInSchema;
  const { control, formState, getValues, setFocus, createSubmitHandler } = useSchemaForm(schema, {
    email: '',
    password: '',
    username: '',
  });

  const submit = createSubmitHandler(
    async ({ username, ...credentials }) => {
      setFailure(null);
      const session = await (username
        ? api.accounts.signUp({ ...credentials, username })
        : api.accounts.signIn(credentials));
      await sessions.startSession(session, mode);
    },
    error => setFailure({ mode, message: getErrorMessage(error) }),
  );

  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name="email"
        {...EMAIL_INPUT}
        returnKeyType="next"
        onSubmitEditing={() => setFocus(isSignUp ? 'username' : 'password')}
      />
      {isSignUp && (
        <FormTextField
          control={control}
          name="username"
          label="Nombre de usuario"
          hint="De 3 a 20 letras, números o guiones bajos."
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('password')}
        />
      )}
      <FormTextField
        control={control}
        name="password"
        {...(isSignUp ? NEW_PASSWORD_INPUT : PASSWORD_INPUT)}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      {failure?.mode === mode && <Notice isError message={failure.message} />}
      <Button
        label={isSignUp ? 'Crear cuenta' : 'Iniciar sesión'}
        busy={formState.isSubmitting}
        onPress={submit}
      />
      {isSignUp ? (
        <Notice message="Al crear tu cuenta aceptás las normas de la comunidad." />
      ) : (
        <Button
          label="Olvidé mi contraseña"
          variant="ghost"
          onPress={() => navigation.navigate('PasswordReset', { email: getValues('email') })}
        />
      )}
    </Column>
  );
}
