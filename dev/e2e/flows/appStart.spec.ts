import { expect, t, test } from '../harness';

test('a signed-in phone opens on the tabs again after a restart without a connection', async ({
  company,
  openDevice,
}) => {
  const device = await openDevice(company);
  await expect(device.getButton(t('common:tabs.equipment'))).toBeVisible();

  await device.setOffline(true);
  await device.restart();

  await expect(device.getButton(t('common:tabs.equipment'))).toBeVisible();
});
