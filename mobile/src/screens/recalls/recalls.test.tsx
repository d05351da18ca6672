import { screen, waitFor } from '@testing-library/react-native';

import {
  buildDefect,
  buildItem,
  buildItemCreatePayload,
  buildRecall,
  buildWorker,
  createTestId,
  TEST_UNIT_ID,
} from '../../../test/builders';
import { buildInspectionCreate } from '../../../test/fakeApi/testPhone';
import { syncRemoteChanges } from '../../../test/inspectionSteps';
import { pickDate } from '../../../test/pickDate';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { fillField, pressButton, selectOption } from '../../../test/userActions';

const worker = buildWorker();
const insideItem = buildItem({ serial: 'H-120', holderWorkerId: worker.id });
const outsideItem = buildItem({ serial: 'H-201' });
const incomparableItem = buildItem({ serial: '23B0042' });
const records = { workers: [worker], items: [insideItem, outsideItem, incomparableItem] };
const recall = buildRecall({ serialFrom: 'H-100', serialTo: 'H-200', note: 'Buckle may open' });

async function fillRecall(serialFrom, serialTo) {
  const environment = await renderApp({ records });
  await navigateTo('RecallForm');
  await pressButton('Choose from your models');
  await selectOption(/^Altura Summit Pro/);
  await fillField('First serial', serialFrom);
  await fillField('Last serial', serialTo);
  return environment;
}

async function openRecall(items, options) {
  const environment = await renderApp({ records: { items, recalls: [recall] }, ...options });
  await navigateTo('RecallDetail', { recallId: recall.id });
  return environment;
}

const listQuarantinedSerials = (server) =>
  server
    .getRecords()
    .items.toArray()
    .filter((item) => item.openDefects.length > 0)
    .map((item) => item.serial);

test('the review names the holder of each affected item', async () => {
  await fillRecall('H-100', 'H-200');

  await pressButton('Find affected items');

  expect(await screen.findByText('H-120 · with Marta Conti')).toBeVisible();
});

test('saving a recall quarantines only the items inside its range', async () => {
  const { server } = await fillRecall('H-100', 'H-200');

  await pressButton('Find affected items');
  await pressButton('Quarantine 1 item');

  await waitFor(() => expect(listQuarantinedSerials(server)).toEqual(['H-120']));
  expect(await screen.findByText('In quarantine · 1')).toBeVisible();
});

test.each([
  ['H-200', 'H-100', 'The end of the range comes before its start'],
  ['H-100', '', 'Give both ends of the range, or neither'],
  ['H-100', '200', /Write both serials in the same format/],
])('the serial range "%s" to "%s" is refused with a reason', async (from, to, expectedMessage) => {
  await fillRecall(from, to);

  await pressButton('Find affected items');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('a reversed date range is refused with a reason', async () => {
  await fillRecall('', '');
  await pickDate('Made from', '2026-06-01');
  await pickDate('Made until', '2026-01-01');

  await pressButton('Find affected items');

  expect(await screen.findByText('The end of the range comes before its start')).toBeVisible();
});

test('a misspelt model is not reported as unaffected', async () => {
  await fillRecall('', '');
  await fillField('Model', 'Sumit Pro');

  await pressButton('Find affected items');

  expect(await screen.findByText(/no item with exactly this manufacturer and model/)).toBeVisible();
});

test('an item that is added later with an incomparable serial is listed for a manual check', async () => {
  const environment = await openRecall([]);

  await syncRemoteChanges(environment, [
    {
      type: 'item.create',
      recordId: createTestId(),
      payload: buildItemCreatePayload({ serial: '23B0099' }),
    },
  ]);

  expect(await screen.findByText('Check by hand · 1')).toBeVisible();
});

test('an item that needs a manual check is not shown as in service', async () => {
  await openRecall([incomparableItem]);

  expect(await screen.findByRole('button', { name: /23B0042.*Check the label$/ })).toBeVisible();
});

test('an overdue item that needs a manual check keeps its status', async () => {
  await openRecall([{ ...incomparableItem, nextDueOn: '2027-01-01' }]);

  expect(await screen.findByRole('button', { name: /23B0042.*Overdue/ })).toBeVisible();
});

test('a manual check quarantines the item with the note of the recall', async () => {
  const { server } = await openRecall([incomparableItem]);

  await pressButton(/23B0042/);
  await pressButton('It is affected: quarantine it');

  await waitFor(() =>
    expect(server.getRecords().items.get(incomparableItem.id).openDefects).toMatchObject([
      { kind: 'recall', note: 'Buckle may open' },
    ]),
  );
  expect(screen.queryByText('Check by hand · 1')).toBeNull();
});

test('the detail of an item with an incomparable serial warns of the recall', async () => {
  await renderApp({ records: { items: [incomparableItem], recalls: [recall] } });

  await navigateTo('ItemDetail', { itemId: incomparableItem.id });

  expect(await screen.findByText('This item may be recalled')).toBeVisible();
});

test('a manual check that finds the item not affected ends its warning and enters its history', async () => {
  await openRecall([incomparableItem]);

  await pressButton(/23B0042/);
  await pressButton('It is not affected');
  await screen.findByText('Is 23B0042 outside the recall?');
  await pressButton('It is not affected');
  await screen.findByText('Check recorded');
  await navigateTo('ItemDetail', { itemId: incomparableItem.id });

  expect(await screen.findByText(/^Not affected by the recall of/)).toBeVisible();
  expect(screen.queryByText('This item may be recalled')).toBeNull();
});

test('deleting a recall leaves its items in quarantine', async () => {
  const openDefects = [buildDefect({ id: recall.id, kind: 'recall' })];
  const { server } = await openRecall([buildItem({ serial: 'H-150', openDefects })]);

  await pressButton('Delete recall');
  await pressButton('Delete');

  await waitFor(() => expect(server.getRecords().recalls.size).toBe(0));
  expect(listQuarantinedSerials(server)).toEqual(['H-150']);
});

test('an inspector cannot delete a recall', async () => {
  await openRecall([], { role: 'inspector' });

  expect(await screen.findByText('Buckle may open')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Delete recall' })).toBeNull();
});

test('a manager reads recalls but cannot add one', async () => {
  await renderApp({ records: { recalls: [recall] }, role: 'manager', unitId: TEST_UNIT_ID });

  await navigateTo('Recalls');

  expect(await screen.findByText('Serials H-100 to H-200')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'New recall' })).toBeNull();
});

test('an item that a manual check found affected is not checked again after it is cleared', async () => {
  const environment = await openRecall([incomparableItem]);
  const getDefects = () =>
    environment.server.getRecords().items.get(incomparableItem.id).openDefects;
  await pressButton(/23B0042/);
  await pressButton('It is affected: quarantine it');
  await waitFor(() => expect(getDefects()).toHaveLength(1));

  await syncRemoteChanges(environment, [
    buildInspectionCreate(incomparableItem.id, {
      clearedDefectIds: [getDefects()[0].id],
      note: 'Buckle replaced',
    }),
  ]);

  expect(await screen.findByText('Cleared by an inspection · 1')).toBeVisible();
  expect(screen.queryByText('Check by hand · 1')).toBeNull();
});
