import { expect, t, test, UNKNOWN_TAG_UID } from '../harness';
import { chooseItemAction, matchPart } from '../steps/items';
import { openScan } from '../steps/scan';

async function captureState(device, name, text) {
  await expect(device.getText(text).first()).toBeVisible();
  await device.captureScreen(`scan/${name}`);
}

test('NFC states', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company);
  await openScan(device);
  await device.tapTag(demo.items.due.tagUid);
  await chooseItemAction(device, t('scan:bind.replace'));
  await captureState(device, 'bind', t('scan:bind.instructions'));
  await device.tapTag(demo.items.inService.tagUid);
  await captureState(device, 'rebind', t('scan:rebind.confirm'));
  await device.press(t('common:actions.cancel'));
  await device.press(t('common:actions.back'));

  await openScan(device);
  await captureState(device, 'waiting', t('scan:lastScanned'));
  await device.failRead('randomUid');
  await captureState(device, 'random-uid', t('scan:nfc.randomUid.title'));
  await device.endScan('timeout');
  await captureState(device, 'timeout', t('scan:nfc.timeout.title'));
  await device.press(t('scan:scanAgain'));
  await device.tapTag(UNKNOWN_TAG_UID);
  await captureState(device, 'unknown-tag', t('scan:unknownTag.title'));
  await device.press(t('scan:unknownTag.bindExisting'));
  await expect(device.getField(t('scan:search.placeholder'))).toBeVisible();
  await device.captureScreen('scan/picker');
  await device.fill(t('scan:search.placeholder'), demo.items.due.serial);
  await captureState(device, 'picker-tagged', t('scan:picker.hasTag'));
  await device.page.getByRole('dialog').getByLabel(t('common:actions.close')).click();
  await device.press(t('scan:scanAgain'));
  await device.updateSettings({ nfcAvailability: 'disabled' });
  await captureState(device, 'nfc-off', t('scan:nfc.disabled.title'));
});

test('camera and search', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company, { nfcAvailability: 'unsupported' });
  await openScan(device);
  await captureState(device, 'no-nfc', t('scan:search.noNfc'));
  await device.fill(t('scan:search.placeholder'), 'ZZ-404');
  await captureState(device, 'no-match', t('scan:search.noMatch.title'));
  await device.press(t('scan:mode.camera'));
  await captureState(device, 'camera', t('scan:camera.title'));
  await device.scanBarcode({ format: 'qr', text: 'https://example.com/harnesses' });
  await captureState(device, 'code-unreadable', t('scan:code.unreadable.title'));
  await device.press(t('scan:scanAgain'));
  await device.scanBarcode({
    format: 'dataMatrix',
    text: '010401234567890110Q7\u001d2126C2368951124',
  });
  await captureState(device, 'code-unknown', t('scan:code.unknown.title'));
  await device.press(t('scan:createItem'));
  await device.fill(t('items:fields.manufacturer'), 'Petzl');
  await device.getButton(t('scan:bind.action')).scrollIntoViewIfNeeded();
  await captureState(device, 'form-date-suggestion', t('scan:serialDate.apply'));
});

test('several matches and a denied camera', async ({ company, openDevice }) => {
  const unitId = company.addUnit().id;
  for (const model of ['Ledge', 'Summit Pro']) company.addItem({ unitId, model, serial: '000123' });
  const device = await openDevice(company);
  await openScan(device);
  await device.press(t('scan:mode.camera'));
  await device.scanBarcode({ format: 'other', text: '000123' });
  await expect(device.getButton(matchPart('Ledge'))).toBeVisible();
  await device.captureScreen('scan/code-several');
  await device.updateSettings({ isCameraDenied: true });
  await device.press(t('scan:scanAgain'));
  await captureState(device, 'camera-denied', t('scan:camera.denied.title'));
});

test('tags that are registered elsewhere', async ({ demo, openDevice }) => {
  const inspectorDevice = await openDevice(demo.company.withAuthor(demo.inspector));
  await openScan(inspectorDevice);
  await inspectorDevice.tapTag(demo.secondClient.item.tagUid);
  await captureState(inspectorDevice, 'other-company', t('scan:otherCompany.switch'));

  const device = await openDevice(demo.company.withAuthor(demo.manager), { isOffline: true });
  await openScan(device);
  await device.tapTag(demo.systems.inService.tagUid);
  await captureState(device, 'manager-offline', t('scan:unknownTag.unchecked'));
  await device.setOffline(false);
  await captureState(device, 'other-unit', t('scan:otherUnit.title'));
});

test('before the first pull', async ({ company, openDevice }) => {
  const device = await openDevice(company, { isSynced: false, isOffline: true });
  await openScan(device);
  await device.tapTag(UNKNOWN_TAG_UID);
  await captureState(device, 'not-loaded', t('common:offline.title'));
});
