import type { Unit } from '@/api/types';

import { flattenUnitTree, getBranchUnitIds, getUnitPath } from '../unitTree';
import {
  assessEquipment,
  FINDING_KINDS,
  type Assessment,
  type ComplianceScope,
  type FindingKind,
} from './findings';

export interface InDateShare {
  totalCount: number;
  inDateCount: number;
}

export interface UnitShare extends InDateShare {
  unit: Unit;
  /** The number of listed units above it. */
  depth: number;
}

interface ComplianceOverview extends InDateShare {
  findingCounts: Record<FindingKind, number>;
  /** The units below the scope that have equipment, in tree order. Each includes its sub-units. */
  unitShares: UnitShare[];
}

type Counts = InDateShare & Record<FindingKind, number>;

const COUNT_NAMES = ['totalCount', 'inDateCount', ...FINDING_KINDS] as const;
const WARNING_PERCENT = 90;

function createCounts(): Counts {
  return {
    totalCount: 0,
    inDateCount: 0,
    unsafeHeld: 0,
    expired: 0,
    neverInspected: 0,
    longInterval: 0,
    qualification: 0,
    noManual: 0,
    noTag: 0,
  };
}

function getOrCreateCounts(countsByUnit: Map<string, Counts>, unitId: string): Counts {
  const counts = countsByUnit.get(unitId) ?? createCounts();
  countsByUnit.set(unitId, counts);
  return counts;
}

function addCounts(total: Counts, counts: Counts): void {
  for (const name of COUNT_NAMES) total[name] += counts[name];
}

function countByUnit(groups: readonly Assessment[][]): Map<string, Counts> {
  const countsByUnit = new Map<string, Counts>();
  for (const group of groups) {
    for (const { target, isInDate, findings } of group) {
      const counts = getOrCreateCounts(countsByUnit, target.record.unitId);
      counts.totalCount += 1;
      counts.inDateCount += Number(isInDate);
      for (const kind of FINDING_KINDS) if (findings[kind]) counts[kind] += 1;
    }
  }
  return countsByUnit;
}

export function buildComplianceOverview(scope: ComplianceScope): ComplianceOverview {
  const { records, unitId: scopeUnitId } = scope;
  const directCounts = countByUnit(assessEquipment(scope));

  const unitIds = scopeUnitId ? getBranchUnitIds(records, scopeUnitId) : undefined;
  const total = createCounts();
  const branchCounts = new Map<string, Counts>();
  for (const [unitId, counts] of directCounts) {
    if (unitIds && !unitIds.has(unitId)) continue;
    addCounts(total, counts);
    for (const { id } of getUnitPath(records, unitId))
      addCounts(getOrCreateCounts(branchCounts, id), counts);
  }

  const scopeDepth = scopeUnitId ? getUnitPath(records, scopeUnitId).length : 0;
  const unitShares = flattenUnitTree(records).flatMap(({ unit, depth }) => {
    const counts = branchCounts.get(unit.id);
    if (!counts || depth < scopeDepth) return [];
    const { totalCount, inDateCount } = counts;
    return { unit, depth: depth - scopeDepth, totalCount, inDateCount };
  });
  const { totalCount, inDateCount, ...findingCounts } = total;
  return { totalCount, inDateCount, findingCounts, unitShares };
}

/** Rounded down, so that 100 means every one. `totalCount` must be above zero. */
export function getInDatePercent({ inDateCount, totalCount }: InDateShare): number {
  return Math.floor((inDateCount * 100) / totalCount);
}

export function getShareTone(share: InDateShare): 'success' | 'warning' | 'danger' {
  if (share.inDateCount === share.totalCount) return 'success';
  return getInDatePercent(share) >= WARNING_PERCENT ? 'warning' : 'danger';
}
