import { addCalendarMonths, type CalendarDate } from './calendarDate';

interface InspectionDates {
  priorInspectedOn?: CalendarDate | null;
  lastInspectedOn?: CalendarDate | null;
}

interface ItemDueFacts extends InspectionDates {
  createdOn: CalendarDate;
  firstUseOn?: CalendarDate | null;
  expiresOn?: CalendarDate | null;
  intervalMonths: number;
}

interface FallSystemDueFacts extends InspectionDates {
  installedOn: CalendarDate;
  intervalMonths: number;
}

/** The later of the recorded inspection and the one from earlier paper history; undefined means "never inspected". */
export function getLatestInspectedOn({
  lastInspectedOn,
  priorInspectedOn,
}: InspectionDates): CalendarDate | undefined {
  if (lastInspectedOn && priorInspectedOn)
    return lastInspectedOn > priorInspectedOn ? lastInspectedOn : priorInspectedOn;
  return lastInspectedOn ?? priorInspectedOn ?? undefined;
}

/** One interval after the latest inspection, or else after first use, creation or installation; expiry caps it. */
export function computeNextDueOn(facts: ItemDueFacts | FallSystemDueFacts): CalendarDate {
  const isSystem = 'installedOn' in facts;
  const startedOn = isSystem ? facts.installedOn : (facts.firstUseOn ?? facts.createdOn);
  const expiresOn = isSystem ? null : facts.expiresOn;
  const intervalEndsOn = addCalendarMonths(
    getLatestInspectedOn(facts) ?? startedOn,
    facts.intervalMonths,
  );
  return expiresOn && expiresOn < intervalEndsOn ? expiresOn : intervalEndsOn;
}
