import type { Item } from '@/api/types';

import { addCalendarDays, addCalendarMonths, type CalendarDate } from '../calendarDate';
import type { CompanyRecords } from '../companyRecords';
import { getTargetShortLabel } from '../equipment/targetDisplay';
import { groupBy } from '../groupBy';
import { createItemSelector, type ItemSet } from '../itemSelector';
import { createShardSelector } from '../records';
import { compareStrings } from '../text';
import { getBranchUnitIds } from '../unitTree';

import {
  getMonthPeriod,
  isMonthPeriod,
  listItemDeadlines,
  listSystemDeadlines,
  OUT_OF_SERVICE_PERIOD,
  OVERDUE_PERIOD,
  type Deadline,
  type DeadlinePeriod,
} from './deadlines';

const WORKLOAD_MONTH_COUNT = 12;
const NEAR_DAY_COUNT = 7;

export interface PeriodCount {
  period: DeadlinePeriod;
  count: number;
}

export interface CalendarSection extends PeriodCount {
  deadlines: readonly Deadline[];
}

type DeadlinesByPeriod = ReadonlyMap<DeadlinePeriod, readonly Deadline[]>;

function groupByPeriod(deadlines: readonly Deadline[]): DeadlinesByPeriod {
  return groupBy(deadlines, ({ period }) => period);
}

function addDeadlines(groups: DeadlinesByPeriod, added: readonly Deadline[]): DeadlinesByPeriod {
  const result = new Map(groups);
  for (const [period, deadlines] of groupByPeriod(added))
    result.set(period, (groups.get(period) ?? []).concat(deadlines));
  return result;
}

function removeItems(groups: DeadlinesByPeriod, removed: ItemSet, today: CalendarDate) {
  const removedRecords = new Set<Deadline['target']['record']>(removed.items);
  const result = new Map(groups);
  for (const period of groupByPeriod(listItemDeadlines(removed, today)).keys()) {
    const deadlines = groups.get(period) ?? [];
    result.set(
      period,
      deadlines.filter(({ target }) => !removedRecords.has(target.record)),
    );
  }
  return result;
}

const groupItemDeadlines = createItemSelector<DeadlinesByPeriod>({
  build: (all, { today }) => groupByPeriod(listItemDeadlines(all, today)),
  update: (previous, { removed, added }, { today }) =>
    addDeadlines(removeItems(previous, removed, today), listItemDeadlines(added, today)),
});

function listBranchDeadlines(records: CompanyRecords, today: CalendarDate, unitId: string) {
  const unitIds = getBranchUnitIds(records, unitId);
  const items = records.items.toArray().filter((item) => unitIds.has(item.unitId));
  return listSystemDeadlines(records, today)
    .filter(({ target }) => unitIds.has(target.record.unitId))
    .concat(listItemDeadlines({ records, items }, today));
}

/**
 * The periods that have deadlines: overdue, out of service, then each month. A section's deadlines
 * are unordered until `takeDeadlines`. `unitId` includes its sub-units.
 */
export function buildCalendar(
  records: CompanyRecords,
  today: CalendarDate,
  unitId?: string,
): CalendarSection[] {
  const deadlinesByPeriod = unitId
    ? groupByPeriod(listBranchDeadlines(records, today, unitId))
    : addDeadlines(
        groupItemDeadlines(records, { today, dueThroughOn: today }),
        listSystemDeadlines(records, today),
      );
  const months = [...deadlinesByPeriod.keys()].filter(isMonthPeriod).sort(compareStrings);
  return [OVERDUE_PERIOD, OUT_OF_SERVICE_PERIOD, ...months].flatMap((period) => {
    const deadlines = deadlinesByPeriod.get(period) ?? [];
    return deadlines.length > 0 ? { period, count: deadlines.length, deadlines } : [];
  });
}

/** Returns the dates in order, each with its deadlines unordered. */
export function groupByDueDate(deadlines: readonly Deadline[]): [CalendarDate, Deadline[]][] {
  return [...groupBy(deadlines, ({ dueOn }) => dueOn)].sort((first, second) =>
    compareStrings(first[0], second[0]),
  );
}

/** The first `limit` by date, then by label. Later dates are not sorted. */
function takeEarliest(deadlines: readonly Deadline[], limit: number): Deadline[] {
  const earliest: Deadline[] = [];
  for (const [, sameDayDeadlines] of groupByDueDate(deadlines)) {
    if (earliest.length >= limit) break;
    sameDayDeadlines
      .map((deadline) => ({ deadline, label: getTargetShortLabel(deadline.target) }))
      .sort(
        (first, second) =>
          compareStrings(first.label, second.label) ||
          compareStrings(first.deadline.target.record.id, second.deadline.target.record.id),
      )
      .forEach(({ deadline }) => earliest.push(deadline));
  }
  return earliest.slice(0, limit);
}

/** The first `limit` deadlines in date order; later sections are not sorted. Each `count` stays whole. */
export function takeDeadlines(
  sections: readonly CalendarSection[],
  limit: number,
): CalendarSection[] {
  const takenSections: CalendarSection[] = [];
  let remainingCount = limit;
  for (const section of sections) {
    if (remainingCount <= 0) break;
    const deadlines = takeEarliest(section.deadlines, remainingCount);
    takenSections.push({ ...section, deadlines });
    remainingCount -= deadlines.length;
  }
  return takenSections;
}

const listItemsDatedBetween = createShardSelector(
  (items: Item[], fromOn: CalendarDate, toOn: CalendarDate) => {
    const isBetween = (date: CalendarDate | null) =>
      date !== null && date <= toOn && date >= fromOn;
    return items.filter((item) => isBetween(item.nextDueOn) || isBetween(item.expiresOn));
  },
);

/** The first `limit` deadlines of the next twelve months. In a large register the next few days have enough. */
export function listUpcomingDeadlines(
  records: CompanyRecords,
  today: CalendarDate,
  limit: number,
): Deadline[] {
  const nearEndsOn = addCalendarDays(today, NEAR_DAY_COUNT);
  const items = listItemsDatedBetween(records.items, today, nearEndsOn).flat();
  const nearDeadlines = listItemDeadlines({ records, items }, today)
    .concat(listSystemDeadlines(records, today))
    .filter(({ period, dueOn }) => isMonthPeriod(period) && dueOn <= nearEndsOn);
  if (nearDeadlines.length >= limit) return takeEarliest(nearDeadlines, limit);

  const months = buildCalendar(records, today).filter(({ period }) => isMonthPeriod(period));
  const endsOn = addCalendarMonths(today, WORKLOAD_MONTH_COUNT);
  return takeDeadlines(months, limit)
    .flatMap(({ deadlines }) => deadlines)
    .filter(({ dueOn }) => dueOn <= endsOn);
}

/** The bars of the workload chart: what is overdue, then twelve months from the current one. */
export function countWorkload(
  sections: readonly CalendarSection[],
  today: CalendarDate,
): PeriodCount[] {
  const months = Array.from({ length: WORKLOAD_MONTH_COUNT }, (_, monthOffset) =>
    getMonthPeriod(addCalendarMonths(today, monthOffset)),
  );
  return [OVERDUE_PERIOD, ...months].map((period) => ({
    period,
    count: sections.find((section) => section.period === period)?.count ?? 0,
  }));
}
