import type { CalendarDate } from '@/lib/calendarDate';
import type { CompanyRecords } from '@/lib/companyRecords';
import { getTargetShortLabel } from '@/lib/equipment/targetDisplay';
import { createItemSelector, type ItemSet } from '@/lib/itemSelector';
import { findItemsByHolder, findKitsByHolder } from '@/lib/lookups';
import {
  compareSeverity,
  getItemStatus,
  isUsable,
  summarizeTargetStatus,
  type Status,
  type StatusWindow,
} from '@/lib/status';
import type { Target } from '@/lib/targets';
import { sortByText } from '@/lib/text';

import type { HoldableTarget } from './assignable';

/** What one worker holds, counting each member of a kit. */
export interface HoldingSummary {
  itemCount: number;
  /** Items that are overdue or out of service. */
  unusableCount: number;
  worstStatus: Status;
  worstStatusCount: number;
  nextDueOn: CalendarDate;
}

/** Orders by status, then by name. An empty kit ranks with what is in service. */
export function sortWorstFirst<T extends Target>(
  records: CompanyRecords,
  targets: readonly T[],
  window: StatusWindow,
): T[] {
  return sortByText(targets, getTargetShortLabel)
    .map((target) => ({
      target,
      status: summarizeTargetStatus(records, target, window).status ?? 'inService',
    }))
    .sort((first, second) => compareSeverity(second.status, first.status))
    .map(({ target }) => target);
}

/** Lists the worker's kits, and the items that are not in one, worst first. */
export function listHeldEquipment(
  records: CompanyRecords,
  workerId: string,
  window: StatusWindow,
): HoldableTarget[] {
  const kits = findKitsByHolder(records, workerId).map(
    (record) => ({ targetType: 'kit', record }) as const,
  );
  const items = findItemsByHolder(records, workerId)
    .filter((item) => !item.kitId)
    .map((record) => ({ targetType: 'item', record }) as const);
  return sortWorstFirst(records, [...kits, ...items], window);
}

function summarizeItemsByHolder(
  { records, items }: ItemSet,
  window: StatusWindow,
): Map<string, HoldingSummary> {
  const summaries = new Map<string, HoldingSummary>();
  for (const item of items) {
    const { holderWorkerId, nextDueOn } = item;
    if (!holderWorkerId) continue;
    const status = getItemStatus(records, item, window);
    const summary = summaries.get(holderWorkerId) ?? {
      itemCount: 0,
      unusableCount: 0,
      worstStatus: status,
      worstStatusCount: 0,
      nextDueOn,
    };
    summary.itemCount += 1;
    if (!isUsable(status)) summary.unusableCount += 1;
    if (compareSeverity(status, summary.worstStatus) > 0) {
      summary.worstStatus = status;
      summary.worstStatusCount = 0;
    }
    if (status === summary.worstStatus) summary.worstStatusCount += 1;
    if (nextDueOn < summary.nextDueOn) summary.nextDueOn = nextDueOn;
    summaries.set(holderWorkerId, summary);
  }
  return summaries;
}

/** Returns a summary by worker id. A worker who holds nothing is absent. */
export const summarizeHoldings = createItemSelector<ReadonlyMap<string, HoldingSummary>>({
  build: summarizeItemsByHolder,
  update(previous, { removed, added }, window) {
    const { records } = added;
    const workerIds = new Set(
      removed.items.concat(added.items).flatMap(({ holderWorkerId }) => holderWorkerId ?? []),
    );
    if (workerIds.size === 0) return previous;
    const summaries = new Map(previous);
    for (const workerId of workerIds) {
      const items = findItemsByHolder(records, workerId);
      const summary = summarizeItemsByHolder({ records, items }, window).get(workerId);
      if (summary) summaries.set(workerId, summary);
      else summaries.delete(workerId);
    }
    return summaries;
  },
});
