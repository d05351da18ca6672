import { groupBy } from '../groupBy';
import { compareStrings } from '../text';
import type { IdentifiedRecord, RecordTable } from './recordTable';

/** With more changed records than this, a result is built again rather than updated. */
export const MAX_UPDATE_COUNT = 1_000;

/** Records are ordered by these keys, then by id. */
export interface RecordOrder<T> {
  /** Many records share one, such as a date. */
  getGroupKey(record: T): string;
  getSortKey(record: T): string;
}

/** Sorts each group apart, which takes far fewer comparisons, and computes each key once. */
function sortRecords<T extends IdentifiedRecord>(
  records: readonly T[],
  order: RecordOrder<T>,
): T[] {
  const groups = groupBy(records, order.getGroupKey);
  const sorted: T[] = [];
  for (const groupKey of [...groups.keys()].sort()) {
    groups
      .get(groupKey)
      ?.map((record) => ({ record, sortKey: order.getSortKey(record) }))
      .sort(
        (first, second) =>
          compareStrings(first.sortKey, second.sortKey) ||
          compareStrings(first.record.id, second.record.id),
      )
      .forEach(({ record }) => sorted.push(record));
  }
  return sorted;
}

/** Returns the index at which `record` is, or belongs, in `sorted`. */
function findSortedIndex<T extends IdentifiedRecord>(
  sorted: readonly T[],
  record: T,
  order: RecordOrder<T>,
): number {
  const isBefore = (other: T) =>
    (compareStrings(order.getGroupKey(other), order.getGroupKey(record)) ||
      compareStrings(order.getSortKey(other), order.getSortKey(record)) ||
      compareStrings(other.id, record.id)) < 0;
  let low = 0;
  let high = sorted.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const other = sorted[middle];
    if (other && isBefore(other)) low = middle + 1;
    else high = middle;
  }
  return low;
}

function spliceRecords<T extends IdentifiedRecord>(
  sorted: readonly T[],
  action: 'insert' | 'remove',
  records: readonly T[],
  order: RecordOrder<T>,
): readonly T[] {
  if (records.length === 0) return sorted;
  const parts: T[][] = [];
  let start = 0;
  for (const record of sortRecords(records, order)) {
    const index = findSortedIndex(sorted, record, order);
    parts.push(sorted.slice(start, index), action === 'insert' ? [record] : []);
    start = action === 'insert' ? index : index + 1;
  }
  return ([] as T[]).concat(...parts, sorted.slice(start));
}

/** Returns `sorted` without `removed`, all of which it must contain, and with `added`. */
export function updateSortedRecords<T extends IdentifiedRecord>(
  sorted: readonly T[],
  { removed, added }: Record<'removed' | 'added', readonly T[]>,
  order: RecordOrder<T>,
): readonly T[] {
  return spliceRecords(spliceRecords(sorted, 'remove', removed, order), 'insert', added, order);
}

/**
 * Defines a selector that returns a table's records in `order`. Call it once, at module level. After its first call
 * it moves only the records that changed.
 */
export function createSortedSelector<T extends IdentifiedRecord>(
  order: RecordOrder<T>,
): (table: RecordTable<T>) => readonly T[] {
  const latestByLineage = new WeakMap<object, { table: RecordTable<T>; sorted: readonly T[] }>();

  function sortTable(table: RecordTable<T>): readonly T[] {
    const latest = latestByLineage.get(table.lineage);
    const ids = latest && table.getChangedIds(latest.table);
    if (!ids || ids.length > MAX_UPDATE_COUNT) return sortRecords(table.toArray(), order);
    const change = { removed: latest.table.getMany(ids), added: table.getMany(ids) };
    return updateSortedRecords(latest.sorted, change, order);
  }

  return (table) => {
    const sorted = sortTable(table);
    latestByLineage.set(table.lineage, { table, sorted });
    return sorted;
  };
}
