import type { LibraryOverview, ReaderProfile, ReadingStatus } from '@solapa/contract';
import { useQuery } from '@tanstack/react-query';
import { CoverShelf } from '../../components/book/CoverShelf';
import { PrivateLibraryMessage, QueryView } from '../../components/QueryView';
import { ScrollScreen } from '../../components/Screen';
import { StatusTiles } from '../../components/status/StatusTiles';
import { Card, IconButton, ListRow, SectionTitle, Text } from '../../components/ui';
import { useAccount, useScope } from '../../context/runtime';
import { useBlockReader } from '../../hooks/useBlockReader';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { queryKeys } from '../../services/queryKeys';
import { ProfileCard } from './ProfileCard';
import { SignOutRow } from './SignOutRow';

function LibrarySection({
  profile,
  library,
  isOwn,
}: {
  profile: ReaderProfile;
  library: LibraryOverview;
  isOwn: boolean;
}) {
  const navigation = useAppNavigation();
  const { filters } = useScope();

  function openShelf(status: ReadingStatus) {
    if (!isOwn) return navigation.navigate('ReaderLibrary', { readerId: profile.id, status });
    filters.library.setState({ status });
    navigation.popTo('Tabs', { screen: 'Library' });
  }

  return (
    <>
      <SectionTitle title="Leyendo ahora" />
      {library.readingNow.length > 0 ? (
        <CoverShelf books={library.readingNow} />
      ) : (
        <Text color="quiet">Ningún libro empezado por ahora.</Text>
      )}
      <SectionTitle
        title="Biblioteca"
        detail={profile.libraryPublic ? undefined : 'Solo vos la ves'}
      />
      <StatusTiles counts={library.counts} onSelect={openShelf} />
      <Card compact>
        <ListRow
          label={isOwn ? 'Libros que seguís' : 'Libros que sigue'}
          icon="bell"
          navigates
          onPress={() => navigation.navigate('FollowedBooks', { readerId: profile.id })}
        />
        {isOwn && (
          <>
            <ListRow
              label="Mis debates"
              icon="messages-square"
              navigates
              onPress={() => navigation.navigate('FollowedDebates')}
            />
            <ListRow
              label="Mis sugerencias"
              icon="book-plus"
              navigates
              onPress={() => navigation.navigate('Suggestions')}
            />
            <SignOutRow />
          </>
        )}
      </Card>
    </>
  );
}

export function ReaderScreen({ route, navigation }: ScreenProps<'Reader'>) {
  const { readerId } = route.params;
  const { api } = useScope();
  const requireSignIn = useSignInGuard();
  const blockReader = useBlockReader(() => navigation.goBack());
  const isOwn = useAccount()?.id === readerId;
  const query = useQuery({
    queryKey: queryKeys.reader(readerId),
    queryFn: () => api.readers.getProfile(readerId),
  });
  const reader = query.data;

  const action = isOwn ? (
    <IconButton label="Ajustes" icon="settings" onPress={() => navigation.navigate('Account')} />
  ) : (
    reader && (
      <IconButton
        label={`Bloquear a ${reader.displayName}`}
        icon="ban"
        variant="plain"
        onPress={requireSignIn(() => blockReader(reader))}
      />
    )
  );

  return (
    <ScrollScreen title={isOwn ? 'Tu perfil' : 'Perfil'} actions={action}>
      <QueryView query={query} isInset>
        {profile => (
          <>
            <ProfileCard key={profile.id} profile={profile} isOwn={isOwn} />
            {profile.library ? (
              <LibrarySection profile={profile} library={profile.library} isOwn={isOwn} />
            ) : (
              <PrivateLibraryMessage />
            )}
          </>
        )}
      </QueryView>
    </ScrollScreen>
  );
}
