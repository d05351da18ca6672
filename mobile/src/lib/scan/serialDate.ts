import { addCalendarDays, type CalendarDate } from '@/lib/calendarDate';
import { compactSerial } from '@/lib/serial';
import { foldText } from '@/lib/text';

interface SerialDate {
  /** The first of the month when `precision` is `month`. */
  date: CalendarDate;
  precision: 'day' | 'month';
}

interface SerialFormat {
  manufacturerPattern: RegExp;
  /** Matches a compact serial, and captures the year and then the month letter or day of the year. */
  serialPattern: RegExp;
  decode(year: number, period: string): SerialDate | undefined;
}

const MONTH_LETTERS = 'abcdefghijkl';
const FIRST_MONTH_LETTER_YEAR = 2016;
/** Two-digit years from this one on are in the twentieth century. */
const CENTURY_PIVOT = 90;

function decodeMonthLetter(year: number, letter: string): SerialDate | undefined {
  if (year < FIRST_MONTH_LETTER_YEAR) return undefined;
  const month = String(MONTH_LETTERS.indexOf(letter) + 1).padStart(2, '0');
  return { date: `${year}-${month}-01`, precision: 'month' };
}

function decodeDayOfYear(year: number, day: string): SerialDate | undefined {
  const date = addCalendarDays(`${year}-01-01`, Number(day) - 1);
  return date.startsWith(String(year)) ? { date, precision: 'day' } : undefined;
}

const SERIAL_FORMATS: readonly SerialFormat[] = [
  {
    manufacturerPattern: /^petzl\b/,
    serialPattern: /^(\d{2})([a-l])\d{10}$/,
    decode: decodeMonthLetter,
  },
  {
    manufacturerPattern: /^petzl\b/,
    serialPattern: /^(\d{2})(\d{3})[a-z]{2}\d{4}$/,
    decode: decodeDayOfYear,
  },
  {
    manufacturerPattern: /^dmm\b/,
    serialPattern: /^(\d{2})(\d{3})\d{4}[a-z]$/,
    decode: decodeDayOfYear,
  },
];

/**
 * The manufacture date inside a Petzl or DMM serial; undefined for any other, and for a date after `today`.
 * Another manufacturer's serial can have the same layout with another meaning.
 */
export function decodeSerialDate(
  manufacturer: string,
  serial: string,
  today: CalendarDate,
): SerialDate | undefined {
  for (const { manufacturerPattern, serialPattern, decode } of SERIAL_FORMATS) {
    const [, shortYear, period] = serialPattern.exec(compactSerial(serial)) ?? [];
    if (!period || !manufacturerPattern.test(foldText(manufacturer))) continue;
    const century = Number(shortYear) >= CENTURY_PIVOT ? 1900 : 2000;
    const serialDate = decode(century + Number(shortYear), period);
    return serialDate && serialDate.date <= today ? serialDate : undefined;
  }
  return undefined;
}

/** Labels often give the month only, so two dates in one month do not contradict each other. */
export function isSameMonth(first: CalendarDate, second: CalendarDate | null): boolean {
  return first.slice(0, 7) === second?.slice(0, 7);
}
