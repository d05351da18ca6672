import { screen } from '@testing-library/react-native';

import { createPickedDocument } from '../../../test/fakeDevices/sampleFiles';
import { navigateTo, renderApp, setOnline } from '../../../test/renderApp';
import { pressButton } from '../../../test/userActions';

test('an inspector is told that they cannot import workers', async () => {
  await renderApp({ role: 'inspector' });

  await navigateTo('Import', { kind: 'workers' });

  expect(await screen.findByRole('heading', { name: 'Import' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Choose a file' })).toBeNull();
});

test('choosing a file is disabled while offline', async () => {
  const environment = await renderApp();
  await setOnline(environment, false);

  await navigateTo('Import');

  expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeDisabled();
});

test('a file over 20 MB is refused without an upload', async () => {
  const { devices, server } = await renderApp();
  devices.documentPicker.pickDocument.mockResolvedValue({
    ...createPickedDocument('register.csv'),
    sizeBytes: 21 * 1024 * 1024,
  });
  await navigateTo('Import');

  await pressButton('Choose a file');

  expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
  expect(server.requests.map(({ operation }) => operation)).not.toContain('createImport');
});

test('a file that the server cannot read shows the cause and leaves no copy', async () => {
  const { devices } = await renderApp();
  devices.documentPicker.pickDocument.mockResolvedValue(createPickedDocument('register.csv'));
  await navigateTo('Import');

  await pressButton('Choose a file');

  expect(await screen.findByText(/is not CSV or XLSX/)).toBeOnTheScreen();
  expect(devices.fileStore.files.size).toBe(0);
});
