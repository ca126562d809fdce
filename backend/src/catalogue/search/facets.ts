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
import type { Condition } from '../../database/condition';
import type { Database } from '../../database/connection';
import { requireFound } from '../../database/rows';
import type { Viewer } from '../../http/route';
import { buildTagQuery, resolveSearchScope } from './conditions';

const SAMPLE_SIZE = sql.lit(LIMITS.exactResultCount);

async function sampleTags(
  db: Database,
  condition: Condition,
  isSparse: boolean,
): Promise<TagSample> {
  // A limit that the planner can see tempts it to scan the table, which only pays for common matches.
  const visibleLimit = isSparse ? sql`all` : sql`${SAMPLE_SIZE} + 1`;
  const { rows } = await sql<TagSample>`
    with candidates as materialized (
      select b.genres || b.tropes as tags from books b where ${condition} limit ${visibleLimit}
    ), matched as (
      table candidates limit ${SAMPLE_SIZE} + 1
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

  async function countMatches(textQuery: string): Promise<BookFacets> {
    const sampleMatches = (filter: TagFilter) =>
      sampleTags(
        db,
        scope.toCondition([textQuery, buildTagQuery(filter)]),
        textQuery !== scope.exactQuery,
      );
    const sampleAdditions = async (kind: TagKind) => {
      const filter = getWideningFilter(query, kind);
      return filter && sampleMatches(filter);
    };
    const [tags, results, genre, trope] = await Promise.all([
      db.selectFrom('tags').select(['id', 'kind']).execute(),
      sampleMatches(query),
      sampleAdditions('genre'),
      sampleAdditions('trope'),
    ]);
    return buildFacets(tags, results, { genre, trope });
  }

  const exactFacets = await countMatches(scope.exactQuery);
  if (exactFacets.total >= LIMITS.pageSize) return exactFacets;
  const tolerantQuery = await scope.resolveTolerantQuery();
  return tolerantQuery === scope.exactQuery ? exactFacets : countMatches(tolerantQuery);
}
