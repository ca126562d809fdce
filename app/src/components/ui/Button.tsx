import { ActivityIndicator } from 'react-native';
import { createThemedStyles, useAppTheme } from '../../theme/appTheme';
import { RADII, SPACING, type ColorName } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CONTENT_COLORS = {
  filled: 'onPrimary',
  outline: 'text',
  ghost: 'primary',
  quiet: 'quiet',
  destructive: 'onMedia',
  destructiveGhost: 'error',
  overMedia: 'onMedia',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Pick<TouchableProps, 'label' | 'onPress' | 'disabled'> {
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Replaces `label` for screen readers, when the visible text needs its context. */
  accessibilityLabel?: string;
  busy?: boolean;
  compact?: boolean;
  /** Shares the remaining width of its row. */
  fill?: boolean;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'filled',
  icon,
  trailingIcon,
  busy,
  compact,
  fill,
  disabled,
  onPress,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      style={[
        styles.base,
        compact ? styles.compact : styles.regular,
        styles[variant],
        fill && styles.fill,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={color} centered>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => {
  const withoutBackground = { paddingHorizontal: SPACING.xs };
  return {
    base: {
      flexDirection: 'row',
      alignItems: 'center',

      gap: 6,
      borderRadius: RADII.control,
      paddingVertical: SPACING.xs,
    },
    regular: { minHeight: 48, paddingHorizontal: SPACING.lg },
    compact: { paddingHorizontal: SPACING.md },
    fill: { flexGrow: 1, flexShrink: 1 },
    filled: { backgroundColor: colors.primary },
    outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    ghost: withoutBackground,
    quiet: withoutBackground,
    destructive: { backgroundColor: colors.alert },
    destructiveGhost: withoutBackground,
    overMedia: { backgroundColor: colors.mediaControl },
  };
});
