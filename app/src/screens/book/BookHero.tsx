import type { BookSummary } from '@solapa/contract';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Cover } from '../../components/book/Cover';
import { useRuntime } from '../../context/runtime';
import { createThemedStyles, useAppTheme } from '../../theme/appTheme';
import { pickDeepColor, RADII, SPACING, toTransparent } from '../../theme/tokens';

const HERO_HEIGHT = 320;
const CARD_OVERLAP = 40;

export function BookHero({ book }: { book: BookSummary }) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { apiUrl } = useRuntime().services;
  return (
    <View
      style={[
        styles.hero,
        { height: HERO_HEIGHT + useSafeAreaInsets().top, backgroundColor: pickDeepColor(book.id) },
      ]}
    >
      {book.coverUrl !== null && (
        <Image
          accessibilityLabel=""
          source={apiUrl + book.coverUrl}
          blurRadius={24}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.shade]} />
      <LinearGradient
        colors={[toTransparent(colors.background), colors.background]}
        locations={[0.55, 0.97]}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.cover}>
        <Cover book={book} width={136} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
    marginHorizontal: -SPACING.lg,
    marginBottom: -CARD_OVERLAP,
    paddingBottom: CARD_OVERLAP + SPACING.lg,
  },
  shade: { backgroundColor: colors.mediaShade },
  cover: { borderRadius: RADII.sm, boxShadow: `0 6px 20px ${colors.scrim}` },
}));
