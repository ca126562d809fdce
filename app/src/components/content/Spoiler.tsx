import { BlurTargetView, BlurView } from 'expo-blur';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, useAppTheme } from '../../theme/appTheme';
import { RADII, SPACING } from '../../theme/tokens';
import { Icon, Row, Text, Touchable } from '../ui';

const FILLER_LINE_WIDTHS = ['100%', '92%', '60%'] as const;

interface SpoilerProps {
  isSpoiler: boolean;

  warning?: string;
  children: ReactNode;
}

/** The blur covers filler lines. `children` are not rendered until the reader taps. */
export function Spoiler({ isSpoiler, warning = 'Spoiler', children }: SpoilerProps) {
  const styles = useStyles();
  const { scheme } = useAppTheme();
  const fillerRef = useRef<View>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  if (!isSpoiler || isRevealed) return children;

  const label = `${warning} · tocá para ver`;
  return (
    <Touchable label={label} onPress={() => setIsRevealed(true)} style={styles.cover}>
      <BlurTargetView ref={fillerRef} style={StyleSheet.absoluteFill}>
        <View style={styles.filler}>
          {FILLER_LINE_WIDTHS.map(width => (
            <View key={width} style={[styles.fillerLine, { width }]} />
          ))}
        </View>
      </BlurTargetView>
      <BlurView
        blurTarget={fillerRef}
        blurMethod="dimezisBlurViewSdk31Plus"
        intensity={16}
        tint={scheme}
        style={StyleSheet.absoluteFill}
      />
      <Row style={styles.pill}>
        <Icon name="eye-off" size={16} />
        <Text variant="label">{label}</Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: {
    minHeight: 64,
    alignItems: 'center',
    overflow: 'hidden',
    padding: SPACING.sm,
    borderRadius: RADII.md,
  },
  filler: { flex: 1, justifyContent: 'space-between', padding: SPACING.sm },
  fillerLine: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.quiet, opacity: 0.35 },
  pill: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
