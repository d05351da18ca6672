import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';

import {
  buildFallSystem,
  buildItem,
  buildKit,
  buildUnit,
  createTestId,
  TEST_UNIT_ID,
  TEST_USER_ID,
} from '../../../test/builders';
import { seedTestCompany, signInPhone } from '../../../test/fakeApi';
import {
  createTestEnvironment,
  navigateTo,
  renderApp,
  setOnline,
  startApp,
} from '../../../test/renderApp';
import { scanCode, tapTag, waitForScan } from '../../../test/scanSteps';
import { pressControl } from '../../../test/userActions';

const TAG_UID = '043A98CABB2B80';
const SEARCH_LABEL = 'Serial, model or name';

async function openScan(options?) {
  const environment = await renderApp(options);
  await navigateTo('Scan');
  return environment;
}

async function openCamera(options?) {
  const environment = await openScan(options);
  await pressControl('Camera', 'tab');
  return environment;
}

const findHeading = (name) => screen.findByRole('heading', { name });

describe('a known tag', () => {
  it('acceptance check 4: opens the detail of its item', async () => {
    const items = [buildItem(), buildItem({ serial: 'H-77', tagUid: TAG_UID })];
    const environment = await openScan({ records: { items } });

    await tapTag(environment, TAG_UID);

    expect(await findHeading('H-77')).toBeOnTheScreen();
  });

  it.each([
    ['kits', buildKit, 'KitDetail'],
    ['fallSystems', buildFallSystem, 'FallSystemDetail'],
  ])('opens the detail of a record of %s', async (collection, buildRecord, expectedRoute) => {
    const records = { [collection]: [buildRecord({ tagUid: TAG_UID })] };
    const environment = await openScan({ records });

    await tapTag(environment, TAG_UID);

    expect(navigationRef.getCurrentRoute().name).toBe(expectedRoute);
  });

  it('warns by text and vibration when the item is retired', async () => {
    const items = [buildItem({ tagUid: TAG_UID, retiredOn: '2026-12-01' })];
    const environment = await openScan({ records: { items } });

    await tapTag(environment, TAG_UID);

    expect(await screen.findByText('Retired. Do not use.')).toBeOnTheScreen();
    expect(environment.devices.haptics.play).toHaveBeenLastCalledWith('error');
  });

  it('shows as last scanned on the next visit', async () => {
    const items = [buildItem({ serial: 'H-77', tagUid: TAG_UID })];
    const environment = await openScan({ records: { items } });
    await tapTag(environment, TAG_UID);
    await pressControl('Back');

    await navigateTo('Scan');

    expect(screen.getByText('Last scanned')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /H-77/ })).toBeOnTheScreen();
  });

  it('opens once the first pull has finished, when it was scanned before', async () => {
    const environment = createTestEnvironment();
    const { server, devices } = environment;
    const items = [buildItem({ serial: 'H-77', tagUid: TAG_UID })];
    const user = seedTestCompany(server, { records: { items } });
    let pullGate = Promise.reject(new Error('no pull before the app starts'));
    pullGate.catch(() => {});
    server.intercept('pullChanges', (respond) => pullGate.then(respond));
    await signInPhone(server, devices, user.email).catch(() => {});
    let releasePull;
    pullGate = new Promise((resolve) => (releasePull = resolve));
    await startApp(environment);
    await navigateTo('Scan');

    await tapTag(environment, TAG_UID);
    expect(await findHeading('Loading your equipment')).toBeOnTheScreen();
    await act(async () => releasePull());

    expect(await findHeading('H-77')).toBeOnTheScreen();
  });
});

