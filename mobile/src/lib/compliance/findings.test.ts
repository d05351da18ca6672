import {
  buildCompanyRecords,
  buildDefect,
  buildFallSystem,
  buildInspectionSummary,
  buildItem,
  buildRuleSet,
  buildUnit,
  createTestId,
  TEST_TODAY,
  TEST_UNIT_ID,
} from '../../../test/builders';
import { FINDING_KINDS, listFindingTargets } from './findings';
import { buildComplianceOverview, getInDatePercent } from './overview';

const ruleSet = buildRuleSet();
const COMPLIANT_FIELDS = {
  priorInspectedOn: '2026-07-01',
  tagUid: '04A1B2C3',
  documents: [{ name: 'Manual', fileRef: createTestId() }],
};

const buildCompliantItem = (overrides?) => buildItem({ ...COMPLIANT_FIELDS, ...overrides });

function buildScope(records, unitId?) {
  return { records: buildCompanyRecords(records), ruleSet, today: TEST_TODAY, unitId };
}

function listFindingKinds(records) {
  return FINDING_KINDS.filter((kind) => listFindingTargets(buildScope(records), kind).length > 0);
}

describe('findings', () => {
  const holderWorkerId = createTestId();

  it.each([
    ['compliant', {}, []],
    ['held on its due date', { holderWorkerId, nextDueOn: TEST_TODAY }, []],
    ['held and overdue', { holderWorkerId, nextDueOn: '2027-01-09' }, ['unsafeHeld']],
    ['held and unfit', { holderWorkerId, openDefects: [buildDefect()] }, ['unsafeHeld']],
    ['expired', { expiresOn: '2027-01-09', nextDueOn: '2027-01-09' }, ['expired']],
    ['never inspected', { priorInspectedOn: null }, ['neverInspected']],
    ['one month past its rule', { intervalMonths: 13 }, ['longInterval']],
    ['in a category without a rule', { category: 'gloves', intervalMonths: 60 }, []],
    [
      'signed with a lapsed qualification',
      { lastInspection: buildInspectionSummary({ qualificationIssue: 'lapsed' }) },
      ['qualification'],
    ],
    ['without a manual', { documents: [] }, ['noManual']],
    ['without a tag', { tagUid: null }, ['noTag']],
    ['retired', { retiredOn: TEST_TODAY, tagUid: null, intervalMonths: 60 }, []],
  ])('of an item that is %s', (_name, overrides, expectedKinds) => {
    expect(listFindingKinds({ items: [buildCompliantItem(overrides)] })).toEqual(expectedKinds);
  });

  it('judge a fall system by its kind, and ask for no tag', () => {
    const system = buildFallSystem({ ...COMPLIANT_FIELDS, tagUid: null, intervalMonths: 24 });

    expect(listFindingKinds({ fallSystems: [system] })).toEqual(['longInterval']);
  });

  it('are listed for the chosen branch only', () => {
    const branch = buildUnit({ parentId: TEST_UNIT_ID });
    const item = buildItem({ unitId: branch.id });
    const scope = buildScope({ units: [branch], items: [item, buildItem()] }, branch.id);

    expect(listFindingTargets(scope, 'noTag')).toEqual([{ targetType: 'item', record: item }]);
  });
});

describe('the overview', () => {
  it('counts a sub-unit into its parent', () => {
    const department = buildUnit({ parentId: TEST_UNIT_ID });
    const items = [buildItem(), buildItem({ unitId: department.id, nextDueOn: '2027-01-01' })];

    const { unitShares } = buildComplianceOverview(buildScope({ units: [department], items }));

    expect(unitShares).toMatchObject([
      { unit: { id: TEST_UNIT_ID }, depth: 0, inDateCount: 1, totalCount: 2 },
      { unit: department, depth: 1, inDateCount: 0, totalCount: 1 },
    ]);
  });

  it('does not count the component of an overdue system as in date', () => {
    const system = buildFallSystem({ nextDueOn: '2027-01-01' });
    const scope = buildScope({
      fallSystems: [system],
      items: [buildItem({ systemId: system.id })],
    });

    expect(buildComplianceOverview(scope)).toMatchObject({ totalCount: 2, inDateCount: 0 });
  });

  it('shows 99% when one of a thousand is out of date', () => {
    expect(getInDatePercent({ inDateCount: 999, totalCount: 1000 })).toBe(99);
  });
});
