import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildDefect,
  buildFallSystem,
  buildItem,
  buildUnit,
  buildWorker,
  TEST_UNIT_ID,
} from '../../../test/builders';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { fillField, pressButton, selectOption } from '../../../test/userActions';

const deptA = buildUnit({ name: 'Dept A', kind: 'department', parentId: TEST_UNIT_ID });
const deptB = buildUnit({ name: 'Dept B', kind: 'department', parentId: TEST_UNIT_ID });
const units = [deptA, deptB];

const findUnit = (server, name) =>
  server
    .getRecords()
    .units.toArray()
    .find((unit) => unit.name === name);

async function openTree(options = {}) {
  const environment = await renderApp({ records: { units }, ...options });
  await navigateTo('Organization');
  return environment;
}

async function chooseUnitAction(unitName, action) {
  await pressButton(`Actions for ${unitName}`);
  await pressButton(action);
}

async function saveNewUnit(name) {
  await fillField('Name', name);
  await pressButton('Save');
  await screen.findByRole('button', { name: new RegExp(`^${name},`) });
}

describe('the organization tree', () => {
  it('acceptance check 2: blocks deleting a site until its department is removed', async () => {
    const { server } = await openTree({ records: {} });
    await pressButton('Add unit');
    await saveNewUnit('North site');
    await chooseUnitAction('North site', 'Add a sub-unit');
    await saveNewUnit('Welding');

    await chooseUnitAction('North site', 'Delete unit');
    expect(await screen.findByText(/still has 1 sub-unit\./)).toBeVisible();
    await act(async () => fireEvent.press(screen.getByText('Close')));
    expect(findUnit(server, 'North site')).toBeDefined();

    await chooseUnitAction('Welding', 'Delete unit');
    await pressButton('Delete');
    await waitFor(() => expect(findUnit(server, 'Welding')).toBeUndefined());
    await chooseUnitAction('North site', 'Delete unit');
    await pressButton('Delete');
    await waitFor(() => expect(findUnit(server, 'North site')).toBeUndefined());
  });

  it('refuses the name of a sibling unit, ignoring case', async () => {
    await openTree();
    await chooseUnitAction('Harbour site', 'Add a sub-unit');

    await fillField('Name', 'dept a ');
    await pressButton('Save');

    expect(await screen.findByText('Another unit at this level has this name')).toBeVisible();
  });

  it('accepts the name of a unit that has another parent', async () => {
    const { server } = await openTree();
    await chooseUnitAction('Dept B', 'Add a sub-unit');

    await fillField('Name', 'Dept A');
    await pressButton('Save');

    await waitFor(() => expect(server.getRecords().units.size).toBe(4));
  });

  it('names everything inside a unit that cannot be deleted', async () => {
    await openTree({
      records: {
        units,
        workers: [buildWorker({ unitId: deptA.id })],
        items: [buildItem({ unitId: deptA.id }), buildItem({ unitId: deptA.id })],
      },
      prepare: ({ server }) => server.seedMember({ role: 'manager', unitId: deptA.id }),
    });

    await chooseUnitAction('Dept A', 'Delete unit');

    expect(await screen.findByText(/still has 1 worker, 2 items, 1 manager\./)).toBeVisible();
  });

  it('counts the overdue and out-of-service items of a whole branch', async () => {
    const items = [
      buildItem({ unitId: deptA.id, nextDueOn: '2027-01-01' }),
      buildItem({ unitId: deptB.id, nextDueOn: '2027-01-01' }),
      buildItem({ unitId: deptB.id, openDefects: [buildDefect()] }),
    ];
    await openTree({ records: { units, items } });

    const name = 'Harbour site, Site, 2 overdue, 1 out of service';
    expect(await screen.findByRole('button', { name })).toBeVisible();
  });

  it('shows who manages a unit', async () => {
    await openTree({
      prepare: ({ server }) =>
        server.seedMember({ role: 'manager', unitId: deptA.id, name: 'Lea Marin' }),
    });

    expect(await screen.findByText('Department · managed by Lea Marin')).toBeVisible();
  });

  it('hides the sub-units of a collapsed unit', async () => {
    await openTree();

    await pressButton('Collapse Harbour site');

    expect(screen.queryByRole('button', { name: /^Dept A/ })).toBeNull();
  });

  it('shows a manager the units above the branch as breadcrumbs', async () => {
    await openTree({ role: 'manager', unitId: deptA.id });

    expect(await screen.findByText(/ › Harbour site$/)).toBeVisible();
    expect(screen.queryByText('Dept B')).toBeNull();
  });

  it.each(['manager', 'inspector'])('offers the %s role no way to edit units', async (role) => {
    await openTree({ role, unitId: role === 'manager' ? deptA.id : undefined });

    await screen.findByRole('button', { name: /^Dept A/ });
    expect(screen.queryByRole('button', { name: /^(Add unit|Actions for)/ })).toBeNull();
  });
});

