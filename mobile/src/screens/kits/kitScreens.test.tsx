import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildDefect, buildItem, buildKit, buildWorker, TEST_TODAY } from '../../../test/builders';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { fillField, findButton, pressButton } from '../../../test/userActions';

const kit = buildKit();
const getKit = (server) => server.getRecords().kits.get(kit.id);
const waitForMembers = (server, items) =>
  waitFor(() => expect(getKit(server).memberIds).toEqual(items.map(({ id }) => id).sort()));

async function openKit(records, options) {
  const environment = await renderApp({ records: { kits: [kit], ...records }, ...options });
  await navigateTo('KitDetail', { kitId: kit.id });
  return environment;
}

async function scanItems({ nfcReader }, items) {
  await pressButton('Add items');
  for (const { tagUid } of items) {
    await waitFor(() => expect(nfcReader.isScanning.get()).toBe(true));
    await act(async () => nfcReader.tapTag(tagUid));
  }
}

describe('status', () => {
  test('a kit shows its worst status and names the member that causes it', async () => {
    const items = [
      buildItem({ kitId: kit.id, nextDueOn: '2027-01-01' }),
      buildItem({ kitId: kit.id, serial: 'L-7', openDefects: [buildDefect()] }),
    ];
    await openKit({ items });

    expect(await screen.findByText('Summit Pro L-7 in this kit is out of service.')).toBeVisible();
  });

  test('a due kit names the member that is due', async () => {
    await openKit({
      items: [buildItem({ kitId: kit.id, serial: 'L-7', nextDueOn: '2027-01-20' })],
    });

    expect(await findButton('Summit Pro L-7 is due for inspection in 10 days')).toBeVisible();
  });

  test('retiring the failed member removes it and returns the kit to service', async () => {
    const failedItem = buildItem({ kitId: kit.id, openDefects: [buildDefect()] });
    const { server, devices } = await openKit({
      items: [buildItem({ kitId: kit.id }), failedItem],
    });

    server.applyMutations([{ type: 'item.retire', recordId: failedItem.id, payload: {} }]);
    await act(async () => devices.appLifecycle.setForeground(false));
    await act(async () => devices.appLifecycle.setForeground(true));

    expect(await screen.findByText('Items · 1')).toBeVisible();
    expect(screen.queryByText('Out of service')).toBeNull();
  });

  test('an empty kit cannot be inspected or assigned', async () => {
    await openKit();

    expect(await screen.findByText('No items')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^(Inspect|Assign)/ })).toBeNull();
  });
});

