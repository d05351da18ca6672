import type { Item, RuleSet } from '@/api/types';

import type { CompanyRecords } from '../companyRecords';
import { getLatestInspectedOn } from '../dueDate';
import { groupComponentsBySystem } from '../lookups';
import { createShardSelector, memoizeByIdentity } from '../records';
import {
  createStatusWindow,
  getOwnStatus,
  findServiceLifeEnd,
  summarizeTargetStatus,
  type Status,
} from '../status';
import type { Target } from '../targets';
import { compareStrings } from '../text';
import { getBranchUnitIds } from '../unitTree';
import { findExceededRule, type CategoryInterval } from './ruleSets';

/** A kit is left out: its members are assessed. */
export type EquipmentTarget = Exclude<Target, { targetType: 'kit' }>;

/** Most serious first. */
export const FINDING_KINDS = [
  'unsafeHeld',
  'expired',
  'neverInspected',
  'longInterval',
  'qualification',
  'noManual',
  'noTag',
] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];

export interface Assessment {
  target: EquipmentTarget;
  /** Neither overdue nor out of service. */
  isInDate: boolean;
  findings: Record<FindingKind, boolean>;
}

export interface ComplianceScope {
  records: CompanyRecords;
  ruleSet: RuleSet;
  today: string;
  /** Limits the result to this unit and those below it. */
  unitId?: string;
}

export function getCategoryInterval({ targetType, record }: EquipmentTarget): CategoryInterval {
  const category = targetType === 'item' ? record.category : record.kind;
  return { category, intervalMonths: record.intervalMonths };
}

function assessTarget(
  target: EquipmentTarget,
  status: Status | undefined,
  ruleSet: RuleSet,
  today: string,
): Assessment {
  const { record } = target;
  const item = target.targetType === 'item' ? target.record : undefined;
  const isInDate = status === 'inService' || status === 'due';
  return {
    target,
    isInDate,
    findings: {
      unsafeHeld: !isInDate && !!item?.holderWorkerId,
      expired: !!item && !!findServiceLifeEnd(item, today),
      neverInspected: !getLatestInspectedOn(record),
      longInterval: !!findExceededRule(ruleSet, getCategoryInterval(target)),
      qualification: !!record.lastInspection?.qualificationIssue,
      noManual: record.documents.length === 0,
      // A fall system's tag is optional.
      noTag: item?.tagUid === null,
    },
  };
}

const getStandaloneItemSelector = memoizeByIdentity((ruleSet: RuleSet) =>
  createShardSelector((items: Item[], today: string) => {
    const window = { today, dueThroughOn: today };
    return items
      .filter(({ systemId, retiredOn }) => !systemId && !retiredOn)
      .map((record) =>
        assessTarget({ targetType: 'item', record }, getOwnStatus(record, window), ruleSet, today),
      );
  }),
);

/** The status of a system or a component depends on records outside its shard, so it is not memoized. */
function assessSystems({ records, ruleSet, today }: ComplianceScope): Assessment[] {
  const window = createStatusWindow(today, 0);
  const components = [...groupComponentsBySystem(records).values()].flat();
  const targets: EquipmentTarget[] = [
    ...records.fallSystems
      .toArray()
      .map((record) => ({ targetType: 'fallSystem', record }) as const),
    ...components.map((record) => ({ targetType: 'item', record }) as const),
  ];
  return targets
    .filter(({ record }) => !record.retiredOn)
    .map((target) =>
      assessTarget(target, summarizeTargetStatus(records, target, window).status, ruleSet, today),
    );
}

/**
 * Assesses every item and fall system that is not retired, in groups. A group keeps its identity until one of its
 * records changes, so that callers can memoize by it. It ignores `unitId`.
 */
export function assessEquipment(scope: ComplianceScope): Assessment[][] {
  const { records, ruleSet, today } = scope;
  return [...getStandaloneItemSelector(ruleSet)(records.items, today), assessSystems(scope)];
}

/** Earliest due date first. */
export function listFindingTargets(scope: ComplianceScope, kind: FindingKind): EquipmentTarget[] {
  const unitIds = scope.unitId ? getBranchUnitIds(scope.records, scope.unitId) : undefined;
  return assessEquipment(scope)
    .flatMap((group) => group.filter(({ findings }) => findings[kind]))
    .map(({ target }) => target)
    .filter(({ record }) => unitIds?.has(record.unitId) ?? true)
    .sort(
      ({ record: first }, { record: second }) =>
        compareStrings(first.nextDueOn, second.nextDueOn) || compareStrings(first.id, second.id),
    );
}