describe('the unit form', () => {
  async function openForm(params, options = {}) {
    const environment = await renderApp({ records: { units }, ...options });
    await navigateTo('UnitForm', params);
    return environment;
  }

  it('renames a unit', async () => {
    const { server } = await openForm({ unitId: deptA.id });

    await fillField('Name', '  Rigging ');
    await pressButton('Save');

    await waitFor(() => expect(findUnit(server, 'Rigging')?.id).toBe(deptA.id));
  });

  it('moves a unit under another', async () => {
    const { server } = await openForm({ unitId: deptA.id });

    await pressButton(/^Part of/);
    await selectOption(/^Dept B/);
    await pressButton('Save');

    await waitFor(() => expect(findUnit(server, 'Dept A').parentId).toBe(deptB.id));
  });

  it('moves a unit to the top level when its parent is cleared', async () => {
    const { server } = await openForm({ unitId: deptA.id });

    await pressButton('Clear Part of');
    await pressButton('Save');

    await waitFor(() => expect(findUnit(server, 'Dept A').parentId).toBeNull());
  });

  it("does not offer a unit's own branch as its parent", async () => {
    await openForm({ unitId: TEST_UNIT_ID });

    await pressButton(/^Part of/);

    expect(await screen.findByRole('radio', { name: /^Dept A/ })).toBeDisabled();
  });

  it('refuses a blank name', async () => {
    await openForm({});

    await fillField('Name', '   ');
    await pressButton('Save');

    expect(await screen.findByText('Fill this in')).toBeVisible();
  });

  it('keeps the typed name when the save fails', async () => {
    const { devices } = await openForm({});
    await fillField('Name', 'North site');
    devices.keyValueStore.failWrites();

    await pressButton('Save');

    expect(await screen.findByText(/^Not saved/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('North site');
  });

  it('is closed to a manager', async () => {
    await openForm({}, { role: 'manager', unitId: deptA.id });

    expect(await screen.findByText("Your role can't open this")).toBeVisible();
  });
});

const records = {
  units,
  workers: [
    buildWorker({ fullName: 'Ada Neri', unitId: deptA.id }),
    buildWorker({ fullName: 'Bea Riva', unitId: deptB.id }),
  ],
  items: [
    buildItem({ serial: 'IN-A', unitId: deptA.id }),
    buildItem({ serial: 'IN-B', unitId: deptB.id }),
  ],
  fallSystems: [buildFallSystem({ name: 'Roof line', unitId: deptA.id, nextDueOn: '2027-01-01' })],
};

describe("a unit's detail", () => {
  async function openUnit(unitId) {
    await renderApp({ records });
    await navigateTo('UnitDetail', { unitId });
  }

  it("opens only the unit's workers", async () => {
    await openUnit(deptA.id);

    await pressButton('Workers, 1');

    expect(await screen.findByText('Ada Neri')).toBeVisible();
    expect(screen.queryByText('Bea Riva')).toBeNull();
  });

  it("opens only the unit's items", async () => {
    await openUnit(deptA.id);

    await pressButton('Items, 1');

    expect(await screen.findByText(/IN-A/)).toBeVisible();
    expect(screen.queryByText(/IN-B/)).toBeNull();
  });

  it('is shown again on going back from its items', async () => {
    await openUnit(deptA.id);
    await pressButton('Items, 1');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Workers, 1' })).toBeVisible();
  });

  it('opens only the items with the status of the pressed count', async () => {
    const overdueItem = buildItem({ serial: 'LATE', unitId: deptA.id, nextDueOn: '2027-01-01' });
    await renderApp({ records: { ...records, items: [...records.items, overdueItem] } });
    await navigateTo('UnitDetail', { unitId: deptA.id });

    await pressButton(/^(1,? Overdue|Overdue,? 1)$/);

    expect(await screen.findByText(/LATE/)).toBeVisible();
    expect(screen.queryByText(/IN-A/)).toBeNull();
  });

  it('offers to add the first item of a unit that has none', async () => {
    await renderApp({ records: { ...records, items: [buildItem({ unitId: deptB.id })] } });
    await navigateTo('UnitDetail', { unitId: deptA.id });

    await pressButton('Items, 0');

    expect(await screen.findByRole('button', { name: 'Add an item' })).toBeVisible();
  });

  it('lists the fall systems of its sub-units with their status', async () => {
    await openUnit(TEST_UNIT_ID);

    expect(await screen.findByRole('button', { name: /^Roof line.*Overdue/ })).toBeVisible();
  });

  it('warns about an overdue fall system although no item is overdue', async () => {
    await openUnit(deptA.id);

    expect(await screen.findByText('1 fall system must not be used')).toBeVisible();
  });

  it('says so when the unit is gone', async () => {
    await openUnit(buildUnit().id);

    expect(await screen.findByText('This is no longer here')).toBeVisible();
  });
});

describe("a manager's branch", () => {
  it('acceptance check 10: a manager of Dept A sees no Dept B item in the item list', async () => {
    await renderApp({ records, role: 'manager', unitId: deptA.id });

    fireEvent.press(await screen.findByRole('tab', { name: 'Equipment' }));

    expect(await screen.findByText(/IN-A/)).toBeVisible();
    expect(screen.queryByText(/IN-B/)).toBeNull();
  });
});
