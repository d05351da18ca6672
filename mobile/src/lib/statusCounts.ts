import type { Item } from '@/api/types';

import type { CompanyRecords } from './companyRecords';
import { groupComponentsBySystem } from './lookups';
import { createShardSelector } from './records';
import { getItemStatus, getOwnStatus, type Status, type StatusWindow } from './status';
import { getUnitPath } from './unitTree';

export type StatusCounts = Record<Status, number>;

export function createStatusCounts(): StatusCounts {
  return { inService: 0, due: 0, overdue: 0, outOfService: 0, retired: 0 };
}

function addCounts(total: StatusCounts, counts: StatusCounts): void {
  total.inService += counts.inService;
  total.due += counts.due;
  total.overdue += counts.overdue;
  total.outOfService += counts.outOfService;
  total.retired += counts.retired;
}

// A component's status depends on records outside its shard, so components are counted apart.
const countStandaloneItems = createShardSelector(
  (items: Item[], today: string, dueThroughOn: string) => {
    const window = { today, dueThroughOn };
    const counts = createStatusCounts();
    for (const item of items) {
      if (!item.systemId) counts[getOwnStatus(item, window)] += 1;
    }
    return counts;
  },
);

/** Counts every item by `getItemStatus`. After a one-record change it reads one shard and the system components. */
export function countItemsByStatus(records: CompanyRecords, window: StatusWindow): StatusCounts {
  const total = createStatusCounts();
  for (const counts of countStandaloneItems(records.items, window.today, window.dueThroughOn))
    addCounts(total, counts);
  for (const components of groupComponentsBySystem(records).values()) {
    for (const component of components) total[getItemStatus(records, component, window)] += 1;
  }
  return total;
}

/** Returns item counts by unit id, each including its sub-units. A unit without items is absent. */
export function countItemsByUnitAndStatus(
  records: CompanyRecords,
  window: StatusWindow,
): ReadonlyMap<string, StatusCounts> {
  const directCounts = new Map<string, StatusCounts>();
  for (const item of records.items.toArray()) {
    getOrCreateCounts(directCounts, item.unitId)[getItemStatus(records, item, window)] += 1;
  }

  const branchCounts = new Map<string, StatusCounts>();
  directCounts.forEach((counts, unitId) => {
    for (const unit of getUnitPath(records, unitId))
      addCounts(getOrCreateCounts(branchCounts, unit.id), counts);
  });
  return branchCounts;
}

function getOrCreateCounts(countsByUnit: Map<string, StatusCounts>, unitId: string): StatusCounts {
  let counts = countsByUnit.get(unitId);
  if (!counts) {
    counts = createStatusCounts();
    countsByUnit.set(unitId, counts);
  }
  return counts;
}
