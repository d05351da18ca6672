import { createStatusWindow } from '@/lib/status';

import {
  buildCompanyRecords,
  buildDefect,
  buildFallSystem,
  buildItem,
  buildUnit,
  buildWorker,
  TEST_TODAY,
} from '../../../test/builders';
import { groupItemsByStatus, listVisibleItems } from './itemList';

function listSerials(seed, { status, query = '', ...filters } = {}) {
  const records = buildCompanyRecords(seed);
  const window = createStatusWindow(TEST_TODAY, filters.dueWithinDays ?? 30);
  const groups = groupItemsByStatus(records, { ...filters, query }, window);
  return listVisibleItems(records, groups, status, query).map(({ serial }) => serial);
}

const items = [
  buildItem({ serial: 'retired', retiredOn: '2026-01-01', nextDueOn: '2026-01-01' }),
  buildItem({ serial: 'in-service' }),
  buildItem({ serial: 'due-in-60', nextDueOn: '2027-03-11' }),
  buildItem({ serial: 'due', nextDueOn: '2027-01-20' }),
  buildItem({ serial: 'overdue', nextDueOn: '2027-01-09' }),
  buildItem({ serial: 'damaged', openDefects: [buildDefect()] }),
];

test('the list is ordered worst first, without retired items', () => {
  expect(listSerials({ items })).toEqual(['damaged', 'overdue', 'due', 'due-in-60', 'in-service']);
});

test('a search finds a retired item', () => {
  expect(listSerials({ items }, { query: 'retired' })).toEqual(['retired']);
});

test('the due window includes overdue items and its last day', () => {
  expect(listSerials({ items }, { dueWithinDays: 60 })).toEqual(['overdue', 'due', 'due-in-60']);
});

test('the status filter uses the due window in place of the reminder days', () => {
  expect(listSerials({ items }, { dueWithinDays: 60, status: 'due' })).toEqual([
    'due',
    'due-in-60',
  ]);
});

test('the status filter lists a sound component of a failed system as out of service', () => {
  const system = buildFallSystem({ openDefects: [buildDefect()] });
  const seed = { fallSystems: [system], items: [buildItem({ serial: 'A', systemId: system.id })] };

  expect(listSerials(seed, { status: 'outOfService' })).toEqual(['A']);
});

test('the unit filter includes sub-units', () => {
  const site = buildUnit();
  const department = buildUnit({ parentId: site.id });
  const seed = {
    units: [site, department],
    items: [buildItem({ serial: 'inside', unitId: department.id }), buildItem()],
  };

  expect(listSerials(seed, { unitId: site.id })).toEqual(['inside']);
});

test('the type filter keeps one type', () => {
  const seed = { items: [buildItem({ serial: 'jacket', type: 'workwear' }), buildItem()] };

  expect(listSerials(seed, { type: 'workwear' })).toEqual(['jacket']);
});

test("the search finds an item by its holder's name", () => {
  const worker = buildWorker({ fullName: 'Marta Conti' });
  const seed = {
    workers: [worker],
    items: [buildItem({ serial: 'held', holderWorkerId: worker.id }), buildItem()],
  };

  expect(listSerials(seed, { query: 'conti mar' })).toEqual(['held']);
});

test.each(['niccolo', 'Niccolò', 'kostal', 'Košťál'])(
  'the search "%s" ignores accents',
  (query) => {
    const worker = buildWorker({ fullName: 'Niccolò Conti' });
    const item = buildItem({ serial: 'match', manufacturer: 'Košťál', holderWorkerId: worker.id });

    expect(listSerials({ workers: [worker], items: [item, buildItem()] }, { query })).toEqual([
      'match',
    ]);
  },
);

test('the search puts an exact serial before worse partial matches', () => {
  const seed = {
    items: [buildItem({ serial: 'K-10', nextDueOn: '2027-01-01' }), buildItem({ serial: 'K-1' })],
  };

  expect(listSerials(seed, { query: 'k-1' })).toEqual(['K-1', 'K-10']);
});
