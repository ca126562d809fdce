import type { BookContentKind, BookDetail, Content } from '@solapa/contract';
import { useState } from 'react';
import { ContentCard } from '../../components/content/ContentCard';
import { getItemId, PagedList } from '../../components/PagedList';
import { isRefusedRequest, QueryFallback } from '../../components/QueryView';
import { ScrollScreen } from '../../components/Screen';
import { Column, SegmentedControl, StateMessage } from '../../components/ui';
import { useScope } from '../../context/runtime';
import { useBook } from '../../hooks/useBooks';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/routes';
import { queryKeys } from '../../services/queryKeys';
import { BookHero } from './BookHero';
import { BookOverviewCard } from './BookOverviewCard';
import { BookTopBar } from './BookTopBar';
import { ContentSectionTitle, EMPTY_TABS, TAB_LABELS } from './ContentSectionTitle';
import { OfflineEntryCard } from './OfflineEntryCard';

/** How far the list scrolls before the top bar becomes solid. */
const TOP_BAR_THRESHOLD = 160;

const isVideoInProgress = (content: Content) =>
  content.kind === 'video' && ['uploading', 'processing'].includes(content.state);

function BookPage({ book, onRefresh }: { book: BookDetail; onRefresh: () => Promise<unknown> }) {
  const { api } = useScope();
  const [tab, setTab] = useState<BookContentKind>('review');
  const [isPastHero, setIsPastHero] = useState(false);
  const fetchPage = (cursor: string | null) => api.content.listForBook(book.id, tab, cursor);
  const contents = usePagedQuery(queryKeys.bookContents(book.id, tab), fetchPage, {
    pollsWhile: page => page.items.some(isVideoInProgress),
  });

  return (
    <Column fill>
      <BookTopBar book={book} isSolid={isPastHero} />
      <PagedList
        query={contents}
        getKey={getItemId}
        skeleton="card"
        renderItem={content => <ContentCard content={content} />}
        onRefresh={onRefresh}
        onScroll={event => setIsPastHero(event.nativeEvent.contentOffset.y > TOP_BAR_THRESHOLD)}
        empty={<StateMessage {...EMPTY_TABS[tab]} />}
        header={
          <>
            <BookHero book={book} />
            <Column gap="md">
              <BookOverviewCard book={book} />
              <SegmentedControl labels={TAB_LABELS} value={tab} onChange={setTab} />
              <ContentSectionTitle book={book} kind={tab} />
            </Column>
          </>
        }
      />
    </Column>
  );
}

export function BookScreen({ route }: ScreenProps<'Book'>) {
  const { bookId } = route.params;
  const query = useBook(bookId);
  if (query.data && !isRefusedRequest(query.error))
    return <BookPage key={bookId} book={query.data} onRefresh={query.refetch} />;
  return (
    <ScrollScreen title="Libro">
      {query.errorUpdateCount > 0 && <OfflineEntryCard bookId={bookId} />}
      <QueryFallback query={query} skeleton="bookPage" isInset />
    </ScrollScreen>
  );
}
