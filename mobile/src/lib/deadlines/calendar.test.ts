import {
  buildCompanyRecords,
  buildDefect,
  buildFallSystem,
  buildItem,
  buildUnit,
  TEST_TODAY,
} from '../../../test/builders';

import { buildCalendar, countWorkload, listUpcomingDeadlines, takeDeadlines } from './calendar';

function listEntries(seed, unitId) {
  const calendar = buildCalendar(buildCompanyRecords(seed), TEST_TODAY, unitId);
  return takeDeadlines(calendar, Infinity).flatMap(({ deadlines }) =>
    deadlines.map(({ period, dueOn, kind }) => `${period} ${dueOn} ${kind}`),
  );
}

test('overdue deadlines come first, then items and systems by date', () => {
  const entries = listEntries({
    items: ['2027-02-03', '2027-01-09', '2027-01-10'].map((nextDueOn) => buildItem({ nextDueOn })),
    fallSystems: [buildFallSystem({ nextDueOn: '2027-01-20' })],
  });

  expect(entries).toEqual([
    'overdue 2027-01-09 inspection',
    '2027-01 2027-01-10 inspection',
    '2027-01 2027-01-20 inspection',
    '2027-02 2027-02-03 inspection',
  ]);
});

test('a garment past its wash limit is overdue once, whatever its dates are', () => {
  const garment = buildItem({ washCount: 26, washLimit: 25, expiresOn: '2030-01-01' });

  expect(listEntries({ items: [garment] })).toEqual([`overdue ${TEST_TODAY} expiry`]);
});

test.each([
  [
    'after its next inspection has both deadlines',
    { nextDueOn: '2027-03-01', expiresOn: '2027-09-01' },
    ['2027-03 2027-03-01 inspection', '2027-09 2027-09-01 expiry'],
  ],
  [
    'before its interval ends has only the expiry',
    { nextDueOn: '2027-03-01', expiresOn: '2027-03-01' },
    ['2027-03 2027-03-01 expiry'],
  ],
  [
    'in the past is overdue once',
    { nextDueOn: '2026-10-01', expiresOn: '2026-12-01' },
    ['overdue 2026-12-01 expiry'],
  ],
])('an item with an expiry %s', (_, dates, expectedEntries) => {
  expect(listEntries({ items: [buildItem(dates)] })).toEqual(expectedEntries);
});

test('retired equipment has no deadline', () => {
  const retiredOn = '2027-01-02';

  expect(
    listEntries({
      items: [buildItem({ retiredOn })],
      fallSystems: [buildFallSystem({ retiredOn })],
    }),
  ).toEqual([]);
});

test('an item that is out of service is in no month', () => {
  const openDefects = [buildDefect()];
  const item = buildItem({ nextDueOn: '2027-01-20', expiresOn: '2027-09-01', openDefects });

  expect(listEntries({ items: [item] })).toEqual(['outOfService 2027-01-20 inspection']);
});

test('one failed component takes its system and the other components out of the months', () => {
  const system = buildFallSystem();
  const items = [
    buildItem({ systemId: system.id, openDefects: [buildDefect()] }),
    buildItem({ systemId: system.id }),
  ];
  const records = buildCompanyRecords({ items, fallSystems: [system] });

  expect(buildCalendar(records, TEST_TODAY)).toMatchObject([{ period: 'outOfService', count: 3 }]);
});

test('a unit filter includes sub-units and leaves out other units', () => {
  const site = buildUnit();
  const department = buildUnit({ parentId: site.id });
  const items = [
    buildItem({ unitId: department.id, nextDueOn: '2027-02-01' }),
    buildItem({ nextDueOn: '2027-03-01' }),
  ];

  expect(listEntries({ units: [site, department], items }, site.id)).toEqual([
    '2027-02 2027-02-01 inspection',
  ]);
});

test('taking a page keeps the earliest deadlines and the whole count of their month', () => {
  const items = ['2027-02-20', '2027-02-01', '2027-03-01'].map((nextDueOn) =>
    buildItem({ nextDueOn }),
  );
  const calendar = buildCalendar(buildCompanyRecords({ items }), TEST_TODAY);

  expect(takeDeadlines(calendar, 1)).toMatchObject([
    { count: 2, deadlines: [{ dueOn: '2027-02-01' }] },
  ]);
});

test.each([
  [2, ['2027-01-10', '2027-01-11']],
  [4, ['2027-01-10', '2027-01-11', '2027-01-12', '2027-01-20']],
])('the %i upcoming deadlines leave out what is overdue or out of service', (limit, expected) => {
  const items = [
    ...['2027-01-09', '2027-01-10', '2027-01-20'].map((nextDueOn) => buildItem({ nextDueOn })),
    buildItem({ nextDueOn: '2027-01-10', openDefects: [buildDefect()] }),
    buildItem({ nextDueOn: '2027-01-01', expiresOn: '2027-01-11' }),
    buildItem({ nextDueOn: '2027-01-12', expiresOn: '2030-01-01' }),
  ];

  const deadlines = listUpcomingDeadlines(buildCompanyRecords({ items }), TEST_TODAY, limit);

  expect(deadlines.map(({ dueOn }) => dueOn)).toEqual(expected);
});

test('the upcoming deadlines leave out what is more than twelve months away', () => {
  const items = [buildItem({ nextDueOn: '2028-01-10', expiresOn: '2028-01-11' })];

  const deadlines = listUpcomingDeadlines(buildCompanyRecords({ items }), TEST_TODAY, 3);

  expect(deadlines.map(({ dueOn }) => dueOn)).toEqual(['2028-01-10']);
});

test('the workload counts what is overdue and twelve months, empty ones included', () => {
  const items = ['2026-12-01', '2027-03-01', '2027-03-31', '2028-01-01'].map((nextDueOn) =>
    buildItem({ nextDueOn }),
  );
  const calendar = buildCalendar(buildCompanyRecords({ items }), TEST_TODAY);

  expect(countWorkload(calendar, TEST_TODAY).map(({ count }) => count)).toEqual([
    1, 0, 0, 2, 0, 0, 0, 0, 0, 0, 0, 0, 0,
  ]);
});
