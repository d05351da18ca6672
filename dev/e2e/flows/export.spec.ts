import { expect, failItem, t, test } from '../harness';
import { openFromMore } from '../steps/account';
import { chooseItemAction, matchPart, openItem } from '../steps/items';

test('the register is shared as a CSV file with the status of each item', async ({
  company,
  openDevice,
}) => {
  failItem(company, company.addItem({ unitId: company.addUnit().id, serial: 'HS-1' }), 'Cut');
  const device = await openDevice(company);

  await openFromMore(device, 'Export');
  await device.press(matchPart(t('export:kind.register.subtitle')));
  await device.press(t('export:format.csv'));
  await device.press(t('export:submit'));

  const { displayName, bytes } = await device.readSharedFile();
  expect(displayName).toMatch(/^Register \d{4}-\d\d-\d\d Test Co\.csv$/);
  expect(bytes.toString()).toMatch(/Item,HS-1,.*Out of service/);
});

test('the record card prints the status and the inspection of an item', async ({
  company,
  openDevice,
}) => {
  const item = company.addItem({ unitId: company.addUnit().id, serial: 'HS-1' });
  failItem(company, item, 'Cut');
  const device = await openDevice(company);

  await openItem(device, item);
  await chooseItemAction(device, t('export:card.title'));
  await device.press(t('export:card.open'));

  const { text } = await device.readOpenedPdf();
  expect(text).toContain('Out of service');
  expect(text).toContain('Inspected: unfit');
  expect(text).not.toContain('Incomplete history');
});