describe('members', () => {
  const otherKit = buildKit({ name: 'Rescue kit' });
  const looseItem = buildItem({ tagUid: '04A1A1A1A1A1A1' });
  const secondItem = buildItem({ tagUid: '04B2B2B2B2B2B2' });
  const otherMember = { ...secondItem, serial: 'R-1', kitId: otherKit.id };

  test('a continuous scan adds every scanned item', async () => {
    const items = [looseItem, secondItem];
    const { server, devices } = await openKit({ items });

    await scanItems(devices, items);
    await pressButton('Choose 2');

    await waitForMembers(server, items);
  });

  test('an item found by search is added', async () => {
    const { server } = await openKit({ items: [looseItem] });

    await pressButton('Add items');
    fireEvent.press(await screen.findByRole('tab', { name: 'Serial' }));
    await fillField('Serial, model or name', looseItem.serial);
    fireEvent.press(await screen.findByRole('checkbox', { name: new RegExp(looseItem.serial) }));
    await pressButton('Choose 1');

    await waitForMembers(server, [looseItem]);
  });

  test('an item of another kit moves after a question, and writes movedKit', async () => {
    const { server, devices } = await openKit({ kits: [kit, otherKit], items: [otherMember] });

    await scanItems(devices, [otherMember]);
    await pressButton('Choose 1');
    expect(await screen.findByText(/Summit Pro R-1 is in Rescue kit/)).toBeVisible();
    await pressButton('Move');

    await waitForMembers(server, [otherMember]);
    expect(server.listEvents()).toContainEqual(
      expect.objectContaining({ kind: 'movedKit', targetId: otherMember.id }),
    );
  });

  test('declining the move still adds the other scanned items', async () => {
    const items = [looseItem, otherMember];
    const { server, devices } = await openKit({ kits: [kit, otherKit], items });

    await scanItems(devices, items);
    await pressButton('Choose 2');
    await pressButton("Don't move");

    await waitForMembers(server, [looseItem]);
  });

  test('scanning a retired item says why it cannot be added', async () => {
    const item = { ...looseItem, retiredOn: TEST_TODAY };
    const { devices } = await openKit({ items: [item] });

    await scanItems(devices, [item]);

    expect(await screen.findByText(/is retired and must not be used/)).toBeVisible();
  });

  test('of two items with different holders the first is added and the second is named', async () => {
    const workers = [buildWorker(), buildWorker()];
    const items = [
      { ...looseItem, holderWorkerId: workers[0].id },
      { ...secondItem, serial: 'R-2', holderWorkerId: workers[1].id },
    ];
    const { server, devices } = await openKit({ workers, items });

    await scanItems(devices, items);
    await pressButton('Choose 2');

    expect(await screen.findByText(/^Summit Pro R-2: .*same worker/)).toBeVisible();
    await waitForMembers(server, [looseItem]);
  });

  test('a failed write says that nothing was added', async () => {
    const { devices } = await openKit({ items: [looseItem] });
    await scanItems(devices, [looseItem]);

    devices.keyValueStore.failWrites((key) => key.includes('outbox'));
    await pressButton('Choose 1');

    expect(await screen.findByText('Nothing was added')).toBeVisible();
  });

  test('a member is removed after a confirmation', async () => {
    const { server } = await openKit({ items: [buildItem({ kitId: kit.id, serial: 'L-7' })] });

    await pressButton('Edit');
    await pressButton('Remove Summit Pro L-7');
    await pressButton('Remove');

    await waitForMembers(server, []);
  });
});

describe('form', () => {
  const listKits = (server) => server.getRecords().kits.toArray();

  test('a new kit is saved with its code and scanned tag', async () => {
    const { server } = await renderApp();
    const tagUid = '04C3C3C3C3C3C3';
    await navigateTo('KitForm', { tagUid });

    await fillField('Name', ' Rescue kit ');
    await fillField('Code', 'RK-1');
    await pressButton('Save');

    await waitFor(() =>
      expect(listKits(server)).toMatchObject([{ name: 'Rescue kit', code: 'RK-1', tagUid }]),
    );
  });

  test('a kit without a name is not saved', async () => {
    const { server } = await renderApp();
    await navigateTo('KitForm');

    await pressButton('Save');

    expect(await screen.findByText('Fill this in')).toBeVisible();
    expect(listKits(server)).toEqual([]);
  });

  test('a kit that is created for chosen items receives them', async () => {
    const item = buildItem();
    const { server } = await renderApp({ records: { items: [item] } });
    await navigateTo('KitForm', { itemIds: [item.id] });

    await fillField('Name', 'Rescue kit');
    await pressButton('Save');

    await waitFor(() => expect(listKits(server)).toMatchObject([{ memberIds: [item.id] }]));
  });

  test('an edit renames the kit', async () => {
    const { server } = await openKit();
    await navigateTo('KitForm', { kitId: kit.id });

    await fillField('Name', 'Tower kit');
    await pressButton('Save');

    await waitFor(() => expect(getKit(server).name).toBe('Tower kit'));
  });
});

test('deleting a kit keeps its items', async () => {
  const item = buildItem({ kitId: kit.id });
  const { server } = await openKit({ items: [item] });

  await pressButton('More actions');
  await pressButton('Delete');
  await screen.findByText('Delete Rope kit 04?');
  await pressButton('Delete');

  await waitFor(() => expect(getKit(server)).toBeUndefined());
  expect(server.getRecords().items.get(item.id).kitId).toBeNull();
});

test('an inspected kit cannot be deleted, and the refusal says how to reuse it', async () => {
  await openKit({ kits: [{ ...kit, inspectionCount: 1 }] });

  await pressButton('More actions');
  await pressButton('Delete');

  expect(await screen.findByText(/rename it and use it again/)).toBeVisible();
});
