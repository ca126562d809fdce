import { accountUpdateSchema, LENGTHS } from '@solapa/contract';
import { FormTextField } from '../../components/FormFields';
import { ImageEditor } from '../../components/ImageEditor';
import { ScrollScreen } from '../../components/Screen';
import { Avatar, Button, Card, Column, ListRow, SegmentedControl, Text } from '../../components/ui';
import { useRequiredAccount, useScope } from '../../context/runtime';
import { useAccountUpdate } from '../../hooks/useAccountUpdate';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/routes';
import { useSchemePreference, type SchemePreference } from '../../theme/appTheme';

const SCHEME_LABELS: Record<SchemePreference, string> = {
  system: 'Automático',
  light: 'Claro',
  dark: 'Oscuro',
};

export function ProfileEditorScreen({ navigation }: ScreenProps<'ProfileEditor'>) {
  const { api } = useScope();
  const account = useRequiredAccount();
  const applyAccount = useAccountUpdate();
  const { preference } = useSchemePreference();
  const { control, formState, createSubmitHandler } = useSchemaForm(accountUpdateSchema, {
    displayName: account.displayName,
    bio: account.bio,
  });
  const leaveScreen = useLeaveGuard(formState.isDirty);
  const submit = createSubmitHandler(async update => {
    applyAccount(await api.accounts.updateAccount(update));
    leaveScreen();
  });

  return (
    <ScrollScreen
      title="Editar perfil"
      actions={<Button label="Guardar" compact busy={formState.isSubmitting} onPress={submit} />}
    >
      <ImageEditor
        usage="avatar"
        hasImage={account.avatarUrl !== null}
        onUpload={async file => applyAccount(await api.accounts.uploadAvatar(file))}
        onRemove={async () => applyAccount(await api.accounts.deleteAvatar())}
      >
        <Avatar reader={account} size={96} />
      </ImageEditor>
      <FormTextField
        control={control}
        name="displayName"
        label="Nombre"
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="bio"
        label="Sobre vos"
        lineCount={3}
        maxCharacters={LENGTHS.bio.max}
      />
      <Card compact>
        <ListRow
          label="Géneros y tropos favoritos"
          icon="heart"
          navigates
          onPress={() => navigation.navigate('Favorites')}
        />
      </Card>
      <Column gap="xs">
        <Text variant="label">Tema</Text>
        <SegmentedControl
          labels={SCHEME_LABELS}
          value={preference}
          onChange={selected => useSchemePreference.setState({ preference: selected })}
        />
      </Column>
    </ScrollScreen>
  );
}
