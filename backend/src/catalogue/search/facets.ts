import {
  LIMITS,
  type BookFacets,
  type BookQuery,
  type TagFilter,
  type TagKind,
} from '@solapa/contract';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { requireFound } from '../../database/rows';
import type { Viewer } from '../../http/route';
import { listTags } from '../tags';
import { buildTagQuery, resolveSearchScope, type SearchScope } from './conditions';

interface Sample {
  size: number;
  counts: Record<string, number>;
}

const isComplete = (sample: Sample) => sample.size <= LIMITS.exactResultCount;

/** Counts tags over at most one book more than `LIMITS.exactResultCount`. */
async function sampleTags(db: Database, scope: SearchScope, filter: TagFilter): Promise<Sample> {
  const { rows } = await sql<Sample>`
    with sample as materialized (
      select b.genres || b.tropes as tags from books b
      where ${scope.toCondition([scope.tolerantQuery, buildTagQuery(filter)])}
      limit ${sql.lit(LIMITS.exactResultCount + 1)}
    )
    select (select count(*)::int from sample) as size,
      coalesce(json_object_agg(tag, total), '{}') as counts
    from (select tag, count(*) as total from sample, unnest(tags) as tag group by tag) as totals
  `.execute(db);
  return requireFound(rows[0]);
}

/**
 * Where selected tags match "any", one more tag adds books: those that have it and none of the
 * selected ones. Returns the filter for those books, or null where a tag narrows the results.
 */
function getWideningFilter(filter: TagFilter, kind: TagKind): TagFilter | null {
  const group = kind === 'genre' ? 'genres' : 'tropes';
  if (filter[group].length === 0 || (kind === 'trope' && filter.tropeMatch === 'all')) return null;
  return { ...filter, [group]: [], exclude: [...filter.exclude, ...filter[group]] };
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
    listTags(db),
    sampleTags(db, scope, query),
    sampleAdditions('genre'),
    sampleAdditions('trope'),
  ]);

  const counts: BookFacets['counts'] = {};
  for (const tag of tags) {
    const additions = tag.kind === 'genre' ? genre : trope;
    const count = additions
      ? results.size + (additions.counts[tag.id] ?? 0)
      : results.counts[tag.id];
    if (count) counts[tag.id] = count;
  }
  const totalExact = isComplete(results);
  return {
    total: Math.min(results.size, LIMITS.exactResultCount),
    totalExact,
    counts,
    countsExact: {
      genre: totalExact && (!genre || isComplete(genre)),
      trope: totalExact && (!trope || isComplete(trope)),
    },
  };
}
