import { expect, PRODUCTS, t, test } from '../harness';
import { matchNameStart, openFromMore } from '../steps/account';
import { matchPart } from '../steps/items';
import { fillRecallForm, openSafetyForm } from '../steps/safety';

for (const [action, reason] of [
  ['quarantine', 'fallArrest'],
  ['retire', 'endOfLife'],
  ['service', 'repair'],
] as const) {
  test(`${action} form`, async ({ demo, openDevice }) => {
    const device = await openDevice(demo.company);
    await openSafetyForm(device, demo.items.inService, action, reason);
    await device.captureScreen(`safety/${action}`);
    if (action !== 'quarantine') return;
    await device.press(matchNameStart(t('safety:fall.anchor')));
    await device.press(matchNameStart(demo.systems.inService.name));
    await device.getButton(t('safety:fall.add')).scrollIntoViewIfNeeded();
    await device.captureScreen('safety/quarantine-fall-equipment');
  });
}

test('recalls', async ({ company, openDevice }) => {
  const unitId = company.addUnit().id;
  const worker = company.addWorker({ unitId });
  const product = PRODUCTS.connector;
  const heldItem = company.addItem({ unitId, product, serial: 'K-0131' });
  company.enqueueMutation('item.assign', heldItem.id, { workerId: worker.id });
  for (const serial of ['K-0098', 'K-0099', '21A0007'])
    company.addItem({ unitId, product, serial });
  const device = await openDevice(company);
  await openFromMore(device, 'Recalls');
  await device.captureScreen('recalls/empty');

  await fillRecallForm(device, { ...product, serialFrom: 'K-0098', serialTo: 'K-0047' });
  await device.press(t('safety:recall.form.review'));
  await expect(device.getText(t('errors:field.reversedRange'))).toBeVisible();
  await device.captureScreen('recalls/form-reversed-range');

  await device.fill(t('safety:recall.form.serialTo'), 'K-0147');
  await device.fill(t('safety:note'), 'Notice 27-01: the gate may not lock. Return to the maker.');
  await device.press(t('safety:recall.form.review'));
  await device.captureScreen('recalls/review');

  await device.press(t('safety:recall.review.quarantine', { count: 3 }));
  await expect(device.getButton(/21A0007/)).toBeVisible();
  await device.captureScreen('recalls/detail');

  await device.press(t('common:actions.back'));
  await expect(device.getButton(matchPart(product.model))).toBeVisible();
  await device.captureScreen('recalls/list');
});
