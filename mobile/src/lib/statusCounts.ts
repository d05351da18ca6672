import type { Item } from '@/api/types';

import type { CompanyRecords } from './companyRecords';
import { createItemSelector, type ItemSet } from './itemSelector';
import { getItemStatus, type Status, type StatusWindow } from './status';
import { addCounts, createUnitCountSelector, sumBranchCounts } from './unitCounts';

export type StatusCounts = Record<Status, number>;

export function createStatusCounts(): StatusCounts {
  return { inService: 0, due: 0, overdue: 0, outOfService: 0, retired: 0 };
}

function countItem(
  counts: StatusCounts,
  records: CompanyRecords,
  item: Item,
  window: StatusWindow,
): void {
  counts[getItemStatus(records, item, window)] += 1;
}

function countStatuses({ records, items }: ItemSet, window: StatusWindow): StatusCounts {
  const counts = createStatusCounts();
  for (const item of items) countItem(counts, records, item, window);
  return counts;
}

/** Counts every item by `getItemStatus`. */
export const countItemsByStatus = createItemSelector<StatusCounts>({
  build: countStatuses,
  update(previous, { removed, added }, window) {
    const remainder = addCounts(previous, countStatuses(removed, window), -1);
    return addCounts(remainder, countStatuses(added, window));
  },
});

const countDirectItems = createUnitCountSelector(createStatusCounts, countItem);

/** Returns item counts by unit id, each including its sub-units. A unit without items is absent. */
export function countItemsByUnitAndStatus(
  records: CompanyRecords,
  window: StatusWindow,
): ReadonlyMap<string, StatusCounts> {
  return sumBranchCounts(records, countDirectItems(records, window));
}
