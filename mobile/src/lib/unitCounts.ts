import type { Item } from '@/api/types';

import type { CompanyRecords } from './companyRecords';
import { createItemSelector, type ItemSet } from './itemSelector';
import type { StatusWindow } from './status';
import { getUnitPath } from './unitTree';

type Counts<Name extends string> = Record<Name, number>;

/** By unit id. A unit whose counts would all be zero is absent. */
type UnitCounts<Name extends string> = ReadonlyMap<string, Counts<Name>>;

/** Returns `total` plus `factor` times `counts`. An undefined `total` counts as zero. */
export function addCounts<Name extends string>(
  total: Counts<Name> | undefined,
  counts: Counts<Name>,
  factor: 1 | -1 = 1,
): Counts<Name> {
  const sum = { ...counts };
  for (const name in counts) sum[name] = (total?.[name] ?? 0) + factor * counts[name];
  return sum;
}

function addUnitCounts<Name extends string>(
  total: UnitCounts<Name>,
  countsByUnit: UnitCounts<Name>,
  factor: 1 | -1,
): UnitCounts<Name> {
  const sums = new Map(total);
  countsByUnit.forEach((counts, unitId) => {
    const sum = addCounts(total.get(unitId), counts, factor);
    if (Object.values(sum).some(Boolean)) sums.set(unitId, sum);
    else sums.delete(unitId);
  });
  return sums;
}

/** Defines a selector of the counts of the items directly in each unit. Call it once, at module level. */
export function createUnitCountSelector<Name extends string>(
  createCounts: () => Counts<Name>,
  countItem: (
    counts: Counts<Name>,
    records: CompanyRecords,
    item: Item,
    window: StatusWindow,
  ) => void,
): (records: CompanyRecords, window: StatusWindow) => UnitCounts<Name> {
  function countByUnit({ records, items }: ItemSet, window: StatusWindow): UnitCounts<Name> {
    const countsByUnit = new Map<string, Counts<Name>>();
    for (const item of items) {
      let counts = countsByUnit.get(item.unitId);
      if (!counts) {
        counts = createCounts();
        countsByUnit.set(item.unitId, counts);
      }
      countItem(counts, records, item, window);
    }
    return countsByUnit;
  }

  return createItemSelector<UnitCounts<Name>>({
    build: (all, window) => addUnitCounts(new Map(), countByUnit(all, window), 1),
    update(previous, { removed, added }, window) {
      const remainder = addUnitCounts(previous, countByUnit(removed, window), -1);
      return addUnitCounts(remainder, countByUnit(added, window), 1);
    },
  });
}

/** Adds the counts of each unit to that unit and to every unit above it. */
export function sumBranchCounts<Name extends string>(
  records: CompanyRecords,
  directCounts: Iterable<readonly [unitId: string, counts: Counts<Name>]>,
): UnitCounts<Name> {
  const branchCounts = new Map<string, Counts<Name>>();
  for (const [unitId, counts] of directCounts) {
    for (const { id } of getUnitPath(records, unitId))
      branchCounts.set(id, addCounts(branchCounts.get(id), counts));
  }
  return branchCounts;
}
