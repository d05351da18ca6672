import { act, screen, waitFor } from '@testing-library/react-native';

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
import { createTestEnvironment, navigateTo, setOnline, startApp } from '../../../test/renderApp';
import { openScan, tapTag, waitForScan } from '../../../test/scanSteps';
import { findHeading, pressControl } from '../../../test/userActions';

const TAG_UID = '043A98CABB2B80';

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

  it('marks the equipment that already has a tag in the picker', async () => {
    const items = [
      buildItem({ serial: 'H-77', tagUid: '04FFFFFFFFFFFF' }),
      buildItem({ serial: 'H-78', tagUid: null }),
    ];
    await tapTag(await openScan({ records: { items } }), TAG_UID);

    await pressControl('Bind to an existing item');

    expect(await screen.findByRole('button', { name: /H-77/ })).toHaveTextContent(/has a tag/);
    expect(screen.getByRole('button', { name: /H-78/ })).not.toHaveTextContent(/has a tag/);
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

  it('may belong to another unit while offline', async () => {
    const environment = await openScanAsManager();
    await setOnline(environment, false);

    await tapTag(environment, TAG_UID);

    expect(screen.getByText(/may belong to another unit/)).toBeOnTheScreen();
  });

  it('is checked on reconnection when it was scanned offline', async () => {
    const environment = await openScanAsManager();
    await setOnline(environment, false);
    await tapTag(environment, TAG_UID);

    await setOnline(environment, true);

    expect(await findHeading('This tag belongs to another unit')).toBeOnTheScreen();
  });
});
