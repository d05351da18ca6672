import { screen, waitFor } from '@testing-library/react-native';

import { buildDefect, buildFallSystem, buildItem, TEST_TODAY } from '../../../test/builders';
import { pickDate } from '../../../test/pickDate';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { tapTag } from '../../../test/scanSteps';
import { fillField, pressButton, selectOption } from '../../../test/userActions';

const system = buildFallSystem({ locationNote: 'Reach it by the east ladder' });
const listSystems = (server) => server.getRecords().fallSystems.toArray();

async function openSystem(records) {
  const environment = await renderApp({ records: { fallSystems: [system], ...records } });
  await navigateTo('FallSystemDetail', { fallSystemId: system.id });
  return environment;
}

test('a new system is due one interval after its installation', async () => {
  const { server } = await renderApp();
  await navigateTo('FallSystemForm');

  await fillField('Name', 'Mast rail');
  await pressButton('Kind');
  await selectOption('Rigid rail');
  await pickDate('Installation date', '2026-11-15');
  expect(await screen.findByText('Next due on 15 November 2027')).toBeVisible();
  await pressButton('Save');

  await waitFor(() =>
    expect(listSystems(server)).toMatchObject([{ kind: 'rigidRail', nextDueOn: '2027-11-15' }]),
  );
});

test('saving an empty form marks the name, kind and installation date', async () => {
  await renderApp();
  await navigateTo('FallSystemForm');

  await pressButton('Save');

  expect(await screen.findAllByText('Fill this in')).toHaveLength(3);
});

test('an interval of 61 months is refused', async () => {
  await openSystem();
  await navigateTo('FallSystemForm', { fallSystemId: system.id });

  await fillField('Inspection interval in months', '61');
  await pressButton('Save');

  expect(await screen.findByText('Choose an interval from 1 to 60 months')).toBeVisible();
});

test('shortening the interval moves the due date', async () => {
  const { server } = await openSystem();
  await navigateTo('FallSystemForm', { fallSystemId: system.id });

  await fillField('Inspection interval in months', '6');
  await pressButton('Save');

  expect(await screen.findByText('1 Jan 2027')).toBeVisible();
  expect(screen.getByText('Overdue')).toBeVisible();
  await waitFor(() => expect(listSystems(server)[0].nextDueOn).toBe('2027-01-01'));
});

test('the detail shows the location note and the components', async () => {
  await openSystem({ items: [buildItem({ model: 'End anchor', systemId: system.id })] });

  expect(await screen.findByText('Reach it by the east ladder')).toBeVisible();
  expect(screen.getByRole('button', { name: /^End anchor/ })).toBeVisible();
});

test('removing a component warns that the system goes out of service', async () => {
  await openSystem({ items: [buildItem({ serial: 'A-1', systemId: system.id })] });
  await pressButton('Edit');

  await pressButton('Remove Summit Pro A-1');

  expect(await screen.findByText(/^The system goes out of service/)).toBeVisible();
});

test('removing a component takes the system out of service', async () => {
  await openSystem({ items: [buildItem({ serial: 'A-1', systemId: system.id })] });
  await pressButton('Edit');
  await pressButton('Remove Summit Pro A-1');

  await pressButton('Remove');

  expect(await screen.findByText('Out of service')).toBeVisible();
});

test('taking a component from another system warns that it stops that system', async () => {
  const otherSystem = buildFallSystem({ name: 'Mast rail' });
  const item = buildItem({ systemId: otherSystem.id, tagUid: '04A1A1A1A1A1A1' });
  const { devices } = await openSystem({ fallSystems: [system, otherSystem], items: [item] });

  await pressButton('Add components');
  await pressButton(/^Scan or search/);
  await tapTag({ devices }, item.tagUid);
  await pressButton('Choose 1');

  expect(await screen.findByText(/is in Mast rail[^]*is out of service until/)).toBeVisible();
});

test('a retired system cannot be inspected or extended', async () => {
  await openSystem({ fallSystems: [{ ...system, retiredOn: TEST_TODAY }] });

  expect(await screen.findByText('Retired. Do not use.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(Inspect|Add components)/ })).toBeNull();
});

test('the list gives the next inspection date, except for a system that is out of service', async () => {
  const failedSystem = buildFallSystem({ nextDueOn: '2027-05-10', openDefects: [buildDefect()] });
  await renderApp({ records: { fallSystems: [system, failedSystem] } });

  await navigateTo('Tabs', { screen: 'Equipment', params: { segment: 'fallSystems' } });

  expect(await screen.findByText(/Inspection due 1 Jul 2027/)).toBeVisible();
  expect(screen.queryByText(/10 May 2027/)).toBeNull();
});

test('a new component is offered the models of anchors and lifelines only', async () => {
  const items = [
    buildItem({ model: 'Summit Pro', category: 'fullBodyHarness', type: 'ppe' }),
    buildItem({ model: 'Roof Post', category: 'anchorPoint', type: 'fallSystem' }),
    buildItem({ model: 'Steel Line', category: 'horizontalLifeline', type: 'lifeline' }),
  ];
  await openSystem({ items });

  await navigateTo('ItemForm', { fallSystemId: system.id });

  expect(await screen.findByRole('button', { name: /Roof Post/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /Steel Line/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: /Summit Pro/ })).toBeNull();
});
