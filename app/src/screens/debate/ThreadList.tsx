import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { compareIds, type Answer, type DebateDetail } from '@solapa/contract';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Notice, Skeleton, StateMessage } from '../../components/ui';
import { fetchAdjacentPage } from '../../hooks/usePagedQuery';
import { SPACING } from '../../theme/tokens';
import { AnswerRow } from './AnswerRow';
import { OutgoingAnswerRow } from './OutgoingAnswerRow';
import { QuestionCard } from './QuestionCard';
import type { AnswerOutbox, OutgoingAnswer } from './useAnswerOutbox';
import type { ScrollTarget, ThreadState } from './useThread';

type ThreadRow =
  | { type: 'question'; key: string }
  | { type: 'answer'; key: string; answer: Answer }
  | { type: 'outgoing'; key: string; outgoing: OutgoingAnswer; isSending: boolean };

interface ThreadListProps {
  debate: DebateDetail;
  thread: ThreadState;
  outbox: AnswerOutbox;
  onReply: (answer: Answer) => void;
  onAnswerSeen: (answerId: string) => void;
}

/** If the target answer is gone, the one that followed it is used. */
function findTargetIndex(rows: ThreadRow[], { answerId, position }: ScrollTarget): number {
  if (position === 'end') return rows.length - 1;
  if (!answerId) return 0;
  const index = rows.findIndex(row => row.type === 'answer' && compareIds(row.key, answerId) >= 0);
  return index === -1 ? rows.length - 1 : index;
}

export function ThreadList({ debate, thread, outbox, onReply, onAnswerSeen }: ThreadListProps) {
  const { query, answers, scrollTarget } = thread;
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [firstUnreadId] = useState(debate.firstUnreadAnswerId);

  const rows: ThreadRow[] = [
    ...(query.hasPreviousPage ? [] : [{ type: 'question', key: 'question' } as const]),
    ...answers.map(answer => ({ type: 'answer', key: answer.id, answer }) as const),
    ...outbox.outgoingAnswers.map(
      item => ({ type: 'outgoing', key: item.outgoing.key, ...item }) as const,
    ),
  ];
  const [initialIndex] = useState(() => findTargetIndex(rows, scrollTarget));

  const scrollToTarget = useEffectEvent((target: ScrollTarget) => {
    void listRef.current?.scrollToIndex({ index: findTargetIndex(rows, target), animated: false });
  });
  useEffect(() => {
    if (isLaidOut) scrollToTarget(scrollTarget);
  }, [scrollTarget, isLaidOut]);

  function reportLastVisibleAnswer() {
    if (!isLaidOut) return;
    const visibleEnd = (listRef.current?.computeVisibleIndices().endIndex ?? -1) + 1;
    const lastVisible = rows
      .slice(0, Math.max(0, visibleEnd))
      .filter(row => row.type === 'answer')
      .at(-1);
    if (lastVisible) onAnswerSeen(lastVisible.key);
  }
  // After every render, because an answer can come into view without any scrolling.
  useEffect(reportLastVisibleAnswer);

  function renderRow(row: ThreadRow) {
    if (row.type === 'question') return <QuestionCard debate={debate} />;
    if (row.type === 'outgoing') {
      return (
        <OutgoingAnswerRow
          outgoing={row.outgoing}
          isSending={row.isSending}
          onRetry={() => outbox.sendAnswer(row.outgoing)}
          onDiscard={() => outbox.discardAnswer(row.key)}
        />
      );
    }
    return (
      <AnswerRow
        answer={row.answer}
        isFirstUnread={row.key === firstUnreadId}
        isHighlighted={row.key === scrollTarget.answerId && scrollTarget.position === 'highlighted'}
        onReply={onReply}
        onQuotationPress={thread.jumpToAnswer}
      />
    );
  }

  function renderFooter() {
    if (query.hasNextPage)
      return (
        <Column padding="lg">
          <Skeleton layout="readerRow" count={1} />
        </Column>
      );
    return rows.length === 1 && answers.length === 0 ? (
      <StateMessage
        icon="messages-square"
        title="Todavía nadie respondió"
        message="Animate: la primera respuesta puede ser la tuya."
      />
    ) : null;
  }

  const retryPage = () =>
    fetchAdjacentPage(query, query.isFetchPreviousPageError ? 'previous' : 'next');
  return (
    <>
      {(query.isFetchPreviousPageError || query.isFetchNextPageError) && (
        <Notice
          message="No pudimos cargar más respuestas."
          action={{ label: 'Reintentar', onPress: retryPage }}
        />
      )}
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={({ item }) => renderRow(item)}
        initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
        ListFooterComponent={renderFooter()}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        onLoad={() => setIsLaidOut(true)}
        onScroll={reportLastVisibleAnswer}
        onStartReached={() => void fetchAdjacentPage(query, 'previous')}
        onEndReached={() => void fetchAdjacentPage(query, 'next')}
      />
    </>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: SPACING.lg } });
