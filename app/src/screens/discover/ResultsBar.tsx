import type { BookFacets, BookSort } from '@solapa/contract';
import { SortButton } from '../../components/SortButton';
import { Row, Text } from '../../components/ui';
import { formatBookTotal } from '../../utils/tags';
import { BOOK_SORT_LABELS } from './bookSorts';

interface ResultsBarProps {
  facets: BookFacets | undefined;
  sorts: BookSort[];
  sort: BookSort;
  onSortChange: (sort: BookSort) => void;
}

export function ResultsBar({ facets, sorts, sort, onSortChange }: ResultsBarProps) {
  return (
    <Row>
      <Text variant="captionStrong" color="quiet" aria-live="polite" fill>
        {facets && formatBookTotal(facets)}
      </Text>
      <SortButton labels={BOOK_SORT_LABELS} options={sorts} value={sort} onChange={onSortChange} />
    </Row>
  );
}
