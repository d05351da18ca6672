import { ACCOUNTS, expect, t, test } from '../harness';
import { openFromMore } from '../steps/account';
import { passRemaining, signInspection, startInspection } from '../steps/inspection';
import { matchPart, openItem } from '../steps/items';
import { editItem, openChange, openSync } from '../steps/sync';

for (const { decision, expectedNotes } of [
  { decision: 'keepMine', expectedNotes: 'From the second phone' },
  { decision: 'keepTheirs', expectedNotes: 'From the first phone' },
]) {
  test(`two phones edit one item offline, and agree after ${decision}`, async ({
    company,
    openDevice,
    signIn,
  }) => {
    const item = company.addItem({ unitId: company.addUnit().id });
    const inspector = await signIn(ACCOUNTS.inspector);
    await company.addMember(inspector, 'inspector');
    const first = await openDevice(company, { isOffline: true });
    const second = await openDevice(company.withAuthor(inspector), { isOffline: true });
    await editItem(first, item, { notes: 'From the first phone' });
    await editItem(second, item, { notes: 'From the second phone' });

    await first.setOffline(false);
    await expect.poll(() => company.getRecord('items', item.id)).toMatchObject({ version: 2 });
    await second.setOffline(false);
    await second.press(t('sync:banner.failed', { count: 1 }));
    await openChange(second, 'item.update');
    await expect(second.getText('From the first phone')).toBeVisible();
    await expect(second.getText('From the second phone')).toBeVisible();
    await second.press(t(`sync:decision.${decision}.label`));
    if (decision === 'keepTheirs') await second.press(t('sync:decision.keepTheirs.confirm'));

    await expect(second.getText(t('sync:summary.synced.title'))).toBeVisible();
    expect(await company.getRecord('items', item.id)).toMatchObject({ notes: expectedNotes });
    for (const device of [first, second]) {
      await device.restart();
      await openItem(device, item);
      await expect(device.getText(expectedNotes)).toBeVisible();
    }
  });
}

test('one rejected change never blocks the rest, and can be corrected', async ({
  company,
  openDevice,
}) => {
  const unitId = company.addUnit().id;
  const [renamedItem, otherItem] = [company.addItem({ unitId }), company.addItem({ unitId })];
  const takenSerial = `${renamedItem.serial}B`;
  const device = await openDevice(company, { isOffline: true });
  await editItem(device, renamedItem, { serial: takenSerial });
  await editItem(device, otherItem, { notes: 'Still sent' });
  company.addItem({ unitId, serial: takenSerial });
  await company.flush();

  await device.setOffline(false);
  await expect
    .poll(() => company.getRecord('items', otherItem.id))
    .toMatchObject({ notes: 'Still sent' });

  await openSync(device);
  await openChange(device, 'item.update');
  await device.press(matchPart(t('sync:edit.hint')));
  await device.fill(t('history:field.serial'), 'FREE-1');
  await device.press(t('sync:edit.submit'));
  await expect
    .poll(() => company.getRecord('items', renamedItem.id))
    .toMatchObject({ serial: 'FREE-1' });
});

test('a removed inspector still opens the report of unsent work', async ({
  company,
  openDevice,
  signIn,
}) => {
  const item = company.addItem({ unitId: company.addUnit().id });
  const inspector = await signIn(ACCOUNTS.inspector);
  const membership = await company.addMember(inspector, 'inspector');
  const device = await openDevice(company.withAuthor(inspector), { isOffline: true });
  await openItem(device, item);
  await startInspection(device);
  await passRemaining(device);
  await signInspection(device);

  await company.author.sendRequest('DELETE', `/memberships/${membership.id}`);
  await device.setOffline(false);
  await device.press(t('auth:chooseCompany.unsentWork'));
  await openChange(device, 'inspection.create');
  await device.press(matchPart(t('sync:document.report')));

  expect((await device.readOpenedPdf()).text).toContain(item.serial);
});

test('the activity list finds a deletion by its kind', async ({ company, openDevice }) => {
  const item = company.addItem({ unitId: company.addUnit().id });
  company.enqueueMutation('item.delete', item.id, {}, 1);
  const device = await openDevice(company);
  await openFromMore(device, 'Activity');
  await expect(device.getText(t('history:created.item'))).toBeVisible();

  await device.press(t('history:kind.deleted'));

  await expect(device.getText(t('history:created.item'))).toBeHidden();
  await expect(device.getText(matchPart(item.serial))).toBeVisible();
});
