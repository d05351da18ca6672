import type { EventKind, HistoryEvent } from '@/api/types';
import type { CalendarDate } from '@/lib/calendarDate';
import { Rule, toFieldError } from '@/lib/forms/formRules';
import { groupBy } from '@/lib/groupBy';
import { sortByText } from '@/lib/text';

/** In the order of the filter chips: the safety record first. */
export const EVENT_KINDS: readonly EventKind[] = [
  'inspected',
  'quarantined',
  'deleted',
  'retired',
  'created',
  'edited',
  'assigned',
  'returned',
  'serviced',
  'voided',
  'tagged',
  'movedKit',
  'issued',
  'dismissed',
];

export class ActivityFilterForm {
  userId: string | null = null;

  fromOn: CalendarDate | null = null;

  @Rule<ActivityFilterForm, CalendarDate | null>((toOn, { fromOn }) =>
    toFieldError(fromOn && toOn && toOn < fromOn ? 'reversedRange' : undefined),
  )
  toOn: CalendarDate | null = null;
}

/** Keeps the order of `events`. `getDate` gives the calendar date of an instant. */
export function groupEventsByDate<Event extends HistoryEvent>(
  events: readonly Event[],
  getDate: (instant: string) => CalendarDate,
): Map<CalendarDate, Event[]> {
  return groupBy(events, ({ at }) => getDate(at));
}

/** One option for each user, sorted by name. A later entry's name replaces an earlier one's. */
export function listUserOptions(
  users: readonly { userId: string | null; name: string | null }[],
): { value: string; label: string }[] {
  const namesByUserId = new Map<string, string>();
  for (const { userId, name } of users) {
    if (userId && name) namesByUserId.set(userId, name);
  }
  const options = [...namesByUserId].map(([value, label]) => ({ value, label }));
  return sortByText(options, (option) => option.label);
}
