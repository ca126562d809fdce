import { READING_STATUSES, STATUS_LABELS, type ReadingStatus } from '@solapa/contract';
import { View } from 'react-native';
import { createThemedStyles, useAppTheme } from '../../theme/appTheme';
import { MIN_TOUCH_SIZE, RADII, SPACING, toTint } from '../../theme/tokens';
import { Button, Column, Icon, Row, Sheet, Text, Touchable } from '../ui';
import { STATUS_STYLES } from './statusStyles';

export type StatusChoice = ReadingStatus | 'reread' | 'details' | 'remove';

interface StatusSheetProps {
  title: string;
  currentStatus: ReadingStatus | undefined;
  offersDetails: boolean;
  onChoose: (choice: StatusChoice) => void;
}

export function StatusSheet({ title, currentStatus, offersDetails, onChoose }: StatusSheetProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  return (
    <Sheet title={title}>
      <Column role="radiogroup" aria-label="Estado de lectura" gap="sm">
        {READING_STATUSES.map(status => {
          const { icon, color } = STATUS_STYLES[status];
          const isCurrent = status === currentStatus;
          return (
            <Touchable
              key={status}
              role="radio"
              aria-checked={isCurrent}
              label={STATUS_LABELS[status]}
              onPress={() => onChoose(status)}
              style={[styles.option, isCurrent && styles.current]}
            >
              <View style={[styles.circle, { backgroundColor: toTint(colors[color]) }]}>
                <Icon name={icon} color={color} />
              </View>
              <Text variant="strong" fill>
                {STATUS_LABELS[status]}
              </Text>
              {isCurrent && <Icon name="check" color="primary" />}
            </Touchable>
          );
        })}
      </Column>
      {currentStatus && (
        <>
          <Row wrap>
            {offersDetails && (
              <Button
                label="Fechas y progreso"
                icon="calendar"
                variant="outline"
                fill
                onPress={() => onChoose('details')}
              />
            )}
            {currentStatus === 'read' && (
              <Button
                label="Releer"
                icon="repeat"
                variant="outline"
                fill
                onPress={() => onChoose('reread')}
              />
            )}
          </Row>
          <Button
            label="Quitar de mi biblioteca"
            variant="destructiveGhost"
            onPress={() => onChoose('remove')}
          />
        </>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    paddingRight: SPACING.lg,
    borderRadius: RADII.control,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  current: { borderColor: colors.primary },
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
}));
