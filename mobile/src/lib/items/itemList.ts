import type { Item, ItemType, Worker } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { createItemTextMatcher } from '@/lib/itemSearch';
import { findItemsBySerial } from '@/lib/lookups';
import { memoizeByIdentity, type RecordTable } from '@/lib/records';
import { isItemDue, type Status, type StatusWindow } from '@/lib/status';
import { isBlank } from '@/lib/text';
import { createQueryMatcher, toSearchText } from '@/lib/textSearch';
import { getBranchUnitIds } from '@/lib/unitTree';

import { mapStatuses, sortItemsByStatus, type ItemsByStatus } from './itemOrder';

export type { ItemsByStatus };

export interface ItemFilters {
  status?: Status;
  type?: ItemType;
  /** Includes the unit's sub-units. */
  unitId?: string;
  /** Keeps what needs an inspection within this many days, overdue items included. */
  dueWithinDays?: number;
}

/** Worst first. A retired item needs no action, so it comes last. */
export const STATUS_ORDER: readonly Status[] = [
  'outOfService',
  'overdue',
  'due',
  'inService',
  'retired',
];

const getWorkerSearchEntries = memoizeByIdentity((workers: RecordTable<Worker>) =>
  workers.toArray().map(({ id, fullName, employeeCode }) => ({
    id,
    text: toSearchText(`${fullName} ${employeeCode ?? ''}`),
  })),
);

/** Matches an item by its serial, model or batch number, or by its holder's name or code. */
function createItemMatcher(records: CompanyRecords, query: string): (item: Item) => boolean {
  if (isBlank(query)) return () => true;
  const isMatch = createQueryMatcher(query);
  const matchesText = createItemTextMatcher(records, query);
  const workerIds = new Set<string | null>(
    getWorkerSearchEntries(records.workers)
      .filter(({ text }) => isMatch(text))
      .map(({ id }) => id),
  );
  return (item) => matchesText(item) || workerIds.has(item.holderWorkerId);
}

function isDueInWindow(item: Item, status: Status, window: StatusWindow): boolean {
  if (status === 'outOfService') return isItemDue(item, window);
  return status === 'due' || status === 'overdue';
}

/**
 * Applies the search and every filter but `status`, and orders each group by due date, then serial.
 * With `dueWithinDays`, `window` must span that many days.
 */
export function groupItemsByStatus(
  records: CompanyRecords,
  { type, unitId, dueWithinDays, query }: Omit<ItemFilters, 'status'> & { query: string },
  window: StatusWindow,
): ItemsByStatus {
  const groups = sortItemsByStatus(records, window);
  if (isBlank(query) && countSheetFilters({ type, unitId, dueWithinDays }) === 0) return groups;
  const unitIds = unitId === undefined ? undefined : getBranchUnitIds(records, unitId);
  const matchesQuery = createItemMatcher(records, query);
  return mapStatuses((status) =>
    groups[status].filter(
      (item) =>
        (!type || item.type === type) &&
        (!unitIds || unitIds.has(item.unitId)) &&
        (dueWithinDays === undefined || isDueInWindow(item, status, window)) &&
        matchesQuery(item),
    ),
  );
}

/** The statuses under "All". Like Home's total it leaves out retired items, but a search finds them. */
export function listUnfilteredStatuses(query: string): readonly Status[] {
  return isBlank(query) ? STATUS_ORDER.filter((status) => status !== 'retired') : STATUS_ORDER;
}

/** The items with `status`, or those under "All" worst first. An item whose serial is exactly `query` leads. */
export function listVisibleItems(
  records: CompanyRecords,
  groups: ItemsByStatus,
  status: Status | undefined,
  query: string,
): readonly Item[] {
  const items = status
    ? groups[status]
    : ([] as Item[]).concat(...listUnfilteredStatuses(query).map((key) => groups[key]));
  const exactMatches = isBlank(query) ? [] : findItemsBySerial(records, query);
  if (exactMatches.length === 0) return items;
  return [
    ...items.filter((item) => exactMatches.includes(item)),
    ...items.filter((item) => !exactMatches.includes(item)),
  ];
}

/** Counts the filters that the filter sheet holds; `status` has its own chips. */
export function countSheetFilters({ type, unitId, dueWithinDays }: ItemFilters): number {
  return [type, unitId, dueWithinDays].filter((value) => value !== undefined).length;
}
