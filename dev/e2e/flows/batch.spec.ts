import { expect, t, test, UNKNOWN_TAG_UID } from '../harness';
import {
  addDueConnectors,
  failPoint,
  passBatchItem,
  passRemaining,
  signBatch,
  startBatch,
} from '../steps/inspection';
import { fillItemForm, matchPart } from '../steps/items';

test('a passing item takes one scan and at most 2 touches', async ({ company, openDevice }) => {
  const [item] = addDueConnectors(company, 1);
  const device = await openDevice(company);
  await startBatch(device);

  const touchCount = await device.countTouches(async () => {
    await passBatchItem(device, item.tagUid);
    await expect(device.getText(matchPart(`${item.serial} is fit`))).toBeVisible();
    await device.waitForScan();
  });

  expect(touchCount).toBeLessThanOrEqual(2);
});

test('an unknown tag is registered and inspected without leaving the batch', async ({
  company,
  openDevice,
}) => {
  company.addUnit();
  const device = await openDevice(company);
  await startBatch(device);

  await device.tapTag(UNKNOWN_TAG_UID);
  await device.press(t('batch:problem.register'));
  await fillItemForm(device, { serial: 'NEW-1', firstUseOn: company.getDate(-1) });
  await device.press(/^Save/);
  await passRemaining(device);
  await device.press(t('batch:finish.fit'));
  await signBatch(device);

  await expect
    .poll(() => company.listRecords('items'))
    .toMatchObject([{ serial: 'NEW-1', tagUid: UNKNOWN_TAG_UID, inspectionCount: 1 }]);
});

test('150 items inspected offline, with a restart halfway, reach the server exactly once', async ({
  company,
  openDevice,
}) => {
  test.slow();
  const items = addDueConnectors(company, 150);
  const failedItem = items.at(-1);
  const device = await openDevice(company, { isOffline: true });
  await startBatch(device);

  for (const { tagUid } of items.slice(0, 75)) await passBatchItem(device, tagUid);
  await device.waitForScan();
  await device.restart();
  await device.press(matchPart(t('batch:resume.title')));
  for (const { tagUid } of items.slice(75, -1)) await passBatchItem(device, tagUid);
  await device.tapTag(failedItem.tagUid);
  await failPoint(device, 'connector.gateClosure', 'Gate sticks open');
  await passRemaining(device);
  await device.press(t('batch:finish.unfit'));
  await signBatch(device);
  await device.press(t('batch:detail.openCertificate'));
  const certificate = await device.readOpenedPdf();
  await device.setOffline(false);

  await expect
    .poll(() => company.listRecords('inspectionBatches'))
    .toMatchObject([{ fitCount: 149, unfitCount: 1 }]);
  const serverItems = await company.listRecords('items');
  expect(serverItems.map(({ inspectionCount }) => inspectionCount)).toEqual(Array(150).fill(1));
  const printedSerials = certificate.text.match(/\bK-\d+/g);
  expect(printedSerials).toHaveLength(150);
  expect(printedSerials[0]).toBe(failedItem.serial);
});
