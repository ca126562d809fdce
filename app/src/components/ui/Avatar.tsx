import type { ReaderSummary } from '@solapa/contract';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../context/runtime';
import { createThemedStyles } from '../../theme/appTheme';
import { RADII } from '../../theme/tokens';
import { Text } from './Text';

const INITIALS_VARIANTS = { 32: 'smallStrong', 40: 'label', 56: 'heading', 96: 'display' } as const;

interface AvatarProps {
  reader: Pick<ReaderSummary, 'displayName' | 'avatarUrl'>;
  size?: keyof typeof INITIALS_VARIANTS;
}

function getInitials(name: string): string {
  const words = name.split(/[\s_]+/).filter(Boolean);
  return words
    .slice(0, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ reader, size = 40 }: AvatarProps) {
  const styles = useStyles();
  const { apiUrl } = useRuntime().services;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
      <Text variant={INITIALS_VARIANTS[size]} allowFontScaling={false}>
        {getInitials(reader.displayName)}
      </Text>
      {reader.avatarUrl !== null && (
        <Image
          accessibilityLabel=""
          source={apiUrl + reader.avatarUrl}
          recyclingKey={reader.avatarUrl}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.muted,
  },
}));
