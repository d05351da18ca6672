import type { TFunction } from 'i18next';

import type { Company, InspectionRule, Language, RuleSet } from '@/api/types';

import { memoizeByIdentity } from '../records';

/** The interval of a category for which no rule sets a figure. */
export const FALLBACK_INTERVAL_MONTHS = 12;

type IntervalRule = InspectionRule & { maxIntervalMonths: number };

export function getRuleSetKey({ id, version }: RuleSet): string {
  return `${id}@${version}`;
}

export function findRuleSet({ ruleSets }: Company, key: string): RuleSet | undefined {
  return ruleSets.find((ruleSet) => getRuleSetKey(ruleSet) === key);
}

export function getAppliedRuleSet(company: Company): RuleSet {
  const { ruleSetKey } = company;
  const ruleSet = findRuleSet(company, ruleSetKey);
  if (!ruleSet) throw new Error(`ruleSets must contain ruleSetKey, got ${ruleSetKey}`);
  return ruleSet;
}

/** The newer rule set that an admin has yet to apply. */
export function findPendingRuleSet({ ruleSets, ruleSetKey }: Company): RuleSet | undefined {
  const latest = ruleSets.at(-1);
  return latest && getRuleSetKey(latest) !== ruleSetKey ? latest : undefined;
}

/** Whether the set stands in for a country that has none of its own. */
export function isGeneralRuleSet({ countries }: RuleSet): boolean {
  return countries.length === 0;
}

/** The name and version, as a report prints them. */
export function getRuleSetLabel({ name, version }: RuleSet, language: Language): string {
  return `${name[language]} v${version}`;
}

function hasMaximum(rule: InspectionRule): rule is IntervalRule {
  return rule.maxIntervalMonths !== null;
}

const indexIntervalRules = memoizeByIdentity(({ rules }: RuleSet) => {
  const rulesByCategory = new Map<string, IntervalRule>();
  for (const rule of rules.filter(hasMaximum)) {
    for (const category of rule.categories) {
      const shortestMonths = rulesByCategory.get(category)?.maxIntervalMonths ?? Infinity;
      if (rule.maxIntervalMonths < shortestMonths) rulesByCategory.set(category, rule);
    }
  }
  return rulesByCategory;
});

/** The rule with the shortest maximum for the category. The category of a fall system is its kind. */
export function findIntervalRule(
  ruleSet: RuleSet,
  category: string | null,
): IntervalRule | undefined {
  return category === null ? undefined : indexIntervalRules(ruleSet).get(category);
}

export function getDefaultInterval(ruleSet: RuleSet, category: string | null): number {
  const rule = findIntervalRule(ruleSet, category);
  return rule?.defaultIntervalMonths ?? rule?.maxIntervalMonths ?? FALLBACK_INTERVAL_MONTHS;
}

export interface CategoryInterval {
  category: string | null;
  intervalMonths: number | null;
}

export function findExceededRule(
  ruleSet: RuleSet,
  { category, intervalMonths }: CategoryInterval,
): IntervalRule | undefined {
  const rule = findIntervalRule(ruleSet, category);
  return rule && (intervalMonths ?? 0) > rule.maxIntervalMonths ? rule : undefined;
}

export function findProductStandard(ruleSet: RuleSet, category: string): string | undefined {
  // A company's own category may be named like a property of every object.
  return Object.hasOwn(ruleSet.productStandards, category)
    ? ruleSet.productStandards[category]
    : undefined;
}

/** Names a rule with its edition, and says whether it is law, standard or guidance. */
export function citeRule(
  t: TFunction<'compliance'>,
  { source, edition, force }: InspectionRule,
): string {
  return t(`citation.${force}`, {
    source: edition ? t('citation.withEdition', { source, edition }) : source,
  });
}
