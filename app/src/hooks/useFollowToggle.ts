import type { FollowTargetType } from '@solapa/contract';
import { useRef, useState } from 'react';
import { useScope } from '../context/runtime';
import { queryKeys } from '../services/queryKeys';
import { showErrorToast } from '../utils/toast';
import { useSignInGuard } from './useSignInGuard';

/** Shows a toggle at once. Toggles made while a request is in flight collapse into at most one more. */
export function useFollowToggle(
  targetType: FollowTargetType | 'debate',
  targetId: string,
  serverValue: boolean,
) {
  const { api, queryClient } = useScope();
  const requireSignIn = useSignInGuard();
  const [optimisticValue, setOptimisticValue] = useState<boolean | null>(null);
  const desiredValue = useRef<boolean | null>(null);
  const isFollowing = optimisticValue ?? serverValue;

  const staleKeys = {
    user: [queryKeys.readers, queryKeys.feed],
    book: [queryKeys.book(targetId), queryKeys.readers, queryKeys.feed],
    debate: [queryKeys.debate(targetId), queryKeys.followedDebates],
  }[targetType];

  async function toggleFollow() {
    const isSending = desiredValue.current !== null;
    desiredValue.current = !isFollowing;
    setOptimisticValue(!isFollowing);
    if (isSending) return;

    try {
      let sentValue = serverValue;
      while (sentValue !== desiredValue.current) {
        sentValue = desiredValue.current;
        await api.readers.setFollowing(targetType, targetId, sentValue);
        await Promise.all(staleKeys.map(queryKey => queryClient.invalidateQueries({ queryKey })));
      }
    } catch (error) {
      showErrorToast(error);
    }
    desiredValue.current = null;
    setOptimisticValue(null);
  }

  return { isFollowing, toggleFollow: () => requireSignIn(toggleFollow)() };
}
