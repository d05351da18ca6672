import { ACCOUNTS, expect, failItem, t, test } from '../harness';
import { matchNameStart, openFromMore } from '../steps/account';
import { matchPart, openEquipment, openItem } from '../steps/items';
import { chooseUnitAction, pressInSheet, reconnect, saveUnit } from '../steps/people';

/** A site with two departments, and a manager of the first. */
async function addDepartments(company, signIn) {
  const site = company.addUnit({ name: 'North site' });
  const deptA = company.addUnit({ name: 'Dept A', parentId: site.id });
  const deptB = company.addUnit({ name: 'Dept B', parentId: site.id });
  const manager = await signIn(ACCOUNTS.manager);
  const membership = await company.addMember(manager, 'manager', deptA.id);
  return { deptA, deptB, manager, membership };
}

test('acceptance check 2: a site cannot be deleted until its department is removed', async ({
  company,
  openDevice,
}) => {
  const device = await openDevice(company);
  await openFromMore(device, 'Organization');
  await device.press(t('organization:empty.action'));
  await saveUnit(device, 'North site');
  await chooseUnitAction(device, 'North site', 'addSubUnit');
  await saveUnit(device, 'Welding');

  await chooseUnitAction(device, 'North site', 'delete');
  await expect(device.getText(/still has 1 sub-unit\./)).toBeVisible();
  await pressInSheet(device, t('common:actions.close'));
  await expect.poll(() => company.listRecords('units')).toHaveLength(2);

  for (const name of ['Welding', 'North site']) {
    await chooseUnitAction(device, name, 'delete');
    await pressInSheet(device, t('common:actions.delete'));
    await expect(device.getButton(matchNameStart(name))).toBeHidden();
  }
  await expect.poll(() => company.listRecords('units')).toHaveLength(0);
});

test('acceptance check 7: assigning an out-of-service item is refused with the reason', async ({
  company,
  openDevice,
}) => {
  const unit = company.addUnit();
  company.addWorker({ unitId: unit.id });
  const item = company.addItem({ unitId: unit.id });
  failItem(company, item, 'Cut webbing');
  const device = await openDevice(company);
  await openItem(device, item);

  await device.press(t('assignment:assign.action'));

  await expect(device.getText(t('assignment:refusal.title', { count: 1 }))).toBeVisible();
  await expect(device.getText(t('errors:outOfService'))).toBeVisible();
  expect(await company.getRecord('items', item.id)).toMatchObject({ holderWorkerId: null });
});

test('acceptance check 10: a manager of Dept A sees no Dept B item', async ({
  company,
  signIn,
  openDevice,
}) => {
  const { deptA, deptB, manager } = await addDepartments(company, signIn);
  company.addItem({ unitId: deptA.id, serial: 'IN-A' });
  company.addItem({ unitId: deptB.id, serial: 'IN-B' });
  const device = await openDevice(company.withAuthor(manager));

  await openEquipment(device);

  await expect(device.getButton(/IN-A/)).toBeVisible();
  await expect(device.getText(/IN-B/)).toBeHidden();
});

test('a new worker receives a scanned item and returns it', async ({ company, openDevice }) => {
  const item = company.addItem({ unitId: company.addUnit().id });
  const tagUid = company.bindTag(item);
  const getHolderId = async () => (await company.getRecord('items', item.id)).holderWorkerId;
  const device = await openDevice(company);
  await openFromMore(device, 'Workers');
  await device.press(t('workers:empty.action'));
  await device.fill(t('workers:form.fullName'), 'Ada Riva');
  await device.press(t('common:actions.save'));

  await device.press(t('assignment:assign.action'));
  await device.tapTag(tagUid);
  await device.press(t('scan:picker.confirm', { count: 1 }));
  await expect.poll(getHolderId).not.toBeNull();
  const [worker] = await company.listRecords('workers');
  expect(await getHolderId()).toBe(worker.id);

  await device.press(t('assignment:return.action'));
  await device.press(t('assignment:return.selectAll'));
  await device.press(t('assignment:return.submit', { count: 1 }));
  await expect(device.getText(t('workers:detail.noEquipment'))).toBeVisible();
  await expect.poll(getHolderId).toBeNull();
});

test("a manager's phone converges after a worker and a unit leave the branch, and after removal", async ({
  company,
  signIn,
  openDevice,
}) => {
  const { deptA, deptB, manager, membership } = await addDepartments(company, signIn);
  const area = company.addUnit({ name: 'East roof', parentId: deptA.id });
  const worker = company.addWorker({ fullName: 'Ada Riva', unitId: deptA.id });
  const heldItem = company.addItem({ unitId: deptA.id, serial: 'HELD-1' });
  company.enqueueMutation('item.assign', heldItem.id, { workerId: worker.id });
  company.addItem({ unitId: area.id, serial: 'ROOF-1' });
  company.addItem({ unitId: deptA.id, serial: 'STAYS-1' });
  const device = await openDevice(company.withAuthor(manager));
  const getItemRow = (serial) => device.getButton(matchPart(serial));
  await openEquipment(device);
  await expect(getItemRow('HELD-1')).toBeVisible();
  await expect(getItemRow('ROOF-1')).toBeVisible();

  await test.step('the worker moves out with the held item', async () => {
    company.enqueueMutation('worker.update', worker.id, { unitId: deptB.id }, 1);
    await company.flush();
    await reconnect(device);
    await expect(getItemRow('HELD-1')).toBeHidden();
  });

  await test.step('the area moves out with its item', async () => {
    company.enqueueMutation('unit.update', area.id, { parentId: deptB.id }, 1);
    await company.flush();
    await reconnect(device);
    await expect(getItemRow('ROOF-1')).toBeHidden();
    await expect(getItemRow('STAYS-1')).toBeVisible();
  });

  await test.step('neither is in the lists after a restart', async () => {
    await device.restart();
    await openFromMore(device, 'Workers');
    await expect(device.getText(t('workers:empty.title'))).toBeVisible();
    await device.press(t('common:actions.back'));
    await openFromMore(device, 'Organization');
    await expect(device.getButton(matchNameStart('Dept A'))).toBeVisible();
    await expect(device.getButton(matchNameStart('East roof'))).toBeHidden();
  });

  await test.step('the manager is removed from the company', async () => {
    await company.author.sendRequest('DELETE', `/memberships/${membership.id}`);
    await reconnect(device);
    await expect(device.getButton(matchNameStart(t('auth:joinCompany.title')))).toBeVisible();
    await expect(device.getText(/Dept A/)).toBeHidden();
  });
});
