import { expect, t, test } from '../harness';
import { publishStricterRuleSet } from '../steps/compliance';

test('a stricter rule set reaches a synced phone, which shows the notice and the newly non-compliant items', async ({
  backend,
  company,
  openDevice,
}) => {
  const { id: unitId } = company.addUnit();
  const yearlyItem = company.addItem({ unitId, serial: 'YEARLY', intervalMonths: 12 });
  company.addItem({ unitId, serial: 'TWICE', intervalMonths: 6 });
  const device = await openDevice(company);

  await publishStricterRuleSet(backend, company);
  await device.restart();

  await device.press('New rules: Italy v2, 1 piece of equipment would no longer comply.');
  await expect(device.getText('Maximum: 12 months → 6 months')).toBeVisible();
  await expect(device.getText(/^YEARLY ·/)).toBeVisible();
  await expect(device.getText(/TWICE/)).toBeHidden();

  await device.press(t('compliance:update.apply'));
  await expect
    .poll(() => company.getRecord('companies', company.id))
    .toMatchObject({ ruleSetKey: 'it@2' });
  expect(await company.getRecord('items', yearlyItem.id)).toMatchObject({ intervalMonths: 12 });

  await device.press(t('compliance:shorten.action', { count: 1 }));
  await device.press(t('compliance:shorten.confirm'));
  await expect
    .poll(() => company.getRecord('items', yearlyItem.id))
    .toMatchObject({ intervalMonths: 6 });
});
