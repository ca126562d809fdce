import { formatCount } from '@solapa/contract';
import { View } from 'react-native';
import { Column, Row, Text } from '../../components/ui';
import { createThemedStyles } from '../../theme/appTheme';
import { getMonthName } from '../../utils/dates';

const MAX_BAR_HEIGHT = 56;
const EMPTY_BAR_HEIGHT = 4;

export function MonthChart({ countsByMonth }: { countsByMonth: number[] }) {
  const styles = useStyles();
  const maxCount = Math.max(1, ...countsByMonth);
  const descriptions = countsByMonth.flatMap((count, month) =>
    count > 0 ? `${formatCount(count, 'libro')} en ${getMonthName(month)}` : [],
  );

  return (
    <Row
      accessible
      role="img"
      aria-label={descriptions.join(', ') || 'Ningún libro terminado'}
      gap="xs"
      align="flex-end"
    >
      {countsByMonth.map((count, month) => (
        <Column key={month} gap="xs" fill>
          {count > 0 && (
            <Text variant="small" color="quiet" maxFontSizeMultiplier={1.2} centered>
              {count}
            </Text>
          )}
          <View
            style={[
              styles.bar,
              count === 0 && styles.emptyBar,
              { height: Math.max(EMPTY_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT) },
            ]}
          />
          <Text variant="small" color="quiet" centered>
            {getMonthName(month).charAt(0).toUpperCase()}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderRadius: 5, backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.muted },
}));