describe('an unknown tag', () => {
  it('acceptance check 5: offers to bind it to an existing item or to create a new one', async () => {
    await tapTag(await openScan(), TAG_UID);

    expect(screen.getByRole('button', { name: 'Bind to an existing item' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create a new item' })).toBeOnTheScreen();
  });

  it('is bound to the chosen item, which then opens', async () => {
    const item = buildItem({ serial: 'H-77' });
    const environment = await openScan({ records: { items: [item] } });
    await tapTag(environment, TAG_UID);

    await pressControl('Bind to an existing item');
    await pressControl(/H-77/);

    expect(await findHeading('H-77')).toBeOnTheScreen();
    await waitFor(() =>
      expect(environment.server.getRecords().items.get(item.id).tagUid).toBe(TAG_UID),
    );
  });

  it('asks before it replaces the tag of the chosen item', async () => {
    const items = [buildItem({ serial: 'H-77', tagUid: '04FFFFFFFFFFFF' })];
    await tapTag(await openScan({ records: { items } }), TAG_UID);

    await pressControl('Bind to an existing item');
    await pressControl(/H-77/);

    expect(await findHeading('Replace its tag?')).toBeOnTheScreen();
  });

  it('is filled into the form of a new item', async () => {
    await tapTag(await openScan(), TAG_UID);

    await pressControl('Create a new item');

    expect(await screen.findByRole('button', { name: `NFC tag, ${TAG_UID}` })).toBeOnTheScreen();
  });

  it('opens its item when another phone has just bound it', async () => {
    const item = buildItem({ serial: 'H-77' });
    const environment = await openScan({ records: { items: [item] } });
    await waitForScan(environment);
    const payload = { targetType: 'item', tagUid: TAG_UID };
    environment.server.applyMutations([{ type: 'tag.bind', recordId: item.id, payload }]);

    await tapTag(environment, TAG_UID);

    expect(await findHeading('H-77')).toBeOnTheScreen();
  });

  it('offers the switch, and no new item, when another of my companies has it', async () => {
    const companyId = createTestId();
    const unit = buildUnit({ companyId });
    const item = buildItem({ companyId, unitId: unit.id, serial: 'Z-1', tagUid: TAG_UID });
    const environment = await openScan({
      prepare: ({ server }) => {
        server.seedCompany({ units: [unit], items: [item] }, { id: companyId, name: 'Zenith' });
        server.seedMember({ id: TEST_USER_ID, companyId, role: 'inspector' });
      },
    });

    await tapTag(environment, TAG_UID);
    expect(screen.queryByRole('button', { name: 'Create a new item' })).toBeNull();
    await pressControl('Switch company and open');

    expect(await findHeading('Z-1')).toBeOnTheScreen();
  });
});

describe("a tag outside a manager's branch", () => {
  function openScanAsManager() {
    const branch = buildUnit({ parentId: TEST_UNIT_ID, name: 'Dept A' });
    const units = [buildUnit({ id: TEST_UNIT_ID }), branch];
    const records = { units, items: [buildItem({ tagUid: TAG_UID })] };
    return openScan({ records, role: 'manager', unitId: branch.id });
  }

  it('belongs to another unit and cannot be bound, once the server has answered', async () => {
    await tapTag(await openScanAsManager(), TAG_UID);

    expect(await findHeading('This tag belongs to another unit')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Create a new item' })).toBeNull();
  });

  it('may belong to another unit while offline, and is checked on reconnection', async () => {
    const environment = await openScanAsManager();
    await setOnline(environment, false);

    await tapTag(environment, TAG_UID);
    expect(screen.getByText(/may belong to another unit/)).toBeOnTheScreen();
    await setOnline(environment, true);

    expect(await findHeading('This tag belongs to another unit')).toBeOnTheScreen();
  });
});

describe('the NFC reader', () => {
  const withAvailability = (availability) => ({
    prepare: ({ devices }) => devices.nfcReader.setAvailability(availability),
  });

  it('links to the settings when NFC is off', async () => {
    const { devices } = await openScan(withAvailability('disabled'));

    expect(await findHeading('Turn on NFC')).toBeOnTheScreen();
    await pressControl('Open settings');

    expect(devices.nfcReader.getOpenSettingsCallCount()).toBe(1);
  });

  it('starts when NFC is turned on', async () => {
    const { devices } = await openScan(withAvailability('disabled'));

    await act(async () => devices.nfcReader.setAvailability('available'));

    expect(devices.nfcReader.isScanning.get()).toBe(true);
  });

  it('gives way to the serial search on a phone without NFC', async () => {
    await openScan({
      records: { items: [buildItem({ serial: 'H-77' })] },
      ...withAvailability('unsupported'),
    });

    fireEvent.changeText(await screen.findByLabelText(SEARCH_LABEL), 'h-77');
    await pressControl(/H-77/);

    expect(await findHeading('H-77')).toBeOnTheScreen();
  });

  it.each([
    ['cancelled', 'Scan stopped'],
    ['timeout', 'The scan timed out'],
    ['busy', 'The reader is busy'],
  ])('explains a scan that ends as %s, and scans again on request', async (outcome, title) => {
    const environment = await openScan();
    const { nfcReader } = environment.devices;
    await waitForScan(environment);

    await act(async () => nfcReader.endScan(outcome));
    expect(await findHeading(title)).toBeOnTheScreen();
    await pressControl('Scan again');

    expect(nfcReader.isScanning.get()).toBe(true);
  });

  it.each([
    ['randomUid', "This isn't an equipment tag"],
    ['readFailed', "Couldn't read the tag"],
  ])('explains a %s read and keeps listening', async (outcome, title) => {
    const environment = await openScan();
    await waitForScan(environment);

    await act(async () => environment.devices.nfcReader.failRead(outcome));

    expect(await findHeading(title)).toBeOnTheScreen();
    expect(environment.devices.nfcReader.isScanning.get()).toBe(true);
  });

  it('leaves the system sheet of iOS closed after a failed read', async () => {
    const environment = await openScan({
      prepare: ({ devices }) => (devices.nfcReader.hasSystemPrompt = true),
    });
    await waitForScan(environment);

    await act(async () => environment.devices.nfcReader.failRead('readFailed'));

    expect(screen.getByRole('button', { name: 'Scan again' })).toBeOnTheScreen();
    expect(environment.devices.nfcReader.isScanning.get()).toBe(false);
  });

  it('stops when the screen closes', async () => {
    const environment = await openScan();
    await waitForScan(environment);

    await pressControl('Close');

    expect(environment.devices.nfcReader.isScanning.get()).toBe(false);
  });
});

describe('the camera', () => {
  const GS1_TEXT = '01040123456789011126031510L7\u001d21000123';

  it('opens the item that has the serial', async () => {
    const environment = await openCamera({ records: { items: [buildItem({ serial: '000123' })] } });

    await scanCode(environment, GS1_TEXT);

    expect(await findHeading('000123')).toBeOnTheScreen();
  });

  describe('when another of my companies has the serial', () => {
    async function scanCodeOfOtherCompany() {
      const companyId = createTestId();
      const unit = buildUnit({ companyId });
      const item = buildItem({ companyId, unitId: unit.id, serial: '000123' });
      const environment = await openCamera({
        prepare: ({ server }) => {
          server.seedCompany({ units: [unit], items: [item] }, { id: companyId, name: 'Zenith' });
          server.seedMember({ id: TEST_USER_ID, companyId, role: 'inspector' });
        },
      });
      await scanCode(environment, GS1_TEXT);
    }

    it('opens the item in that company', async () => {
      await scanCodeOfOtherCompany();

      await pressControl('Switch company and open');

      expect(await findHeading('000123')).toBeOnTheScreen();
    });

    it('offers a new item once the user says that it is a different one', async () => {
      await scanCodeOfOtherCompany();

      await pressControl('This is a different item');

      expect(await screen.findByRole('button', { name: 'Create a new item' })).toBeOnTheScreen();
    });
  });

  it('lets the user choose between items that share the serial', async () => {
    const items = ['Ledge', 'Summit'].map((model) => buildItem({ model, serial: '000123' }));
    await scanCode(await openCamera({ records: { items } }), GS1_TEXT);

    await pressControl(/^Summit/);

    expect(navigationRef.getCurrentRoute().params).toEqual({ itemId: items[1].id });
  });

  it('fills in a new item from an unknown code, and keeps the code in its notes', async () => {
    await scanCode(await openCamera(), GS1_TEXT);

    await pressControl('Create a new item');

    expect(screen.getByLabelText('Serial number')).toHaveDisplayValue('000123');
    expect(screen.getByLabelText('Batch number')).toHaveDisplayValue('L7');
    expect(screen.getByRole('button', { name: /^Manufacture date, 15 Mar/ })).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(/10L7 21000123$/);
  });

  it('explains a code without a serial', async () => {
    await scanCode(await openCamera(), 'https://example.com/harnesses');

    expect(await findHeading('No serial number in this code')).toBeOnTheScreen();
  });

  it('links to the settings when it is denied, and starts on return', async () => {
    const { devices } = await openCamera({
      prepare: (environment) => environment.devices.camera.setPermission('blocked'),
    });

    await pressControl('Open settings');
    await act(async () => devices.appLifecycle.setForeground(false));
    devices.camera.setPermission('granted');
    await act(async () => devices.appLifecycle.setForeground(true));

    expect(devices.appSettings.open).toHaveBeenCalled();
    expect(screen.getByTestId('barcode-preview')).toBeOnTheScreen();
  });
});
