import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildDefect, buildItem, buildKit, buildWorker } from '../../../test/builders';
import { navigateTo, renderApp, setOnline } from '../../../test/renderApp';
import { tapTag } from '../../../test/scanSteps';
import { fillField, pressButton } from '../../../test/userActions';

const TAG_UID = '04A1B2C3D4E5F6';

const marta = buildWorker({ fullName: 'Marta Conti' });
const aldo = buildWorker({ fullName: 'Aldo Riva', active: false });
const workers = [marta, aldo];
const item = buildItem({ model: 'Summit', serial: 'H-1', tagUid: TAG_UID });
const heldItem = { ...item, holderWorkerId: marta.id };
const heldKit = buildKit({ name: 'Rope kit', holderWorkerId: marta.id });
const heldMembers = [
  { ...heldItem, kitId: heldKit.id },
  buildItem({ kitId: heldKit.id, holderWorkerId: marta.id }),
];

const getItem = (server, { id } = item) => server.getRecords().items.get(id);

async function openItem(records) {
  const environment = await renderApp({ records: { workers, ...records } });
  await navigateTo('ItemDetail', { itemId: item.id });
  return environment;
}

async function openWorker(records) {
  const environment = await renderApp({ records: { workers, ...records } });
  await navigateTo('WorkerDetail', { workerId: marta.id });
  return environment;
}

describe('from an item', () => {
  it('assigns it to the chosen worker', async () => {
    const { server } = await openItem({ items: [item] });

    await pressButton('Assign');
    await pressButton(/^Marta Conti/);

    await waitFor(() => expect(getItem(server).holderWorkerId).toBe(marta.id));
  });

  it('does not offer an inactive worker', async () => {
    await openItem({ items: [item] });

    await pressButton('Assign');

    await screen.findByText('Marta Conti');
    expect(screen.queryByText('Aldo Riva')).toBeNull();
  });

  it('closes the empty list of workers when their import is chosen', async () => {
    await openItem({ items: [item], workers: [] });
    await pressButton('Assign');

    await pressButton('Import a spreadsheet');

    await screen.findByRole('button', { name: 'Choose a file' });
    expect(screen.queryByRole('button', { name: 'Import a spreadsheet' })).toBeNull();
  });

  it('acceptance check 7: refuses to assign an out-of-service item, with the reason', async () => {
    const { server } = await openItem({ items: [{ ...item, openDefects: [buildDefect()] }] });

    await pressButton('Assign');

    expect(await screen.findByText("This can't be assigned")).toBeVisible();
    expect(screen.getByText(/^This equipment is out of service\./)).toBeVisible();
    await pressButton('OK');
    expect(screen.queryByText('Marta Conti')).toBeNull();
    expect(getItem(server).holderWorkerId).toBeNull();
  });

  it('names the member at fault when its kit is refused', async () => {
    const kit = buildKit();
    const overdueMember = buildItem({ serial: 'OLD-9', kitId: kit.id, nextDueOn: '2027-01-01' });
    await openItem({ kits: [kit], items: [{ ...item, kitId: kit.id }, overdueMember] });

    await pressButton('Assign');
    await pressButton('Assign the whole kit');

    expect(await screen.findByText(/OLD-9 is overdue for inspection/)).toBeVisible();
  });

  it('explains an assignment that the phone could not store', async () => {
    const { devices } = await openItem({ items: [item] });
    await pressButton('Assign');
    devices.keyValueStore.failWrites();

    await pressButton(/^Marta Conti/);

    expect(await screen.findByText('Not assigned')).toBeVisible();
  });

  it('returns it, even when it is out of service', async () => {
    const { server } = await openItem({ items: [{ ...heldItem, openDefects: [buildDefect()] }] });

    await pressButton('Return');
    await pressButton('Record the return');

    await waitFor(() => expect(getItem(server).holderWorkerId).toBeNull());
  });

  it('takes a member out of its kit when it is returned alone', async () => {
    const { server } = await openItem({ kits: [heldKit], items: heldMembers });

    await pressButton('Return');
    await pressButton(/^Return only this item/);
    await pressButton('Record the return');

    await waitFor(() => expect(getItem(server).kitId).toBeNull());
    expect(getItem(server, heldMembers[1]).holderWorkerId).toBe(marta.id);
  });
});

