import { View } from 'react-native';
import { createThemedStyles, useAppTheme } from '../../theme/appTheme';
import { RADII, type ColorName } from '../../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  /** Omit it when nearby text already states the value. */
  label?: string;
}

export function ProgressBar({ fraction, color = 'primary', label }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const percent = Math.round(Math.min(1, fraction) * 100);
  const accessibility = label
    ? ({
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      } as const)
    : undefined;
  return (
    <View {...accessibility} style={styles.track}>
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: colors.muted },
  bar: { height: 6, borderRadius: RADII.pill },
}));
