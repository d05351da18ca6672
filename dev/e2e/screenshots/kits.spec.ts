import { expect, t, test } from '../harness';
import { chooseItemAction, matchPart, openItem } from '../steps/items';
import { openDeadlines, openFromSegment, openSegment } from '../steps/kits';

test('deadlines', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company);
  await openDeadlines(device);
  await device.captureScreen('deadlines/list');
  await device.page
    .getByRole('button', { name: /, \d+ (deadline|scadenz)/ })
    .nth(1)
    .click();
  await device.captureScreen('deadlines/month');

  await device.press(t('deadlines:filterByUnit'));
  await device.press(new RegExp(`^${demo.units.empty.name}`));
  await expect(device.getText(t('deadlines:empty.unitMessage'))).toBeVisible();
  await device.captureScreen('deadlines/empty-unit');

  await device.updateSettings({ areNotificationsDenied: true });
  await device.restart();
  await openDeadlines(device);
  await expect(device.getText(t('deadlines:permission.blocked.title'))).toBeVisible();
  await device.captureScreen('deadlines/notifications-denied');
});

test('kits', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company);
  await openSegment(device, 'kits');
  await device.captureScreen('kits/list');
  for (const name of ['due', 'outOfService']) {
    await openFromSegment(device, 'kits', demo.kits[name]);
    await device.captureScreen(`kits/detail-${name}`, { fullHeight: name === 'due' });
    await device.press(t('common:actions.back'));
  }

  await openFromSegment(device, 'kits', demo.kits.empty);
  await device.captureScreen('kits/detail-empty');
  await device.press(t('kits:parts.add'));
  await device.tapTag(demo.kits.available.members[0].tagUid);
  await device.press(t('scan:picker.confirm', { count: 1 }));
  await expect(device.getButton(t('kits:parts.move.confirm'))).toBeVisible();
  await device.captureScreen('kits/move-prompt');
  await device.press(t('kits:parts.move.confirm'));
  await device.press(t('common:actions.edit'));
  await device.captureScreen('kits/remove-members');
  await chooseItemAction(device, t('common:actions.edit'));
  await device.captureScreen('kits/form');
});

test('add an item to a kit', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company);
  await openItem(device, demo.items.available);
  await chooseItemAction(device, t('items:actions.addToKit'));
  await expect(device.getButton(matchPart(demo.kits.due.name))).toBeVisible();
  await device.captureScreen('kits/choose-kit');
});

test('fall systems', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company);
  await openSegment(device, 'fallSystems');
  await device.captureScreen('systems/list');
  await openFromSegment(device, 'fallSystems', demo.systems.outOfService);
  await device.captureScreen('systems/detail-outOfService');
  await device.press(t('common:actions.back'));

  await openFromSegment(device, 'fallSystems', demo.systems.inService);
  await device.captureScreen('systems/detail', { fullHeight: true });
  await device.press(t('systems:parts.add'));
  await device.press(new RegExp(`^${t('systems:addComponent.new')}`));
  await expect(device.getText(t('bulk:models.hint'))).toBeVisible();
  await device.captureScreen('systems/new-component');
  await device.press(t('common:actions.close'));
  await chooseItemAction(device, t('common:actions.edit'));
  await device.captureScreen('systems/form', { fullHeight: true });
});

test('empty lists', async ({ company, openDevice }) => {
  const device = await openDevice(company);
  await openSegment(device, 'kits');
  await device.captureScreen('kits/list-empty');
  await openSegment(device, 'fallSystems');
  await device.captureScreen('systems/list-empty');
  await openDeadlines(device);
  await device.captureScreen('deadlines/empty');
});
