import type { CalendarDate } from '../calendarDate';
import type { CompanyRecords } from '../companyRecords';
import type { ItemSet } from '../itemSelector';
import { getItemStatus, isExpired, summarizeFallSystemStatus, type Status } from '../status';
import type { Target } from '../targets';
import { isPastWashLimit } from '../workwear/washLimit';

type DatedTarget = Exclude<Target, { targetType: 'kit' }>;

/** `overdue`, `outOfService`, or a month as `YYYY-MM`. */
export type DeadlinePeriod = string;

export const OVERDUE_PERIOD = 'overdue';
export const OUT_OF_SERVICE_PERIOD = 'outOfService';

export interface Deadline {
  target: DatedTarget;
  kind: 'inspection' | 'expiry';
  dueOn: CalendarDate;
  period: DeadlinePeriod;
}

export function getMonthPeriod(date: CalendarDate): DeadlinePeriod {
  return date.slice(0, 'YYYY-MM'.length);
}

export function isMonthPeriod(period: DeadlinePeriod): boolean {
  return period !== OVERDUE_PERIOD && period !== OUT_OF_SERVICE_PERIOD;
}

/** False when a defect or the wash limit stops the equipment now, whatever its dates are. */
export function isDatedDeadline({ target, period }: Deadline): boolean {
  return period !== OUT_OF_SERVICE_PERIOD && !isGarmentPastWashLimit(target);
}

function isGarmentPastWashLimit({ targetType, record }: DatedTarget): boolean {
  return targetType === 'item' && isPastWashLimit(record);
}

export function getDeadlineKey({ target, kind }: Deadline): string {
  return `${target.record.id}/${kind}`;
}

function createDatedDeadline(
  target: DatedTarget,
  kind: Deadline['kind'],
  dueOn: CalendarDate,
  today: CalendarDate,
): Deadline {
  return { target, kind, dueOn, period: dueOn < today ? OVERDUE_PERIOD : getMonthPeriod(dueOn) };
}

/** Appends the next inspection and the expiry of `target`, unless it is retired. */
function appendDeadlines(
  deadlines: Deadline[],
  target: DatedTarget,
  status: Status,
  today: CalendarDate,
): void {
  if (status === 'retired') return;
  const { nextDueOn } = target.record;
  const item = target.targetType === 'item' ? target.record : undefined;
  if (status === 'outOfService') {
    // Its date is not when it needs attention: it must not be used from now until it passes.
    deadlines.push({ target, kind: 'inspection', dueOn: nextDueOn, period: OUT_OF_SERVICE_PERIOD });
  } else if (isGarmentPastWashLimit(target)) {
    deadlines.push({ target, kind: 'expiry', dueOn: today, period: OVERDUE_PERIOD });
  } else if (item?.expiresOn) {
    if (nextDueOn < item.expiresOn && !isExpired(item, today))
      deadlines.push(createDatedDeadline(target, 'inspection', nextDueOn, today));
    deadlines.push(createDatedDeadline(target, 'expiry', item.expiresOn, today));
  } else {
    deadlines.push(createDatedDeadline(target, 'inspection', nextDueOn, today));
  }
}

/** The result is unordered. */
export function listItemDeadlines({ records, items }: ItemSet, today: CalendarDate): Deadline[] {
  const window = { today, dueThroughOn: today };
  const deadlines: Deadline[] = [];
  for (const record of items) {
    const status = getItemStatus(records, record, window);
    appendDeadlines(deadlines, { targetType: 'item', record }, status, today);
  }
  return deadlines;
}

/** The result is unordered. */
export function listSystemDeadlines(records: CompanyRecords, today: CalendarDate): Deadline[] {
  const window = { today, dueThroughOn: today };
  const deadlines: Deadline[] = [];
  for (const record of records.fallSystems.toArray()) {
    const { status } = summarizeFallSystemStatus(records, record, window);
    appendDeadlines(deadlines, { targetType: 'fallSystem', record }, status, today);
  }
  return deadlines;
}
