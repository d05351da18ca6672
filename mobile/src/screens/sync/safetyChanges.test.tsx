import { screen } from '@testing-library/react-native';

import { buildFallSystem, buildItem, buildWorker } from '../../../test/builders';
import { createApiError } from '../../../test/fakeApi';
import { navigateTo, renderApp, setOnline } from '../../../test/renderApp';
import { pressButton, selectOption } from '../../../test/userActions';

const system = buildFallSystem();
const anchor = buildItem({ systemId: system.id });
const records = { items: [anchor], fallSystems: [system] };

async function quarantineOffline(targetType, targetId) {
  const environment = await renderApp({ records });
  await setOnline(environment, false);
  await navigateTo('Quarantine', { targetType, targetId });
  await selectOption(/^Damaged/);
  await pressButton('Quarantine now');
  await screen.findByText('Quarantined');
  return environment;
}

test("a system's offline quarantine reaches a component that a colleague removed", async () => {
  const environment = await quarantineOffline('fallSystem', system.id);
  const { server } = environment;
  server.applyMutations([
    { type: 'fallSystem.removeComponent', recordId: system.id, payload: { itemId: anchor.id } },
  ]);

  await setOnline(environment, true);

  await navigateTo('Sync');
  await screen.findByText('Everything is synced');
  expect(server.getRecords().items.get(anchor.id).openDefects).toMatchObject([{ kind: 'damage' }]);
});

test('a refused quarantine says that nobody else knows of it', async () => {
  const environment = await quarantineOffline('item', anchor.id);
  environment.server.intercept('pushMutations', () =>
    Promise.reject(createApiError(403, 'membershipInactive')),
  );
  await setOnline(environment, true);
  await screen.findByText('1 change needs your decision');

  await navigateTo('Sync');
  await pressButton(/^Item quarantined/);

  expect(await screen.findByText('Others still see this equipment as usable')).toBeVisible();
});

test('an assignment that is refused for a defect says to take the equipment back', async () => {
  const [harness, worker] = [buildItem(), buildWorker()];
  const environment = await renderApp({ records: { items: [harness], workers: [worker] } });
  await setOnline(environment, false);
  await navigateTo('ItemDetail', { itemId: harness.id });
  await pressButton('Assign');
  await pressButton(/^Marta Conti/);
  await screen.findByText(/^Assigned to/);
  environment.server.applyMutations([
    { type: 'item.quarantine', recordId: harness.id, payload: { reason: 'damage' } },
  ]);
  await setOnline(environment, true);
  await navigateTo('Sync');
  await screen.findByText('Needs your decision');

  await pressButton(/^Item assigned/);

  expect(await screen.findByText('Take it back from the worker')).toBeVisible();
});
