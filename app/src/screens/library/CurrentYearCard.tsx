import { formatCount, type LibraryEntry } from '@solapa/contract';
import { memo } from 'react';
import { Card, Icon, Row, Text, Touchable } from '../../components/ui';
import { useAppNavigation } from '../../navigation/routes';
import { getToday, getYear } from '../../utils/dates';
import { MonthChart } from './MonthChart';
import { listFinishedReadings, summarizeYear } from './readingLog';
import { useReadingGoal } from './useReadingGoal';

export const CurrentYearCard = memo(function CurrentYearCard({
  entries,
}: {
  entries: LibraryEntry[];
}) {
  const navigation = useAppNavigation();
  const year = getYear(getToday());
  const goal = useReadingGoal(year);
  const { lines, countsByMonth } = summarizeYear(listFinishedReadings(entries), year);
  const progress = goal
    ? `${lines.length} de ${formatCount(goal, 'libro')}`
    : formatCount(lines.length, 'libro');

  return (
    <Touchable
      role="link"
      label={`Tu ${year}, ${progress}`}
      onPress={() => navigation.navigate('ReadingLog')}
    >
      <Card compact>
        <Row>
          <Text variant="subheading" fill>
            Tu {year}
          </Text>
          <Text variant="caption" color="quiet">
            {progress}
          </Text>
          <Icon name="chevron-right" size={18} />
        </Row>
        <MonthChart countsByMonth={countsByMonth} />
      </Card>
    </Touchable>
  );
});
