import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useRuntime, useScope } from '../context/runtime';
import { queryKeys } from '../services/queryKeys';
import { ignoreError } from '../utils/errors';
import { showToast } from '../utils/toast';
import { useLibraryQuery } from './useLibrary';
import { useTagsQuery } from './useTags';

function useAccountRefresh() {
  const scope = useScope();
  const { sessions } = useRuntime();
  const { data: account } = useQuery({
    queryKey: queryKeys.account,
    queryFn: scope.api.accounts.getAccount,
    enabled: scope.token !== null,
  });
  useEffect(() => {
    if (account) sessions.saveAccount(scope, account);
  }, [account, scope, sessions]);
}

function useLiveNotifications() {
  const { realtime, queryClient } = useScope();
  useEffect(() => {
    if (!realtime) return;
    function refetchNotifications() {
      void queryClient.invalidateQueries({ queryKey: queryKeys.notifications });
      void queryClient.invalidateQueries({ queryKey: queryKeys.followedDebates });
    }
    const subscriptions = [
      realtime.on('connect', refetchNotifications),
      realtime.on('notification:new', notification => {
        // An approved suggestion also changes searches and, through waiting books, the library.
        if (notification.type === 'suggestion') void queryClient.invalidateQueries();
        else refetchNotifications();
      }),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [realtime, queryClient]);
}

function usePushMessages() {
  const { push } = useRuntime().services;
  const { token } = useScope();
  useEffect(() => {
    if (!push || !token) return;
    push.register().catch(ignoreError);
    const unsubscribe = push.onMessage(({ message }) =>
      showToast({ tone: 'info', title: message }),
    );
    return () => {
      unsubscribe();
      push.unregister().catch(ignoreError);
    };
  }, [push, token]);
}

/** Keeps current what must be there whichever screen is open, and what offline use needs. */
export function useBackgroundSync(): void {
  useAccountRefresh();
  useLibraryQuery({ refetchOnMount: true });
  useTagsQuery();
  useLiveNotifications();
  usePushMessages();
}
