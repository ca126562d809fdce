import { isId, LIMITS, type AnswerListQuery, type AnswerPage } from '@solapa/contract';
import { sql } from 'kysely';
import { canSeeContent } from '../access/visibility';
import { getContent, selectVisibleContents, toContent } from '../content/contentRows';
import type { Database } from '../database/connection';
import { decodeCursor, encodeCursor } from '../database/paging';
import type { Viewer } from '../http/route';

const MAX_ID = '999999999999999999';

/** `from` starts a page at an id; `before` ends it just before one. */
type Direction = 'from' | 'before';

const isDirection = (value: unknown): value is Direction => value === 'from' || value === 'before';

function resolveWindow({ cursor, from, last }: AnswerListQuery): [Direction, string | null] {
  if (cursor) return decodeCursor(cursor, isDirection, isId);
  return last ? ['before', MAX_ID] : ['from', from ?? null];
}

/** Ordered away from `boundaryId`. */
function selectAnswers(
  db: Database,
  viewer: Viewer,
  debateId: string,
  direction: Direction,
  boundaryId: string,
  limit: number,
) {
  return selectVisibleContents(db, viewer, 'answer')
    .where('c.debate_id', '=', debateId)
    .where(
      sql<boolean>`(select ${canSeeContent(viewer, 'd')} from contents d where d.id = ${debateId})`,
    )
    .where('c.id', direction === 'from' ? '>=' : '<', boundaryId)
    .orderBy('c.id', direction === 'from' ? 'asc' : 'desc')
    .limit(sql.lit(limit))
    .execute();
}

export async function listAnswers(
  db: Database,
  viewer: Viewer,
  debateId: string,
  query: AnswerListQuery,
): Promise<AnswerPage> {
  const [direction, boundaryId] = resolveWindow(query);
  const opposite = direction === 'from' ? 'before' : 'from';
  const isInsideThread = boundaryId !== null && boundaryId !== MAX_ID;
  const [rows, oppositeRows] = await Promise.all([
    selectAnswers(db, viewer, debateId, direction, boundaryId ?? '0', LIMITS.pageSize + 1),
    isInsideThread ? selectAnswers(db, viewer, debateId, opposite, boundaryId, 1) : [],
  ]);
  if (rows.length === 0) await getContent(db, viewer, 'debate', debateId);
  const oppositeCursor = oppositeRows.length > 0 ? encodeCursor([opposite, boundaryId]) : null;

  const items = rows.slice(0, LIMITS.pageSize).map(row => toContent<'answer'>(row));
  const extraRow = rows[LIMITS.pageSize];
  if (direction === 'from') {
    return {
      items,
      previousCursor: oppositeCursor,
      nextCursor: extraRow ? encodeCursor(['from', extraRow.id]) : null,
    };
  }
  items.reverse();
  return {
    items,
    previousCursor: extraRow ? encodeCursor(['before', items[0]?.id]) : null,
    nextCursor: oppositeCursor,
  };
}
