import type { Unit, UnitManager } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { findKitsByUnit } from '@/lib/lookups';
import { isUsable, summarizeFallSystemStatus, type StatusWindow } from '@/lib/status';
import { countItemsByUnitAndStatus, createStatusCounts } from '@/lib/statusCounts';
import { sortByText } from '@/lib/text';
import { getBranchUnitIds, getChildUnits, getUnitPath } from '@/lib/unitTree';
import { sortWorstFirst } from '@/lib/workers/heldEquipment';

export type UnitOverview = ReturnType<typeof buildUnitOverview>;

/** Everything but `kits` and `childUnits` covers the unit's whole branch. */
export function buildUnitOverview(records: CompanyRecords, unitId: string, window: StatusWindow) {
  const branchUnitIds = getBranchUnitIds(records, unitId);
  const isInBranch = (record: { unitId: string }) => branchUnitIds.has(record.unitId);
  const countsByUnit = countItemsByUnitAndStatus(records, window);
  const counts = countsByUnit.get(unitId) ?? createStatusCounts();
  const kits = findKitsByUnit(records, unitId);
  // A retired system matters only where it is, since it keeps that unit from being deleted.
  const fallSystems = records.fallSystems
    .toArray()
    .filter((system) => (system.retiredOn ? system.unitId === unitId : isInBranch(system)));
  return {
    counts,
    countsByUnit,
    itemCount: counts.inService + counts.due + counts.overdue + counts.outOfService,
    unusableItemCount: counts.overdue + counts.outOfService,
    unusableSystemCount: fallSystems.filter(
      (system) =>
        !system.retiredOn && !isUsable(summarizeFallSystemStatus(records, system, window).status),
    ).length,
    workerCount: records.workers.toArray().filter(isInBranch).length,
    childUnits: getChildUnits(records, unitId),
    kits: sortWorstFirst(
      records,
      kits.map((record) => ({ targetType: 'kit', record }) as const),
      window,
    ),
    fallSystems: sortWorstFirst(
      records,
      fallSystems.map((record) => ({ targetType: 'fallSystem', record }) as const),
      window,
    ),
  };
}

export function listManagerNames(managers: readonly UnitManager[], unitId: string): string[] {
  const names = managers.filter((manager) => manager.unitId === unitId).map(({ name }) => name);
  return sortByText(names, (name) => name);
}

/** Lists the managers whose branch contains `unitId`, nearest first. */
export function listResponsibleManagers(
  records: CompanyRecords,
  managers: readonly UnitManager[],
  unitId: string,
): { manager: UnitManager; unit: Unit }[] {
  return getUnitPath(records, unitId)
    .reverse()
    .flatMap((unit) =>
      managers
        .filter((manager) => manager.unitId === unit.id)
        .map((manager) => ({ manager, unit })),
    );
}
