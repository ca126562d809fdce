import type { ReaderProfile } from '@solapa/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { Avatar, Button, Column, Row, StatTile, Text } from '../../components/ui';
import { useFollowToggle } from '../../hooks/useFollowToggle';
import { useAppNavigation } from '../../navigation/routes';
import { createThemedStyles, useAppTheme } from '../../theme/appTheme';
import { pickDeepColor, RADII, SPACING } from '../../theme/tokens';

export function ProfileCard({ profile, isOwn }: { profile: ReaderProfile; isOwn: boolean }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const navigation = useAppNavigation();
  const { isFollowing, toggleFollow } = useFollowToggle('user', profile.id, profile.following);
  const readerId = profile.id;

  return (
    <Column gap="md">
      <LinearGradient
        colors={[pickDeepColor(readerId), colors.accent]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.banner}
      />
      <View style={styles.avatarRing}>
        <Avatar reader={profile} size={96} />
      </View>
      <Column>
        <Text variant="title" role="heading">
          {profile.displayName}
        </Text>
        <Text color="quiet">@{profile.username}</Text>
      </Column>
      {profile.bio !== '' && <Text>{profile.bio}</Text>}
      <Row align="stretch">
        <StatTile
          value={profile.followerCount}
          label={profile.followerCount === 1 ? 'Seguidor' : 'Seguidores'}
          onPress={() => navigation.navigate('Follows', { readerId, direction: 'followers' })}
        />
        <StatTile
          value={profile.followingCount}
          label={profile.followingCount === 1 ? 'Seguido' : 'Seguidos'}
          onPress={() => navigation.navigate('Follows', { readerId, direction: 'following' })}
        />
      </Row>
      {isOwn ? (
        <Button
          label="Editar perfil"
          icon="pencil"
          variant="outline"
          onPress={() => navigation.navigate('ProfileEditor')}
        />
      ) : (
        <Button
          label={isFollowing ? 'Siguiendo' : 'Seguir'}
          icon={isFollowing ? 'check' : 'user-plus'}
          variant={isFollowing ? 'outline' : 'filled'}
          onPress={toggleFollow}
        />
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { height: 104, borderRadius: RADII.card },
  avatarRing: {
    alignSelf: 'flex-start',
    marginTop: -68,
    marginLeft: SPACING.md,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.background,
  },
}));
