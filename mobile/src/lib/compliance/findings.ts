import type { Item, RuleSet } from '@/api/types';
import { isUsable } from '@/lib/status';

import type { CompanyRecords } from '../companyRecords';
import { getLatestInspectedOn } from '../dueDate';
import { createItemSelector, type ItemSet } from '../itemSelector';
import { memoizeByIdentity } from '../records';
import {
  createStatusWindow,
  findServiceLifeEnd,
  getItemStatus,
  summarizeFallSystemStatus,
  type Status,
  type StatusWindow,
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
  status: Status,
  ruleSet: RuleSet,
  today: string,
): Assessment {
  const { record } = target;
  const item = target.targetType === 'item' ? target.record : undefined;
  const isInDate = isUsable(status);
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

export function assessItem(
  records: CompanyRecords,
  record: Item,
  ruleSet: RuleSet,
  window: StatusWindow,
): Assessment {
  const status = getItemStatus(records, record, window);
  return assessTarget({ targetType: 'item', record }, status, ruleSet, window.today);
}

function assessItems({ records, items }: ItemSet, ruleSet: RuleSet, window: StatusWindow) {
  return items
    .filter((item) => !item.retiredOn)
    .map((item) => assessItem(records, item, ruleSet, window));
}

/** Leaves out retired systems, and ignores `unitId`. */
export function assessSystems({ records, ruleSet, today }: ComplianceScope): Assessment[] {
  const window = createStatusWindow(today, 0);
  return records.fallSystems
    .toArray()
    .filter((record) => !record.retiredOn)
    .map((record) => {
      const { status } = summarizeFallSystemStatus(records, record, window);
      return assessTarget({ targetType: 'fallSystem', record }, status, ruleSet, today);
    });
}

const getItemAssessmentSelector = memoizeByIdentity((ruleSet: RuleSet) =>
  createItemSelector<readonly Assessment[]>({
    build: (all, window) => assessItems(all, ruleSet, window),
    update(previous, { removed, added }, window) {
      const removedRecords = new Set<EquipmentTarget['record']>(removed.items);
      return previous
        .filter(({ target }) => !removedRecords.has(target.record))
        .concat(assessItems(added, ruleSet, window));
    },
  }),
);

/** Earliest due date first. */
export function listFindingTargets(scope: ComplianceScope, kind: FindingKind): EquipmentTarget[] {
  const { records, ruleSet, today, unitId } = scope;
  const unitIds = unitId ? getBranchUnitIds(records, unitId) : undefined;
  return getItemAssessmentSelector(ruleSet)(records, createStatusWindow(today, 0))
    .concat(assessSystems(scope))
    .filter(({ findings }) => findings[kind])
    .map(({ target }) => target)
    .filter(({ record }) => unitIds?.has(record.unitId) ?? true)
    .sort(
      ({ record: first }, { record: second }) =>
        compareStrings(first.nextDueOn, second.nextDueOn) || compareStrings(first.id, second.id),
    );
}
