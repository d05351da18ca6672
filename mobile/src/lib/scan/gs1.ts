import { lastDayOfMonth } from 'date-fns';

import {
  isCalendarDate,
  parseCalendarDate,
  toCalendarDate,
  type CalendarDate,
} from '@/lib/calendarDate';

/** The values of a GS1 code, by application identifier. */
export type Gs1Fields = ReadonlyMap<string, string>;

export const GS1_IDENTIFIERS = {
  batchNumber: '10',
  productionDate: '11',
  expiryDate: '17',
  serial: '21',
} as const;

const GROUP_SEPARATOR = '\u001d';

/** The identifiers with a predefined element length. Any other element ends at a separator. */
const FIXED_ELEMENT_PATTERN = /^(?:00\d{18}|0[1-3]\d{14}|1[1-9]\d{6}|20\d{2}|3[1-6]\d{8}|41\d{14})/;
/** The symbology identifiers of GS1 DataMatrix, GS1 QR and GS1-128, which some readers prepend. */
const SYMBOLOGY_PATTERN = /^\](?:d2|Q3|C1)/;

/** Whether `text` is a 13- or 14-digit product number with the right check digit. */
export function isGtin(text: string): boolean {
  if (!/^\d{13,14}$/.test(text)) return false;
  const weightedSum = Array.from(text.padStart(14, '0')).reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return weightedSum % 10 === 0;
}

function splitElements(segment: string): string[] {
  const elements: string[] = [];
  let remainder = segment;
  while (remainder) {
    const element = FIXED_ELEMENT_PATTERN.exec(remainder)?.[0] ?? remainder;
    elements.push(element);
    remainder = remainder.slice(element.length);
  }
  return elements;
}

/** Reads an element string, or its printed form `(01)…(21)…`. Undefined when `text` is neither. */
export function parseGs1Fields(text: string): Gs1Fields | undefined {
  const isPrintedForm = /^\(\d{2,4}\)/.test(text);
  const data = isPrintedForm
    ? text.replace(/\s*\((\d{2,4})\)\s*/g, `${GROUP_SEPARATOR}$1`)
    : text.replace(SYMBOLOGY_PATTERN, GROUP_SEPARATOR);
  const startsWithGtin = data.startsWith('01') && data.length >= 16 && isGtin(data.slice(2, 16));
  if (!startsWithGtin && !data.startsWith(GROUP_SEPARATOR)) return undefined;

  const elements = data.split(GROUP_SEPARATOR).flatMap(splitElements);
  return new Map(elements.map((element) => [element.slice(0, 2), element.slice(2)]));
}

/**
 * Reads `YYMMDD`. Day 00 stands for the whole month, and gives its `first` or `last` day.
 * Null when `text` is not a date.
 */
export function parseGs1Date(
  text: string | undefined,
  unknownDay: 'first' | 'last',
): CalendarDate | null {
  const [, year, month, day] = /^(\d\d)(\d\d)(\d\d)$/.exec(text ?? '') ?? [];
  const date = `20${year}-${month}-${day === '00' ? '01' : day}`;
  if (!isCalendarDate(date)) return null;
  return day === '00' && unknownDay === 'last'
    ? toCalendarDate(lastDayOfMonth(parseCalendarDate(date)))
    : date;
}
