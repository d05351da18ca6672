import type { Unit, UnitContents, UnitManager } from '@/api/types';

import type { CompanyRecords } from './companyRecords';
import { groupBy } from './groupBy';
import {
  findFallSystemsByUnit,
  findItemsByUnit,
  findKitsByUnit,
  findWorkersByUnit,
} from './lookups';
import { memoizeByIdentity, type RecordTable } from './records';
import type { Refusal } from './refusal';
import { foldText, sortByText } from './text';

export interface UnitTreeRow {
  unit: Unit;
  depth: number;
  hasChildren: boolean;
}

// A manager does not receive the parent of the branch, so a unit with an unknown parent is a root.
const groupUnitsByParent = memoizeByIdentity((units: RecordTable<Unit>) => {
  const groups = new Map<string | null, Unit[]>();
  for (const unit of sortByText(units.toArray(), ({ name }) => name)) {
    const parentId = units.get(unit.parentId)?.id ?? null;
    const siblings = groups.get(parentId);
    if (siblings) siblings.push(unit);
    else groups.set(parentId, [unit]);
  }
  return groups;
});

/** Sorted by name. A null `parentId` gives the roots of what the user can see. */
export function getChildUnits(records: CompanyRecords, parentId: string | null): readonly Unit[] {
  return groupUnitsByParent(records.units).get(parentId) ?? [];
}

/** Returns `unitId` and the ids of every unit below it. */
export function getBranchUnitIds(records: CompanyRecords, unitId: string): ReadonlySet<string> {
  const unitIds = new Set([unitId]);
  // A Set's iterator also visits the entries that are added during the loop.
  for (const id of unitIds) {
    for (const child of getChildUnits(records, id)) unitIds.add(child.id);
  }
  return unitIds;
}

/** Returns the units from the visible root down to `unitId`; empty when that unit is unknown. */
export function getUnitPath(records: CompanyRecords, unitId: string): Unit[] {
  const path: Unit[] = [];
  let unit = records.units.get(unitId);
  // A pull that is part-way through its pages can hold half of a pair of moves, which looks like a cycle.
  while (unit && !path.includes(unit)) {
    path.unshift(unit);
    unit = records.units.get(unit.parentId);
  }
  return path;
}

const groupUnitsByName = memoizeByIdentity((units: RecordTable<Unit>) =>
  groupBy(units.toArray(), ({ name }) => foldText(name)),
);

/** The unit's name, or its path when another unit has that name. Undefined for an unknown unit. */
export function getUnitLabel(
  records: CompanyRecords,
  unitId: string | null | undefined,
): string | undefined {
  const unit = records.units.get(unitId);
  if (!unit) return undefined;
  const isNameUnique = groupUnitsByName(records.units).get(foldText(unit.name))?.length === 1;
  const namedUnits = isNameUnique ? [unit] : getUnitPath(records, unit.id);
  return namedUnits.map(({ name }) => name).join(' › ');
}

export function isUnitInBranch(
  records: CompanyRecords,
  unitId: string,
  branchUnitId: string,
): boolean {
  return getUnitPath(records, unitId).some((unit) => unit.id === branchUnitId);
}

/** Returns the lowest unit whose branch contains all of `unitIds`. */
export function findCommonUnit(
  records: CompanyRecords,
  unitIds: Iterable<string>,
): Unit | undefined {
  const [firstPath = [], ...otherPaths] = Array.from(new Set(unitIds), (id) =>
    getUnitPath(records, id),
  );
  return firstPath.filter((unit) => otherPaths.every((path) => path.includes(unit))).pop();
}

/** Lists the tree depth-first, descending only into units for which `isExpanded` holds. */
export function flattenUnitTree(
  records: CompanyRecords,
  isExpanded: (unit: Unit) => boolean = () => true,
): UnitTreeRow[] {
  const listRows = (parentId: string | null, depth: number): UnitTreeRow[] =>
    getChildUnits(records, parentId).flatMap((unit) => [
      { unit, depth, hasChildren: getChildUnits(records, unit.id).length > 0 },
      ...(isExpanded(unit) ? listRows(unit.id, depth + 1) : []),
    ]);
  return listRows(null, 0);
}

/** Counts what is directly in the unit. It can be deleted only when every count is zero. */
function getUnitContents(
  records: CompanyRecords,
  unitId: string,
  unitManagers: readonly UnitManager[],
): UnitContents {
  return {
    unitCount: getChildUnits(records, unitId).length,
    workerCount: findWorkersByUnit(records, unitId).length,
    itemCount: findItemsByUnit(records, unitId).length,
    kitCount: findKitsByUnit(records, unitId).length,
    fallSystemCount: findFallSystemsByUnit(records, unitId).length,
    managerCount: unitManagers.filter((manager) => manager.unitId === unitId).length,
  };
}

/** Refuses the deletion of a unit that contains anything, and says what. */
export function checkUnitEmpty(
  records: CompanyRecords,
  unitId: string,
  unitManagers: readonly UnitManager[],
): Refusal | undefined {
  const unitContents = getUnitContents(records, unitId, unitManagers);
  const isEmpty = Object.values(unitContents).every((count) => count === 0);
  return isEmpty ? undefined : { code: 'unitNotEmpty', unitContents };
}
