import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { navigationRef } from '@/navigation/navigationRef';

import {
  buildDefect,
  buildItem,
  buildKit,
  buildUnit,
  buildWorker,
  buildWorkwearIssue,
  buildWorkwearStock,
  TEST_UNIT_ID,
} from '../../../test/builders';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { fillField, pressButton, selectOption } from '../../../test/userActions';

const marta = buildWorker({ fullName: 'Marta Conti' });
const luca = buildWorker({ fullName: 'Luca Neri' });
const heldItem = buildItem({ model: 'Summit', serial: 'H-1', holderWorkerId: marta.id });

const getWorker = (server) => server.getRecords().workers.get(marta.id);

async function openWorker(records = {}, options = {}) {
  const environment = await renderApp({ records: { workers: [marta], ...records }, ...options });
  await navigateTo('WorkerDetail', { workerId: marta.id });
  return environment;
}

async function chooseWorkerAction(action) {
  await pressButton('More actions');
  await pressButton(action);
}

describe('the worker list', () => {
  it('narrows to the workers that match the search', async () => {
    await renderApp({ records: { workers: [marta, luca] } });
    await navigateTo('Workers');

    await fillField('Name, code or unit', 'neri');

    expect(await screen.findByText('Luca Neri')).toBeVisible();
    expect(screen.queryByText('Marta Conti')).toBeNull();
  });

  it('filters to the workers who hold unusable equipment', async () => {
    const items = [{ ...heldItem, openDefects: [buildDefect()] }];
    await renderApp({ records: { workers: [marta, luca], items } });
    await navigateTo('Workers');

    await selectOption('Action needed 1');

    expect(screen.getByRole('button', { name: /^Marta Conti.*1 out of service/ })).toBeVisible();
    expect(screen.queryByText('Luca Neri')).toBeNull();
  });

  it('offers an inspector no way to add a worker', async () => {
    await renderApp({ role: 'inspector' });
    await navigateTo('Workers');

    expect(await screen.findByText('No workers yet')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Add (a )?worker/ })).toBeNull();
  });
});

describe('the worker form', () => {
  it("adds a worker to the company's only unit", async () => {
    const { server } = await renderApp();
    await navigateTo('WorkerForm');

    await fillField('Full name', ' Ada Riva ');
    await fillField('Employee code', '007');
    await pressButton('Save');

    await waitFor(() =>
      expect(server.getRecords().workers.toArray()).toMatchObject([
        { fullName: 'Ada Riva', employeeCode: '007', unitId: TEST_UNIT_ID, active: true },
      ]),
    );
  });

  it("refuses another worker's employee code", async () => {
    await renderApp({ records: { workers: [buildWorker({ employeeCode: 'E-7' })] } });
    await navigateTo('WorkerForm');

    await fillField('Full name', 'Ada Riva');
    await fillField('Employee code', 'e-7');
    await pressButton('Save');

    expect(await screen.findByText(/^Another worker has this code/)).toBeVisible();
  });

  it('saves a worker whose unchanged employee code is shared', async () => {
    const workers = [marta, luca].map((worker) => ({ ...worker, employeeCode: 'E-7' }));
    const { server } = await openWorker({ workers });
    await chooseWorkerAction('Edit worker');

    await fillField('Full name', 'Marta Riva');
    await pressButton('Save');

    await waitFor(() => expect(getWorker(server).fullName).toBe('Marta Riva'));
  });

  it('requires a name and a unit', async () => {
    await renderApp({ records: { units: [buildUnit({ name: 'Yard' })] } });
    await navigateTo('WorkerForm');

    await pressButton('Save');

    expect(await screen.findAllByText('Fill this in')).toHaveLength(2);
  });

  it("moves held equipment to the worker's new unit", async () => {
    const yard = buildUnit({ name: 'Yard' });
    const { server } = await openWorker({ units: [yard], items: [heldItem] });
    await chooseWorkerAction('Edit worker');

    await pressButton(/^Unit,/);
    await selectOption(/^Yard/);
    await pressButton('Save');

    await waitFor(() => expect(server.getRecords().items.get(heldItem.id).unitId).toBe(yard.id));
  });

  it('lists what to collect before it saves a worker as inactive', async () => {
    const { server } = await renderApp({ records: { workers: [marta], items: [heldItem] } });
    await navigateTo('WorkerForm', { workerId: marta.id });

    fireEvent.press(await screen.findByRole('switch', { name: /^Active/ }));
    await pressButton('Save');

    expect(await screen.findByText(/^H-1/)).toBeVisible();
    expect(getWorker(server).active).toBe(true);
  });
});

