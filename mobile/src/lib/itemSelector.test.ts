import fc from 'fast-check';

import {
  buildCompany,
  buildCompanyRecords,
  buildDefect,
  buildFallSystem,
  buildItem,
  buildUnit,
  buildWorker,
  TEST_TODAY,
  TEST_UNIT_ID,
} from '../../test/builders';
import {
  COLLECTION_NAMES,
  createCompanyRecords,
  putRecords,
  removeRecords,
} from './companyRecords';
import { listFindingTargets } from './compliance/findings';
import { buildComplianceOverview } from './compliance/overview';
import { getAppliedRuleSet } from './compliance/ruleSets';
import { buildCalendar, takeDeadlines } from './deadlines/calendar';
import { sortItemsByStatus } from './items/itemOrder';
import { createItemSelector } from './itemSelector';
import { createStatusWindow } from './status';
import { countItemsByStatus, countItemsByUnitAndStatus } from './statusCounts';
import { summarizeHoldings } from './workers/heldEquipment';
import { searchWorkers } from './workers/workerList';

const window = createStatusWindow(TEST_TODAY, 30);
const ruleSet = getAppliedRuleSet(buildCompany());
const department = buildUnit({ parentId: TEST_UNIT_ID });
const items = Array.from({ length: 8 }, () => buildItem());
const fallSystems = [buildFallSystem(), buildFallSystem()];
const workers = [buildWorker(), buildWorker(), buildWorker()];

const pickId = (records) => fc.constantFrom(...records.map(({ id }) => id));
const pickRarely = (value, usualValue) => fc.constantFrom(usualValue, usualValue, value);
const statusFacts = {
  unitId: fc.constantFrom(TEST_UNIT_ID, department.id),
  nextDueOn: fc.constantFrom('2027-01-01', '2027-01-20', '2027-06-01'),
  openDefects: pickRarely([buildDefect()], []),
  retiredOn: pickRarely('2027-01-02', null),
};
const itemArbitrary = fc.record({
  ...statusFacts,
  id: pickId(items),
  serial: fc.constantFrom('A', 'B'),
  expiresOn: pickRarely('2027-09-01', null),
  systemId: fc.option(pickId(fallSystems), { freq: 2 }),
  holderWorkerId: fc.option(pickId(workers), { freq: 2 }),
});
const workerArbitrary = fc.record({
  id: pickId(workers),
  fullName: fc.constantFrom('Ada', 'Ben'),
  active: fc.boolean(),
});

const toPut = (collection, build) => (fields) => (records) =>
  putRecords(records, collection, [build(fields)]);
const toRemoval = (collection) => (id) => (records) => removeRecords(records, collection, [id]);
const writeArbitrary = fc.oneof(
  { weight: 3, arbitrary: itemArbitrary.map(toPut('items', buildItem)) },
  fc.record({ ...statusFacts, id: pickId(fallSystems) }).map(toPut('fallSystems', buildFallSystem)),
  workerArbitrary.map(toPut('workers', buildWorker)),
  pickId(items).map(toRemoval('items')),
  pickId(fallSystems).map(toRemoval('fallSystems')),
);

/** The copy has another lineage, so its results are built and not updated. */
const copyRecords = (records) =>
  createCompanyRecords(
    Object.fromEntries(COLLECTION_NAMES.map((name) => [name, records[name].toArray()])),
  );

test.each([
  ['the status counts', (records) => countItemsByStatus(records, window)],
  ['the counts by unit', (records) => countItemsByUnitAndStatus(records, window)],
  ['the holdings', (records) => summarizeHoldings(records, window)],
  ['the sorted items', (records) => sortItemsByStatus(records, window)],
  ['the sorted workers', (records) => searchWorkers(records, '')],
  ['the calendar', (records) => takeDeadlines(buildCalendar(records, TEST_TODAY), Infinity)],
  ['compliance', (records) => buildComplianceOverview({ records, ruleSet, today: TEST_TODAY })],
  [
    'a finding',
    (records) => listFindingTargets({ records, ruleSet, today: TEST_TODAY }, 'unsafeHeld'),
  ],
])('updating %s gives the built result, for a later and an earlier state', (_, select) => {
  const batchesArbitrary = fc.array(fc.array(writeArbitrary, { maxLength: 3 }), { minLength: 10 });
  fc.assert(
    fc.property(batchesArbitrary, (batches) => {
      let records = buildCompanyRecords({ units: [department], items, fallSystems, workers });
      for (const batch of batches) {
        const previousRecords = records;
        records = batch.reduce((current, write) => write(current), records);
        const results = [select(records), select(previousRecords)];
        expect(results).toEqual([records, previousRecords].map(copyRecords).map(select));
      }
    }),
    { seed: 1, numRuns: 20 },
  );
});

test('a selector is given only the changed item after a one-record change', () => {
  const update = jest.fn();
  const select = createItemSelector({ build: jest.fn(), update });
  const records = buildCompanyRecords({ items });
  const changedItem = { ...items[0], notes: 'New' };
  select(records, window);

  select(putRecords(records, 'items', [changedItem]), window);

  expect(update.mock.calls[0][1]).toMatchObject({
    removed: { items: [items[0]] },
    added: { items: [changedItem] },
  });
});

test('an item becomes overdue when the day changes and its record does not', () => {
  const records = buildCompanyRecords({ items: [buildItem({ nextDueOn: TEST_TODAY })] });
  countItemsByStatus(records, window);

  expect(countItemsByStatus(records, createStatusWindow('2027-01-11', 29)).overdue).toBe(1);
});
