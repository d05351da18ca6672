import type { RuleSet, Unit } from '@/api/types';

import { memoizeByIdentity } from '../records';
import { createStatusWindow } from '../status';
import { addCounts, createUnitCountSelector, sumBranchCounts } from '../unitCounts';
import { flattenUnitTree, getBranchUnitIds, getUnitPath } from '../unitTree';
import {
  assessItem,
  assessSystems,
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

/** Adds to `counts` and returns it. A loop over `FINDING_KINDS` would take several times as long. */
function countAssessment(counts: Counts, { isInDate, findings }: Assessment): Counts {
  counts.totalCount += 1;
  if (isInDate) counts.inDateCount += 1;
  if (findings.unsafeHeld) counts.unsafeHeld += 1;
  if (findings.expired) counts.expired += 1;
  if (findings.neverInspected) counts.neverInspected += 1;
  if (findings.longInterval) counts.longInterval += 1;
  if (findings.qualification) counts.qualification += 1;
  if (findings.noManual) counts.noManual += 1;
  if (findings.noTag) counts.noTag += 1;
  return counts;
}

const getItemCountSelector = memoizeByIdentity((ruleSet: RuleSet) =>
  createUnitCountSelector(createCounts, (counts, records, item, window) => {
    if (!item.retiredOn) countAssessment(counts, assessItem(records, item, ruleSet, window));
  }),
);

export function buildComplianceOverview(scope: ComplianceScope): ComplianceOverview {
  const { records, ruleSet, today, unitId: scopeUnitId } = scope;
  const unitIds = scopeUnitId ? getBranchUnitIds(records, scopeUnitId) : undefined;
  const directCounts = [
    ...getItemCountSelector(ruleSet)(records, createStatusWindow(today, 0)),
    ...assessSystems(scope).map(
      (assessment) =>
        [assessment.target.record.unitId, countAssessment(createCounts(), assessment)] as const,
    ),
  ].filter(([unitId]) => unitIds?.has(unitId) ?? true);
  const total = directCounts.reduce((sum, [, counts]) => addCounts(sum, counts), createCounts());
  const branchCounts = sumBranchCounts(records, directCounts);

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
