import type { MutationEnvelope } from '@/api/types';
import { getCalendarDateInZone, type CalendarDate } from '@/lib/calendarDate';
import type { CompanyRecords } from '@/lib/companyRecords';

import type { MutationContext } from './types';

/** Keeps a phone whose clock runs ahead from dating anything in the future. */
export function clampToNow(instant: string, context: MutationContext): string {
  return Date.parse(instant) > Date.parse(context.now) ? context.now : instant;
}

/** Reads UTC until the first pull has brought the company. */
function getCompanyTimeZone(records: CompanyRecords, context: MutationContext): string {
  return records.companies.get(context.companyId)?.timeZone ?? 'UTC';
}

export function getCompanyDate(
  records: CompanyRecords,
  instant: string,
  context: MutationContext,
): CalendarDate {
  return getCalendarDateInZone(clampToNow(instant, context), getCompanyTimeZone(records, context));
}

export function getToday(records: CompanyRecords, context: MutationContext): CalendarDate {
  return getCompanyDate(records, context.now, context);
}

/** The date that a mutation records and is checked against, so Monday's assignment still syncs on Thursday. */
export function getMutationDate(
  records: CompanyRecords,
  mutation: MutationEnvelope,
  context: MutationContext,
): CalendarDate {
  return getCompanyDate(records, mutation.occurredAt, context);
}
