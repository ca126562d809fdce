import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import { TEXT_VARIANTS, type ColorName, type TextVariant } from '../../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Takes the remaining width of its row. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  fill,
  style,
  ...props
}: TextProps) {
  const { colors } = useAppTheme();
  return (
    <NativeText
      {...props}
      style={[
        styles.base,
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        centered && styles.centered,
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
  fill: { flex: 1 },
});