describe("a worker's detail", () => {
  it('lists kits and single items worst first', async () => {
    const holder = { holderWorkerId: marta.id };
    const kit = buildKit({ name: 'Rope kit', ...holder });
    const items = [
      buildItem({ model: 'Alpha', ...holder }),
      buildItem({ model: 'Member', kitId: kit.id, nextDueOn: '2027-01-01', ...holder }),
      buildItem({ model: 'Zeta', openDefects: [buildDefect()], ...holder }),
    ];
    await openWorker({ kits: [kit], items });

    const titles = await screen.findAllByText(/^(Alpha|Member|Rope kit|Zeta)$/);

    expect(titles.map((title) => title.props.children)).toEqual(['Zeta', 'Rope kit', 'Alpha']);
  });

  it('warns about held items that must not be used', async () => {
    await openWorker({ items: [{ ...heldItem, nextDueOn: '2027-01-01' }] });

    expect(await screen.findByText('1 item must not be used')).toBeVisible();
  });

  it('offers an inspector no way to edit, assign or return', async () => {
    await openWorker({ items: [heldItem] }, { role: 'inspector' });

    await screen.findByText('Summit');
    expect(screen.queryByRole('button', { name: /^(More actions|Assign|Return)$/ })).toBeNull();
  });

  it('lists outstanding workwear before a deactivation', async () => {
    const stock = buildWorkwearStock();
    const issue = buildWorkwearIssue(marta, stock, { quantity: 3, returnedQuantity: 1 });
    await openWorker({ workwearStocks: [stock], workwearIssues: [issue] });

    await chooseWorkerAction('Deactivate worker');

    await screen.findByText('Deactivate Marta Conti?');
    const sheet = within(screen.UNSAFE_getByType(Modal));
    expect(await sheet.findByText('× 2')).toBeVisible();
  });

  it('keeps equipment with a deactivated worker, as a list to collect', async () => {
    const { server } = await openWorker({ items: [heldItem] });

    await chooseWorkerAction('Deactivate worker');
    await pressButton('Deactivate');

    await waitFor(() => expect(getWorker(server).active).toBe(false));
    expect(screen.getByRole('heading', { name: 'To collect' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Assign' })).toBeNull();
  });

  it('opens the leaver screen from the list to collect, without deactivating', async () => {
    const { server } = await openWorker({ items: [heldItem] });

    await chooseWorkerAction('Deactivate worker');
    await pressButton('Take it all back');

    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Leaver'));
    expect(getWorker(server).active).toBe(true);
  });

  it('reactivates an inactive worker', async () => {
    const { server } = await openWorker({ workers: [{ ...marta, active: false }] });

    await pressButton('Reactivate worker');

    await waitFor(() => expect(getWorker(server).active).toBe(true));
  });

  it('deletes a worker who has no records', async () => {
    const { server } = await openWorker();

    await chooseWorkerAction('Delete worker');
    await pressButton('Delete');

    await waitFor(() => expect(getWorker(server)).toBeUndefined());
  });

  it('refuses to delete a worker who holds equipment', async () => {
    await openWorker({ items: [heldItem] });

    await chooseWorkerAction('Delete worker');

    expect(await screen.findByText(/Deactivate them instead/)).toBeVisible();
  });
});
