import { useAccount, useScope } from '../context/runtime';
import { queryKeys } from '../services/queryKeys';
import { usePagedQuery } from './usePagedQuery';

export function useNotificationPages() {
  const { api } = useScope();
  return usePagedQuery(queryKeys.notifications, api.notifications.listNotifications, {
    enabled: useAccount() !== null,
  });
}

export function useUnreadCount(): number {
  return useNotificationPages().data?.pages[0]?.unreadCount ?? 0;
}
