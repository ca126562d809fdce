import { compareIds, type Answer, type DebateDetail } from '@solapa/contract';
import { focusManager, InfiniteQueryObserver, type QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import type { Api } from '../api/api';
import type { Unsubscribe } from '../unsubscribe';
import { queryKeys } from '../queryKeys';
import type { RealtimeConnection, RealtimeEvents } from './realtimeConnection';
import {
  getThreadQueryOptions,
  listAnswers,
  removeAnswer,
  upsertAnswer,
  type ThreadPages,
} from './threadPages';

const REJOIN_DELAY_MS = 3000;
const MAX_CATCH_UP_PAGES = 10;

type DebateEventName = Extract<keyof RealtimeEvents, `${'answer' | 'debate'}:${string}`>;

interface LiveState {
  /** `live` only once the debate is joined and the thread has caught up. */
  status: 'connecting' | 'live' | 'reconnecting';
  readerCount: number;
  /** Answers that were posted while the thread was open. */
  arrivedIds: string[];
}

/** Keeps a thread's query equal to the server's thread, through live events and reconnections. */
export function createThreadSync(
  { api, queryClient }: { api: Api; queryClient: QueryClient },
  debateId: string,
  anchorId: string | null,
) {
  const options = getThreadQueryOptions(api, debateId, anchorId);
  const debateKey = queryKeys.debate(debateId);
  const store = createStore<LiveState>(() => ({
    status: 'connecting',
    readerCount: 0,
    arrivedIds: [],
  }));

  /** A fetch overwrites the pages with a result that may predate these, so they are applied again. */
  let updatesDuringFetch: ((thread: ThreadPages) => ThreadPages)[] = [];

  function updateThread(update: (thread: ThreadPages) => ThreadPages) {
    if (queryClient.isFetching({ queryKey: options.queryKey })) updatesDuringFetch.push(update);
    queryClient.setQueryData<ThreadPages>(options.queryKey, thread => thread && update(thread));
  }

  const applyAnswer = (answer: Answer) => updateThread(thread => upsertAnswer(thread, answer));

  function applyRemoval(answerId: string) {
    updateThread(thread => removeAnswer(thread, answerId));
    store.setState(({ arrivedIds }) => ({ arrivedIds: arrivedIds.filter(id => id !== answerId) }));
  }

  function recordArrivals(ids: string[]) {
    store.setState(({ arrivedIds }) => ({ arrivedIds: [...new Set([...arrivedIds, ...ids])] }));
  }

  function start(realtime: RealtimeConnection): Unsubscribe {
    const observer = new InfiniteQueryObserver(queryClient, options);
    let currentAttempt = 0;
    let rejoinTimer: ReturnType<typeof setTimeout> | undefined;

    /** Refetches the loaded pages and, if they reached the thread's end, what has followed them. */
    async function catchUp() {
      const { data, hasNextPage } = observer.getCurrentResult();
      const lastKnownId = listAnswers(data).at(-1)?.id ?? '0';
      updatesDuringFetch = [];
      await queryClient.cancelQueries({ queryKey: options.queryKey });
      void queryClient.invalidateQueries({ queryKey: debateKey });
      await observer.refetch({ throwOnError: true });
      if (!data || hasNextPage) return;

      for (
        let pageCount = 0;
        pageCount < MAX_CATCH_UP_PAGES && observer.getCurrentResult().hasNextPage;
        pageCount++
      ) {
        await observer.fetchNextPage({ throwOnError: true, cancelRefetch: false });
      }
      recordArrivals(
        listAnswers(observer.getCurrentResult().data)
          .map(answer => answer.id)
          .filter(id => compareIds(id, lastKnownId) > 0),
      );
    }

    function abandonAttempt() {
      currentAttempt++;
      clearTimeout(rejoinTimer);
    }

    async function joinAndCatchUp() {
      abandonAttempt();
      const attempt = currentAttempt;
      if (!realtime.isConnected()) return store.setState({ status: 'reconnecting' });
      try {
        const result = await realtime.joinDebate(debateId);
        if (attempt !== currentAttempt) return;
        // After a refusal too: refetching is what reveals that the debate is gone.
        await catchUp();
        if (!result.ok) throw new Error(`debate:join was refused with ${result.error.code}`);
        if (attempt === currentAttempt) store.setState({ status: 'live' });
      } catch {
        if (attempt !== currentAttempt) return;
        store.setState({ status: 'reconnecting' });
        rejoinTimer = setTimeout(rejoin, REJOIN_DELAY_MS);
      }
    }
    const rejoin = () => void joinAndCatchUp();

    function onDebateEvent<Name extends DebateEventName>(
      name: Name,
      listener: (payload: RealtimeEvents[Name]) => void,
    ) {
      return realtime.on(name, payload => {
        if (payload.debateId === debateId) listener(payload);
      });
    }

    const cleanups = [
      observer.subscribe(({ isFetching }) => {
        if (!isFetching) updatesDuringFetch.splice(0).forEach(updateThread);
      }),
      onDebateEvent('answer:new', answer => {
        applyAnswer(answer);
        recordArrivals([answer.id]);
      }),
      onDebateEvent('answer:updated', applyAnswer),
      onDebateEvent('answer:removed', ({ id }) => applyRemoval(id)),
      onDebateEvent('debate:count', ({ answerCount }) => {
        queryClient.setQueryData<DebateDetail>(
          debateKey,
          debate => debate && { ...debate, answerCount },
        );
        if (queryClient.isFetching({ queryKey: debateKey }))
          void queryClient.invalidateQueries({ queryKey: debateKey });
      }),
      onDebateEvent('debate:presence', ({ readerCount }) => store.setState({ readerCount })),
      onDebateEvent('debate:updated', rejoin),
      onDebateEvent('debate:removed', () => void queryClient.resetQueries({ queryKey: debateKey })),
      realtime.on('connect', rejoin),
      realtime.on('disconnect', rejoin),
      focusManager.subscribe(isFocused => isFocused && rejoin()),
      abandonAttempt,
      () => realtime.leaveDebate(debateId),
    ];
    rejoin();
    return () => cleanups.forEach(cleanup => cleanup());
  }

  return { options, store, start, applyAnswer, applyRemoval };
}
