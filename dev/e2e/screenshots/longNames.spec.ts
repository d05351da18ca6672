import { expect, t, test } from '../harness';
import { matchNameStart } from '../steps/account';
import { passMember, passRemaining, scanTag } from '../steps/inspection';
import { matchPart } from '../steps/items';
import { openScan } from '../steps/scan';
import { addToHandover, fillIssue } from '../steps/workwear';
import { seedLongNameCompany } from './support/longNameCompany';
import {
  ACCOUNT_ROUTES,
  captureRoutes,
  listRecordRoutes,
  openRoute,
  OVERVIEW_ROUTES,
} from './support/routes';

test('overviews with long names', async ({ signIn, openDevice }) => {
  const { company } = await seedLongNameCompany(signIn);
  const device = await openDevice(company);
  await captureRoutes(device, 'long-names', { ...OVERVIEW_ROUTES, ...ACCOUNT_ROUTES });
  await openRoute(device, ACCOUNT_ROUTES.more);
  await device.press(matchNameStart(t('home:switcher.open')));
  await device.captureScreen('long-names/switcher');
});

test('records with long names', async ({ signIn, openDevice }) => {
  const { company, ids, failedItem } = await seedLongNameCompany(signIn);
  const device = await openDevice(company);
  await captureRoutes(
    device,
    'long-names',
    {
      ...listRecordRoutes(ids),
      'failed-item': ['ItemDetail', { itemId: failedItem.id }],
    },
    { fullHeight: true },
  );
});

test('inspections with long names', async ({ signIn, openDevice }) => {
  const { company, ids, dueItem } = await seedLongNameCompany(signIn);
  const tagUid = company.bindTag(dueItem);
  const device = await openDevice(company);
  await scanTag(device, tagUid);
  await device.press(t('common:actions.more'));
  await device.captureScreen('long-names/item-menu');
  await device.press(t('common:actions.close'));
  await device.press(t('common:actions.back'));
  await openScan(device);
  await expect(device.getText(t('scan:lastScanned'))).toBeVisible();
  await device.captureScreen('long-names/scan');

  await openRoute(device, listRecordRoutes(ids).inspection);
  await passMember(device);
  await passRemaining(device);
  await device.press(t('inspection:reviewAndSign'));
  await device.drawSignature();
  await device.captureScreen('long-names/inspection-review');
  await openRoute(device, OVERVIEW_ROUTES.home);
  await expect(device.getButton(matchPart(t('inspection:resume.title')))).toBeVisible();
  await device.captureScreen('long-names/home-draft');

  await openRoute(device, ['BatchSetup', { unitId: ids.unitId }]);
  await device.captureScreen('long-names/batch-setup');
  await device.press(t('batch:setup.start'));
  await device.waitForScan();
  await device.captureScreen('long-names/batch');
  await device.tapTag(tagUid);
  await passRemaining(device);
  await device.captureScreen('long-names/batch-item');
});

test('workwear and unsent changes with long names', async ({ signIn, openDevice }) => {
  const { company, ids, worker, stock } = await seedLongNameCompany(signIn);
  const device = await openDevice(company, { isOffline: true });
  await captureRoutes(device, 'long-names', { delivery: ['ReceiveDelivery', stock] });
  await openRoute(device, OVERVIEW_ROUTES.workwear);
  await fillIssue(device, worker, stock);
  await device.captureScreen('long-names/issue');
  await device.press(t('workwear:issue.action'));
  await expect(device.page.getByRole('status')).toBeVisible();
  await device.restart();
  await captureRoutes(device, 'long-names', { 'sync-waiting': ACCOUNT_ROUTES.sync });

  await openRoute(device, listRecordRoutes(ids).handover);
  await addToHandover(device, stock);
  await device.captureScreen('long-names/handover-list');
  await device.press(t('handover:continue'));
  await device.drawSignature();
  await device.captureScreen('long-names/handover-signature');
});
