import { formatAverage, formatCount, STAR_VALUES, type Book } from '@solapa/contract';
import { Column, ProgressBar, Row, Text, Touchable } from '../../components/ui';
import { useAppNavigation } from '../../navigation/routes';

export function RatingSummary({ book }: { book: Book }) {
  const navigation = useAppNavigation();
  const average = formatAverage(book);
  if (book.ratingCount === 0)
    return (
      <Text color="quiet" centered>
        {average}
      </Text>
    );

  const count = formatCount(book.ratingCount, 'calificación', 'calificaciones');
  return (
    <Touchable
      role="link"
      label={`${average} de promedio, ${count}`}
      accessibilityHint="Muestra quién dio cada calificación"
      onPress={() => navigation.navigate('BookRatings', { bookId: book.id })}
    >
      <Row gap="lg">
        <Column align="center">
          <Text variant="display">{average}</Text>
          <Text variant="caption" color="quiet">
            {count}
          </Text>
        </Column>
        <Column fill>
          {[...STAR_VALUES].reverse().map(stars => (
            <Row key={stars}>
              <Text variant="small" color="quiet">
                {stars}
              </Text>
              <Column fill>
                <ProgressBar
                  color="star"
                  fraction={(book.ratingHist[stars - 1] ?? 0) / book.ratingCount}
                />
              </Column>
            </Row>
          ))}
        </Column>
      </Row>
    </Touchable>
  );
}
