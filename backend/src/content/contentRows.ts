import {
  CONTENT_KINDS,
  createExcerpt,
  type Content,
  type ContentBase,
  type ContentKind,
  type ContentOfKind,
  type Quotation,
} from '@solapa/contract';
import { sql, type InferResult } from 'kysely';
import { canSeeContent, canSeeReader, isPublished } from '../access/visibility';
import type { Database } from '../database/connection';
import { requireFound } from '../database/rows';
import type { Viewer } from '../http/route';
import { toVideoUrls } from '../media/mediaUrls';
import { READER_COLUMNS, toReaderSummary } from '../readers/readerSummary';

interface QuotedAnswer extends Omit<Quotation, 'excerpt'> {
  body: string;
  spoiler: boolean;
}

const REVIEW_STARS = sql<number | null>`case when c.kind = 'review' then
  (select stars from ratings where user_id = c.user_id and book_id = c.book_id) end`;

function selectQuotedAnswer(viewer: Viewer) {
  return sql<QuotedAnswer | null>`case when c.reply_to_id is not null then (
    select json_build_object(
      'authorId', author.id::text, 'authorName', author.display_name,
      'body', quoted.body, 'spoiler', quoted.spoiler)
    from contents quoted join users author on author.id = quoted.user_id
    where quoted.id = c.reply_to_id
      and ${isPublished('quoted')} and ${canSeeReader(viewer, 'author.id')}) end`;
}

const COMMON_COLUMNS = [
  ...READER_COLUMNS,
  'c.id',
  'c.kind',
  'c.book_id',
  'c.body',
  'c.spoiler',
  'c.hidden_by',
  'c.created_at',
  'c.edited_at',
] as const;

function listKindColumns(kind: ContentKind, viewer: Viewer) {
  switch (kind) {
    case 'review':
      return [REVIEW_STARS.as('stars')];
    case 'post':
      return [];
    case 'debate':
      return ['c.question', 'c.up_to_chapter', 'c.answer_count', 'c.last_activity_at'] as const;
    case 'answer':
      return ['c.debate_id', 'c.reply_to_id', selectQuotedAnswer(viewer).as('quoted')] as const;
    case 'video':
      return ['c.media_id', 'c.video_state', 'c.duration_sec', 'c.failure_message'] as const;
  }
}

type KindColumn = ReturnType<typeof listKindColumns>[number];

/**
 * Selects `contents as c` of `kind`, or of every kind, hidden ones included. `viewer` only decides
 * which quotations appear.
 */
export function selectAllContents(db: Database, viewer: Viewer, kind?: ContentKind) {
  const kindColumns = (kind ? [kind] : CONTENT_KINDS).flatMap<KindColumn>(selectedKind =>
    listKindColumns(selectedKind, viewer),
  );
  const query = db
    .selectFrom('contents as c')
    .innerJoin('users as u', 'u.id', 'c.user_id')
    .select([...COMMON_COLUMNS, ...kindColumns]);
  return kind ? query.where('c.kind', '=', sql.lit(kind)) : query;
}

export function selectVisibleContents(db: Database, viewer: Viewer, kind?: ContentKind) {
  return selectAllContents(db, viewer, kind).where(canSeeContent(viewer, 'c'));
}

export type ContentRow = InferResult<ReturnType<typeof selectAllContents>>[number];

/** The table's checks guarantee that a kind's own columns are not null. */
type KindRow = { [Column in keyof ContentRow]: NonNullable<ContentRow[Column]> };

function toQuotation(quoted: QuotedAnswer | null): Quotation | null {
  return (
    quoted && {
      authorId: quoted.authorId,
      authorName: quoted.authorName,
      excerpt: createExcerpt(quoted),
    }
  );
}

const KIND_FIELDS: {
  [Kind in ContentKind]: (row: KindRow) => Omit<ContentOfKind<Kind>, keyof ContentBase>;
} = {
  review: row => ({ kind: 'review', body: row.body, stars: row.stars }),
  post: row => ({ kind: 'post', body: row.body }),
  debate: row => ({
    kind: 'debate',
    question: row.question,
    detail: row.body,
    upToChapter: row.up_to_chapter,
    answerCount: row.answer_count,
    lastActivityAt: row.last_activity_at,
  }),
  answer: row => ({
    kind: 'answer',
    debateId: row.debate_id,
    body: row.body,
    replyToId: row.reply_to_id,
    replyTo: toQuotation(row.quoted),
  }),
  video: row => ({
    kind: 'video',
    mediaId: row.media_id,
    caption: row.body,
    state: row.video_state,
    durationSec: row.duration_sec ?? 0,
    failureMessage: row.failure_message,
    ...(row.video_state === 'ready'
      ? toVideoUrls(row.media_id)
      : { videoUrl: null, posterUrl: null }),
  }),
};

export function toContent<Kind extends ContentKind = ContentKind>(
  row: ContentRow,
): ContentOfKind<Kind> {
  const content: Content = {
    id: row.id,
    bookId: row.book_id,
    userId: row.user_id,
    user: toReaderSummary(row),
    spoiler: row.spoiler,
    hidden: row.hidden_by !== null,
    createdAt: row.created_at,
    editedAt: row.edited_at,
    ...KIND_FIELDS[row.kind](row as KindRow),
  };
  return content as ContentOfKind<Kind>;
}

/** Includes the check of an answer's debate, which lists of answers make once instead. */
function selectContentById(db: Database, viewer: Viewer, kind: ContentKind, id: string) {
  const isAuthor = sql`c.user_id = ${viewer?.id ?? null}`;
  return selectVisibleContents(db, viewer, kind)
    .where('c.id', '=', id)
    .where(
      sql<boolean>`(c.debate_id is null or ${isAuthor}
        or (select ${canSeeContent(viewer, 'd')} from contents d where d.id = c.debate_id))`,
    );
}

export async function findContent<Kind extends ContentKind>(
  db: Database,
  viewer: Viewer,
  kind: Kind,
  id: string,
): Promise<ContentOfKind<Kind> | undefined> {
  const row = await selectContentById(db, viewer, kind, id).executeTakeFirst();
  return row && toContent<Kind>(row);
}

export async function getContent<Kind extends ContentKind>(
  db: Database,
  viewer: Viewer,
  kind: Kind,
  id: string,
): Promise<ContentOfKind<Kind>> {
  return requireFound(await findContent(db, viewer, kind, id));
}

/** Hidden content included: the caller has already decided what `viewer` may see. */
export async function loadContentsById(
  db: Database,
  viewer: Viewer,
  ids: string[],
): Promise<Map<string, Content>> {
  if (ids.length === 0) return new Map();
  const rows = await selectAllContents(db, viewer)
    .where(sql<boolean>`c.id = any(${ids})`)
    .execute();
  return new Map(rows.map(row => [row.id, toContent(row)]));
}