describe('from a worker', () => {
  it('assigns a scanned item', async () => {
    const { server, devices } = await openWorker({ items: [item] });

    await pressButton('Assign');
    await tapTag({ devices }, TAG_UID);
    await pressButton('Choose 1');

    await waitFor(() => expect(getItem(server).holderWorkerId).toBe(marta.id));
  });

  it('assigns an item that was found by search, offline, and sends it on reconnect', async () => {
    const environment = await openWorker({ items: [item] });
    await setOnline(environment, false);

    await pressButton('Assign');
    fireEvent.press(await screen.findByRole('tab', { name: 'Serial' }));
    await fillField('Serial, model or name', 'H-1');
    fireEvent.press(await screen.findByRole('checkbox', { name: /^Summit/ }));
    await pressButton('Choose 1');
    await screen.findByText('Assigned to Marta Conti');
    await setOnline(environment, true);

    await waitFor(() => expect(getItem(environment.server).holderWorkerId).toBe(marta.id));
  });

  it.each([
    ['out of service', { openDefects: [buildDefect()] }, /H-1 is out of service/],
    ['overdue', { nextDueOn: '2027-01-09' }, /H-1 is overdue/],
    ['expired', { nextDueOn: '2027-01-09', expiresOn: '2027-01-09' }, /H-1 is past its expiry/],
    ['retired', { retiredOn: '2027-01-01' }, /H-1 is retired/],
    ['held by someone else', { holderWorkerId: aldo.id }, /already holds .*H-1/],
  ])('refuses a scanned item that is %s, with the reason', async (_, fields, reason) => {
    const { devices } = await openWorker({ items: [{ ...item, ...fields }] });

    await pressButton('Assign');
    await tapTag({ devices }, TAG_UID);

    expect(await screen.findByText(reason)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Nothing selected yet' })).toBeDisabled();
  });

  it('returns only the selected equipment', async () => {
    const otherItem = buildItem({ model: 'Ridge', holderWorkerId: marta.id });
    const { server } = await openWorker({ items: [heldItem, otherItem] });

    await pressButton('Return');
    fireEvent.press(await screen.findByRole('checkbox', { name: /^Summit/ }));
    await pressButton('Return 1');

    await waitFor(() => expect(getItem(server).holderWorkerId).toBeNull());
    expect(getItem(server, otherItem).holderWorkerId).toBe(marta.id);
  });

  it('returns a whole kit when one of its members is scanned', async () => {
    const { server, devices } = await openWorker({ kits: [heldKit], items: heldMembers });

    await pressButton('Return');
    await pressButton('Scan or search');
    await tapTag({ devices }, TAG_UID);
    await pressButton('Choose 1');
    await pressButton('Return 1');

    await waitFor(() => expect(getItem(server, heldMembers[1]).holderWorkerId).toBeNull());
    expect(getItem(server).kitId).toBe(heldKit.id);
  });

  it('refuses to return a scanned item that the worker does not hold', async () => {
    const { devices } = await openWorker({
      items: [item, buildItem({ holderWorkerId: marta.id })],
    });

    await pressButton('Return');
    await pressButton('Scan or search');
    await tapTag({ devices }, TAG_UID);

    expect(await screen.findByText("Marta Conti doesn't hold this.")).toBeVisible();
  });
});

describe('from a selection of items', () => {
  it('assigns the rest after it explains a refused item', async () => {
    const overdueItem = buildItem({ model: 'Ridge', nextDueOn: '2027-01-01' });
    const { server } = await renderApp({ records: { workers, items: [item, overdueItem] } });
    fireEvent.press(screen.getByRole('tab', { name: 'Equipment' }));
    fireEvent(await screen.findByRole('button', { name: /^Summit/ }), 'longPress');
    fireEvent.press(await screen.findByRole('checkbox', { name: /^Ridge/ }));

    await pressButton('Actions');
    await pressButton('Assign to a worker');
    await pressButton('Assign the other one');
    await pressButton(/^Marta Conti/);

    await waitFor(() => expect(getItem(server).holderWorkerId).toBe(marta.id));
    expect(getItem(server, overdueItem).holderWorkerId).toBeNull();
  });
});
