import { StyleSheet } from 'react-native';
import { useAppTheme } from '../../theme/appTheme';
import { RADII, SPACING, toTint } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  isError?: boolean;
  icon?: IconName;
  action?: ButtonProps;
}

export function Notice({
  message,
  isError,
  icon = isError ? 'circle-alert' : 'info',
  action,
}: NoticeProps) {
  const { colors } = useAppTheme();
  const color = isError ? 'error' : 'quiet';
  return (
    <Row
      role={isError ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: isError ? toTint(colors.error) : colors.input }]}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="caption" color={color} fill style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="ghost" compact {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, borderRadius: RADII.md },
  message: { paddingVertical: SPACING.md },
});
