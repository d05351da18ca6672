import { screen, waitFor } from '@testing-library/react-native';

import {
  buildDefect,
  buildFallSystem,
  buildItem,
  buildKit,
  buildWorker,
} from '../../../test/builders';
import { navigateTo, renderApp, setOnline } from '../../../test/renderApp';
import { fillField, pressButton, pressControl, selectOption } from '../../../test/userActions';

async function openForm(route, target, records = { items: [target] }, targetType = 'item') {
  const environment = await renderApp({ records });
  await navigateTo(route, { targetType, targetId: target.id });
  return environment;
}

const getItem = (server, { id }) => server.getRecords().items.get(id);
const listDefectKinds = (record) => record.openDefects.map((defect) => defect.kind);
const waitForEvent = (server, kind) =>
  waitFor(() => expect(server.listEvents()).toContainEqual(expect.objectContaining({ kind })));

describe('quarantine', () => {
  test('opens a defect with the reason and the note', async () => {
    const item = buildItem();
    const { server } = await openForm('Quarantine', item);

    await selectOption(/^Damaged/);
    await fillField('Note', ' Cut at the eye ');
    await pressButton('Quarantine now');

    await waitForEvent(server, 'quarantined');
    expect(getItem(server, item).openDefects).toMatchObject([
      { kind: 'damage', note: 'Cut at the eye' },
    ]);
  });

  test('uploads the photo', async () => {
    const { server } = await openForm('Quarantine', buildItem());

    await selectOption(/^Damaged/);
    await pressButton(/^Add (a )?photo/);
    await pressButton(/gallery/i);
    await screen.findByRole('button', { name: /^View/ });
    await pressButton('Quarantine now');

    await waitFor(() => expect(server.getFile(server.listEvents()[0]?.photoRef)).toBeDefined());
  });

  test('is not saved without a reason', async () => {
    const { server } = await openForm('Quarantine', buildItem());

    await pressButton('Quarantine now');

    expect(await screen.findByText('Choose one of the options first')).toBeVisible();
    expect(server.listEvents()).toEqual([]);
  });

  test('of a kit reaches a member that a colleague removed meanwhile', async () => {
    const kit = buildKit();
    const member = buildItem({ kitId: kit.id });
    const environment = await openForm('Quarantine', kit, { kits: [kit], items: [member] }, 'kit');
    const { server } = environment;
    await setOnline(environment, false);
    await selectOption(/^Damaged/);
    await pressButton('Quarantine now');

    server.applyMutations([
      { type: 'kit.removeMember', recordId: kit.id, payload: { itemId: member.id } },
    ]);
    await setOnline(environment, true);

    await waitFor(() => expect(listDefectKinds(getItem(server, member))).toEqual(['damage']));
  });

  test('is not offered for an empty kit', async () => {
    const kit = buildKit();

    await openForm('Quarantine', kit, { kits: [kit] }, 'kit');

    expect(screen.getByText('This kit has no items')).toBeVisible();
  });

  test('keeps the note when the phone cannot store it', async () => {
    const { devices } = await openForm('Quarantine', buildItem());
    await selectOption(/^Damaged/);
    await fillField('Note', 'Cut at the eye');
    devices.keyValueStore.failWrites();

    await pressButton('Quarantine now');

    expect(await screen.findByText(/this phone couldn't store it/)).toBeVisible();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Cut at the eye');
  });
});

describe('after a fall arrest', () => {
  const worker = buildWorker();
  const harness = buildItem({ holderWorkerId: worker.id });
  const lanyard = buildItem({ holderWorkerId: worker.id, model: 'Twin lanyard' });
  const jacket = buildItem({ holderWorkerId: worker.id, type: 'workwear' });
  const anchor = buildFallSystem();
  const records = { workers: [worker], items: [harness, lanyard, jacket], fallSystems: [anchor] };

  test("the worker's other equipment is quarantined too, except garments", async () => {
    const { server } = await openForm('Quarantine', harness, records);

    await selectOption(/^Arrested a fall/);
    await pressButton('Quarantine now');

    await waitFor(() => expect(listDefectKinds(getItem(server, lanyard))).toEqual(['fallArrest']));
    expect(getItem(server, jacket).openDefects).toEqual([]);
  });

  test('the chosen anchor is quarantined too', async () => {
    const { server } = await openForm('Quarantine', harness, records);

    await selectOption(/^Arrested a fall/);
    await pressButton(/^Anchor or lifeline/);
    await selectOption(/^Roof lifeline/);
    await pressButton('Quarantine now');

    await waitFor(() =>
      expect(listDefectKinds(server.getRecords().fallSystems.get(anchor.id))).toEqual([
        'fallArrest',
      ]),
    );
  });

  test('an unticked item stays in service', async () => {
    const { server } = await openForm('Quarantine', harness, records);

    await selectOption(/^Arrested a fall/);
    await pressControl(/^Twin lanyard/, 'checkbox');
    await pressButton('Quarantine now');

    await waitForEvent(server, 'quarantined');
    expect(getItem(server, lanyard).openDefects).toEqual([]);
  });

  test('changing to another reason leaves the other equipment alone', async () => {
    const { server } = await openForm('Quarantine', harness, records);

    await selectOption(/^Arrested a fall/);
    await selectOption(/^Damaged/);
    await pressButton('Quarantine now');

    await waitForEvent(server, 'quarantined');
    expect(getItem(server, lanyard).openDefects).toEqual([]);
  });

  test("quarantining the anchor offers the chosen worker's equipment", async () => {
    await openForm('Quarantine', anchor, records, 'fallSystem');

    await selectOption(/^Arrested a fall/);
    await pressButton(/^Who fell/);
    await pressButton(/Marta Conti/);

    expect(await screen.findByText('Also quarantines 2 other pieces of equipment')).toBeVisible();
  });

  test('retiring one item quarantines the others', async () => {
    const { server } = await openForm('Retire', harness, records);

    await selectOption(/^Arrested a fall/);
    await pressButton('Retire for good');
    await pressButton('Yes, retire it');

    await waitFor(() => expect(listDefectKinds(getItem(server, lanyard))).toEqual(['fallArrest']));
  });
});

describe('retirement', () => {
  test('is stored once it is confirmed', async () => {
    const item = buildItem();
    const { server } = await openForm('Retire', item);

    await selectOption(/^End of life/);
    await pressButton('Retire for good');
    await pressButton('Yes, retire it');

    await waitFor(() => expect(getItem(server, item).retiredOn).toBe('2027-01-10'));
  });

  test('is not stored when the confirmation is cancelled', async () => {
    const { server } = await openForm('Retire', buildItem());

    await selectOption(/^End of life/);
    await pressButton('Retire for good');
    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Retire for good' })).toBeEnabled();
    expect(server.listEvents()).toEqual([]);
  });

  test('for another reason needs a note', async () => {
    await openForm('Retire', buildItem());

    await selectOption(/^Another reason/);
    await pressButton('Retire for good');

    expect(await screen.findByText('Write the reason')).toBeVisible();
  });

  test('of a component warns that its system goes out of service', async () => {
    const system = buildFallSystem();
    const item = buildItem({ systemId: system.id });

    await openForm('Retire', item, { items: [item], fallSystems: [system] });

    expect(screen.getByText(/Roof lifeline goes out of service with it/)).toBeVisible();
  });

  test('is not offered twice', async () => {
    await openForm('Retire', buildItem({ retiredOn: '2027-01-02' }));

    expect(screen.getByText('Already retired')).toBeVisible();
  });
});

describe('service', () => {
  test('is recorded without closing a defect', async () => {
    const item = buildItem({ openDefects: [buildDefect()] });
    const { server } = await openForm('Service', item);

    await selectOption(/^Repair/);
    await pressButton('Add to history');

    await waitForEvent(server, 'serviced');
    expect(getItem(server, item).openDefects).toHaveLength(1);
  });

  test('offers no wash for a harness', async () => {
    await openForm('Service', buildItem());

    expect(screen.getByRole('radio', { name: /^Manufacturer service/ })).toBeVisible();
    expect(screen.queryByRole('radio', { name: /^Wash/ })).toBeNull();
  });
});
