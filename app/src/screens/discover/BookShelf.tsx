import { LIMITS, type BookSort, type TagFilter } from '@solapa/contract';
import { CoverShelf } from '../../components/book/CoverShelf';
import { Column, Notice, SectionTitle, Skeleton } from '../../components/ui';
import { useBookSearch } from '../../hooks/useBooks';
import { useAppNavigation } from '../../navigation/routes';
import { getErrorMessage } from '../../utils/errors';
import { BOOK_SORT_LABELS } from './bookSorts';

const SHELF_LENGTH = 10;

interface BookShelfProps {
  sort: BookSort;
  title?: string;
  filter?: TagFilter;
  onSeeAll?: () => void;
}

export function BookShelf({
  sort,
  title = BOOK_SORT_LABELS[sort].label,
  filter,
  onSeeAll,
}: BookShelfProps) {
  const navigation = useAppNavigation();
  const { data, error, refetch } = useBookSearch({ ...filter, sort });
  const minRatingCount = sort === 'best_rated' ? LIMITS.ratingsForBestRated : 0;
  const books = data?.pages[0]?.items
    .filter(book => book.ratingCount >= minRatingCount)
    .slice(0, SHELF_LENGTH);
  if (books?.length === 0) return null;

  return (
    <Column gap="sm">
      <SectionTitle
        title={title}
        detail={BOOK_SORT_LABELS[sort].detail}
        action={{
          label: 'Ver todo',
          accessibilityLabel: `Ver todo: ${title}`,
          onPress: onSeeAll ?? (() => navigation.navigate('BookCollection', { sort })),
        }}
      />
      {books && <CoverShelf books={books} />}
      {!books && error && (
        <Notice
          message={getErrorMessage(error)}
          action={{ label: 'Reintentar', onPress: refetch }}
        />
      )}
      {!books && !error && <Skeleton layout="bookRow" count={2} />}
    </Column>
  );
}
