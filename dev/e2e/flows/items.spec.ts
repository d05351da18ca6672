import { expect, SAMPLE_FILES, test } from '../harness';
import {
  chooseItemAction,
  fillItemForm,
  openEquipment,
  openItem,
  openNewItemForm,
} from '../steps/items';

test('acceptance check 3: first use on 1 January and 12 months give the next 1 January, in service', async ({
  company,
  openDevice,
}) => {
  company.addUnit();
  const device = await openDevice(company, { fixedTime: '2026-03-01T09:00:00Z' });

  await openNewItemForm(device);
  await fillItemForm(device, { serial: 'H-1', firstUseOn: '2026-01-01' });
  await device.fill('Inspection interval in months', '12');
  await device.press('Save');

  await expect(device.getText('1 Jan 2027')).toBeVisible();
  await expect(device.getText('In service')).toBeVisible();
  await expect
    .poll(() => company.listRecords('items'))
    .toMatchObject([{ nextDueOn: '2027-01-01' }]);
});

test('a manual and a photo that one phone attaches open on another', async ({
  company,
  openDevice,
}) => {
  company.addUnit();
  const device = await openDevice(company);
  await openNewItemForm(device);
  await fillItemForm(device, { serial: 'H-1' });
  await device.press('Add a photo');
  await device.pickFile('Choose from gallery', SAMPLE_FILES.photo);
  await device.pickFile('Attach a PDF', SAMPLE_FILES.manual);
  await expect(device.getText('manual')).toBeVisible();
  await device.press('Save');
  await expect(async () => {
    const [item] = await company.listRecords('items');
    await company.author.downloadFile(item.documents[0].fileRef);
    await company.author.downloadFile(item.photoRef);
  }).toPass();

  const secondDevice = await openDevice(company);
  await openItem(secondDevice, { serial: 'H-1' });
  await expect(secondDevice.getButton('View photo').locator('img')).toBeVisible();
  await secondDevice.press('manual, PDF');

  expect((await secondDevice.readOpenedPdf()).pageCount).toBeGreaterThan(0);
});

test('an offline edit shows in the timeline at once, and once after it syncs', async ({
  company,
  openDevice,
}) => {
  const item = company.addItem({ unitId: company.addUnit().id });
  const device = await openDevice(company);
  await openItem(device, item);
  await device.setOffline(true);

  await chooseItemAction(device, 'Edit');
  await device.fill('Inspection interval in months', '6');
  await device.press('Save');
  await expect(device.getText('Waiting to sync')).toBeVisible();
  await device.setOffline(false);

  await expect.poll(() => company.getRecord('items', item.id)).toMatchObject({ intervalMonths: 6 });
  await expect(device.getText('Waiting to sync')).toBeHidden();
  await expect(device.getText('Inspection interval (months): 12 → 6')).toHaveCount(1);
});

test('selected items move to another unit', async ({ company, openDevice }) => {
  const site = company.addUnit({ name: 'Site' });
  const store = company.addUnit({ name: 'Store' });
  company.addItem({ unitId: site.id });
  company.addItem({ unitId: site.id });
  const device = await openDevice(company);

  await openEquipment(device);
  await device.press('Select items');
  await device.press('Select all');
  await device.press('Actions');
  await device.press('Move to a unit');
  await device.press(/^Store/);

  await expect
    .poll(() => company.listRecords('items'))
    .toMatchObject([{ unitId: store.id }, { unitId: store.id }]);
});
