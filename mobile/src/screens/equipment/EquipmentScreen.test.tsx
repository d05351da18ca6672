import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildDefect,
  buildFallSystem,
  buildItem,
  buildKit,
  buildUnit,
  buildWorker,
  TEST_UNIT_ID,
} from '../../../test/builders';
import { navigateTo, renderApp, setOnline } from '../../../test/renderApp';

const soundItem = buildItem({ serial: 'OK-1' });
const overdueItem = buildItem({ serial: 'LATE-1', nextDueOn: '2027-01-04' });
const garment = buildItem({ serial: 'HV-1', type: 'workwear', openDefects: [buildDefect()] });
const items = [soundItem, overdueItem, garment];

async function openEquipment(records, params) {
  const environment = await renderApp({ records });
  await navigateTo('Tabs', { screen: 'Equipment', params });
  return environment;
}

async function press(role, name) {
  const element = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(element));
}

const queryRow = (item) => screen.queryByRole('button', { name: new RegExp(item.serial) });

test('the list invites adding an item when the company has none', async () => {
  await openEquipment({});

  await press('button', 'Add an item');

  expect(await screen.findByRole('heading', { name: 'New item' })).toBeVisible();
});

test('a row says by how long its item is overdue', async () => {
  await openEquipment({ items });

  expect(await screen.findByRole('button', { name: /LATE-1.*Overdue, by 6 days/ })).toBeVisible();
});

test('a status chip shows its count and narrows the list to it', async () => {
  await openEquipment({ items });

  await press('radio', 'Overdue 1');

  expect(queryRow(overdueItem)).toBeVisible();
  expect(queryRow(soundItem)).toBeNull();
});

test('the filter sheet narrows the list by type', async () => {
  await openEquipment({ items });

  await press('button', 'Filters');
  await press('radio', 'Workwear');
  await press('button', 'Show 1 item');

  expect(queryRow(garment)).toBeVisible();
  expect(queryRow(soundItem)).toBeNull();
});

test('a search without a match can be cleared', async () => {
  await openEquipment({ items });

  fireEvent.changeText(screen.getByLabelText('Serial, model or worker'), 'zzz');
  await press('button', 'Clear search and filters');

  await waitFor(() => expect(queryRow(soundItem)).toBeVisible());
});

test('route parameters replace an earlier search, each time that they are passed', async () => {
  const params = { status: 'overdue' };
  await openEquipment({ items }, params);
  fireEvent.changeText(screen.getByLabelText('Serial, model or worker'), 'zzz');
  await press('tab', 'Home');

  await navigateTo('Tabs', { screen: 'Equipment', params });

  await waitFor(() => expect(queryRow(overdueItem)).toBeVisible());
});

test('the filters that the user chose survive a visit to another tab', async () => {
  await openEquipment({ items }, { status: 'overdue' });
  await press('radio', 'In service 1');

  await press('tab', 'Home');
  await press('tab', 'Equipment');

  expect(screen.getByRole('radio', { name: 'In service 1' })).toBeChecked();
});

test('moving a selection moves the free items and leaves a held one, after saying so', async () => {
  const store = buildUnit({ name: 'Store' });
  const worker = buildWorker();
  const heldItem = buildItem({ holderWorkerId: worker.id });
  const { server } = await openEquipment({
    units: [store],
    workers: [worker],
    items: [soundItem, heldItem],
  });

  await press('button', 'Select items');
  await press('button', 'Select all');
  await press('button', 'Actions');
  await press('button', 'Move to a unit');
  await press('radio', /^Store/);
  await press('button', 'Move the other item');

  await waitFor(() => expect(server.getRecords().items.get(soundItem.id).unitId).toBe(store.id));
  expect(server.getRecords().items.get(heldItem.id).unitId).toBe(TEST_UNIT_ID);
});

test('the Kits segment lists kits in place of items', async () => {
  await openEquipment({ items, kits: [buildKit({ name: 'Roof kit' })] });

  await press('tab', 'Kits');

  expect(await screen.findByRole('button', { name: /^Roof kit/ })).toBeVisible();
  expect(queryRow(soundItem)).toBeNull();
});

test("a row follows its item's fall system when that fails on another phone", async () => {
  const system = buildFallSystem();
  const component = buildItem({ serial: 'AP-1', systemId: system.id });
  const environment = await openEquipment({ fallSystems: [system], items: [component] });
  await screen.findByRole('button', { name: /AP-1.*In service/ });
  await setOnline(environment, false);

  environment.server.applyMutations([
    { type: 'fallSystem.quarantine', recordId: system.id, payload: { reason: 'damage' } },
  ]);
  await setOnline(environment, true);

  expect(await screen.findByRole('button', { name: /AP-1.*Out of service/ })).toBeVisible();
});

test('a selection can be added to a kit', async () => {
  const kit = buildKit({ name: 'Roof kit' });
  const { server } = await openEquipment({ items, kits: [kit] });

  fireEvent(await screen.findByRole('button', { name: /OK-1/ }), 'longPress');
  await press('button', 'Actions');
  await press('button', 'Add to a kit');
  fireEvent.press(await screen.findByText('Roof kit'));

  await waitFor(() => expect(server.getRecords().items.get(soundItem.id).kitId).toBe(kit.id));
});

test("an inspector's selection offers no assignment", async () => {
  await renderApp({ records: { items }, role: 'inspector' });
  await navigateTo('Tabs', { screen: 'Equipment' });

  fireEvent(await screen.findByRole('button', { name: /OK-1/ }), 'longPress');
  await press('button', 'Actions');

  expect(screen.getByRole('button', { name: 'Move to a unit' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Assign to a worker' })).toBeNull();
});
