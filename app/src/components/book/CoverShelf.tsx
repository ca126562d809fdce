import type { BookSummary } from '@solapa/contract';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { Carousel } from '../Carousel';
import { Text, Touchable } from '../ui';
import { describeBook } from './BookLine';
import { Cover } from './Cover';

const COVER_WIDTH = 120;

export function CoverShelf({ books }: { books: BookSummary[] }) {
  const navigation = useAppNavigation();
  return (
    <Carousel>
      {books.map(book => (
        <Touchable
          key={book.id}
          role="link"
          label={describeBook(book)}
          onPress={() => navigation.navigate('Book', { bookId: book.id })}
          style={styles.book}
        >
          <Cover book={book} width={COVER_WIDTH} />
          <Text variant="captionStrong" numberOfLines={2}>
            {book.title}
          </Text>
        </Touchable>
      ))}
    </Carousel>
  );
}

const styles = StyleSheet.create({
  book: {
    width: COVER_WIDTH,
    gap: SPACING.xs,
    marginRight: SPACING.xs,
    justifyContent: 'flex-start',
  },
});
