import { format } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { it } from 'date-fns/locale/it';

import { countDaysBetween, getCalendarDateInZone, parseCalendarDate } from '@/lib/calendarDate';
import { createDateTimeFormat } from '@/lib/dateTimeFormat';
import { memoizeByKey } from '@/lib/memoizeByKey';

import { i18n, type Language } from '.';

const DATE_LOCALES = { en: enGB, it };

// Constructing an Intl formatter is slow, and each reminder needs formats for its own day.
const getNumberFormat = memoizeByKey((language) => new Intl.NumberFormat(language));
const getTimeFormat = memoizeByKey((timeZone) =>
  createDateTimeFormat('en-GB', {
    timeZone,
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }),
);

/** Months are always named, so that no date can be read with its day and month swapped. */
const DATE_PATTERNS = {
  medium: 'd MMM yyyy',
  long: 'd MMMM yyyy',
  dayMonth: 'd MMM',
  weekdayDayMonth: 'EEEE d MMMM',
  monthYear: 'LLLL yyyy',
  month: 'LLLL',
  shortMonth: 'LLL',
  day: 'd',
};

export interface FormatOptions {
  language: Language;
  /** The IANA zone in which instants are shown. */
  timeZone: string;
  /** The current calendar date in `timeZone`. */
  today: string;
}

export type Formats = ReturnType<typeof createFormats>;

/** A `date` is `YYYY-MM-DD`; an `instant` is RFC 3339. */
export function createFormats({ language, timeZone, today }: FormatOptions) {
  const t = i18n.getFixedT(language);
  const numberFormat = getNumberFormat(language);
  const timeFormat = getTimeFormat(timeZone);

  function formatDate(date: string, pattern: keyof typeof DATE_PATTERNS = 'medium'): string {
    return format(parseCalendarDate(date), DATE_PATTERNS[pattern], {
      locale: DATE_LOCALES[language],
    });
  }

  /** Omits the year when it is the current one. */
  function formatShortDate(date: string): string {
    return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'medium');
  }

  /** "today", "tomorrow", "in 12 days", "yesterday" or "6 days ago". */
  function formatRelativeDay(date: string): string {
    const dayCount = countDaysBetween(today, date);
    if (dayCount === 0) return t('relative.today');
    if (dayCount === 1) return t('relative.tomorrow');
    if (dayCount === -1) return t('relative.yesterday');
    return t(dayCount > 0 ? 'relative.inDays' : 'relative.daysAgo', { count: Math.abs(dayCount) });
  }

  function getInstantDate(instant: string): string {
    return getCalendarDateInZone(instant, timeZone);
  }

  function formatTime(instant: string): string {
    return timeFormat.format(new Date(instant));
  }

  function formatDateTime(instant: string): string {
    return `${formatDate(getInstantDate(instant))}, ${formatTime(instant)}`;
  }

  /** "today 09:14" or "yesterday 17:02", and the full date and time for any other day. */
  function formatRecentInstant(instant: string): string {
    const date = getInstantDate(instant);
    const ageDays = countDaysBetween(date, today);
    return ageDays === 0 || ageDays === 1
      ? `${formatRelativeDay(date)} ${formatTime(instant)}`
      : formatDateTime(instant);
  }

  return {
    today,
    formatDate,
    formatShortDate,
    formatRelativeDay,
    getInstantDate,
    formatDateTime,
    formatRecentInstant,
    formatNumber: (value: number) => numberFormat.format(value),
  };
}
