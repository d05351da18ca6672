import type { InspectionRule, RuleSet } from '@/api/types';

export function buildInspectionRule(overrides: Partial<InspectionRule> = {}): InspectionRule {
  return {
    source: 'EN 365',
    edition: '2004',
    force: 'standard',
    categories: ['fullBodyHarness', 'horizontalLifeline'],
    maxIntervalMonths: 12,
    defaultIntervalMonths: null,
    inspector: { en: 'A competent person.', it: 'Una persona competente.' },
    note: null,
    ...overrides,
  };
}

export function buildRuleSet(overrides: Partial<RuleSet> = {}): RuleSet {
  return {
    id: 'it',
    version: 1,
    name: { en: 'Italy', it: 'Italia' },
    countries: ['IT'],
    reviewedOn: '2027-01-01',
    summary: { en: 'National rules.', it: 'Regole nazionali.' },
    rules: [buildInspectionRule()],
    productStandards: { fullBodyHarness: 'EN 361' },
    ...overrides,
  };
}

/** Version 2 of the default rule set, which allows a harness 6 months. */
export function buildStricterRuleSet(): RuleSet {
  const harnessRule = buildInspectionRule({
    source: 'Test Decree',
    edition: null,
    force: 'law',
    categories: ['fullBodyHarness'],
    maxIntervalMonths: 6,
  });
  return buildRuleSet({ version: 2, rules: [buildInspectionRule(), harnessRule] });
}
