import { pageQuerySchema } from '@solapa/contract';
import type { Context } from '../context';
import { defineRoute, type Route } from '../http/route';
import { listNotifications } from './notifications';
import { markAllNotificationsRead, markNotificationRead } from './readState';

export function createNotificationRoutes({ db }: Context): Route[] {
  return [
    defineRoute('GET', '/notifications', {
      query: pageQuerySchema,
      handle: ({ caller, query }) => listNotifications(db, caller, query.cursor),
    }),
    defineRoute('POST', '/notifications/read', {
      rateLimit: 'readMarker',
      handle: ({ caller }) => markAllNotificationsRead(db, caller),
    }),
    defineRoute('POST', '/notifications/:id/read', {
      rateLimit: 'readMarker',
      handle: ({ caller, params }) => markNotificationRead(db, caller, params.id),
    }),
  ];
}
