import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  buildCompanyRecords,
  buildInspectionRule,
  buildItem,
  buildRuleSet,
  buildStricterRuleSet,
  TEST_TODAY,
} from '../../../test/builders';
import { findBuiltInCategory } from '../categories';
import { findQualificationIssue } from './qualification';
import { compareRuleSets, listNewlyNonCompliant } from './ruleSetChanges';
import { findIntervalRule, findProductStandard, getDefaultInterval } from './ruleSets';

const DEFAULTS_DIRECTORY = path.join(__dirname, '../../../../server/internal/rulesets/defaults');

const readRuleSet = (name) => JSON.parse(readFileSync(path.join(DEFAULTS_DIRECTORY, name), 'utf8'));

describe("the server's embedded rule sets", () => {
  it.each([
    ['uk', 'fullBodyHarness', 6, 6],
    ['uk', 'connector', 6, 12],
    ['uk', 'anchorPoint', 12, 12],
    ['it', 'fullBodyHarness', 12, 12],
    ['it', 'horizontalLifeline', 12, 24],
    ['us', 'gloves', 12, undefined],
  ])('in %s give %s a default of %i months and a maximum of %s', (id, category, ...expected) => {
    const ruleSet = readRuleSet(`${id}.1.json`);

    expect([
      getDefaultInterval(ruleSet, category),
      findIntervalRule(ruleSet, category)?.maxIntervalMonths,
    ]).toEqual(expected);
  });

  it('name only categories that the app has', () => {
    const categories = readdirSync(DEFAULTS_DIRECTORY)
      .map(readRuleSet)
      .flatMap(({ rules }) => rules.flatMap((rule) => rule.categories));

    expect(categories.filter((category) => !findBuiltInCategory(category))).toEqual([]);
  });
});

test('the shortest of several maximums applies to a category', () => {
  expect(findIntervalRule(buildStricterRuleSet(), 'fullBodyHarness').source).toBe('Test Decree');
});

test('a category named "constructor" has no product standard', () => {
  expect(findProductStandard(buildRuleSet(), 'constructor')).toBeUndefined();
});

test('a comparison lists changed maximums, product standards and rules', () => {
  const rule = buildInspectionRule({ source: 'EN 365-2', maxIntervalMonths: 6 });
  const pending = buildRuleSet({ rules: [rule], productStandards: {} });

  expect(compareRuleSets(buildRuleSet(), pending)).toEqual({
    maxIntervals: [{ categories: rule.categories, before: 12, after: 6 }],
    productStandards: [{ categories: ['fullBodyHarness'], before: 'EN 361', after: undefined }],
    revisedRules: [rule],
    removedRules: [buildInspectionRule()],
  });
});

test('an item that was already past its rule is not newly non-compliant', () => {
  const items = [6, 12, 24].map((intervalMonths) => buildItem({ intervalMonths }));
  const records = buildCompanyRecords({ items });

  const targets = listNewlyNonCompliant(
    records,
    buildRuleSet(),
    buildStricterRuleSet(),
    TEST_TODAY,
  );

  expect(targets).toEqual([{ targetType: 'item', record: items[1] }]);
});

test.each([
  [null, null, 'missing'],
  ['Level 2', '2027-01-10', 'lapsed'],
  ['Level 2', '2027-01-11', undefined],
  ['Level 2', null, undefined],
])(
  'qualification %s that ends on %s is %s just after midnight on 11 January in Rome',
  (qualification, qualificationExpiresOn, expectedIssue) => {
    const snapshot = {
      inspector: { qualification, qualificationExpiresOn },
      company: { timeZone: 'Europe/Rome' },
    };

    expect(findQualificationIssue(snapshot, '2027-01-10T23:30:00Z')).toBe(expectedIssue);
  },
);
