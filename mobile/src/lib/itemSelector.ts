import type { Item } from '@/api/types';

import type { CompanyRecords } from './companyRecords';
import { findSystemComponents } from './lookups';
import { MAX_UPDATE_COUNT } from './records';
import type { StatusWindow } from './status';

/** Some items, with the records that their statuses are computed from. */
export interface ItemSet {
  records: CompanyRecords;
  items: readonly Item[];
}

/** The items that changed, or whose status may have: as they were, and as they are. */
interface ItemChange {
  removed: ItemSet;
  added: ItemSet;
}

interface ItemDerivation<Result> {
  build(all: ItemSet, window: StatusWindow): Result;
  /** Returns what `build` would, and leaves `previous` unchanged. */
  update(previous: Result, change: ItemChange, window: StatusWindow): Result;
}

/** A component's status also depends on its system and on the other components. See `getItemStatus`. */
function listAffectedItemIds(records: CompanyRecords, previous: CompanyRecords): string[] {
  const changedIds = records.items.getChangedIds(previous.items);
  const changedItems = previous.items.getMany(changedIds).concat(records.items.getMany(changedIds));
  const systemIds = new Set([
    ...records.fallSystems.getChangedIds(previous.fallSystems),
    ...changedItems.flatMap(({ systemId }) => systemId ?? []),
  ]);
  const components = [...systemIds].flatMap((id) => findSystemComponents(records, id));
  return [...new Set([...changedIds, ...components.map(({ id }) => id)])];
}

/**
 * Defines a selector of a result that derives from every item and its status. Call it once, at module level. It keeps
 * each company's latest result, and updates that for the items that a change affects.
 */
export function createItemSelector<Result>({
  build,
  update,
}: ItemDerivation<Result>): (records: CompanyRecords, window: StatusWindow) => Result {
  const latestByLineage = new WeakMap<
    object,
    { records: CompanyRecords; window: StatusWindow; result: Result }
  >();

  function computeResult(records: CompanyRecords, window: StatusWindow): Result {
    const latest = latestByLineage.get(records.items.lineage);
    const isSameWindow =
      latest?.window.today === window.today && latest.window.dueThroughOn === window.dueThroughOn;
    const ids = isSameWindow && listAffectedItemIds(records, latest.records);
    if (!ids || ids.length > MAX_UPDATE_COUNT)
      return build({ records, items: records.items.toArray() }, window);
    if (ids.length === 0) return latest.result;
    const removed = { records: latest.records, items: latest.records.items.getMany(ids) };
    const added = { records, items: records.items.getMany(ids) };
    return update(latest.result, { removed, added }, window);
  }

  return (records, window) => {
    const result = computeResult(records, window);
    latestByLineage.set(records.items.lineage, { records, window, result });
    return result;
  };
}
