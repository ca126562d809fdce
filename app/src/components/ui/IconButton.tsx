import { createThemedStyles, useAppTheme } from '../../theme/appTheme';
import { RADII, toTint, type ColorName } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const DEFAULT_COLORS = {
  plain: 'quiet',
  outline: 'text',
  filled: 'onPrimary',
  tinted: 'primary',
  overMedia: 'onMedia',
} satisfies Record<string, ColorName>;

interface IconButtonProps extends Omit<TouchableProps, 'style' | 'children'> {
  icon: IconName;
  variant?: keyof typeof DEFAULT_COLORS;
  color?: ColorName;
}

export function IconButton({
  icon,
  variant = 'outline',
  color = DEFAULT_COLORS[variant],
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const background =
    variant === 'tinted' ? { backgroundColor: toTint(colors[color]) } : styles[variant];
  return (
    <Touchable {...props} style={[styles.base, background]}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  base: { alignItems: 'center', borderRadius: RADII.md },
  plain: {},
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.primary },
  overMedia: { backgroundColor: colors.mediaControl },
}));
