import moment from 'moment';
import type { Month, PlainDate, Timestamp } from './types/entities';

const DATE_FORMAT = 'YYYY-MM-DD';
const TIMESTAMP_FORMAT = 'YYYY-MM-DDTHH:mm:ssZ';
const MONTH_FORMAT = 'YYYY-MM';
const LOCAL_TIME_FORMAT = 'YYYY-MM-DDTHH:mm:ss';
const DAY_MS = 86_400_000;

export function toTimestamp(date: Date): Timestamp {
  return moment(date).format(TIMESTAMP_FORMAT);
}

export function getCurrentTimestamp(): Timestamp {
  return toTimestamp(new Date());
}

export function getPlainDate(timestamp: Timestamp): PlainDate {
  return timestamp.slice(0, DATE_FORMAT.length);
}

export function getToday(): PlainDate {
  return getPlainDate(getCurrentTimestamp());
}

export function getMonth(value: Timestamp | PlainDate): Month {
  return value.slice(0, MONTH_FORMAT.length);
}

/** Returns a Date whose local fields equal those of `value`, ignoring its offset. */
export function toLocalDate(value: Timestamp | PlainDate | Month): Date {
  return moment(value.slice(0, LOCAL_TIME_FORMAT.length)).toDate();
}

/** Returns the local fields of `date` with the offset of `timestamp`. */
export function replaceLocalTime(timestamp: Timestamp, date: Date): Timestamp {
  const offset = timestamp.slice(LOCAL_TIME_FORMAT.length);
  return moment(date).format(LOCAL_TIME_FORMAT) + offset;
}

/** Returns `value` on another day, with its time and offset, if it has them. */
export function replacePlainDate(
  value: Timestamp | PlainDate,
  date: PlainDate,
): Timestamp | PlainDate {
  return date + value.slice(DATE_FORMAT.length);
}

export function addDays(date: PlainDate, dayCount: number): PlainDate {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function addMonths(month: Month, monthCount: number): Month {
  return moment.utc(month).add(monthCount, 'months').format(MONTH_FORMAT);
}

export function countDaysBetween(start: PlainDate, end: PlainDate): number {
  // Date.parse reads a plain date as UTC, so daylight saving has no effect.
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

/** `month` is 1 for January. */
export function isCalendarDate(
  year: number,
  month: number,
  day: number,
): boolean {
  const date = new Date(Date.UTC(year, month - 1, day));
  return (
    date.getUTCFullYear() === year &&
    date.getUTCMonth() === month - 1 &&
    date.getUTCDate() === day
  );
}
