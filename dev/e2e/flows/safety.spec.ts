import { expect, PRODUCTS, SAMPLE_FILES, t, test } from '../harness';
import { matchNameStart, openFromMore } from '../steps/account';
import { fillRecallForm, openSafetyForm } from '../steps/safety';

test("a fall arrest quarantines the worker's equipment and the anchor", async ({
  company,
  openDevice,
}) => {
  const unitId = company.addUnit().id;
  const worker = company.addWorker({ unitId });
  const anchor = company.addFallSystem({ unitId, name: 'North roof line' });
  const [harness, rope] = [
    company.addItem({ unitId }),
    company.addItem({ unitId, product: PRODUCTS.rope }),
  ];
  for (const { id } of [harness, rope])
    company.enqueueMutation('item.assign', id, { workerId: worker.id });
  const device = await openDevice(company);

  await openSafetyForm(device, harness, 'quarantine', 'fallArrest');
  await device.press(t('items:photo.add'));
  await device.pickFile(t('items:photo.gallery'), SAMPLE_FILES.photo);
  await expect(device.getButton(t('items:photo.view'))).toBeVisible();
  await device.press(matchNameStart(t('safety:fall.anchor')));
  await device.press(matchNameStart('North roof line'));
  await device.press(t('safety:quarantine.submit'));

  const quarantined = { openDefects: [{ kind: 'fallArrest' }] };
  await expect.poll(() => company.getRecord('fallSystems', anchor.id)).toMatchObject(quarantined);
  expect(await company.listRecords('items')).toMatchObject([quarantined, quarantined]);
  expect((await company.listEvents(harness.id))[0]?.photoRef).toEqual(expect.any(String));
});

test('a recall entered offline quarantines its range and lists an incomparable serial', async ({
  company,
  openDevice,
}) => {
  const fields = { unitId: company.addUnit().id, product: PRODUCTS.connector };
  for (const serial of ['K-0098', 'K-0147', 'K-0148', '21A0007'])
    company.addItem({ ...fields, serial });
  const device = await openDevice(company, { isOffline: true });
  await openFromMore(device, 'Recalls');

  await fillRecallForm(device, { ...PRODUCTS.connector, serialFrom: 'K-0098', serialTo: 'K-0147' });
  await device.press(t('safety:recall.form.review'));
  await device.press(t('safety:recall.review.quarantine', { count: 2 }));
  await expect(device.getButton(/21A0007/)).toBeVisible();
  await device.setOffline(false);

  await expect.poll(() => company.listRecords('recalls')).toHaveLength(1);
  const items = await company.listRecords('items');
  const quarantinedSerials = items
    .filter((item) => item.openDefects.length > 0)
    .map((item) => item.serial);
  expect(quarantinedSerials.sort()).toEqual(['K-0098', 'K-0147']);
});
