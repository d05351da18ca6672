import type { Item } from '@/api/types';
import type { RecordTable } from '@/lib/records';
import { compareStrings } from '@/lib/text';

function compareItems(first: Item, second: Item): number {
  return (
    compareStrings(first.nextDueOn, second.nextDueOn) ||
    compareStrings(first.serial, second.serial) ||
    compareStrings(first.id, second.id)
  );
}

function mergeSortedItems(first: readonly Item[], second: readonly Item[]): Item[] {
  const merged: Item[] = [];
  let secondIndex = 0;
  for (const item of first) {
    let next = second[secondIndex];
    while (next && compareItems(next, item) < 0) {
      merged.push(next);
      secondIndex += 1;
      next = second[secondIndex];
    }
    merged.push(item);
  }
  return merged.concat(second.slice(secondIndex));
}

/**
 * Returns a function that orders a table by due date, then serial. After its first call it sorts
 * only the items that changed, since an open list is ordered again on every save.
 */
export function createItemSorter(): (table: RecordTable<Item>) => readonly Item[] {
  let previousTable: RecordTable<Item> | undefined;
  let sortedItems: readonly Item[] = [];

  return function sortItems(table) {
    if (!previousTable) {
      sortedItems = [...table.toArray()].sort(compareItems);
    } else if (table !== previousTable) {
      const changedIds = new Set(table.getChangedIds(previousTable));
      sortedItems = mergeSortedItems(
        sortedItems.filter(({ id }) => !changedIds.has(id)),
        [...changedIds].flatMap((id) => table.get(id) ?? []).sort(compareItems),
      );
    }
    previousTable = table;
    return sortedItems;
  };
}
