import { expect, test } from '../harness';
import { openFromSegment, openSegment } from '../steps/kits';

test('a new kit is filled by continuous scan, which asks before it moves an item', async ({
  company,
  openDevice,
}) => {
  const unitId = company.addUnit().id;
  const items = [company.addItem({ unitId }), company.addItem({ unitId })];
  const tagUids = items.map((item) => company.bindTag(item));
  company.addKit({ unitId, name: 'Old kit' }, [items[1]]);
  const device = await openDevice(company);

  await openSegment(device, 'kits');
  await device.press('Add equipment');
  await device.press(/^Kit, /);
  await device.fill('Name', 'Tower kit');
  await device.press('Save');
  await device.press('Add items');
  for (const tagUid of tagUids) await device.tapTag(tagUid);
  await device.press('Choose 2');
  await expect(device.getText('Move this item to Tower kit?')).toBeVisible();
  await device.press('Move');

  await expect(device.getText('Items · 2')).toBeVisible();
  await expect
    .poll(() => company.listRecords('kits'))
    .toContainEqual(
      expect.objectContaining({ name: 'Tower kit', memberIds: items.map(({ id }) => id).sort() }),
    );
  expect(await company.listEvents(items[1].id)).toContainEqual(
    expect.objectContaining({ kind: 'movedKit' }),
  );
});

test('a scanned kit is assigned and returned as a whole', async ({ company, openDevice }) => {
  const unitId = company.addUnit().id;
  const worker = company.addWorker({ unitId, fullName: 'Marco Bianchi' });
  const items = [company.addItem({ unitId }), company.addItem({ unitId })];
  const tagUid = company.bindTag(company.addKit({ unitId }, items), 'kit');
  const device = await openDevice(company);
  const listHolderIds = async () =>
    (await company.listRecords('items')).map(({ holderWorkerId }) => holderWorkerId);

  await device.press('Scan tag');
  await device.tapTag(tagUid);
  await device.press('Assign');
  await device.press(/Marco Bianchi/);
  await expect.poll(listHolderIds).toEqual([worker.id, worker.id]);

  await device.press('Return');
  await device.press('Record the return');
  await expect.poll(listHolderIds).toEqual([null, null]);
});

test('a new fall system is listed under its site and receives a component', async ({
  company,
  openDevice,
}) => {
  const unitId = company.addUnit({ name: 'Harbour' }).id;
  const anchor = company.addItem({ unitId });
  const tagUid = company.bindTag(anchor);
  const device = await openDevice(company);

  await openSegment(device, 'fallSystems');
  await device.press('Add a fall system');
  await device.fill('Name', 'Mast rail');
  await device.press('Kind');
  await device.press('Rigid rail');
  await device.press('Installation date');
  await device.pickDate(company.getDate(-20));
  await device.press('Save');
  await expect(device.getButton('Inspect')).toBeVisible();
  await device.press('Back');
  await expect(device.getText('Harbour · 1')).toBeVisible();

  await openFromSegment(device, 'fallSystems', { name: 'Mast rail' });
  await device.press('Add components');
  await device.press(/^Scan or search/);
  await device.tapTag(tagUid);
  await device.press('Choose 1');

  await expect(device.getText('Components · 1')).toBeVisible();
  await expect
    .poll(() => company.getRecord('items', anchor.id))
    .toMatchObject({ systemId: expect.any(String) });
});
