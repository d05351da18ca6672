import { expect, t, test } from '../harness';
import { openFromMore } from '../steps/account';
import { passRemaining, saveInspection, scanTag, startInspection } from '../steps/inspection';
import { chooseItemAction, matchPart, openItem } from '../steps/items';

async function openRecordCard(device, item) {
  await openItem(device, item);
  await chooseItemAction(device, t('export:card.title'));
  await expect(device.getButton(t('export:card.open'))).toBeEnabled();
}

async function captureCard(device, name) {
  await device.press(t('export:card.open'));
  (await device.readOpenedPdf()).capturePages(name);
}

test('export', async ({ demo, backend, openDevice }) => {
  const device = await openDevice(demo.company);
  await openFromMore(device, 'Export');
  await expect(device.getButton(t('export:submit'))).toBeEnabled();
  await device.captureScreen('export/audit-pack', { fullHeight: true });
  await device.press(t('export:submit'));
  await device.readSharedFile();

  await device.press(matchPart(t('export:kind.inspections.subtitle')));
  await device.press(t('export:period.custom'));
  await device.page.route(`${backend.apiUrl}/exports/**`, (route) => route.abort());
  await device.press(t('export:submit'));
  await expect(device.getText(t('errors:network'))).toBeVisible();
  await device.captureScreen('export/table-failed', { fullHeight: true });
});

test('export offline with unsynced work', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company, { isOffline: true });
  await scanTag(device, demo.items.inService.tagUid);
  await startInspection(device);
  await passRemaining(device);
  await device.press(t('inspection:reviewAndSign'));
  await device.drawSignature();
  await saveInspection(device);
  await expect(device.getButton(t('inspection:detail.openReport'))).toBeEnabled();
  await device.restart();

  await openFromMore(device, 'Export');
  await expect(device.getText(t('export:offline.title'))).toBeVisible();
  await device.captureScreen('export/offline');
});

test('record card', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company);
  await openRecordCard(device, demo.items.outOfService);
  await device.captureScreen('export/record-card');
  await captureCard(device, 'export/record-card-pdf');
});

test('record card offline', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company, { isOffline: true });
  await openRecordCard(device, demo.items.inService);
  await device.captureScreen('export/record-card-incomplete');
  await captureCard(device, 'export/record-card-incomplete-pdf');
});
