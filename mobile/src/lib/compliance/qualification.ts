import type { InspectionSnapshot, QualificationIssue } from '@/api/types';

import { getCalendarDateInZone } from '../calendarDate';
import { isBlank } from '../text';

/** Judges the qualification that the report printed, on the day of the inspection. */
export function findQualificationIssue(
  { inspector, company }: InspectionSnapshot,
  doneOn: string,
): QualificationIssue | undefined {
  if (isBlank(inspector.qualification)) return 'missing';
  const expiresOn = inspector.qualificationExpiresOn;
  return expiresOn && getCalendarDateInZone(doneOn, company.timeZone) > expiresOn
    ? 'lapsed'
    : undefined;
}
