import { expect, t, test } from '../harness';
import { chooseItemAction, matchPart, openItem, searchEquipment } from '../steps/items';

test('the item list draws its rows after it became empty under another screen', async ({
  company,
  openDevice,
}) => {
  const item = company.addItem({ unitId: company.addUnit().id, serial: 'OLD-1' });
  const device = await openDevice(company);
  await openItem(device, item);
  await chooseItemAction(device, t('common:actions.edit'));
  await device.fill(t('items:fields.serial'), 'NEW-1');
  await device.press(t('common:actions.save'));
  await expect(device.getText(t('common:saved'))).toBeVisible();
  await device.press(t('common:actions.back'));

  await searchEquipment(device, 'NEW-1');

  await expect(device.getButton(matchPart(', NEW-1 ·'))).toBeInViewport({ ratio: 1 });
});
