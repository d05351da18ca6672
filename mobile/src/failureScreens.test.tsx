import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildItem } from '../test/builders';
import { createApiError, TEST_USER_EMAIL } from '../test/fakeApi';
import { passRemaining, signAndSave, waitForInspections } from '../test/inspectionSteps';
import {
  createTestEnvironment,
  navigateTo,
  renderApp,
  restartApp,
  setOnline,
  startApp,
} from '../test/renderApp';
import { fillField, pressButton, selectOption } from '../test/userActions';

const item = buildItem();
const PHONE_FULL_MESSAGE = /^Not saved: this phone couldn't store it\. Free up some space/;
const SERVER_FULL_MESSAGE = /^The server is out of storage/;

const renderWithItem = () => renderApp({ records: { items: [item] } });

async function passInspection() {
  await navigateTo('Inspection', { targetType: 'item', targetId: item.id });
  await passRemaining();
}

async function pressQuarantine() {
  await navigateTo('Quarantine', { targetType: 'item', targetId: item.id });
  await selectOption(/^Damaged/);
  await pressButton('Quarantine now');
}

describe('a full disk on the phone', () => {
  async function signOnFullDisk(storeName) {
    const environment = await renderWithItem();
    await passInspection();
    await pressButton('Review and sign');
    fireEvent.press(await screen.findByTestId('signature-pad'));
    environment.devices[storeName].failWrites();
    await pressButton('Save inspection');
    return environment;
  }

  it.each([
    ['the signature', 'fileStore'],
    ['the inspection', 'keyValueStore'],
  ])('says "Not saved" and sends nothing when %s cannot be stored', async (_, storeName) => {
    const { server } = await signOnFullDisk(storeName);

    expect(await screen.findByText(PHONE_FULL_MESSAGE)).toBeVisible();
    expect(screen.queryByText('Inspection saved')).toBeNull();
    expect(server.listInspections()).toEqual([]);
  });

  it('keeps the answers of an unsaved inspection across a restart', async () => {
    const environment = await signOnFullDisk('keyValueStore');
    await screen.findByText(PHONE_FULL_MESSAGE);

    await restartApp(environment);
    await navigateTo('Inspection', { targetType: 'item', targetId: item.id });

    expect(await screen.findByText(/^10 of 10 answered/)).toBeVisible();
  });

  it('says "Not saved" on the checklist when an answer cannot be stored', async () => {
    const { devices } = await renderWithItem();
    devices.keyValueStore.failWrites();

    await passInspection();

    expect(await screen.findByText(PHONE_FULL_MESSAGE)).toBeVisible();
  });

  it('does not say "Quarantined"', async () => {
    const { devices } = await renderWithItem();
    devices.keyValueStore.failWrites();

    await pressQuarantine();

    expect(await screen.findByText(PHONE_FULL_MESSAGE)).toBeVisible();
    expect(screen.queryByText('Quarantined')).toBeNull();
  });
});

describe('a full disk on the server', () => {
  async function saveInspectionWhileFull(operation) {
    const environment = await renderWithItem();
    environment.server.intercept(operation, () =>
      Promise.reject(createApiError(507, 'storageFull')),
    );
    await passInspection();
    await signAndSave();
    await navigateTo('Sync');
    return environment;
  }

  it.each(['pushMutations', 'uploadFile'])(
    'gives the reason, and does not say "synced", when %s fails',
    async (operation) => {
      await saveInspectionWhileFull(operation);

      expect(await screen.findByText(SERVER_FULL_MESSAGE)).toBeVisible();
      expect(screen.getByText("Can't sync right now")).toBeVisible();
    },
  );

  it('sends the waiting inspection once the server has room', async () => {
    const environment = await saveInspectionWhileFull('pushMutations');
    await screen.findByText(SERVER_FULL_MESSAGE);
    environment.server.intercept('pushMutations');

    await pressButton('Sync now');

    await waitForInspections(environment, 1);
  });

  it('keeps the profile form open and does not say "Saved"', async () => {
    const { server } = await renderWithItem();
    server.intercept('updateMe', () => Promise.reject(createApiError(507, 'storageFull')));
    await navigateTo('EditProfile');
    await fillField('Full name', 'Sam R. Rivera');

    await pressButton('Save');

    expect(await screen.findByText(SERVER_FULL_MESSAGE)).toBeVisible();
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Sam R. Rivera');
    expect(screen.queryByText('Saved')).toBeNull();
  });
});

describe('an SMTP outage', () => {
  it('keeps the address and asks for no code', async () => {
    const environment = createTestEnvironment();
    environment.server.intercept('requestCode', () =>
      Promise.reject(createApiError(503, 'mailUnavailable')),
    );
    await startApp(environment);
    await pressButton('Sign in with email');
    await fillField('Email', TEST_USER_EMAIL);

    await pressButton('Send code');

    expect(await screen.findByText(/^We couldn't send the email/)).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_USER_EMAIL);
    expect(screen.queryByLabelText('Six-digit code')).toBeNull();
  });
});

describe('a render error', () => {
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
  afterEach(() => jest.mocked(console.error).mockRestore());

  /** The screen throws without its parameters. */
  async function crashScreen() {
    await navigateTo('ItemDetail');
    await screen.findByText('Something went wrong');
  }

  it('is reported, and "Try again" returns to Home', async () => {
    const { devices } = await renderWithItem();
    await crashScreen();

    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
    expect(devices.crashReporter.recordedErrors).toMatchObject([{ name: 'TypeError' }]);
  });

  it('does not stop waiting work from syncing', async () => {
    const environment = await renderWithItem();
    await setOnline(environment, false);
    await pressQuarantine();
    await screen.findByText('Quarantined');
    await crashScreen();

    await setOnline(environment, true);

    await waitFor(() =>
      expect(environment.server.getRecords().items.get(item.id).openDefects).toHaveLength(1),
    );
  });
});
