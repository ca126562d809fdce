import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../theme/appTheme';
import { RADII, SPACING, toTint, type ColorName } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  neutral: 'text',
  included: 'onPrimary',
  excluded: 'error',
  muted: 'quiet',
} satisfies Record<string, ColorName>;

interface ChipProps extends Omit<TouchableProps, 'style' | 'children'> {
  state?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  count?: string;
}

export function Chip({
  label,
  accessibilityLabel = label,
  state = 'neutral',
  icon,
  count,
  ...props
}: ChipProps) {
  const styles = useStyles();
  const color = CONTENT_COLORS[state];
  const leadingIcon = state === 'excluded' ? 'minus' : icon;
  return (
    <Touchable {...props} label={accessibilityLabel}>
      <View style={[styles.pill, styles[state]]}>
        {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
        <Text
          variant={state === 'muted' ? 'caption' : 'label'}
          color={color}
          numberOfLines={1}
          style={state === 'excluded' && styles.struckThrough}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="caption" color="quiet" style={styles.count}>
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** Wraps chips. Their touch targets already leave the vertical gap. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },

  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  neutral: { backgroundColor: colors.surface, borderColor: colors.border },
  included: { backgroundColor: colors.primary, borderColor: colors.primary },
  excluded: { backgroundColor: toTint(colors.error), borderColor: toTint(colors.error) },
  muted: { minHeight: 32, backgroundColor: colors.input, borderWidth: 0 },
  struckThrough: { textDecorationLine: 'line-through' },
  count: { flexShrink: 0 },
}));
