import { screen, waitFor } from '@testing-library/react-native';

import { i18n } from '@/i18n';

import { buildItem, TEST_COMPANY_ID } from '../../../test/builders';
import { passRemaining, signAndSave } from '../../../test/inspectionSteps';
import { navigateTo, renderApp, setOnline } from '../../../test/renderApp';
import { pressButton, selectOption } from '../../../test/userActions';

async function openExport() {
  const environment = await renderApp();
  await navigateTo('Export');
  return environment;
}

test('exporting shares the chosen table of the chosen period', async () => {
  const { server, devices } = await openExport();

  await selectOption(/^Inspections/);
  await selectOption('Last year');
  await pressButton('Export and share');

  await waitFor(() => expect(devices.sharing.shareFile).toHaveBeenCalledTimes(1));
  expect(server.requests.find(({ operation }) => operation === 'exportTable')?.parameters).toEqual([
    'inspections',
    {
      companyId: TEST_COMPANY_ID,
      language: 'en',
      format: 'xlsx',
      fromOn: '2026-01-01',
      toOn: '2026-12-31',
    },
    expect.any(String),
  ]);
});

test('exporting shows an error and shares nothing when a Wi-Fi sign-in page answers', async () => {
  const { server, devices } = await openExport();
  server.intercept('exportAuditPack', (_respond, _query, path) =>
    devices.fileStore.writeBase64(String(path), btoa('<html>')),
  );

  await pressButton('Export and share');

  expect(await screen.findByText(i18n.t('errors:network'))).toBeOnTheScreen();
  expect(devices.sharing.shareFile).not.toHaveBeenCalled();
});

test('the screen warns of a change that is not synced', async () => {
  const item = buildItem();
  const environment = await renderApp({ records: { items: [item] } });
  await setOnline(environment, false);
  await navigateTo('Inspection', { targetType: 'item', targetId: item.id });
  await passRemaining();
  await signAndSave();

  await navigateTo('Export');

  expect(await screen.findByText("1 change on this phone isn't synced")).toBeOnTheScreen();
});

test('exporting is disabled while offline', async () => {
  const environment = await renderApp();
  await setOnline(environment, false);

  await navigateTo('Export');

  expect(screen.getByRole('button', { name: 'Export and share' })).toBeDisabled();
});
