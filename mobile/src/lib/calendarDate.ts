import {
  addDays,
  addMonths,
  differenceInCalendarDays,
  isValid,
  lightFormat,
  parseISO,
} from 'date-fns';

import { createDateTimeFormat } from './dateTimeFormat';
import { memoizeByKey } from './memoizeByKey';

/** A date without a time or a zone, as `YYYY-MM-DD`. Two of them compare correctly as strings. */
export type CalendarDate = string;

const MS_PER_SECOND = 1000;
const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export function isCalendarDate(text: string): boolean {
  return CALENDAR_DATE_PATTERN.test(text) && isValid(parseCalendarDate(text));
}

/** Returns local noon of `date`, which no daylight saving change moves to another day. */
export function parseCalendarDate(date: CalendarDate): Date {
  return parseISO(`${date}T12:00:00`);
}

/** The inverse of `parseCalendarDate`: reads `localDate` in the device's zone. */
export function toCalendarDate(localDate: Date): CalendarDate {
  return lightFormat(localDate, 'yyyy-MM-dd');
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** Clamps to the end of the month: 31 August plus 6 months is 28 February. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(parseCalendarDate(date), monthCount));
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(end), parseCalendarDate(start));
}

/** Repeats its answer within one second: Hermes formats through a native call, and a bulk save asks thousands of times. */
const getZoneDateReader = memoizeByKey((timeZone) => {
  const formatter = createDateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  let latest: { epochSecond: number; date: CalendarDate } | undefined;

  return (instant: Date): CalendarDate => {
    const epochSecond = Math.floor(instant.getTime() / MS_PER_SECOND);
    if (latest?.epochSecond === epochSecond) return latest.date;
    const parts = formatter.formatToParts(instant);
    const getPart = (type: Intl.DateTimeFormatPartTypes) =>
      parts.find((part) => part.type === type)?.value;
    latest = { epochSecond, date: `${getPart('year')}-${getPart('month')}-${getPart('day')}` };
    return latest.date;
  };
});

/**
 * Returns the date on which `instant` (a Date or RFC 3339 text) falls in the IANA zone `timeZone`. It reads date parts
 * rather than a UTC offset, because Hermes lacks the `longOffset` zone name that time zone libraries depend on.
 */
export function getCalendarDateInZone(instant: Date | string, timeZone: string): CalendarDate {
  return getZoneDateReader(timeZone)(new Date(instant));
}
