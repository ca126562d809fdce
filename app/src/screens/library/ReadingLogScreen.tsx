import { useState } from 'react';
import { BookLine } from '../../components/book/BookLine';
import { ChoiceCarousel } from '../../components/Carousel';
import { QueryView } from '../../components/QueryView';
import { Screen, Toolbar } from '../../components/Screen';
import { Card, Stars, StateMessage, Text } from '../../components/ui';
import { VirtualList } from '../../components/VirtualList';
import { useLibraryEntries, useLibraryQuery } from '../../hooks/useLibrary';
import { useAppNavigation } from '../../navigation/routes';
import { formatShortDate, getToday, getYear } from '../../utils/dates';
import {
  listFinishedReadings,
  listLogYears,
  summarizeYear,
  type LogLine,
  type LogYear,
} from './readingLog';
import { YearOverview } from './YearOverview';

const getLineKey = ({ entry, reading }: LogLine) => `${entry.bookId}:${reading.id}`;

function describeDates({ startedAt, finishedAt }: LogLine['reading']): string {
  if (!finishedAt) return 'Tocá para ponerle fecha';
  return startedAt
    ? `Del ${formatShortDate(startedAt)} al ${formatShortDate(finishedAt)}`
    : `Terminado el ${formatShortDate(finishedAt)}`;
}

function LogLineCard({ entry, reading }: LogLine) {
  const navigation = useAppNavigation();
  const dates = describeDates(reading);
  return (
    <Card compact>
      <BookLine
        book={entry.book}
        spokenDetail={dates}
        onPress={() => navigation.navigate('LibraryEntry', { bookId: entry.bookId })}
      >
        {entry.stars !== null && <Stars value={entry.stars} />}
        <Text variant="small" color="quiet">
          {dates}
        </Text>
      </BookLine>
    </Card>
  );
}

export function ReadingLogScreen() {
  const currentYear = getYear(getToday());
  const [year, setYear] = useState<LogYear>(currentYear);
  const allLines = listFinishedReadings(useLibraryEntries());
  const summary = summarizeYear(allLines, year);

  return (
    <Screen title="Registro de lecturas">
      <Toolbar>
        <ChoiceCarousel
          options={listLogYears(allLines, currentYear)}
          getLabel={option => String(option ?? 'Sin fecha')}
          value={year}
          onChange={setYear}
        />
      </Toolbar>
      <QueryView query={useLibraryQuery()} skeleton="bookRow">
        {() => (
          <VirtualList
            items={summary.lines}
            getKey={getLineKey}
            scrollResetKey={String(year)}
            renderItem={line => <LogLineCard {...line} />}
            header={year !== null && <YearOverview year={year} summary={summary} />}
            empty={
              <StateMessage
                icon="chart-column"
                title="Todavía nada por acá"
                message="Cada libro que marques como leído aparece en tu registro."
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
