import {
  USAGE_RETENTION_DAYS,
  type CrashReport,
  type EmptySearch,
  type Page,
  type UsageBatch,
} from '@solapa/contract';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { toRecordset } from '../database/rows';

const EMPTY_SEARCH_COUNT = 100;
const EMAIL_ADDRESS = /[^\s@]{1,64}@[\w-]{1,63}(\.[\w-]{1,63})+/g;

export async function recordUsage(db: Database, { screens, searches }: UsageBatch): Promise<void> {
  const events = [
    ...screens.map(name => ({ kind: 'screen', name })),
    ...searches
      .filter(({ term }) => term && !term.includes('@'))
      .map(({ term, hasResults }) => ({
        kind: hasResults ? 'search' : 'empty_search',
        name: term.normalize('NFC').toLowerCase().replace(/\s+/g, ' '),
      })),
  ];
  await sql`
    insert into usage_counts (day, kind, name, count)
    select current_date, kind, name, count(*) from ${toRecordset('usage_counts', events)}
    group by kind, name order by kind, name
    on conflict (kind, day, name) do update set count = usage_counts.count + excluded.count`.execute(
    db,
  );
}

export async function recordCrash(db: Database, report: CrashReport): Promise<void> {
  await db
    .insertInto('crash_reports')
    .values({ ...report, message: report.message.replace(EMAIL_ADDRESS, '[email]') })
    .execute();
}

export async function listEmptySearches(db: Database): Promise<Page<EmptySearch>> {
  const items = await db
    .selectFrom('usage_counts')
    .select(['name as term', sql<number>`sum(count)::int`.as('searchCount')])
    .where('kind', '=', 'empty_search')
    .groupBy('name')
    .orderBy('searchCount', 'desc')
    .orderBy('name')
    .limit(EMPTY_SEARCH_COUNT)
    .execute();
  return { items, nextCursor: null };
}

export async function deleteExpiredUsage(db: Database): Promise<void> {
  const cutoff = sql<string>`current_date - ${USAGE_RETENTION_DAYS}::int`;
  await db.deleteFrom('usage_counts').where('day', '<=', cutoff).execute();
  await db.deleteFrom('crash_reports').where('day', '<=', cutoff).execute();
}
