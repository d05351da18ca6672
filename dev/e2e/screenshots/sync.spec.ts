import { expect, t, test } from '../harness';
import { openFromMore } from '../steps/account';
import { fillItemForm, matchPart, openItem, openNewItemForm } from '../steps/items';
import { editItem, openChange, openSync } from '../steps/sync';

test('sync', async ({ company, openDevice }) => {
  const unitId = company.addUnit().id;
  const item = company.addItem({ unitId });
  const device = await openDevice(company);
  const goBack = () => device.press(t('common:actions.back'));
  await openSync(device);
  await expect(device.getText(t('sync:summary.synced.title'))).toBeVisible();
  await device.captureScreen('sync/synced');
  await goBack();

  await device.setOffline(true);
  await editItem(device, item, { batchNumber: '2611-A', notes: 'Left leg loop is fading.' });
  await openNewItemForm(device);
  await fillItemForm(device, {
    manufacturer: item.manufacturer,
    model: item.model,
    serial: 'HS-7',
  });
  await device.press(t('common:actions.save'));
  await goBack();
  await editItem(device, { serial: 'HS-7' }, { notes: 'Spare for visitors.' });
  await openSync(device);
  await device.captureScreen('sync/offline');

  company.enqueueMutation('item.update', item.id, { notes: 'Kept in van 3 until March.' }, 1);
  company.addItem({ unitId, serial: 'HS-7' });
  await company.flush();
  await device.setOffline(false);
  await expect(device.getText(t('sync:state.rejected'))).toBeVisible();
  await device.captureScreen('sync/needs-decision');

  await device.press(matchPart(t('sync:state.conflict')));
  await device.captureScreen('sync/conflict');
  await goBack();

  await openChange(device, 'item.create');
  await device.captureScreen('sync/rejected');
  await device.press(t('sync:decision.discard.label'));
  await device.captureScreen('sync/discard');
  await device.press(t('common:actions.cancel'));
  await device.press(matchPart(t('sync:edit.hint')));
  await device.captureScreen('sync/edit');
  await device.press(t('common:actions.close'));
  await goBack();

  await openItem(device, item);
  await device.captureScreen('sync/item-in-conflict');
});

test('activity', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company);
  await openFromMore(device, 'Activity');
  await expect(
    device.getButton(matchPart(t('activity:open', { label: '' }))).first(),
  ).toBeVisible();
  await device.captureScreen('activity/list');

  await device.press(t('history:kind.inspected'));
  await expect(device.getText(t('history:inspected.fit')).first()).toBeVisible();
  await device.captureScreen('activity/inspections');

  await device.press(t('common:actions.filter'));
  await device.press(t('activity:filters.toOn'));
  await device.pickDate('2015-01-01');
  await device.captureScreen('activity/filters');
  await device.press(t('common:actions.apply'));
  await expect(device.getText(t('activity:noMatch.title'))).toBeVisible();
  await device.captureScreen('activity/no-match');

  await device.setOffline(true);
  await device.press(t('history:kind.quarantined'));
  await expect(device.getText(t('common:offline.title'))).toBeVisible();
  await device.captureScreen('activity/offline');
});
