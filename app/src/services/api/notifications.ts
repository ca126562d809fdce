import type { NotificationPage } from '@solapa/contract';
import type { Cursor, HttpClient } from './httpClient';

export function createNotificationEndpoints(http: HttpClient) {
  return {
    listNotifications: (cursor: Cursor) => http.get<NotificationPage>('/notifications', { cursor }),
    markRead: (id: string) => http.post(`/notifications/${id}/read`),
    markAllRead: () => http.post('/notifications/read'),
  };
}
