import { compareStrings, type Reading, type ReadingStatus } from '@solapa/contract';
import { parseTitle } from '../../../catalogue/workIdentity';
import { isMissingValue, splitCell } from '../../../csv/csvRows';
import type { CsvRow } from '../../../csv/csvTable';
import { parseReviewMarkup } from '../reviewMarkup';
import {
  buildReadings,
  readAddedAt,
  readCount,
  readIsbns,
  readStars,
  readStatus,
  type ExportFormat,
  type ReadingDates,
} from './exportFormat';

const HYPHENATED_DATE = /(?<![\d/])(\d{1,4})-(\d\d?|[a-z]{3,})-(\d{1,4})(?![\d/])/gi;
const COMMA_BEFORE_YEAR = /([a-z] \d\d?),( \d{4})/gi;

/** "Dates Read" is a comma-separated list of "start-finish" ranges. A lone date is a finish. */
function splitRanges(row: CsvRow): { start: string; finish: string }[] {
  const cell =
    [row.get('dates read'), row.get('last date read')].find(text => !isMissingValue(text)) ?? '';
  const unambiguous = cell.replace(HYPHENATED_DATE, '$1/$2/$3').replace(COMMA_BEFORE_YEAR, '$1$2');
  return splitCell(unambiguous, ',').map(range => {
    const [first = '', ...rest] = range.split(/\s?[-–]\s?/);
    return rest.length > 0
      ? { start: first, finish: rest.join('-') }
      : { start: '', finish: first };
  });
}

function toReadings(
  status: ReadingStatus,
  ranges: ReadingDates[],
  finishedCount: number,
): Reading[] {
  const getSortKey = (range: ReadingDates) => range.startedAt ?? range.finishedAt ?? '';
  const sorted = ranges.toSorted((left, right) =>
    compareStrings(getSortKey(left), getSortKey(right)),
  );
  const latest = sorted.at(-1);
  const isLatestUnfinished =
    status !== 'read' &&
    (!latest?.finishedAt || (status === 'dnf' && sorted.length > finishedCount));
  return isLatestUnfinished
    ? buildReadings(status, { finished: sorted.slice(0, -1), finishedCount, unfinished: latest })
    : buildReadings(status, { finished: sorted, finishedCount });
}

export const storygraphFormat: ExportFormat = {
  source: 'storygraph',
  matchesHeader: columns =>
    ['title', 'authors', 'read status'].every(name => columns.includes(name)),
  listDates: row => [
    row.get('date added'),
    row.get('last date read'),
    ...splitRanges(row).flatMap(range => [range.start, range.finish]),
  ],
  convertRow(row, context) {
    const { title, seriesNumber } = parseTitle(row.get('title'));
    const ranges = splitRanges(row).map(({ start, finish }) => ({
      startedAt: context.readDate(start),
      finishedAt: context.readDate(finish),
    }));
    const status =
      readStatus(row.get('read status'), context) ??
      (ranges.some(range => range.finishedAt) ? 'read' : 'want');
    return {
      title,
      seriesNumber,
      authors: splitCell(row.get('authors'), ','),
      isbns: readIsbns(row.get('isbn uid'), row.get('isbn')),
      entry: {
        status,
        readings: toReadings(status, ranges, readCount(row.get('read count'))),
        currentPage: null,
        addedAt: readAddedAt(row.get('date added'), context),
      },
      stars: readStars(row.get('star rating'), context),
      review: isMissingValue(row.get('review')) ? null : parseReviewMarkup(row.get('review')),
    };
  },
};
