import { ScrollScreen } from '../../components/Screen';
import { Card, ListRow, Text } from '../../components/ui';
import { useRequiredAccount } from '../../context/runtime';
import type { ScreenProps } from '../../navigation/routes';
import { INFO_LINKS } from '../info/infoPages';
import { SignOutRow } from './SignOutRow';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const account = useRequiredAccount();
  return (
    <ScrollScreen title="Ajustes">
      <Text color="quiet">Entraste como {account.email}</Text>
      <Card compact>
        <ListRow
          label="Editar perfil"
          detail="Foto, nombre, favoritos y tema"
          icon="pencil"
          navigates
          onPress={() => navigation.navigate('ProfileEditor')}
        />
        <ListRow
          label="Lectores bloqueados"
          icon="ban"
          navigates
          onPress={() => navigation.navigate('BlockedReaders')}
        />
        {account.isModerator && (
          <ListRow
            label="Moderación"
            icon="shield-check"
            navigates
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
      </Card>
      <Card compact>
        {INFO_LINKS.map(({ page, label, icon }) => (
          <ListRow
            key={page}
            label={label}
            icon={icon}
            navigates
            onPress={() => navigation.navigate('Info', { page })}
          />
        ))}
      </Card>
      <Card compact>
        <SignOutRow />
        <ListRow
          label="Eliminar mi cuenta"
          icon="trash"
          destructive
          navigates
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </ScrollScreen>
  );
}
