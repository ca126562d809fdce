import { useIsFocused } from '@react-navigation/native';
import type { BookDetail } from '@solapa/contract';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Button, IconButton, Row, Text } from '../../components/ui';
import { useAccount } from '../../context/runtime';
import { useFollowToggle } from '../../hooks/useFollowToggle';
import { useAppNavigation } from '../../navigation/routes';
import { createThemedStyles } from '../../theme/appTheme';
import { SPACING } from '../../theme/tokens';

/** Floats over the hero, and turns solid once the page has scrolled past it. */
export function BookTopBar({ book, isSolid }: { book: BookDetail; isSolid: boolean }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const isModerator = useAccount()?.isModerator;
  const { isFollowing, toggleFollow } = useFollowToggle('book', book.id, book.viewer.following);
  const variant = isSolid ? 'outline' : 'overMedia';

  return (
    <View style={[styles.bar, isSolid && styles.solid, { paddingTop: useSafeAreaInsets().top }]}>
      {isFocused && !isSolid && <StatusBar style="light" />}
      <Row style={styles.buttons}>
        <IconButton
          label="Volver"
          icon="arrow-left"
          variant={variant}
          onPress={() => navigation.goBack()}
        />
        <Text variant="subheading" numberOfLines={1} fill>
          {isSolid && book.title}
        </Text>
        {isModerator && (
          <IconButton
            label="Editar el libro"
            icon="pencil"
            variant={variant}
            onPress={() => navigation.navigate('BookEditor', { bookId: book.id, values: book })}
          />
        )}
        <Button
          label={isFollowing ? 'Siguiendo' : 'Seguir'}
          accessibilityLabel={isFollowing ? 'Siguiendo este libro' : 'Seguir este libro'}
          icon={isFollowing ? 'bell-ring' : 'bell-plus'}
          variant={variant}
          compact
          onPress={toggleFollow}
        />
      </Row>
      <OfflineBanner />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  solid: { backgroundColor: colors.background },
  buttons: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
}));
