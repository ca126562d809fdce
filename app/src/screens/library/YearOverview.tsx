import { TAG_KINDS } from '@solapa/contract';
import { Badge, Card, Column, Row, StatTile, Text } from '../../components/ui';
import { useTags } from '../../hooks/useTags';
import { GoalCard } from './GoalCard';
import { MonthChart } from './MonthChart';
import type { YearSummary } from './readingLog';
import { countTags } from './shelves';

const TOP_TAG_COUNT = 4;
const TOP_TAG_TITLES = { genre: 'Géneros más leídos', trope: 'Tropos más leídos' };

export function YearOverview({ year, summary }: { year: number; summary: YearSummary }) {
  const { lines, countsByMonth, pageCount } = summary;
  const areAllLengthsKnown = lines.every(line => line.entry.book.pages !== null);
  const counts = countTags(lines.map(line => line.entry.book));
  const rankedTags = useTags()
    .map(tag => ({ ...tag, count: counts[tag.id] ?? 0 }))
    .filter(tag => tag.count > 0)
    .sort((left, right) => right.count - left.count);

  return (
    <Column gap="md">
      <GoalCard key={year} year={year} finishedCount={lines.length} />
      {lines.length > 0 && (
        <>
          <Row gap="md" align="stretch">
            <StatTile value={lines.length} label={lines.length === 1 ? 'Libro' : 'Libros'} />
            {pageCount > 0 && (
              <StatTile
                value={pageCount}
                label={areAllLengthsKnown ? 'Páginas' : 'Páginas, como mínimo'}
              />
            )}
          </Row>
          <Card>
            <MonthChart countsByMonth={countsByMonth} />
            {TAG_KINDS.filter(kind => rankedTags.some(tag => tag.kind === kind)).map(kind => (
              <Column key={kind} gap="xs">
                <Text variant="label">{TOP_TAG_TITLES[kind]}</Text>
                <Row gap="xs" wrap>
                  {rankedTags
                    .filter(tag => tag.kind === kind)
                    .slice(0, TOP_TAG_COUNT)
                    .map(tag => (
                      <Badge key={tag.id} label={`${tag.name} · ${tag.count}`} />
                    ))}
                </Row>
              </Column>
            ))}
          </Card>
          <Text variant="heading" role="heading">
            Terminados
          </Text>
        </>
      )}
    </Column>
  );
}
