import { LIMITS } from '@solapa/contract';
import { sql, type RawBuilder } from 'kysely';
import { canSeeActivity } from '../access/visibility';
import { isOlderThanCursor, type Cursor } from '../database/paging';
import type { Caller } from '../http/route';

const ROW_LIMIT = sql.lit(LIMITS.pageSize + 1);

/**
 * Selects the ids of a feed page, plus one. It reads each followed target's newest activity, takes
 * the oldest of those that could be on the page as a lower bound, and merges only the targets
 * that reach it. The cost depends on the number of follows, not on the number of activities.
 */
export function selectFeedIds(caller: Caller, cursor: Cursor) {
  const selectNewest = (condition: RawBuilder<unknown>, limit: RawBuilder<unknown>) => sql`lateral (
    select a.created_at, a.id from activities a
    where ${condition} and ${isOlderThanCursor('a.created_at', 'a.id', cursor)}
      and a.actor_id <> ${caller.id} and ${canSeeActivity(caller, 'a')}
    order by a.created_at desc, a.id desc limit ${limit}) as newest`;
  const isWithinBound = sql`(a.created_at, a.id) >= (t.bound_time, t.bound_id)`;

  return sql<{ id: string }>`(
    with heads as materialized (
      select f.followed_id as actor_id, null::bigint as book_id, newest.*
      from reader_follows f, ${selectNewest(sql`a.actor_id = f.followed_id`, sql`1`)}
      where f.follower_id = ${caller.id}
      union all
      select null, f.book_id, newest.*
      from book_follows f, ${selectNewest(sql`a.book_id = f.book_id`, sql`1`)}
      where f.follower_id = ${caller.id}
    ), bound as (
      select distinct created_at, id from heads
      order by created_at desc, id desc offset ${sql.lit(LIMITS.pageSize)} limit 1
    ), targets as materialized (
      select h.actor_id, h.book_id,
        coalesce(bound.created_at, '-infinity') as bound_time, coalesce(bound.id, 0) as bound_id
      from heads h left join bound on true
      where bound.id is null or (h.created_at, h.id) >= (bound.created_at, bound.id)
    )
    select newest.*
    from targets t, ${selectNewest(sql`a.actor_id = t.actor_id and ${isWithinBound}`, ROW_LIMIT)}
    union
    select newest.*
    from targets t, ${selectNewest(sql`a.book_id = t.book_id and ${isWithinBound}`, ROW_LIMIT)}
    order by created_at desc, id desc limit ${ROW_LIMIT})`;
}
