import { buildUnit, createTestId } from '../../test/builders';
import { createCompanyRecords } from './companyRecords';
import {
  findCommonUnit,
  flattenUnitTree,
  getBranchUnitIds,
  getChildUnits,
  getUnitLabel,
  getUnitPath,
} from './unitTree';

const site = buildUnit({ name: 'Harbour' });
const bay10 = buildUnit({ name: 'Bay 10', parentId: site.id });
const bay2 = buildUnit({ name: 'bay 2', parentId: site.id });
const roof = buildUnit({ name: 'Roof', parentId: bay2.id });
const otherSite = buildUnit({ name: 'Plant' });
const records = createCompanyRecords({ units: [site, bay10, bay2, roof, otherSite] });

describe('unit tree', () => {
  it('sorts children by name, ignoring case and reading numbers by value', () => {
    expect(getChildUnits(records, site.id)).toEqual([bay2, bay10]);
  });

  it("treats a manager's branch as a root when its parent is unknown", () => {
    expect(getChildUnits(createCompanyRecords({ units: [bay2, roof] }), null)).toEqual([bay2]);
  });

  it('includes the unit and every level below it in a branch', () => {
    expect(getBranchUnitIds(records, site.id)).toEqual(
      new Set([site.id, bay2.id, bay10.id, roof.id]),
    );
  });

  it('returns a path with the root first', () => {
    expect(getUnitPath(records, roof.id)).toEqual([site, bay2, roof]);
  });

  it('ends a path when the units form a cycle', () => {
    const parentId = createTestId();
    const child = buildUnit({ parentId });
    const parent = buildUnit({ id: parentId, parentId: child.id });

    expect(getUnitPath(createCompanyRecords({ units: [child, parent] }), child.id)).toEqual([
      parent,
      child,
    ]);
  });

  it('finds the lowest common unit, and none across sites', () => {
    expect(findCommonUnit(records, [roof.id, bay10.id])).toBe(site);
    expect(findCommonUnit(records, [roof.id, otherSite.id])).toBeUndefined();
  });

  it('lists children only below expanded units', () => {
    expect(flattenUnitTree(records, (unit) => unit === site)).toEqual([
      { unit: site, depth: 0, hasChildren: true },
      { unit: bay2, depth: 1, hasChildren: true },
      { unit: bay10, depth: 1, hasChildren: false },
      { unit: otherSite, depth: 0, hasChildren: false },
    ]);
  });
});

describe('getUnitLabel', () => {
  it('returns the name when it is unique', () => {
    expect(getUnitLabel(records, roof.id)).toBe('Roof');
  });

  it('returns the path when another unit has the name', () => {
    const plantRoof = buildUnit({ name: 'roof', parentId: otherSite.id });
    const units = [site, bay2, roof, otherSite, plantRoof];

    expect(getUnitLabel(createCompanyRecords({ units }), roof.id)).toBe('Harbour › bay 2 › Roof');
  });
});
