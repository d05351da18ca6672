import type { FallSystemCreatePayload, FieldErrorCode, ItemCreatePayload } from '@/api/types';

import { isCalendarDate, type CalendarDate } from './calendarDate';
import type { FieldChecks } from './refusal';
import { isBlank } from './text';

export interface IntegerRange {
  min: number;
  max: number;
}

export const INTERVAL_MONTHS_RANGE: IntegerRange = { min: 1, max: 60 };
export const ISSUE_QUANTITY_RANGE: IntegerRange = { min: 1, max: 10_000 };
export const STOCK_QUANTITY_RANGE: IntegerRange = { min: 0, max: 1_000_000 };

/** The API's limit for a note or a reason. */
export const MAX_NOTE_LENGTH = 2000;

type OptionalDate = CalendarDate | null | undefined;
type ItemDates = Pick<
  ItemCreatePayload,
  'manufacturedOn' | 'purchasedOn' | 'firstUseOn' | 'priorInspectedOn' | 'expiresOn'
>;
type FallSystemDates = Pick<FallSystemCreatePayload, 'installedOn' | 'priorInspectedOn'>;

/** Undefined is a field that an update does not send, and passes. */
export function checkRequiredText(text: string | undefined): FieldErrorCode | undefined {
  return text !== undefined && isBlank(text) ? 'required' : undefined;
}

export function checkInteger(
  value: number,
  { min, max }: IntegerRange,
): FieldErrorCode | undefined {
  if (!Number.isInteger(value)) return 'invalid';
  return value < min || value > max ? 'outOfRange' : undefined;
}

export function checkPastDate(date: OptionalDate, today: CalendarDate): FieldErrorCode | undefined {
  if (!date) return undefined;
  if (!isCalendarDate(date)) return 'invalid';
  return date > today ? 'futureDate' : undefined;
}

function checkExpiry(
  expiresOn: OptionalDate,
  manufacturedOn: CalendarDate,
): FieldErrorCode | undefined {
  if (!expiresOn) return undefined;
  if (!isCalendarDate(expiresOn)) return 'invalid';
  return expiresOn <= manufacturedOn ? 'notAfterManufacture' : undefined;
}

export function checkItemDates(dates: ItemDates, today: CalendarDate): FieldChecks {
  const { manufacturedOn } = dates;
  const checkUseDate = (date: OptionalDate) =>
    checkPastDate(date, today) ?? (date && date < manufacturedOn ? 'beforeManufacture' : undefined);
  return {
    manufacturedOn: checkRequiredText(manufacturedOn) ?? checkPastDate(manufacturedOn, today),
    purchasedOn: checkPastDate(dates.purchasedOn, today),
    firstUseOn: checkUseDate(dates.firstUseOn),
    priorInspectedOn: checkUseDate(dates.priorInspectedOn),
    expiresOn: checkExpiry(dates.expiresOn, manufacturedOn),
  };
}

export function checkFallSystemDates(dates: FallSystemDates, today: CalendarDate): FieldChecks {
  return {
    installedOn: checkRequiredText(dates.installedOn) ?? checkPastDate(dates.installedOn, today),
    priorInspectedOn: checkPastDate(dates.priorInspectedOn, today),
  };
}
