import { SolapaError, type ServiceInfo } from '@solapa/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import { defineRoute, type Route } from './route';

export function createServiceRoutes({ db, settings }: Context): Route[] {
  return [
    defineRoute('GET', '/health', {
      access: 'visitor',
      async handle() {
        try {
          await sql`select 1`.execute(db);
        } catch {
          throw new SolapaError('unreachable');
        }
        return { status: 'ok' };
      },
    }),
    defineRoute('GET', '/info', {
      access: 'visitor',
      handle: (): ServiceInfo => ({ contactEmail: settings.contactEmail }),
    }),
  ];
}
