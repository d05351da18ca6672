import { ACCOUNTS, expect, t, test, UNKNOWN_TAG_UID } from '../harness';
import { chooseItemAction, fillItemForm, matchPart, openItem } from '../steps/items';
import { openScan } from '../steps/scan';

const getHeading = (device, name) => device.page.getByRole('heading', { name, exact: true });

test('acceptance check 4: scanning a bound tag opens the item within 2 seconds', async ({
  company,
  openDevice,
}) => {
  const item = company.addItem({ unitId: company.addUnit().id, serial: 'HS-1' });
  const tagUid = company.bindTag(item);
  const device = await openDevice(company, { isOffline: true });

  await openScan(device);
  await device.tapTag(tagUid);

  await expect(getHeading(device, 'HS-1')).toBeVisible({ timeout: 2000 });
});

test('acceptance check 5: an unknown tag can be bound to an existing item or a new one', async ({
  company,
  openDevice,
}) => {
  company.addUnit();
  const device = await openDevice(company);

  await openScan(device);
  await device.tapTag(UNKNOWN_TAG_UID);
  await expect(device.getButton(t('scan:unknownTag.bindExisting'))).toBeVisible();
  await device.press(t('scan:createItem'));
  await fillItemForm(device, { serial: 'HS-2' });
  await device.press(t('common:actions.save'));

  await expect
    .poll(() => company.listRecords('items'))
    .toMatchObject([{ serial: 'HS-2', tagUid: UNKNOWN_TAG_UID }]);
});

test('rebinding a used tag writes an event on both items', async ({ company, openDevice }) => {
  const unitId = company.addUnit().id;
  const owner = company.addItem({ unitId, serial: 'HS-1' });
  const item = company.addItem({ unitId, serial: 'HS-2' });
  const tagUid = company.bindTag(owner);
  const device = await openDevice(company);

  await openItem(device, item);
  await chooseItemAction(device, t('scan:bind.action'));
  await device.tapTag(tagUid);
  await expect(device.getText('Tag already bound to HS-1')).toBeVisible();
  await device.press(t('scan:rebind.confirm'));

  const countTagEvents = async ({ id }) =>
    (await company.listEvents(id)).filter(({ kind }) => kind === 'tagged').length;
  await expect.poll(() => Promise.all([owner, item].map(countTagEvents))).toEqual([2, 1]);
});

test("the server tells a manager that a tag is another unit's", async ({
  company,
  signIn,
  openDevice,
}) => {
  const tagUid = company.bindTag(company.addItem({ unitId: company.addUnit().id }));
  const manager = await signIn(ACCOUNTS.manager);
  await company.addMember(manager, 'manager', company.addUnit({ name: 'Dept A' }).id);
  const device = await openDevice(company.withAuthor(manager));

  await openScan(device);
  await device.tapTag(tagUid);

  await expect(device.getText(t('scan:otherUnit.title'))).toBeVisible();
  await expect(device.getButton(matchPart(t('scan:createItem')))).toBeHidden();
});
