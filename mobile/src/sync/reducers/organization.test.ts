import {
  applyAccepted,
  buildCompanyRecords,
  buildItem,
  buildKit,
  buildMutation,
  buildUnit,
  buildWorker,
  createTestId,
  getRefusal,
} from '../../../test/builders';

describe('units', () => {
  const site = buildUnit();
  const department = buildUnit({ parentId: site.id, kind: 'department' });
  const records = buildCompanyRecords({ units: [site, department] });
  const deleteSite = buildMutation('unit.delete', site.id, {});

  it('refuses to delete a site that has a department, and says what is inside', () => {
    expect(getRefusal(records, deleteSite)).toMatchObject({
      code: 'unitNotEmpty',
      unitContents: { unitCount: 1, itemCount: 0 },
    });
  });

  it('deletes a site once its department is removed', () => {
    expect(
      applyAccepted(records, buildMutation('unit.delete', department.id, {}), deleteSite).units.has(
        site.id,
      ),
    ).toBe(false);
  });

  it('refuses to delete a unit that has a manager', () => {
    const unitManagers = [{ unitId: department.id, userId: createTestId(), name: 'Ada' }];

    expect(
      getRefusal(records, buildMutation('unit.delete', department.id, {}), { unitManagers })
        .unitContents.managerCount,
    ).toBe(1);
  });

  it.each([site.id, department.id])('refuses to move a unit into its own branch', (parentId) => {
    expect(getRefusal(records, buildMutation('unit.update', site.id, { parentId })).code).toBe(
      'unitCycle',
    );
  });
});

describe('workers', () => {
  const unit = buildUnit();
  const worker = buildWorker();
  const kit = buildKit({ holderWorkerId: worker.id });
  const item = buildItem({ holderWorkerId: worker.id, kitId: kit.id });
  const records = buildCompanyRecords({
    units: [unit],
    workers: [worker],
    kits: [kit],
    items: [item],
  });

  it('moves held equipment with the worker, without raising its version', () => {
    const moved = applyAccepted(
      records,
      buildMutation('worker.update', worker.id, { unitId: unit.id }),
    );

    expect(moved.items.get(item.id)).toMatchObject({ unitId: unit.id, version: 1 });
    expect(moved.kits.get(kit.id)).toMatchObject({ unitId: unit.id, version: 1 });
  });

  it('refuses to delete a worker who holds equipment', () => {
    expect(getRefusal(records, buildMutation('worker.delete', worker.id, {})).code).toBe(
      'workerHasRecords',
    );
  });

  it('refuses a blank name', () => {
    expect(
      getRefusal(records, buildMutation('worker.update', worker.id, { fullName: ' ' })).fields,
    ).toEqual({ fullName: 'required' });
  });
});
