import { useIsFocused } from '@react-navigation/native';
import type { DebateDetail } from '@solapa/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useScope } from '../../context/runtime';
import { queryKeys } from '../../services/queryKeys';
import { listAnswers } from '../../services/realtime/threadPages';
import { createThreadSync } from '../../services/realtime/threadSync';
import { showErrorToast } from '../../utils/toast';

/** A request to scroll. Each one is a new object, so the same target can be requested twice. */
export interface ScrollTarget {
  answerId: string | null;
  position: 'top' | 'highlighted' | 'end';
}

/** The loaded run of answers, kept live, and the ways to move within or beyond it. */
export function useThread(debate: DebateDetail, linkedAnswerId: string | undefined) {
  const scope = useScope();
  const { api, queryClient, realtime } = scope;
  const isFocused = useIsFocused();
  const [anchorId, setAnchorId] = useState(linkedAnswerId ?? debate.firstUnreadAnswerId);
  const [scrollTarget, setScrollTarget] = useState<ScrollTarget>({
    answerId: anchorId,
    position: linkedAnswerId ? 'highlighted' : 'top',
  });

  const sync = useMemo(
    () => createThreadSync(scope, debate.id, anchorId),
    [scope, debate.id, anchorId],
  );
  const query = useInfiniteQuery(sync.options);
  const answers = useMemo(() => listAnswers(query.data), [query.data]);

  useEffect(
    () => (realtime && isFocused ? sync.start(realtime) : undefined),
    [sync, realtime, isFocused],
  );
  useEffect(
    () => () =>
      void queryClient.invalidateQueries({
        queryKey: queryKeys.bookContents(debate.bookId, 'debate'),
      }),
    [queryClient, debate.bookId],
  );

  // The page before the anchor is loaded first, so that the list opens with its context in place.
  const { hasPreviousPage, isFetching, isError, fetchPreviousPage } = query;
  const firstPageParam = query.data?.pageParams[0];
  const lacksContext = hasPreviousPage && !isError && !firstPageParam?.cursor;
  useEffect(() => {
    if (lacksContext && !isFetching) void fetchPreviousPage();
  }, [lacksContext, isFetching, fetchPreviousPage]);

  function jumpToAnswer(answerId: string) {
    if (!answers.some(answer => answer.id === answerId)) setAnchorId(answerId);
    setScrollTarget({ answerId, position: 'highlighted' });
  }

  async function jumpToEnd() {
    if (query.hasNextPage) {
      const lastPage = await api.debates
        .listAnswers(debate.id, { last: true })
        .catch(showErrorToast);
      if (lastPage) setAnchorId(lastPage.items.at(-1)?.id ?? null);
    }
    setScrollTarget({ answerId: null, position: 'end' });
  }

  return {
    sync,
    query,
    answers,
    anchorId,
    live: useStore(sync.store),
    isReady: query.data !== undefined && !lacksContext,
    scrollTarget,
    jumpToAnswer,
    jumpToEnd,
  };
}

export type ThreadState = ReturnType<typeof useThread>;
