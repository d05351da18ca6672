import { ACCOUNTS, expect, t, test } from '../harness';
import { openFromMore } from '../steps/account';
import { chooseSize, fillIssue, matchGarment } from '../steps/workwear';

const getQuantity = async (company, stock) =>
  (await company.getRecord('workwearStocks', stock.id)).quantity;

test('acceptance check 8: of 5 shirts in size M, issuing 6 is stopped and issuing 2 leaves 3', async ({
  company,
  openDevice,
}) => {
  const worker = company.addWorker({ unitId: company.addUnit().id });
  const shirt = company.addStock({ garmentType: 'Shirt', size: 'M', quantity: 5 });
  const device = await openDevice(company);
  await openFromMore(device, 'Workwear');

  await fillIssue(device, worker, shirt, 6);
  await device.press(t('workwear:issue.action'));
  await expect(device.getText(/^Only 5 left in stock/)).toBeVisible();

  await device.fill(t('workwear:fields.quantity'), '2');
  await device.press(t('workwear:issue.action'));
  await expect(device.getButton('Shirt · M, 3 in stock')).toBeVisible();
  await expect.poll(() => getQuantity(company, shirt)).toBe(3);
});

test('when two offline phones issue the last shirt, the second user is told and sends another size', async ({
  company,
  signIn,
  openDevice,
}) => {
  const unit = company.addUnit();
  const worker = company.addWorker({ unitId: unit.id });
  const medium = company.addStock({ size: 'M', quantity: 1 });
  const large = company.addStock({ size: 'L', quantity: 4 });
  const manager = await signIn(ACCOUNTS.manager);
  await company.addMember(manager, 'manager', unit.id);
  const firstDevice = await openDevice(company);
  const secondDevice = await openDevice(company.withAuthor(manager));
  for (const device of [firstDevice, secondDevice]) {
    await device.setOffline(true);
    await openFromMore(device, 'Workwear');
    await fillIssue(device, worker, medium);
    await device.press(t('workwear:issue.action'));
    await expect(device.getButton(/^Shirt · M, 0 in stock/)).toBeVisible();
  }

  await firstDevice.setOffline(false);
  await expect.poll(() => getQuantity(company, medium)).toBe(0);
  await secondDevice.setOffline(false);
  await secondDevice.press(/didn't go through.*None left in stock/);
  await chooseSize(secondDevice, 'L');
  await secondDevice.press(t('workwear:rejected.resend'));

  await expect.poll(() => getQuantity(company, large)).toBe(3);
  expect(await getQuantity(company, medium)).toBe(0);
});

test('a delivery of two sizes adds a movement to each', async ({ company, openDevice }) => {
  const medium = company.addStock({ size: 'M', quantity: 5 });
  const large = company.addStock({ size: 'L', quantity: 0 });
  const device = await openDevice(company);
  await openFromMore(device, 'Workwear');
  await device.press(matchGarment(medium));

  await device.press(t('workwear:delivery.action'));
  await device.fill('Shirt · M', '10');
  await device.fill('Shirt · L', '6');
  await device.press(t('workwear:delivery.submit'));

  await expect(device.getText('15 left')).toBeVisible();
  expect(await getQuantity(company, large)).toBe(6);
});
