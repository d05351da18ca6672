import { ACCOUNTS, expect, passItem, PRODUCTS, SAMPLE_FILES, t, test } from '../harness';
import {
  addPointPhoto,
  failPoint,
  passMember,
  passRemaining,
  scanTag,
  signInspection,
  startInspection,
} from '../steps/inspection';
import { matchPart } from '../steps/items';

function addTaggedHarness(company, fields = {}) {
  const item = company.addItem({ unitId: company.addUnit().id, ...fields });
  return { item, tagUid: company.bindTag(item) };
}

test('a passing inspection takes at most 5 touches after the scan', async ({
  company,
  openDevice,
}) => {
  const { item, tagUid } = addTaggedHarness(company);
  const device = await openDevice(company);
  await scanTag(device, tagUid);

  const touchCount = await device.countTouches(async () => {
    await startInspection(device);
    await passRemaining(device);
    await signInspection(device);
  });

  expect(touchCount).toBeLessThanOrEqual(5);
  await expect
    .poll(() => company.getRecord('items', item.id))
    .toMatchObject({ lastInspection: { verdict: 'fit' } });
});

test('acceptance check 9: an offline inspection waits on the phone and syncs on reconnect', async ({
  company,
  openDevice,
}) => {
  const { item, tagUid } = addTaggedHarness(company);
  const device = await openDevice(company, { isOffline: true });
  await scanTag(device, tagUid);
  await startInspection(device);
  await passRemaining(device);
  await signInspection(device);

  await device.restart();
  await expect(device.getText(/1 change waiting/)).toBeVisible();
  expect(await company.getRecord('items', item.id)).toMatchObject({ inspectionCount: 0 });
  await device.setOffline(false);

  await expect
    .poll(() => company.getRecord('items', item.id))
    .toMatchObject({ inspectionCount: 1 });
  await expect(device.getText(/change waiting/)).toBeHidden();
});

test('acceptance check 11: the timeline shows the inspector and time, and opens the report', async ({
  company,
  openDevice,
}) => {
  const { item, tagUid } = addTaggedHarness(company);
  const device = await openDevice(company);
  await scanTag(device, tagUid);
  await startInspection(device);
  await failPoint(device, 'fullBodyHarness.stitching', '<b>Cut</b> & frayed');
  await addPointPhoto(device, 'fullBodyHarness.stitching', SAMPLE_FILES.photo);
  await passRemaining(device);
  await signInspection(device);
  await device.press(t('common:actions.close'));

  await expect(device.getText(t('history:inspected.unfit'))).toBeVisible();
  await expect(
    device.getText(new RegExp(`^${ACCOUNTS.admin.name} · today\\s\\d\\d:\\d\\d$`)).first(),
  ).toBeVisible();
  await device.press(new RegExp(`^${t('history:report')}`));

  const { text } = await device.readOpenedPdf();
  for (const expectedText of [item.serial, 'Unfit', '<b>Cut</b> & frayed', ACCOUNTS.admin.name])
    expect(text).toContain(expectedText);
});

test('acceptance check 6: one unfit member makes the kit unfit and goes out of service', async ({
  company,
  openDevice,
}) => {
  const unitId = company.addUnit().id;
  const members = ['K-1', 'K-2', 'K-3'].map((serial) =>
    company.addItem({ unitId, serial, product: PRODUCTS.connector }),
  );
  const kit = company.addKit({ unitId }, members);
  const kitTagUid = company.bindTag(kit, 'kit');
  const failedTagUid = company.bindTag(members[1]);
  const device = await openDevice(company);
  await scanTag(device, kitTagUid);
  await startInspection(device);

  await passMember(device);
  await failPoint(device, 'connector.gateClosure', 'Gate sticks open');
  await passMember(device);
  await passRemaining(device);
  await signInspection(device);

  await expect
    .poll(() => company.getRecord('kits', kit.id))
    .toMatchObject({ lastInspection: { verdict: 'unfit' } });
  await device.press(t('inspection:detail.scanNext'));
  await device.tapTag(failedTagUid);
  await expect(device.getText('Gate sticks open').last()).toBeVisible();
  await expect(device.getText(t('catalog:status.outOfService')).last()).toBeVisible();
  const items = await Promise.all(members.map(({ id }) => company.getRecord('items', id)));
  expect(items.map(({ openDefects }) => openDefects.length)).toEqual([0, 1, 0]);
});

test('voiding an inspection returns the item to its earlier due date', async ({
  company,
  openDevice,
}) => {
  const { item, tagUid } = addTaggedHarness(company);
  await company.flush();
  const { nextDueOn } = await company.getRecord('items', item.id);
  passItem(company, item);
  const device = await openDevice(company);
  await scanTag(device, tagUid);
  await device.press(matchPart(t('history:viewInspection')));

  await device.press(matchPart(t('inspection:void.action')));
  await device.fill(t('inspection:reasonLabel'), 'Wrong harness');
  await device.press(t('inspection:void.confirm'));

  await expect(device.getText(/^Voided by .*: Wrong harness$/)).toBeVisible();
  expect(await company.getRecord('items', item.id)).toMatchObject({
    nextDueOn,
    lastInspection: null,
  });
});
