import { expect, SAMPLE_FILES, t, test } from '../harness';
import {
  chooseItemAction,
  fillItemForm,
  matchPart,
  openEquipment,
  openItem,
  openNewItemForm,
  searchEquipment,
} from '../steps/items';

test('item list', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company);
  await openEquipment(device);
  await expect(device.getButton(matchPart(demo.items.outOfService.serial))).toBeVisible();
  await device.captureScreen('items/list');

  await device.press(t('items:add.title'));
  await device.captureScreen('items/list-add-menu');
  await device.press(t('common:actions.close'));

  await device.press(t('common:actions.filter'));
  await device.press(t('items:dayCount', { count: 30 }));
  await device.captureScreen('items/list-filters');
  await device.press(t('common:actions.close'));
  await device.captureScreen('items/list-filtered');

  await device.press(t('items:selection.start'));
  await device.press(matchPart(demo.items.overdue.serial));
  await device.captureScreen('items/list-selection');
  await device.press(t('items:selection.actions'));
  await device.captureScreen('items/list-selection-actions');
  await device.page
    .getByRole('dialog')
    .getByRole('button', { name: t('common:actions.close') })
    .click();
  await device.press(t('common:actions.close'));

  await searchEquipment(device, 'zzz');
  await expect(device.getText(t('common:noMatch.title'))).toBeVisible();
  await device.captureScreen('items/list-no-match');
});

test('item detail', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company);
  for (const name of ['inService', 'overdue', 'expired', 'fallArrest', 'retired', 'garment']) {
    await openItem(device, demo.items[name]);
    await expect(
      device.getText(t('history:created.item')).or(device.getButton(t('history:showMore'))),
    ).toBeVisible();
    await device.captureScreen(`items/detail-${name}`, { fullHeight: name === 'inService' });
    await device.press(t('common:actions.back'));
  }

  await openItem(device, demo.items.inService);
  await device.press(t('common:actions.more'));
  await device.captureScreen('items/detail-menu');
  await device.press(t('common:actions.delete'));
  await expect(device.getText(t('items:delete.blockedRetire'))).toBeVisible();
  await device.captureScreen('items/detail-delete-blocked');
  await device.press(t('common:actions.cancel'));
  await device.press(t('common:actions.back'));

  await device.setOffline(true);
  await openItem(device, demo.items.neverInspected);
  await expect(device.getText(t('history:offline'))).toBeVisible();
  await device.captureScreen('items/detail-offline');
});

test('item form', async ({ company, openDevice }) => {
  company.addUnit();
  const device = await openDevice(company);
  await openEquipment(device);
  await expect(device.getText(t('items:list.emptyTitle'))).toBeVisible();
  await device.captureScreen('items/list-empty');

  await openNewItemForm(device);
  await device.captureScreen('items/form-new');
  await device.press(t('common:actions.save'));
  await expect(device.getText(t('errors:field.required')).first()).toBeVisible();
  await device.captureScreen('items/form-errors');

  await fillItemForm(device, {
    serial: 'H-00231',
    model: 'Vertex Pro International, size XL, black and yellow',
  });
  await device.fill(t('items:form.serviceLifeYears'), '10');
  await device.press(t('items:photo.add'));
  await device.press(t('items:photo.camera'));
  await expect(device.getButton(t('items:photo.capture'))).toBeEnabled();
  await device.captureScreen('items/form-camera');
  await device.press(t('items:photo.capture'));
  await device.pickFile(t('items:documents.attach'), SAMPLE_FILES.manual);
  await expect(device.getText('manual')).toBeVisible();
  await device.captureScreen('items/form-filled', { fullHeight: true });

  await device.press(t('common:actions.save'));
  await expect(device.getText(t('history:created.item'))).toBeVisible();
  await device.captureScreen('items/detail-photo');
  await device.press(/^manual/);
  // Chromium's PDF plugin reports no load event; a blank view compresses to under 25 kB.
  const pdfView = device.page.getByTestId('pdf-view');
  await expect.poll(async () => (await pdfView.screenshot()).length).toBeGreaterThan(25_000);
  await device.captureScreen('items/pdf-viewer');
  await device.press(t('common:actions.back'));

  await device.updateSettings({ isCameraDenied: true });
  await chooseItemAction(device, t('common:actions.edit'));
  await device.press(t('items:photo.replace'));
  await expect(device.getText(t('items:photo.deniedTitle'))).toBeVisible();
  await device.captureScreen('items/form-camera-denied');
});
