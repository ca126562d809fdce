import { StyleSheet } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import { RADII, SPACING, toTint, type ColorName } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

export function Badge({ label, color = 'quiet', icon }: BadgeProps) {
  const { colors } = useAppTheme();
  const backgroundColor = color === 'quiet' ? colors.input : toTint(colors[color]);
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="small" color={color} numberOfLines={1}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
