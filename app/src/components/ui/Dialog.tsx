import { ScrollView } from 'react-native';
import { createThemedStyles } from '../../theme/appTheme';
import { SPACING } from '../../theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Column, Row } from './Layout';
import { openOverlay, useOverlay } from './OverlayHost';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancelar',
  destructive,
  onConfirm,
}: Confirmation & { onConfirm: () => void }) {
  const styles = useStyles();
  const { isClosing, dismiss } = useOverlay();
  if (isClosing) return null;
  return (
    <ScrollView style={styles.scrim} contentContainerStyle={styles.centered}>
      <Column
        role="alertdialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={dismiss}
        style={styles.dialog}
      >
        <Card style={styles.card}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="quiet">{message}</Text>
          <Row wrap>
            <Button label={cancelLabel} variant="outline" fill onPress={dismiss} />
            <Button
              label={confirmLabel}
              variant={destructive ? 'destructive' : 'filled'}
              fill
              onPress={onConfirm}
            />
          </Row>
        </Card>
      </Column>
    </ScrollView>
  );
}

export async function askConfirmation(confirmation: Confirmation): Promise<boolean> {
  return (
    (await openOverlay<true>(close => (
      <Dialog {...confirmation} onConfirm={() => close(true)} />
    ))) ?? false
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  dialog: { width: '100%', maxWidth: 340 },
  card: { padding: SPACING.xl },
}));
