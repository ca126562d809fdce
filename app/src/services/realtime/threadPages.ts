import {
  compareIds,
  createExcerpt,
  LIMITS,
  type Answer,
  type AnswerListQuery,
  type AnswerPage,
  type Quotation,
} from '@solapa/contract';
import { infiniteQueryOptions, type InfiniteData } from '@tanstack/react-query';
import type { Api } from '../api/api';
import { queryKeys } from '../queryKeys';

/** A contiguous run of a debate's answers. */
export type ThreadPages = InfiniteData<AnswerPage>;

/** The thread from `anchorId` on, or from its start. It is not cached between visits. */
export function getThreadQueryOptions(api: Api, debateId: string, anchorId: string | null) {
  const initialPageParam: AnswerListQuery = { from: anchorId ?? undefined };
  const toPageParam = (cursor: string | null): AnswerListQuery | null =>
    cursor ? { cursor } : null;
  return infiniteQueryOptions({
    queryKey: queryKeys.thread(debateId, anchorId),
    queryFn: ({ pageParam }) => api.debates.listAnswers(debateId, pageParam),
    initialPageParam,
    getNextPageParam: page => toPageParam(page.nextCursor),
    getPreviousPageParam: page => toPageParam(page.previousCursor),
    gcTime: 0,
  });
}

export function listAnswers(thread: ThreadPages | undefined): Answer[] {
  return thread?.pages.flatMap(page => page.items) ?? [];
}

function updateItems(
  thread: ThreadPages,
  update: (items: Answer[], pageIndex: number) => Answer[],
): ThreadPages {
  return {
    ...thread,
    pages: thread.pages.map((page, index) => ({ ...page, items: update(page.items, index) })),
  };
}

function updateQuotations(
  thread: ThreadPages,
  quotedId: string,
  replyTo: Quotation | null,
): ThreadPages {
  return updateItems(thread, items =>
    items.map(item => (item.replyToId === quotedId ? { ...item, replyTo } : item)),
  );
}

/** An answer outside the loaded run is left for paging to bring. */
function insertAnswer(thread: ThreadPages, answer: Answer): ThreadPages {
  const { pages, pageParams } = thread;
  const isLater = (item: Answer) => compareIds(item.id, answer.id) > 0;
  const laterPageIndex = pages.findIndex(page => page.items.some(isLater));
  const lastPage = pages.at(-1);
  if (!lastPage || (laterPageIndex === -1 && lastPage.nextCursor)) return thread;
  if (pages[0]?.previousCursor && laterPageIndex !== -1 && listAnswers(thread).every(isLater))
    return thread;

  // A refetch loads as many pages as are cached, so a full last page is not overfilled.
  if (laterPageIndex === -1 && lastPage.items.length >= LIMITS.pageSize) {
    return {
      pages: [...pages, { items: [answer], previousCursor: null, nextCursor: null }],
      pageParams: [...pageParams, { from: answer.id }],
    };
  }
  const targetIndex = laterPageIndex === -1 ? pages.length - 1 : laterPageIndex;
  return updateItems(thread, (items, index) =>
    index === targetIndex
      ? [...items, answer].sort((left, right) => compareIds(left.id, right.id))
      : items,
  );
}

export function upsertAnswer(thread: ThreadPages, answer: Answer): ThreadPages {
  const isLoaded = listAnswers(thread).some(item => item.id === answer.id);
  const updated = isLoaded
    ? updateItems(thread, items => items.map(item => (item.id === answer.id ? answer : item)))
    : insertAnswer(thread, answer);
  return updateQuotations(updated, answer.id, answer.hidden ? null : toQuotation(answer));
}

export function removeAnswer(thread: ThreadPages, answerId: string): ThreadPages {
  return updateQuotations(
    updateItems(thread, items => items.filter(item => item.id !== answerId)),
    answerId,
    null,
  );
}

export function toQuotation(answer: Answer): Quotation {
  return {
    authorId: answer.userId,
    authorName: answer.user.displayName,
    excerpt: createExcerpt(answer),
  };
}
