import type { CalendarDate, Timestamp } from '@solapa/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';

/** The date in the device's time zone. */
export function toCalendarDate(date: Date): CalendarDate {
  return format(date, 'yyyy-MM-dd');
}

/** Local noon, which no daylight saving change moves to another day. */
export function fromCalendarDate(date: CalendarDate): Date {
  return parseISO(`${date}T12:00`);
}

export function getToday(): CalendarDate {
  return toCalendarDate(new Date());
}

export function getYear(date: CalendarDate): number {
  return Number(date.slice(0, 4));
}

/** "3 dic", with the year when it is not the current one. */
export function formatShortDate(date: CalendarDate): string {
  return format(
    fromCalendarDate(date),
    getYear(date) === getYear(getToday()) ? 'd MMM' : 'd MMM yyyy',
    { locale: es },
  );
}

export function formatLongDate(date: CalendarDate): string {
  return format(fromCalendarDate(date), "d 'de' MMMM 'de' yyyy", { locale: es });
}

export function getMonthName(monthIndex: number): string {
  return format(new Date(2000, monthIndex), 'MMMM', { locale: es });
}

export function formatTimeAgo(timestamp: Timestamp, now = new Date()): string {
  const date = new Date(timestamp);
  const minutes = Math.floor((now.getTime() - date.getTime()) / 60_000);
  const days = differenceInCalendarDays(now, date);
  if (minutes < 1) return 'ahora';
  if (minutes < 60) return `hace ${minutes} min`;
  if (minutes < 24 * 60) return `hace ${Math.floor(minutes / 60)} h`;
  if (days <= 1) return 'ayer';
  return days < 7 ? `hace ${days} días` : formatShortDate(toCalendarDate(date));
}

export function formatDuration(seconds: number): string {
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
