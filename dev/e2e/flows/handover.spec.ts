import { addHandover } from '../../demo/signedRecords';
import { expect, t, test } from '../harness';
import {
  addToHandover,
  openLeaver,
  openWorker,
  scanIntoHandover,
  signHandover,
  startHandover,
} from '../steps/workwear';

test('a handover signed offline gives a receipt at once, and applies on reconnect', async ({
  company,
  openDevice,
}) => {
  const unitId = company.addUnit().id;
  const worker = company.addWorker({ unitId });
  const harness = company.addItem({ unitId, serial: 'HS-1' });
  const member = company.addItem({ unitId, serial: 'HS-2' });
  const kit = company.addKit({ unitId }, [member]);
  const tagUids = [company.bindTag(harness), company.bindTag(kit, 'kit')];
  const shirt = company.addStock({ quantity: 5 });
  const device = await openDevice(company);
  await device.setOffline(true);

  await startHandover(device, worker);
  await scanIntoHandover(device, tagUids);
  await addToHandover(device, shirt, 2);
  await device.press(t('handover:continue'));
  await signHandover(device);
  await device.press(t('handover:detail.open'));

  expect((await device.readOpenedPdf()).text).toMatch(/Marco Bellini.*HS-1.*HS-2.*Shirt/s);

  await device.setOffline(false);

  await expect
    .poll(() => company.getRecord('items', member.id))
    .toMatchObject({ holderWorkerId: worker.id });
  expect(await company.getRecord('workwearStocks', shirt.id)).toMatchObject({ quantity: 3 });
});

test('another phone generates the receipt when the signing phone never uploaded it', async ({
  company,
  openDevice,
}) => {
  const unitId = company.addUnit().id;
  const worker = company.addWorker({ unitId });
  const items = [company.addItem({ unitId, serial: 'HS-1' })];
  const { receiptRef } = addHandover(company, worker, { items, stocks: [] });
  const device = await openDevice(company);

  await openWorker(device, worker);
  await device.press(/^Signed on/);
  await device.press(t('handover:detail.open'));

  expect((await device.readOpenedPdf()).text).toContain('HS-1');
  await expect(() => company.author.downloadFile(receiptRef)).toPass();
});

test('the leaver screen takes back equipment and workwear', async ({ company, openDevice }) => {
  const unitId = company.addUnit().id;
  const worker = company.addWorker({ unitId });
  const harness = company.addItem({ unitId });
  const shirt = company.addStock({ quantity: 5 });
  company.enqueueMutation('item.assign', harness.id, { workerId: worker.id });
  company.issueWorkwear(worker, shirt, 3);
  const device = await openDevice(company);

  await openWorker(device, worker);
  await openLeaver(device);
  await device.fill('Shirt · M back in stock', '2');
  await device.fill(t('handover:leaver.dismissReason'), 'Torn');
  await device.press(t('handover:leaver.submit'));

  await expect.poll(() => company.getRecord('workers', worker.id)).toMatchObject({ active: false });
  expect(await company.getRecord('items', harness.id)).toMatchObject({ holderWorkerId: null });
  expect(await company.getRecord('workwearStocks', shirt.id)).toMatchObject({ quantity: 4 });
});
