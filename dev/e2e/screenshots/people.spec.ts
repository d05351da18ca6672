import { expect, t, test } from '../harness';
import { matchNameStart, openFromMore } from '../steps/account';
import { matchPart, openItem } from '../steps/items';
import { chooseUnitAction, chooseWorkerAction, openWorker, pressInSheet } from '../steps/people';

async function captureWithText(device, text, name, options?) {
  await expect(device.getText(text).last()).toBeVisible();
  await device.captureScreen(`people/${name}`, options);
}

const closeSheet = (device) => pressInSheet(device, t('common:actions.close'));

test('organization', async ({ demo, openDevice }) => {
  const { depot, ropeAccess } = demo.units;
  const device = await openDevice(demo.company);
  await openFromMore(device, 'Organization');
  await captureWithText(device, depot.name, 'tree');

  await device.fill(t('organization:tree.search'), 'ridge');
  await captureWithText(device, demo.units.northRidge.name, 'tree-search');
  await device.fill(t('organization:tree.search'), 'xyz');
  await captureWithText(device, t('common:noMatch.title'), 'tree-no-match');
  await device.press(t('common:noMatch.reset'));

  await device.press(t('organization:tree.actions', { name: depot.name }));
  await captureWithText(device, t('organization:actions.edit'), 'unit-menu');
  await pressInSheet(device, t('organization:actions.delete'));
  await captureWithText(device, t('organization:delete.refusedTitle', depot), 'unit-not-empty');
  await closeSheet(device);

  await chooseUnitAction(device, ropeAccess.name, 'edit');
  await captureWithText(device, t('organization:form.editTitle'), 'unit-form');
  await device.press(t('common:actions.close'));

  await device.press(matchNameStart(depot.name));
  await captureWithText(device, t('organization:detail.subUnits'), 'unit', { fullHeight: true });
  await device.press(matchNameStart(t('organization:detail.items')));
  await expect(device.getField(t('items:list.search.items'))).toBeVisible();
  await device.captureScreen('people/unit-items');
});

test("a manager's organization", async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company.withAuthor(demo.manager));
  await openFromMore(device, 'Organization');
  await captureWithText(device, demo.units.ropeAccess.name, 'tree-manager');
  await device.press(matchNameStart(demo.units.ropeAccess.name));
  await captureWithText(device, t('organization:detail.managers'), 'unit-manager');
});

test('an empty company', async ({ company, openDevice }) => {
  const device = await openDevice(company);
  await openFromMore(device, 'Workers');
  await captureWithText(device, t('workers:empty.title'), 'workers-empty');
  await device.press(t('common:actions.back'));
  await openFromMore(device, 'Organization');
  await captureWithText(device, t('organization:empty.title'), 'tree-empty');
  await device.press(t('organization:empty.action'));
  await device.press(t('common:actions.save'));
  await captureWithText(device, t('errors:field.required'), 'unit-form-invalid');
});

test('offline before the first sync', async ({ company, openDevice }) => {
  const device = await openDevice(company, { isSynced: false, isOffline: true });
  await openFromMore(device, 'Workers');
  await captureWithText(device, t('common:offline.title'), 'workers-offline');
});

test('workers', async ({ demo, openDevice }) => {
  const { marco, chiara, inactive } = demo.workers;
  const device = await openDevice(demo.company);
  await openFromMore(device, 'Workers');
  await captureWithText(device, marco.fullName, 'workers', { fullHeight: true });

  await device.press(matchNameStart(chiara.fullName));
  await captureWithText(device, t('workers:detail.code'), 'worker-long-name');
  await device.press(t('common:actions.back'));
  await device.fill(t('workers:search'), inactive.fullName);
  await device.press(matchNameStart(inactive.fullName));
  await captureWithText(device, t('workers:detail.inactiveTitle'), 'worker-inactive');
});

test('one worker', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company);
  await openWorker(device, demo.workers.marco);
  await captureWithText(device, t('workers:detail.code'), 'worker', { fullHeight: true });

  await chooseWorkerAction(device, 'deactivate');
  await captureWithText(device, t('workers:toCollect'), 'worker-deactivate');
  await closeSheet(device);

  await device.press(t('assignment:return.action'));
  await device.press(t('assignment:return.selectAll'));
  await captureWithText(device, t('assignment:return.selectNone'), 'return');
  await closeSheet(device);

  await device.getButton(t('assignment:assign.action')).last().click();
  await device.tapTag(demo.items.outOfService.tagUid);
  await captureWithText(device, matchPart(demo.items.outOfService.serial), 'assign-scan-refused');
  await closeSheet(device);

  await chooseWorkerAction(device, 'edit');
  await captureWithText(device, t('workers:form.editTitle'), 'worker-form');
});

test('assignment from an item', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company);
  await openItem(device, demo.items.available);
  await device.press(t('assignment:assign.action'));
  await captureWithText(device, t('assignment:assign.chooseWorker'), 'assign-choose-worker');
  await closeSheet(device);
  await device.press(t('common:actions.back'));

  await openItem(device, demo.items.outOfService);
  await device.press(t('assignment:assign.action'));
  await captureWithText(device, t('assignment:refusal.title', { count: 1 }), 'assign-refused');
});
