import { addCalendarMonths, type CalendarDate } from '../calendarDate';
import type { CompanyRecords } from '../companyRecords';
import { groupBy } from '../groupBy';
import { compareStrings } from '../text';
import { getBranchUnitIds } from '../unitTree';

import {
  compareDeadlines,
  getMonthPeriod,
  isMonthPeriod,
  listDeadlines,
  OUT_OF_SERVICE_PERIOD,
  OVERDUE_PERIOD,
  type Deadline,
  type DeadlinePeriod,
} from './deadlines';

const WORKLOAD_MONTH_COUNT = 12;

export interface PeriodCount {
  period: DeadlinePeriod;
  count: number;
}

export interface CalendarSection extends PeriodCount {
  deadlines: readonly Deadline[];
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
  let allDeadlines = listDeadlines(records, today);
  if (unitId) {
    const unitIds = getBranchUnitIds(records, unitId);
    allDeadlines = allDeadlines.filter(({ target }) => unitIds.has(target.record.unitId));
  }
  const deadlinesByPeriod = groupBy(allDeadlines, ({ period }) => period);
  const months = [...deadlinesByPeriod.keys()].filter(isMonthPeriod).sort(compareStrings);
  return [OVERDUE_PERIOD, OUT_OF_SERVICE_PERIOD, ...months].flatMap((period) => {
    const deadlines = deadlinesByPeriod.get(period);
    return deadlines ? { period, count: deadlines.length, deadlines } : [];
  });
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
    const deadlines = [...section.deadlines].sort(compareDeadlines).slice(0, remainingCount);
    takenSections.push({ ...section, deadlines });
    remainingCount -= deadlines.length;
  }
  return takenSections;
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
