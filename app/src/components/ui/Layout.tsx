import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';
import { SPACING, type Spacing } from '../../theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({
  gap = 'none',
  padding,
  align,
  justify,
  fill,
  style,
  ...props
}: LayoutProps) {
  const layout = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return (
    <View
      {...props}
      style={[layout, padding && { padding: SPACING[padding] }, fill && styles.fill, style]}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...props
}: LayoutProps & { wrap?: boolean }) {
  return (
    <Column {...props} gap={gap} align={align} style={[styles.row, wrap && styles.wrap, style]} />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
