import { screen } from '@testing-library/react-native';

import { ApiError } from '@/api/ApiError';

import { createPickedDocument } from '../../../test/fakeDevices/sampleFiles';
import { navigateTo, renderApp, setOnline } from '../../../test/renderApp';
import { pressButton, selectOption } from '../../../test/userActions';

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

describe('after the answer to a change of columns is lost', () => {
  const NO_NAMES = { count: 0, names: [] };
  const preview = {
    id: 'import-1',
    sheetNames: ['Register'],
    sheetName: 'Register',
    fields: ['result'],
    columns: [{ header: 'Outcome', sample: 'Fail', field: 'result' }],
    rowCount: 1,
    isReady: true,
    questions: { encoding: null, dateOrder: null, missingFields: [], ambiguousFields: [] },
    counts: { newCount: 1, outOfServiceCount: 1, existingCount: 0, failedCount: 0 },
    newUnits: NO_NAMES,
    newWorkers: NO_NAMES,
    newKits: NO_NAMES,
    newFallSystems: NO_NAMES,
    newRows: [{ line: 2, label: 'H-1', isOutOfService: true }],
    existingRows: [],
    errors: [],
  };

  /** The server leaves the result column out, while the screen still shows it as matched. */
  async function loseColumnChange() {
    const { devices, server } = await renderApp();
    devices.documentPicker.pickDocument.mockResolvedValue(createPickedDocument('register.csv'));
    server.intercept('createImport', async () => preview);
    server.intercept('previewImport', () => Promise.reject(ApiError.fromNetworkFailure()));
    await navigateTo('Import');
    await pressButton('Choose a file');
    await pressButton(/^Outcome/);
    await selectOption('Not imported');
    await screen.findByText(/^Can't reach the server/);
    return server;
  }

  test('opening the preview gives the server the options that the screen shows', async () => {
    const server = await loseColumnChange();
    server.intercept('previewImport', async () => preview);

    await pressButton('See the preview');

    await screen.findByRole('button', { name: 'Import 1 row' });
    const { parameters } = server.requests.findLast(
      ({ operation }) => operation === 'previewImport',
    );
    expect(parameters).toEqual([preview.id, { language: 'en' }]);
  });

  test('the import cannot be confirmed while the server is unreachable', async () => {
    await loseColumnChange();

    await pressButton('See the preview');

    expect(screen.queryByRole('button', { name: 'Import 1 row' })).toBeNull();
  });
});
