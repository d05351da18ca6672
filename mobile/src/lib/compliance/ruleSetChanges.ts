import type { InspectionRule, RuleSet } from '@/api/types';

import { BUILT_IN_CATEGORIES } from '../categories';
import type { CompanyRecords } from '../companyRecords';
import { groupBy } from '../groupBy';
import { findExceededRule, findIntervalRule, findProductStandard } from './ruleSets';
import { getCategoryInterval, listFindingTargets, type EquipmentTarget } from './findings';

/** Categories whose value changes in the same way. Undefined means that the set gives none. */
interface CategoryChange<Value> {
  categories: string[];
  before: Value | undefined;
  after: Value | undefined;
}

interface RuleSetChanges {
  maxIntervals: CategoryChange<number>[];
  productStandards: CategoryChange<string>[];
  /** The rules of the new set that are new, or differ in any field. */
  revisedRules: InspectionRule[];
  removedRules: InspectionRule[];
}

function listCategoryChanges<Value>(
  applied: RuleSet,
  pending: RuleSet,
  getValue: (ruleSet: RuleSet, category: string) => Value | undefined,
): CategoryChange<Value>[] {
  const changes = BUILT_IN_CATEGORIES.map(({ key }) => ({
    category: key,
    before: getValue(applied, key),
    after: getValue(pending, key),
  })).filter(({ before, after }) => before !== after);
  const groups = groupBy(changes, ({ before, after }) => JSON.stringify([before, after]));
  return Array.from(groups.values(), (group) => ({
    categories: group.map(({ category }) => category),
    before: group[0]?.before,
    after: group[0]?.after,
  }));
}

export function compareRuleSets(applied: RuleSet, pending: RuleSet): RuleSetChanges {
  const appliedRules = new Set(applied.rules.map((rule) => JSON.stringify(rule)));
  const pendingSources = new Set(pending.rules.map(({ source }) => source));
  return {
    maxIntervals: listCategoryChanges(
      applied,
      pending,
      (ruleSet, category) => findIntervalRule(ruleSet, category)?.maxIntervalMonths,
    ),
    productStandards: listCategoryChanges(applied, pending, findProductStandard),
    revisedRules: pending.rules.filter((rule) => !appliedRules.has(JSON.stringify(rule))),
    removedRules: applied.rules.filter(({ source }) => !pendingSources.has(source)),
  };
}

/** The equipment whose interval is within `applied` and past `pending`. */
export function listNewlyNonCompliant(
  records: CompanyRecords,
  applied: RuleSet,
  pending: RuleSet,
  today: string,
): EquipmentTarget[] {
  return listFindingTargets({ records, ruleSet: pending, today }, 'longInterval').filter(
    (target) => !findExceededRule(applied, getCategoryInterval(target)),
  );
}

export function countHolders(targets: readonly EquipmentTarget[]): number {
  const holderIds = targets.flatMap(({ targetType, record }) =>
    targetType === 'item' ? (record.holderWorkerId ?? []) : [],
  );
  return new Set(holderIds).size;
}
