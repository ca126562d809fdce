/** A calendar date, `YYYY-MM-DD`. String comparison is chronological comparison. */
export type CalendarDate = string;

/** An instant in ISO 8601, UTC. */
export type Timestamp = string;

const MAX_UTC_OFFSET_MS = 14 * 60 * 60 * 1000;

export function isCalendarDate(value: string): boolean {
  if (!/^(19|[2-9]\d)\d\d-\d\d-\d\d$/.test(value)) return false;
  const date = new Date(`${value}T00:00:00Z`);
  return !Number.isNaN(date.getTime()) && date.toISOString().startsWith(value);
}

/** The current date at UTC+14. Any later date is in the future in every time zone. */
export function getLatestCurrentDate(now = new Date()): CalendarDate {
  return new Date(now.getTime() + MAX_UTC_OFFSET_MS).toISOString().slice(0, 10);
}
