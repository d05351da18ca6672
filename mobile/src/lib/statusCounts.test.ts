import fc from 'fast-check';

import {
  buildCompanyRecords,
  buildDefect,
  buildFallSystem,
  buildItem,
  buildUnit,
  TEST_TODAY,
  TEST_UNIT_ID,
} from '../../test/builders';
import { putRecords } from './companyRecords';
import { createStatusWindow, getItemStatus } from './status';
import { countItemsByStatus, countItemsByUnitAndStatus, createStatusCounts } from './statusCounts';

const window = createStatusWindow(TEST_TODAY, 30);

const factsArbitrary = fc.constantFrom(
  {},
  { nextDueOn: '2027-01-20' },
  { nextDueOn: '2027-01-01' },
  { openDefects: [buildDefect()] },
  { retiredOn: '2027-01-01' },
);

describe('countItemsByStatus', () => {
  it('equals the length of each filtered list, also after only a system changes', () => {
    const system = buildFallSystem();
    const itemArbitrary = fc
      .tuple(factsArbitrary, fc.constantFrom(null, system.id))
      .map(([facts, systemId]) => buildItem({ ...facts, systemId }));
    fc.assert(
      fc.property(fc.array(itemArbitrary), factsArbitrary, (items, systemFacts) => {
        const before = buildCompanyRecords({ items, fallSystems: [system] });
        countItemsByStatus(before, window);
        const records = putRecords(before, 'fallSystems', [{ ...system, ...systemFacts }]);
        const expected = createStatusCounts();
        for (const item of items) expected[getItemStatus(records, item, window)] += 1;

        expect(countItemsByStatus(records, window)).toEqual(expected);
      }),
      { seed: 5 },
    );
  });

  it('counts an unchanged item as overdue once the date has passed', () => {
    const records = buildCompanyRecords({ items: [buildItem({ nextDueOn: TEST_TODAY })] });
    countItemsByStatus(records, window);

    expect(countItemsByStatus(records, createStatusWindow('2027-01-11', 30))).toMatchObject({
      due: 0,
      overdue: 1,
    });
  });
});

describe('countItemsByUnitAndStatus', () => {
  it('includes the items of sub-units in their ancestors', () => {
    const department = buildUnit({ parentId: TEST_UNIT_ID });
    const items = [buildItem(), buildItem({ unitId: department.id, nextDueOn: '2027-01-01' })];

    const counts = countItemsByUnitAndStatus(
      buildCompanyRecords({ units: [department], items }),
      window,
    );

    expect(counts.get(TEST_UNIT_ID)).toMatchObject({ inService: 1, overdue: 1 });
    expect(counts.get(department.id)).toMatchObject({ inService: 0, overdue: 1 });
  });
});
