import { addCalendarMonths, type CalendarDate } from './calendarDate';

interface InspectionDates {
  priorInspectedOn?: CalendarDate | null;
  lastInspectedOn?: CalendarDate | null;
}

interface DueDateFacts extends InspectionDates {
  createdOn: CalendarDate;
  firstUseOn?: CalendarDate | null;
  expiresOn?: CalendarDate | null;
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

export function computeNextDueOn(facts: DueDateFacts): CalendarDate {
  const baseDate = getLatestInspectedOn(facts) ?? facts.firstUseOn ?? facts.createdOn;
  const intervalEndsOn = addCalendarMonths(baseDate, facts.intervalMonths);
  return facts.expiresOn && facts.expiresOn < intervalEndsOn ? facts.expiresOn : intervalEndsOn;
}
