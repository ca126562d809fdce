import type { Reading, ReadingStatus } from '@solapa/contract';
import { parseTitle } from '../../../catalogue/workIdentity';
import { isMissingValue, splitCell } from '../../../csv/csvRows';
import type { CsvRow } from '../../../csv/csvTable';
import { parseReviewMarkup } from '../reviewMarkup';
import {
  buildReadings,
  readAddedAt,
  readCount,
  readFlag,
  readIsbns,
  readStars,
  readStatus,
  type ExportFormat,
} from './exportFormat';

/** Goodreads exports only the last finish date, and its count includes an unfinished reading. */
function toReadings(status: ReadingStatus, finishedAt: string | null, count: number): Reading[] {
  const dated = finishedAt ? [{ startedAt: null, finishedAt }] : [];
  if (status === 'dnf')
    return buildReadings(status, { finished: [], finishedCount: count - 1, unfinished: dated[0] });
  return buildReadings(status, {
    finished: dated,
    finishedCount: status === 'read' ? count : count - 1,
  });
}

function readReview(row: CsvRow) {
  if (isMissingValue(row.get('my review'))) return null;
  const { body, spoiler } = parseReviewMarkup(row.get('my review'));
  return { body, spoiler: spoiler || readFlag(row.get('spoiler')) };
}

export const goodreadsFormat: ExportFormat = {
  source: 'goodreads',
  matchesHeader: columns =>
    ['title', 'author', 'exclusive shelf'].every(name => columns.includes(name)),
  listDates: row => [row.get('date read'), row.get('date added')],
  convertRow(row, context) {
    const { title, seriesNumber } = parseTitle(row.get('title'));
    const finishedAt = context.readDate(row.get('date read'));
    const status =
      readStatus(row.get('exclusive shelf'), context) ?? (finishedAt ? 'read' : 'want');
    return {
      title,
      seriesNumber,
      // "Additional Authors" is left out: it lists translators, who would match other works.
      authors: splitCell(row.get('author'), '|'),
      isbns: readIsbns(row.get('isbn13'), row.get('isbn')),
      entry: {
        status,
        readings: toReadings(status, finishedAt, readCount(row.get('read count'))),
        currentPage: null,
        addedAt: readAddedAt(row.get('date added'), context),
      },
      stars: readStars(row.get('my rating'), context),
      review: readReview(row),
    };
  },
};
