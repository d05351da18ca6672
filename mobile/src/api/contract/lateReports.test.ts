import { randomUUID } from 'node:crypto';

import { createCompany } from '../../../test/contract/contractServers';
import { describeContract } from '../../../test/contract/describeContract';
import {
  buildInspectionCreate,
  buildItemCreate,
  buildItemUpdate,
} from '../../../test/fakeApi/testPhone';

describeContract((server) => {
  async function setUpManagedItem() {
    const { admin, unitId, addMember } = await createCompany(server);
    const otherUnitId = randomUUID();
    const buildCreate = () =>
      buildItemCreate({ unitId, serial: 'K-1', manufacturedOn: '2020-03-01' });
    const create = buildCreate();
    const item = { id: create.recordId, version: 1 };
    await admin.push(create, {
      type: 'unit.create',
      recordId: otherUnitId,
      payload: { name: 'Other site', kind: 'site' },
    });
    const manager = await addMember('manager', unitId);
    return {
      admin,
      manager,
      item,
      buildCreate,
      moveItem: () => admin.push(buildItemUpdate(item, { unitId: otherUnitId })),
      moveManager: () =>
        admin.api.updateMembership(manager.membership.id, { role: 'manager', unitId: otherUnitId }),
      deleteItem: () =>
        admin.push({ type: 'item.delete', recordId: item.id, baseVersion: 1, payload: {} }),
      listDefects: async () => (await admin.pull()).records.items[0].openDefects,
    };
  }

  const buildQuarantine = ({ id }) => ({
    type: 'item.quarantine',
    recordId: id,
    payload: { reason: 'damage' },
  });

  it.each(['moveItem', 'moveManager'])("accepts a manager's quarantine after %s", async (move) => {
    const { manager, item, listDefects, ...moves } = await setUpManagedItem();
    await moves[move]();

    await manager.push(buildQuarantine(item));

    expect(await listDefects()).toMatchObject([{ kind: 'damage' }]);
  });

  it('lets a fit inspection from outside the branch close no defect', async () => {
    const { admin, manager, item, moveItem, listDefects } = await setUpManagedItem();
    const { appliedMutationIds } = await admin.push(buildQuarantine(item));
    await moveItem();

    await manager.push(buildInspectionCreate(item.id, { clearedDefectIds: appliedMutationIds }));

    expect(await listDefects()).toHaveLength(1);
  });

  it("refuses a manager's edit after the item has moved", async () => {
    const { manager, item, moveItem } = await setUpManagedItem();
    await moveItem();

    await expect(manager.push(buildItemUpdate(item, { notes: 'Mine' }))).rejects.toMatchObject({
      status: 403,
    });
  });

  it('applies the quarantine of a deleted item to the item that has its serial', async () => {
    const { admin, item, deleteItem, buildCreate, listDefects } = await setUpManagedItem();
    await deleteItem();
    await admin.push(buildCreate());

    await admin.push(buildQuarantine(item));

    expect(await listDefects()).toMatchObject([{ kind: 'damage' }]);
  });
});
