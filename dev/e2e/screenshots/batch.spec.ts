import { expect, t, test, UNKNOWN_TAG_UID } from '../harness';
import { openFromMore } from '../steps/account';
import {
  addDueConnectors,
  failPoint,
  passBatchItem,
  passRemaining,
  saveBatch,
} from '../steps/inspection';

test('batch inspection', async ({ company, openDevice }) => {
  const items = addDueConnectors(company, 12);
  const device = await openDevice(company);
  await openFromMore(device, 'BatchSetup');
  await expect(device.getText(t('batch:setup.question'))).toBeVisible();
  await device.captureScreen('batch/setup');
  await device.press(t('batch:setup.start'));
  await device.waitForScan();
  await device.captureScreen('batch/empty');

  for (const { tagUid } of items.slice(0, 7)) await passBatchItem(device, tagUid);
  await device.tapTag(items[7].tagUid);
  await failPoint(device, 'connector.gateClosure', 'Gate sticks open');
  await passRemaining(device);
  await device.captureScreen('batch/item-failed');
  await device.press(t('batch:finish.unfit'));
  await device.waitForScan();
  await device.captureScreen('batch/progress');

  await device.tapTag(items[0].tagUid);
  await device.press(t('batch:list.inspected', { total: 8 }));
  await device.captureScreen('batch/repeat-scan');
  await device.tapTag(UNKNOWN_TAG_UID);
  await expect(device.getText(t('batch:problem.unknownTag'))).toBeVisible();
  await device.captureScreen('batch/unknown-tag');
  await device.press(t('batch:reader.openCamera'));
  await device.captureScreen('batch/camera');
  await device.press(t('batch:reader.closeCamera'));
  await device.updateSettings({ nfcAvailability: 'disabled' });
  await expect(device.getText(t('batch:reader.disabled'))).toBeVisible();
  await device.captureScreen('batch/nfc-off');

  await device.press(t('batch:reviewAndSign'));
  await device.drawSignature();
  await device.captureScreen('batch/review');
  await saveBatch(device);
  await expect(device.getButton(t('batch:detail.openCertificate'))).toBeEnabled();
  await device.captureScreen('batch/result');
  await device.press(t('batch:detail.openCertificate'));
  (await device.readOpenedPdf()).capturePages('batch/certificate');
});
