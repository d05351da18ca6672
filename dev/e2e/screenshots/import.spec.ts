import { expect, t, test } from '../harness';
import { openFromMore } from '../steps/account';
import { answerQuestions, confirmImport, pickRegister, WINDOWS_REGISTER } from '../steps/import';

test('import', async ({ backend, company, openDevice }) => {
  const device = await openDevice(company);
  await openFromMore(device, 'Import');
  await device.captureScreen('import/pick');
  await device.setOffline(true);
  await expect(device.getText(t('transfer:import.offline.message'))).toBeVisible();
  await device.captureScreen('import/pick-offline');
  await device.setOffline(false);
  await pickRegister(device, Buffer.from('Serial,Model\n'));
  await expect(device.getText(t('errors:emptySpreadsheet'))).toBeVisible();
  await device.captureScreen('import/pick-refused');

  await pickRegister(device, WINDOWS_REGISTER);
  await expect(device.getText(t('transfer:import.encoding.question'))).toBeVisible();
  await device.captureScreen('import/questions');
  await answerQuestions(device);
  await expect(device.getButton(t('transfer:import.columns.action'))).toBeEnabled();
  await device.captureScreen('import/columns', { fullHeight: true });
  await device.press(/^Colore/);
  await device.captureScreen('import/column-fields');
  await device.press(t('common:actions.close'));

  await device.press(t('transfer:import.columns.action'));
  await device.captureScreen('import/preview-errors', { fullHeight: true });
  await device.press(new RegExp(`^${t('transfer:import.counts.newCount')} \\d`));
  await device.captureScreen('import/preview-new', { fullHeight: true });

  let failCommit = () => {};
  await device.page.route(`${backend.apiUrl}/imports/*/commit`, (route) => {
    failCommit = () => void route.abort();
  });
  await confirmImport(device, 2);
  await expect(device.getText(t('transfer:import.commit.headline', { count: 0 }))).toBeVisible();
  await device.captureScreen('import/running');
  failCommit();
  await expect(device.getText(t('transfer:import.commit.interruptedTitle'))).toBeVisible();
  await device.captureScreen('import/interrupted');
  await device.page.unrouteAll();
  await device.press(t('transfer:import.commit.resume'));
  await expect(device.getText(t('transfer:import.commit.complete'))).toBeVisible();
  await device.captureScreen('import/complete');
});
