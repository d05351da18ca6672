import type { Item } from '@/api/types';

import type { CalendarDate } from '../calendarDate';
import type { CompanyRecords } from '../companyRecords';
import { getTargetShortLabel } from '../equipment/targetDisplay';
import { groupComponentsBySystem } from '../lookups';
import { createShardSelector } from '../records';
import {
  getItemStatus,
  getOwnStatus,
  isExpired,
  summarizeFallSystemStatus,
  type Status,
} from '../status';
import type { Target } from '../targets';
import { compareStrings } from '../text';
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

export function compareDeadlines(first: Deadline, second: Deadline): number {
  return (
    compareStrings(first.dueOn, second.dueOn) ||
    compareStrings(getTargetShortLabel(first.target), getTargetShortLabel(second.target))
  );
}

function listTargetDeadlines(target: DatedTarget, status: Status, today: CalendarDate): Deadline[] {
  const { nextDueOn } = target.record;
  if (status === 'retired') return [];
  // Its date is not when it needs attention: it must not be used from now until it passes.
  if (status === 'outOfService')
    return [{ target, kind: 'inspection', dueOn: nextDueOn, period: OUT_OF_SERVICE_PERIOD }];
  if (isGarmentPastWashLimit(target))
    return [{ target, kind: 'expiry', dueOn: today, period: OVERDUE_PERIOD }];

  function createDeadline(kind: Deadline['kind'], dueOn: CalendarDate): Deadline {
    return { target, kind, dueOn, period: dueOn < today ? OVERDUE_PERIOD : getMonthPeriod(dueOn) };
  }

  const expiresOn = target.targetType === 'item' ? target.record.expiresOn : null;
  if (!expiresOn) return [createDeadline('inspection', nextDueOn)];
  const expiry = createDeadline('expiry', expiresOn);
  const needsInspection = nextDueOn < expiresOn && !isExpired({ expiresOn }, today);
  return needsInspection ? [createDeadline('inspection', nextDueOn), expiry] : [expiry];
}

// A component's status depends on records outside its shard, so components are listed apart.
const listStandaloneDeadlines = createShardSelector((items: Item[], today: CalendarDate) => {
  const window = { today, dueThroughOn: today };
  const deadlines: Deadline[] = [];
  for (const record of items) {
    if (record.systemId) continue;
    const status = getOwnStatus(record, window);
    deadlines.push(...listTargetDeadlines({ targetType: 'item', record }, status, today));
  }
  return deadlines;
});

/** The next inspection and the expiry of each item and fall system that is not retired, unordered. */
export function listDeadlines(records: CompanyRecords, today: CalendarDate): Deadline[] {
  const window = { today, dueThroughOn: today };
  const systemDeadlines = records.fallSystems.toArray().flatMap((record) => {
    const { status } = summarizeFallSystemStatus(records, record, window);
    return listTargetDeadlines({ targetType: 'fallSystem', record }, status, today);
  });
  const componentDeadlines = [...groupComponentsBySystem(records).values()]
    .flat()
    .flatMap((record) => {
      const status = getItemStatus(records, record, window);
      return listTargetDeadlines({ targetType: 'item', record }, status, today);
    });
  return systemDeadlines.concat(
    componentDeadlines,
    ...listStandaloneDeadlines(records.items, today),
  );
}
