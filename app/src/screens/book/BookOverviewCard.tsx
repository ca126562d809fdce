import { formatCount, type BookDetail } from '@solapa/contract';
import { StyleSheet } from 'react-native';
import { CollapsibleText } from '../../components/CollapsibleText';
import { describeProgress } from '../../components/status/entryProgress';
import { ReadingControls } from '../../components/status/ReadingControls';
import { Card, Column, ListRow, Row, Text, Touchable } from '../../components/ui';
import { useLibraryEntry } from '../../hooks/useLibrary';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { BookTags } from './BookTags';
import { RatingSummary } from './RatingSummary';

function describeEdition({ year, pages, originalTitle }: BookDetail): string {
  const publication = year !== null && (year < 0 ? `${-year} a. C.` : year);
  return [
    publication,
    pages && formatCount(pages, 'página'),
    originalTitle && `Título original: ${originalTitle}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function BookOverviewCard({ book }: { book: BookDetail }) {
  const navigation = useAppNavigation();
  const entry = useLibraryEntry(book.id);
  const edition = describeEdition(book);

  return (
    <Card>
      <Column>
        <Text variant="title" role="heading">
          {book.title}
        </Text>
        <Row gap="none" wrap style={styles.authors}>
          {book.authors.map((author, index) => (
            <Touchable
              key={author}
              role="link"
              label={`Libros de ${author}`}
              onPress={() => navigation.navigate('BookCollection', { author })}
              style={styles.authorLink}
            >
              <Text variant="strong" color="primary">
                {index < book.authors.length - 1 ? `${author}, ` : author}
              </Text>
            </Touchable>
          ))}
        </Row>
        {edition !== '' && (
          <Text variant="caption" color="quiet">
            {edition}
          </Text>
        )}
      </Column>
      <BookTags book={book} />
      <RatingSummary book={book} />
      <ReadingControls book={book} stars={book.viewer.stars} />
      {entry && entry.status !== 'want' && (
        <ListRow
          label="Tu lectura"
          detail={describeProgress(entry)}
          icon="calendar"
          navigates
          onPress={() => navigation.navigate('LibraryEntry', { bookId: book.id })}
        />
      )}
      {book.synopsis !== null && <CollapsibleText text={book.synopsis} />}
    </Card>
  );
}

// The links' touch targets overlap the plain text around them.
const styles = StyleSheet.create({
  authors: { marginVertical: -SPACING.sm, zIndex: 1 },
  authorLink: { paddingVertical: SPACING.sm },
});
