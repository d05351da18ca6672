import { buildCompanyRecords, buildFallSystem, buildUnit } from '../../../test/builders';

import { groupSystemsBySite } from './fallSystemList';

const harbour = buildUnit({ name: 'Harbour', kind: 'site' });
const roof = buildUnit({ name: 'Roof', kind: 'area', parentId: harbour.id });
const depot = buildUnit({ name: 'Depot', kind: 'site' });

function listNames(systemFields, query = '') {
  const fallSystems = systemFields.map((fields) =>
    buildFallSystem({ unitId: harbour.id, ...fields }),
  );
  const records = buildCompanyRecords({ units: [harbour, roof, depot], fallSystems });
  return groupSystemsBySite(records, query, ({ kind }) => kind).map(({ site, systems }) => [
    site.name,
    ...systems.map(({ name }) => name),
  ]);
}

test('a system of a sub-unit is listed under its site', () => {
  expect(
    listNames([
      { name: 'Line', unitId: roof.id },
      { name: 'Rail', unitId: depot.id },
    ]),
  ).toEqual([
    ['Depot', 'Rail'],
    ['Harbour', 'Line'],
  ]);
});

test('a site lists the next inspection first and retired systems last', () => {
  expect(
    listNames([
      { name: 'Retired', nextDueOn: '2026-01-01', retiredOn: '2026-02-01' },
      { name: 'Later', nextDueOn: '2027-09-01' },
      { name: 'Sooner', nextDueOn: '2027-02-01' },
    ]),
  ).toEqual([['Harbour', 'Sooner', 'Later', 'Retired']]);
});

test('a search finds a system by its location note', () => {
  const systems = [{ name: 'Line', locationNote: 'East ladder' }, { name: 'Rail' }];

  expect(listNames(systems, 'ladder')).toEqual([['Harbour', 'Line']]);
});
