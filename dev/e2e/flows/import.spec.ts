import { expect, t, test } from '../harness';
import { matchNameStart, openFromMore } from '../steps/account';
import { answerQuestions, confirmImport, pickRegister, WINDOWS_REGISTER } from '../steps/import';

test('a register imports after its questions, and its failed rows can be imported again', async ({
  company,
  openDevice,
}) => {
  const device = await openDevice(company);
  await openFromMore(device, 'Import');
  await pickRegister(device, WINDOWS_REGISTER);
  await answerQuestions(device);
  await device.press(t('transfer:import.columns.action'));
  await expect(device.getText('Line 5 · Matricola')).toBeVisible();
  expect(await company.listRecords('items')).toEqual([]);

  await confirmImport(device, 2);
  await device.press(matchNameStart(t('transfer:import.failedRows.title')));
  const failedRows = await device.readSharedFile();
  await device.press(t('transfer:import.commit.open.items'));

  await expect(device.getButton(/000457.*Out of service/)).toBeVisible();
  expect(await company.listRecords('items')).toContainEqual(
    expect.objectContaining({ serial: '000456', priorInspectedOn: '2025-06-11' }),
  );
  await openFromMore(device, 'Import');
  await pickRegister(device, failedRows.bytes);
  await expect(device.getButton(/^Matricola.*Serial number/)).toBeVisible();
});

test('an import whose commit failed resumes after a restart', async ({
  backend,
  company,
  openDevice,
}) => {
  const device = await openDevice(company);
  await device.page.route(`${backend.apiUrl}/imports/*/commit`, (route) => route.abort());
  await openFromMore(device, 'Import');
  await device.press(t('transfer:import.kind.workers'));
  await pickRegister(device, Buffer.from('Who,Department\nAda Rossi,Roofing\n'));
  await device.press(/^Who/);
  await device.press(t('transfer:import.fields.fullName'));
  await device.press(t('transfer:import.columns.action'));
  await confirmImport(device, 1);
  await expect(device.getText(t('transfer:import.commit.interruptedTitle'))).toBeVisible();
  await device.page.unrouteAll();

  await device.restart();
  await openFromMore(device, 'Import');
  await device.press(t('transfer:import.commit.resume'));
  await device.press(t('transfer:import.commit.open.workers'));

  await expect(device.getButton(/^Ada Rossi/)).toBeVisible();
});
