import { buildCompanyRecords, buildUnit, TEST_UNIT_ID } from '../../../test/builders';
import { listTreeRows, searchTreeRows } from './treeRows';

const roofing = buildUnit({ name: 'Roofing', parentId: TEST_UNIT_ID });
const facade = buildUnit({ name: 'Façade', parentId: roofing.id });
const yard = buildUnit({ name: 'Yard' });
const records = buildCompanyRecords({ units: [roofing, facade, yard] });

const getNames = (rows) => rows.map(({ unit }) => unit.name);

describe('listTreeRows', () => {
  it('expands every unit of a small tree', () => {
    expect(getNames(listTreeRows(records, new Map()))).toEqual([
      'Harbour site',
      'Roofing',
      'Façade',
      'Yard',
    ]);
  });

  it('shows only the roots of a large tree', () => {
    const units = Array.from({ length: 30 }, () => buildUnit({ parentId: TEST_UNIT_ID }));

    expect(getNames(listTreeRows(buildCompanyRecords({ units }), new Map()))).toEqual([
      'Harbour site',
    ]);
  });

  it('marks the last visible row of each root', () => {
    const rows = listTreeRows(records, new Map([[roofing.id, false]]));

    expect(getNames(rows.filter((row) => row.isLastOfRoot))).toEqual(['Roofing', 'Yard']);
  });
});

describe('searchTreeRows', () => {
  it('lists a match under its ancestors, ignoring case and accents', () => {
    expect(getNames(searchTreeRows(records, 'FACADE'))).toEqual([
      'Harbour site',
      'Roofing',
      'Façade',
    ]);
  });

  it('leaves out the sub-units of a match', () => {
    expect(getNames(searchTreeRows(records, 'roof'))).toEqual(['Harbour site', 'Roofing']);
  });
});
