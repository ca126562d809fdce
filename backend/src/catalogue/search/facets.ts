import {
  buildFacets,
  getWideningFilter,
  LIMITS,
  type BookFacets,
  type BookQuery,
  type TagFilter,
  type TagKind,
  type TagSample,
} from '@solapa/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { requireFound } from '../../database/rows';
import type { Viewer } from '../../http/route';
import { buildTagQuery, resolveSearchScope, type SearchScope } from './conditions';

const SAMPLE_SIZE = sql.lit(LIMITS.exactResultCount);

async function sampleTags(db: Database, scope: SearchScope, filter: TagFilter): Promise<TagSample> {
  const { rows } = await sql<TagSample>`
    with matched as materialized (
      select b.genres || b.tropes as tags from books b
      where ${scope.toCondition([scope.tolerantQuery, buildTagQuery(filter)])}
      limit ${SAMPLE_SIZE} + 1
    ), totals as (
      select tag, count(*) as total
      from (select unnest(tags) as tag from (table matched limit ${SAMPLE_SIZE}) as sample) as tags
      group by tag
    )
    select least(count(*), ${SAMPLE_SIZE})::int as size, count(*) <= ${SAMPLE_SIZE} as "isComplete",
      (select coalesce(json_object_agg(tag, total), '{}') from totals) as counts
    from matched`.execute(db);
  return requireFound(rows[0]);
}

export async function countFacets(
  db: Database,
  viewer: Viewer,
  query: BookQuery,
): Promise<BookFacets> {
  const scope = await resolveSearchScope(db, viewer, query);
  const sampleAdditions = async (kind: TagKind) => {
    const filter = getWideningFilter(query, kind);
    return filter && sampleTags(db, scope, filter);
  };
  const [tags, results, genre, trope] = await Promise.all([
    db.selectFrom('tags').select(['id', 'kind']).execute(),
    sampleTags(db, scope, query),
    sampleAdditions('genre'),
    sampleAdditions('trope'),
  ]);
  return buildFacets(tags, results, { genre, trope });
}
