import { expect, SAMPLE_FILES, t, test, UNKNOWN_TAG_UID } from '../harness';
import { completeProfile, createCompany, signInThroughScreens } from '../steps/account';
import { passRemaining, scanTag, signInspection, startInspection } from '../steps/inspection';
import { fillItemForm, openNewItemForm } from '../steps/items';

const EMAIL = 'new@example.com';
const SERIAL = 'H-00231';

test('a new user registers and inspects a harness offline, and a second phone opens the report', async ({
  backend,
  openDevice,
}) => {
  const device = await openDevice();

  await test.step('sign in by code, and create a company and a unit', async () => {
    await signInThroughScreens(device, backend, EMAIL);
    await completeProfile(device, 'Sam Rivera');
    await createCompany(device, 'Test Co');
    await device.press(t('home:setup.unit.action'));
    await device.fill(t('organization:form.name'), 'Harbour site');
    await device.press(t('common:actions.save'));
  });

  await test.step('register a harness with its manual and a tag', async () => {
    await openNewItemForm(device);
    await fillItemForm(device, { serial: SERIAL });
    await device.pickFile('Attach a PDF', SAMPLE_FILES.manual);
    await device.press(t('scan:bind.action'));
    await device.tapTag(UNKNOWN_TAG_UID);
    await device.press(t('common:actions.save'));
    await device.press(t('common:actions.back'));
  });

  await test.step('scan, inspect, sign and open the report offline', async () => {
    await device.setOffline(true);
    await scanTag(device, UNKNOWN_TAG_UID);
    await startInspection(device);
    await passRemaining(device);
    await signInspection(device);
    await device.press(t('inspection:detail.openReport'));
    expect((await device.readOpenedPdf()).text).toContain(SERIAL);
  });

  await test.step('restart and reconnect', async () => {
    await device.restart();
    await expect(device.getText(/changes? waiting/)).toBeVisible();
    await device.setOffline(false);
    await expect(device.getText(/waiting/)).toBeHidden();
  });

  await test.step('open the inspection and the manual on a second phone', async () => {
    const secondDevice = await openDevice();
    await signInThroughScreens(secondDevice, backend, EMAIL);
    await scanTag(secondDevice, UNKNOWN_TAG_UID);
    await expect(secondDevice.getText(t('history:inspected.fit'))).toBeVisible();
    await secondDevice.press(new RegExp(`^${t('history:report')}`));
    expect((await secondDevice.readOpenedPdf()).text).toContain('Sam Rivera');
    await secondDevice.press(t('common:actions.back'));
    await secondDevice.press('manual, PDF');
    expect((await secondDevice.readOpenedPdf(2)).pageCount).toBeGreaterThan(0);
  });
});
