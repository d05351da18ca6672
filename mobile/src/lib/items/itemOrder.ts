import type { Item } from '@/api/types';
import { createItemSelector, type ItemSet } from '@/lib/itemSelector';
import { createSortedSelector, updateSortedRecords, type RecordOrder } from '@/lib/records';
import { getItemStatus, type Status, type StatusWindow } from '@/lib/status';

export type ItemsByStatus = Record<Status, readonly Item[]>;

const ITEM_ORDER: RecordOrder<Item> = {
  getGroupKey: (item) => item.nextDueOn,
  getSortKey: (item) => item.serial,
};

export function mapStatuses<Value>(getValue: (status: Status) => Value): Record<Status, Value> {
  return {
    outOfService: getValue('outOfService'),
    overdue: getValue('overdue'),
    due: getValue('due'),
    inService: getValue('inService'),
    retired: getValue('retired'),
  };
}

function groupByStatus({ records, items }: ItemSet, window: StatusWindow): ItemsByStatus {
  const groups = mapStatuses((): Item[] => []);
  for (const item of items) groups[getItemStatus(records, item, window)].push(item);
  return groups;
}

/** Orders by due date, then serial. */
export const sortItems = createSortedSelector(ITEM_ORDER);

/** Returns every item under its status, in the order of `sortItems`. */
export const sortItemsByStatus = createItemSelector<ItemsByStatus>({
  build: ({ records }, window) =>
    groupByStatus({ records, items: sortItems(records.items) }, window),
  update(previous, change, window) {
    const removed = groupByStatus(change.removed, window);
    const added = groupByStatus(change.added, window);
    return mapStatuses((status) =>
      updateSortedRecords(
        previous[status],
        { removed: removed[status], added: added[status] },
        ITEM_ORDER,
      ),
    );
  },
});
