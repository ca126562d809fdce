import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../theme/appTheme';
import { RADII, SPACING } from '../../theme/tokens';
import { Column, Row } from './Layout';

interface CardProps {
  children: ReactNode;
  /** The tighter card of list rows. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, compact, style }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, compact && styles.compact, style]}>{children}</View>;
}

interface RowCardProps {
  children: ReactNode;
  /** At the end of the row. */
  action: ReactNode;
  align?: 'center' | 'flex-start';
}

export function RowCard({ children, action, align }: RowCardProps) {
  return (
    <Card compact>
      <Row gap="xs" align={align}>
        <Column fill>{children}</Column>
        {action}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  compact: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.control },
}));
