import { expect, t, test } from '../harness';
import { matchNameStart, openFromMore } from '../steps/account';
import { matchPart, openItem } from '../steps/items';
import { openDeadlines } from '../steps/kits';
import {
  addToHandover,
  fillIssue,
  matchGarment,
  openLeaver,
  openWorker,
  scanIntoHandover,
  signHandover,
  startHandover,
} from '../steps/workwear';

test('stock', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company);
  await openFromMore(device, 'Workwear');
  await expect(device.getButton(matchGarment(demo.stocks.shirtM))).toBeVisible();
  await device.captureScreen('workwear/stock');
  await device.press(new RegExp(`^${t('workwear:level.low')} \\d`));
  await device.captureScreen('workwear/stock-low');
  await device.press(new RegExp(`^${t('common:all')} \\d`));

  await device.press(matchGarment(demo.stocks.shirtM));
  await expect(device.getText('Delivery note 4471')).toBeVisible();
  await device.captureScreen('workwear/stock-detail');
  await device.press(t('common:actions.more'));
  await device.press(t('workwear:correction.title'));
  await device.captureScreen('workwear/stock-correction');
  await device.press(t('common:actions.close'));

  await device.press(t('workwear:delivery.action'));
  await device.fill('Polo shirt · M', '12');
  await device.fill('Polo shirt · L', '1.5');
  await device.press(t('workwear:delivery.submit'));
  await expect(device.getText(t('workwear:errors.stockQuantity'))).toBeVisible();
  await device.captureScreen('workwear/delivery');
});

test('first garment', async ({ company, openDevice }) => {
  const device = await openDevice(company);
  await openFromMore(device, 'Workwear');
  await expect(device.getText(t('workwear:empty.title'))).toBeVisible();
  await device.captureScreen('workwear/stock-empty');
  await device.press(t('workwear:garmentForm.title'));
  await device.fill(t('workwear:fields.garment'), 'Fleece');
  await device.press(t('workwear:garmentForm.addRange', { range: 'S–XXL' }));
  await device.captureScreen('workwear/add-garment');
});

test('issue', async ({ demo, openDevice }) => {
  const { company, workers, stocks } = demo;
  const device = await openDevice(company);
  await device.setOffline(true);
  await openFromMore(device, 'Workwear');
  await fillIssue(device, workers.marco, stocks.shirtL, 14);
  await device.press(t('workwear:issue.action'));
  await expect(device.page.getByRole('alert')).toBeVisible();
  await device.captureScreen('workwear/issue-too-many');

  await device.fill(t('workwear:fields.quantity'), '3');
  await device.press(t('workwear:issue.action'));
  company.issueWorkwear(workers.luca, stocks.shirtL, 12);
  await company.flush();
  await device.setOffline(false);
  const notice = device.getButton(
    matchPart(t('workwear:rejected.issue', { name: workers.marco.fullName })),
  );
  await expect(notice).toBeVisible();
  await device.captureScreen('workwear/issue-rejected');
  await notice.click();
  await device.captureScreen('workwear/issue-rejected-editor');
});

test('worker', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company);
  await openWorker(device, demo.workers.marco);
  const historyLink = device.getButton(matchNameStart(t('workwear:history.title')));
  await historyLink.scrollIntoViewIfNeeded();
  await device.captureScreen('workwear/worker');
  await historyLink.click();
  await expect(device.getButton(matchGarment(demo.stocks.shirtL))).toBeVisible();
  await device.captureScreen('workwear/worker-history');
  await device.press(matchGarment(demo.stocks.shirtL));
  await device.press(t('workwear:close.dismiss.label'));
  await device.captureScreen('workwear/dismiss');
  await device.press(t('common:actions.close'));
  await device.press(t('common:actions.back'));

  await openLeaver(device);
  await device.fill(t('handover:leaver.returnedQuantity', { name: 'Polo shirt · L' }), '1');
  await device.captureScreen('workwear/leaver', { fullHeight: true });
});

test('tagged garment', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company);
  await openItem(device, demo.items.garment);
  await expect(device.getText(t('workwear:care.title'))).toBeVisible();
  await device.captureScreen('workwear/garment-care');
});

test('garment past its wash limit', async ({ demo, openDevice }) => {
  const { id, version } = await demo.company.getRecord('items', demo.items.garment.id);
  demo.company.enqueueMutation('item.update', id, { washLimit: 3 }, version);
  await demo.company.flush();
  const device = await openDevice(demo.company);
  await openItem(device, demo.items.garment);
  await expect(device.getText(t('items:warning.washLimitExceeded'))).toBeVisible();
  await device.captureScreen('workwear/garment-past-wash-limit');

  await device.press(t('common:actions.back'));
  await openDeadlines(device);
  await device.captureScreen('workwear/garment-past-wash-limit-deadlines');
});

test('handover', async ({ demo, openDevice }) => {
  const device = await openDevice(demo.company);
  await startHandover(device, demo.workers.newStarter);
  await expect(device.getText(t('handover:blocker.empty'))).toBeVisible();
  await device.captureScreen('workwear/handover-empty');
  await scanIntoHandover(device, [demo.items.available.tagUid, demo.kits.available.tagUid]);
  await addToHandover(device, demo.stocks.shirtM, 3);
  await device.captureScreen('workwear/handover-list');
  await device.press(t('handover:continue'));
  await device.drawSignature();
  await device.captureScreen('workwear/handover-signature');
  await signHandover(device);
  await device.captureScreen('workwear/handover-signed');
  await device.press(t('handover:detail.open'));
  await (await device.readOpenedPdf()).capturePages('workwear/handover-receipt');
});
