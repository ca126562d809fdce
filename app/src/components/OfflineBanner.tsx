import { useOnlineStatus } from '../hooks/useOnlineStatus';
import { useAppTheme } from '../theme/appTheme';
import { Icon, Row, Text } from './ui';

export function OfflineBanner() {
  const { colors } = useAppTheme();
  if (useOnlineStatus()) return null;
  return (
    <Row aria-live="polite" justify="center" padding="xs" style={{ backgroundColor: colors.muted }}>
      <Icon name="wifi-off" size={14} />
      <Text variant="smallStrong">Sin conexión</Text>
    </Row>
  );
}
