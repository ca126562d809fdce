import {
  LIMITS,
  SolapaError,
  type OpenReport,
  type Page,
  type Report,
  type ReportDecision,
  type ReportInput,
} from '@solapa/contract';
import { sql } from 'kysely';
import { BOOK_SUMMARY_COLUMNS, toBookSummary } from '../catalogue/bookColumns';
import { getContent, loadContentsById } from '../content/contentRows';
import type { Database } from '../database/connection';
import { fetchNewestFirst, type Cursor } from '../database/paging';
import { requireFound } from '../database/rows';
import type { ContentsTable } from '../database/tables';
import { runTransaction } from '../database/transaction';
import type { Caller } from '../http/route';

function selectReports(db: Database) {
  return db
    .selectFrom('reports as r')
    .innerJoin('contents as c', 'c.id', 'r.content_id')
    .select([
      'r.id',
      'r.reporter_id as reporterId',
      'c.kind as contentType',
      'r.content_id as contentId',
      'r.reason',
      'r.state',
      'r.created_at as createdAt',
    ]);
}

/** Serializes the reports and the decisions on one piece of content. */
async function lockContent(transaction: Database, contentId: string) {
  return requireFound(
    await transaction
      .selectFrom('contents')
      .select(['hidden_by', 'question', 'body'])
      .where('id', '=', contentId)
      .forNoKeyUpdate()
      .executeTakeFirst(),
  );
}

async function setHiddenBy(
  transaction: Database,
  contentId: string,
  hiddenBy: ContentsTable['hidden_by'],
) {
  await transaction
    .updateTable('contents')
    .set({ hidden_by: hiddenBy })
    .where('id', '=', contentId)
    .execute();
}

/** A reader reports an item once. Repeating it returns that report, even after a dismissal. */
export function createReport(
  db: Database,
  caller: Caller,
  { contentType, contentId, reason }: ReportInput,
): Promise<Report> {
  return runTransaction(db, async transaction => {
    const { question, body } = await lockContent(transaction, contentId);
    const reports = selectReports(transaction).where('r.content_id', '=', contentId);
    const ownReport = reports.where('r.reporter_id', '=', caller.id);
    const existing = await ownReport.executeTakeFirst();
    if (existing) return existing;

    const content = await getContent(transaction, caller, contentType, contentId);
    if (content.userId === caller.id)
      throw new SolapaError('invalid_input', { message: 'No podés reportar tu propio contenido.' });
    const reportedText = [question, body].filter(Boolean).join('\n\n');
    await transaction
      .insertInto('reports')
      .values({
        reporter_id: caller.id,
        content_id: contentId,
        reason,
        reported_text: reportedText,
      })
      .execute();

    const openReports = await reports.where('r.state', '=', 'open').execute();
    if (openReports.length >= LIMITS.reportsToHide)
      await setHiddenBy(transaction, contentId, 'reports');
    return ownReport.executeTakeFirstOrThrow();
  });
}

/** Applies `decision` to every open report on the same content. */
export async function resolveReport(
  db: Database,
  reportId: string,
  decision: ReportDecision,
): Promise<void> {
  await runTransaction(db, async transaction => {
    const getReport = async () =>
      requireFound(
        await selectReports(transaction).where('r.id', '=', reportId).executeTakeFirst(),
      );
    const { contentId } = await getReport();
    await lockContent(transaction, contentId);
    if ((await getReport()).state !== 'open') throw new SolapaError('already_resolved');

    await transaction
      .updateTable('reports')
      .set({ state: decision === 'hide' ? 'actioned' : 'dismissed' })
      .where('content_id', '=', contentId)
      .where('state', '=', 'open')
      .execute();
    await setHiddenBy(transaction, contentId, decision === 'hide' ? 'moderator' : null);
  });
}

/** Deletes the caller's reports, restoring content that would stay hidden with none left to review. */
export async function withdrawReports(transaction: Database, caller: Caller): Promise<void> {
  const withdrawn = await transaction
    .deleteFrom('reports')
    .where('reporter_id', '=', caller.id)
    .returning('content_id')
    .execute();
  await sql`
    update contents c set hidden_by = null
    where c.id = any(${withdrawn.map(report => report.content_id)}) and c.hidden_by = 'reports'
      and not exists (select from reports where content_id = c.id and state = 'open')`.execute(
    transaction,
  );
}

export async function listOpenReports(db: Database, cursor: Cursor): Promise<Page<OpenReport>> {
  const query = selectReports(db)
    .innerJoin('books as b', 'b.id', 'c.book_id')
    .select([...BOOK_SUMMARY_COLUMNS, 'r.reported_text as reportedText'])
    .where('r.state', '=', sql.lit('open'));
  const page = await fetchNewestFirst(query, {
    orderBy: ['r.created_at', 'r.id'],
    cursor,
    toItem: row => row,
  });
  const contents = await loadContentsById(
    db,
    null,
    page.items.map(row => row.contentId),
  );

  const items = page.items.flatMap(row => {
    const { id, reporterId, contentType, contentId, reason, state, createdAt, reportedText } = row;
    const content = contents.get(contentId);
    if (!content) return [];
    return {
      id,
      reporterId,
      contentType,
      contentId,
      reason,
      state,
      createdAt,
      reportedText,
      content,
      book: toBookSummary(row),
    };
  });
  return { items, nextCursor: page.nextCursor };
}
