import { compareIds, type Answer, type DebateDetail } from '@solapa/contract';
import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, View, type ViewToken } from 'react-native';
import { Button, Column, Notice, Skeleton, StateMessage } from '../../components/ui';
import { fetchAdjacentPage } from '../../hooks/usePagedQuery';
import { SPACING } from '../../theme/tokens';
import { AnswerRow } from './AnswerRow';
import { OutgoingAnswerRow } from './OutgoingAnswerRow';
import { QuestionCard } from './QuestionCard';
import type { AnswerOutbox } from './useAnswerOutbox';
import { useScrollTarget } from './useScrollTarget';
import type { ScrollTarget, ThreadState } from './useThread';

const VIEWABILITY = { viewAreaCoveragePercentThreshold: 10 };
const ROWS_PER_SCREEN = 12;

type ThreadRow = Answer | AnswerOutbox['outgoingAnswers'][number];

const isAnswer = (row: ThreadRow) => 'id' in row;

interface ThreadListProps {
  debate: DebateDetail;
  thread: ThreadState;
  outbox: AnswerOutbox;
  onReply: (answer: Answer) => void;
  onAnswerSeen: (answerId: string) => void;
}

/** If the target answer is gone, the one that followed it is used. */
function findTargetIndex(rows: ThreadRow[], { answerId, position }: ScrollTarget): number | null {
  if (rows.length === 0 || (!answerId && position !== 'end')) return null;
  const index = answerId
    ? rows.findIndex(row => isAnswer(row) && compareIds(row.id, answerId) >= 0)
    : -1;
  return index === -1 ? rows.length - 1 : index;
}

function PreviousAnswersButton({ query }: Pick<ThreadState, 'query'>) {
  return (
    <Column padding="lg" gap="sm">
      {query.isFetchPreviousPageError && (
        <Notice isError message="No pudimos cargar las respuestas anteriores." />
      )}
      <Button
        label="Ver respuestas anteriores"
        variant="outline"
        busy={query.isFetchingPreviousPage}
        onPress={() => fetchAdjacentPage(query, 'previous')}
      />
    </Column>
  );
}

function NextAnswersFooter({ query }: Pick<ThreadState, 'query'>) {
  const retry = { label: 'Reintentar', onPress: () => fetchAdjacentPage(query, 'next') };
  return (
    <Column padding="lg">
      {query.isFetchNextPageError ? (
        <Notice message="No pudimos cargar más respuestas." action={retry} />
      ) : (
        <Skeleton layout="readerRow" count={1} />
      )}
    </Column>
  );
}

export function ThreadList({ debate, thread, outbox, onReply, onAnswerSeen }: ThreadListProps) {
  const { query, answers, scrollTarget } = thread;
  const rows: ThreadRow[] = [...answers, ...outbox.outgoingAnswers];
  const targetIndex = findTargetIndex(rows, scrollTarget);
  const { listRef, onScrollToIndexFailed, repeatScroll } = useScrollTarget<ThreadRow>(
    scrollTarget,
    targetIndex,
  );
  const [firstUnreadId] = useState(debate.firstUnreadAnswerId);
  const [initialRowCount] = useState((targetIndex ?? 0) + ROWS_PER_SCREEN);

  const reportVisibleAnswers = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<ThreadRow>[] }) => {
      for (const { item } of viewableItems) if (isAnswer(item)) onAnswerSeen(item.id);
    },
    [onAnswerSeen],
  );

  function renderRow(row: ThreadRow) {
    if (isAnswer(row)) {
      const isHighlighted =
        row.id === scrollTarget.answerId && scrollTarget.position === 'highlighted';
      return (
        <AnswerRow
          answer={row}
          isFirstUnread={row.id === firstUnreadId}
          isHighlighted={isHighlighted}
          onReply={onReply}
          onQuotationPress={thread.jumpToAnswer}
        />
      );
    }
    // The row grows when sending fails, and its retry button must stay in view.
    return (
      <View onLayout={scrollTarget.position === 'end' ? repeatScroll : undefined}>
        <OutgoingAnswerRow
          {...row}
          onRetry={() => outbox.sendAnswer(row.outgoing)}
          onDiscard={() => outbox.discardAnswer(row.outgoing.key)}
        />
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={row => (isAnswer(row) ? row.id : row.outgoing.key)}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={
        <>
          <QuestionCard debate={debate} />
          {query.hasPreviousPage && <PreviousAnswersButton query={query} />}
        </>
      }
      ListFooterComponent={query.hasNextPage ? <NextAnswersFooter query={query} /> : null}
      ListEmptyComponent={
        <StateMessage
          icon="messages-square"
          title="Todavía nadie respondió"
          message="Animate: la primera respuesta puede ser la tuya."
        />
      }
      contentContainerStyle={styles.content}
      initialNumToRender={initialRowCount}
      windowSize={9}
      maintainVisibleContentPosition={{ minIndexForVisible: 0 }}
      keyboardShouldPersistTaps="handled"
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={reportVisibleAnswers}
      onScrollToIndexFailed={onScrollToIndexFailed}
      onEndReached={() => void fetchAdjacentPage(query, 'next')}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.lg } });
