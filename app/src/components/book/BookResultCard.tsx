import { formatAverage, formatInteger, type Book } from '@solapa/contract';
import { memo } from 'react';
import { useTags } from '../../hooks/useTags';
import { findTags } from '../../utils/tags';
import { QuickShelveButton } from '../status/QuickShelveButton';
import { Badge, Row, RowCard, Stars, Text } from '../ui';
import { BookLine } from './BookLine';

const VISIBLE_TAG_COUNT = 2;

export const BookResultCard = memo(function BookResultCard({
  book,
  showsSeriesNumber,
}: {
  book: Book;
  showsSeriesNumber?: boolean;
}) {
  const tagNames = findTags(useTags(), [...book.tropes, ...book.genres])
    .filter(tag => !tag.spoiler)
    .map(tag => tag.name);
  const seriesLabels =
    showsSeriesNumber && book.seriesNumber !== null ? [`Libro ${book.seriesNumber}`] : [];
  const badges = [...seriesLabels, ...tagNames].slice(0, VISIBLE_TAG_COUNT);
  const average = formatAverage(book);

  return (
    <RowCard action={<QuickShelveButton book={book} />} align="flex-start">
      <BookLine
        book={book}
        coverWidth={72}
        spokenDetail={[book.ratingCount > 0 ? `${average} estrellas` : average, ...badges].join(
          ', ',
        )}
      >
        {book.ratingCount > 0 ? (
          <Row gap="xs" wrap>
            <Stars value={book.ratingSum / book.ratingCount} />
            <Text variant="captionStrong">{average}</Text>
            <Text variant="caption" color="quiet">
              ({formatInteger(book.ratingCount)})
            </Text>
          </Row>
        ) : (
          <Text variant="caption" color="quiet">
            {average}
          </Text>
        )}
        <Row gap="xs" wrap>
          {badges.map((label, index) => (
            <Badge key={index} label={label} />
          ))}
        </Row>
      </BookLine>
    </RowCard>
  );
});
