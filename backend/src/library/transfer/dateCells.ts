import { isCalendarDate, SolapaError, type CalendarDate } from '@solapa/contract';
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parse } from 'date-fns/parse';
import { isMissingValue, rejectRow } from '../../csv/csvRows';

const TIME_SUFFIX = /[T ]\d\d?:\d\d.*$/;
const YEAR_FIRST = /^(\d{4})[/.-](\d\d?)[/.-](\d\d?)$/;
const COMPACT = /^(\d{4})(\d\d)(\d\d)$/;
const YEAR_LAST = /^(\d\d?)[/.-](\d\d?)[/.-](\d{4}|\d\d)$/;
const WITHOUT_DAY = /^\d{4}([/-]\d\d?)?$/;
const MONTH_NAME_FORMATS = ['d MMMM yyyy', 'MMMM d yyyy', 'd MMMM yy'];
const MAX_DATE_LENGTH = 40;

export interface DateCell {
  line: number;
  text: string;
}

/** Returns null for an unknown date, and rejects the row for text that is no date. */
export type DateParser = (text: string) => CalendarDate | null;

function toIsoDate(year = '', month = '', day = ''): string {
  return `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/** A two-digit year is the latest one that is not in the future. */
function expandYear(year: string): string {
  if (year.length === 4) return year;
  return `${2000 + Number(year) > new Date().getFullYear() ? 19 : 20}${year}`;
}

/** Whether year-last dates have the day first, as shown by any of them with a part above 12. */
function detectDayFirst(cells: DateCell[]): boolean {
  const dates = cells.flatMap(cell => {
    const match = YEAR_LAST.exec(cell.text.replace(TIME_SUFFIX, ''));
    return match ? [{ cell, first: Number(match[1]), second: Number(match[2]) }] : [];
  });
  const hasDayFirst = dates.some(({ first, second }) => first > 12 && second <= 12);
  const hasMonthFirst = dates.some(({ first, second }) => second > 12 && first <= 12);
  const ambiguous = dates.find(
    ({ first, second }) => first <= 12 && second <= 12 && first !== second,
  );
  if (ambiguous && hasDayFirst === hasMonthFirst) {
    const { text, line } = ambiguous.cell;
    throw new SolapaError('invalid_file', {
      message: `No sabemos si la fecha «${text}» (línea ${line}) es día/mes o mes/día. Usá el archivo original o guardá las fechas como AAAA-MM-DD.`,
    });
  }
  return hasDayFirst;
}

function parseMonthName(text: string): string | undefined {
  if (text.length > MAX_DATE_LENGTH) return undefined;
  const words = text.replace(/\bde\b|[,./-]/g, ' ').replace(/\s+/g, ' ');
  return [enUS, es]
    .flatMap(locale =>
      MONTH_NAME_FORMATS.map(pattern => parse(words, pattern, new Date(), { locale })),
    )
    .filter(date => isValid(date))
    .map(date => format(date, 'yyyy-MM-dd'))
    .find(isCalendarDate);
}

function parseSpelling(text: string, isDayFirstByDefault: boolean): string | undefined {
  const yearFirst = YEAR_FIRST.exec(text) ?? COMPACT.exec(text);
  if (yearFirst) return toIsoDate(yearFirst[1], yearFirst[2], yearFirst[3]);

  const [, first, second, year] = YEAR_LAST.exec(text) ?? [];
  if (!year) return parseMonthName(text);
  const isDayFirst = Number(first) > 12 || (isDayFirstByDefault && Number(second) <= 12);
  return isDayFirst
    ? toIsoDate(expandYear(year), second, first)
    : toIsoDate(expandYear(year), first, second);
}

/** `cells` are all the dates of the file, which together settle the order of day and month. */
export function createDateParser(
  cells: DateCell[],
  addNotice: (notice: string) => void,
): DateParser {
  const isDayFirst = detectDayFirst(cells);
  return cell => {
    const text = cell.replace(TIME_SUFFIX, '');
    if (isMissingValue(text)) return null;
    if (WITHOUT_DAY.test(text)) {
      addNotice('Algunas fechas no traen el día, así que esas lecturas quedan sin fecha.');
      return null;
    }
    const date = parseSpelling(text, isDayFirst);
    return date && isCalendarDate(date)
      ? date
      : rejectRow(`No entendimos la fecha «${cell.slice(0, MAX_DATE_LENGTH)}».`);
  };
}
