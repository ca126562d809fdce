import { compareIds } from '@solapa/contract';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useScope } from '../../context/runtime';
import { queryKeys } from '../../services/queryKeys';
import { ignoreError } from '../../utils/errors';

const SAVE_INTERVAL_MS = 1500;

/** Tracks the newest answer that has been on screen, and saves it periodically and on leaving. */
export function useReadMarker(debateId: string) {
  const { api, queryClient, token } = useScope();
  const [lastSeenId, setLastSeenId] = useState('0');
  const savedId = useRef('0');

  const saveMarker = useEffectEvent(async () => {
    if (!token || lastSeenId === savedId.current) return;
    await api.debates.markRead(debateId, lastSeenId);
    savedId.current = lastSeenId;
    void queryClient.invalidateQueries({ queryKey: queryKeys.notifications });
    void queryClient.invalidateQueries({ queryKey: queryKeys.followedDebates });
  });

  useEffect(() => {
    const timer = setInterval(() => void saveMarker().catch(ignoreError), SAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      saveMarker().catch(ignoreError);
    };
  }, []);

  const markSeen = useCallback(
    (answerId: string) =>
      setLastSeenId(current => (compareIds(answerId, current) > 0 ? answerId : current)),
    [],
  );
  return { lastSeenId, markSeen };
}
