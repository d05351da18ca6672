import { screen, waitFor } from '@testing-library/react-native';

import { buildItem } from '../../../test/builders';
import { createApiError } from '../../../test/fakeApi';
import { pickDate } from '../../../test/pickDate';
import { navigateTo, renderApp, setOnline } from '../../../test/renderApp';
import { pressButton, selectOption } from '../../../test/userActions';

const deletedItem = buildItem({ serial: 'H-GONE' });
const damagedItem = buildItem({ serial: 'H-CUT' });

/** The user deleted one item today, and Giulia Ferri quarantined another. */
function renderCompany(options) {
  return renderApp({
    records: { items: [deletedItem, damagedItem] },
    prepare({ server }) {
      const { userId } = server.seedMember({ role: 'inspector' });
      server.applyMutations([
        { type: 'item.delete', recordId: deletedItem.id, baseVersion: 1, payload: {} },
      ]);
      server.applyMutations(
        [{ type: 'item.quarantine', recordId: damagedItem.id, payload: { reason: 'damage' } }],
        { userId },
      );
    },
    ...options,
  });
}

async function openActivity(options) {
  await renderCompany(options);
  await navigateTo('Activity');
  await screen.findByText('Item deleted');
}

test('a deletion is listed with the name of the deleted item', async () => {
  await openActivity();

  expect(screen.getByText('Altura Summit Pro · H-GONE')).toBeVisible();
});

test('an event opens its equipment', async () => {
  await openActivity();

  await pressButton('Open Altura Summit Pro · H-CUT');

  expect(await screen.findByRole('heading', { name: 'H-CUT' })).toBeVisible();
});

test('choosing a kind hides the other kinds', async () => {
  await openActivity();

  await selectOption('Deleted');

  expect(await screen.findByText('Item deleted')).toBeVisible();
  expect(screen.queryByText('Quarantined: damaged')).toBeNull();
});

test.each(['admin', 'inspector'])('an %s can filter by a colleague', async (role) => {
  await openActivity({ role });

  await pressButton('Filters');
  await pressButton(/^Done by/);
  await selectOption('Giulia Ferri');
  await pressButton('Apply');

  expect(await screen.findByText('Quarantined: damaged')).toBeVisible();
  await waitFor(() => expect(screen.queryByText('Item deleted')).toBeNull());
});

test('a period without events says that nothing matches', async () => {
  await openActivity();

  await pressButton('Filters');
  await pickDate('Until', '2027-01-09');
  await pressButton('Apply');

  expect(await screen.findByText('No activity matches')).toBeVisible();
});

test('a reversed period is refused with a reason', async () => {
  await openActivity();

  await pressButton('Filters');
  await pickDate('From', '2027-01-09');
  await pickDate('Until', '2027-01-02');
  await pressButton('Apply');

  expect(await screen.findByText('The end of the range comes before its start')).toBeVisible();
});

test('offline with nothing cached, the list is not shown as empty', async () => {
  await setOnline(await renderCompany(), false);

  await navigateTo('Activity');

  expect(await screen.findByText("You're offline")).toBeVisible();
});

test('a failed request can be tried again', async () => {
  const { server } = await renderCompany();
  server.intercept('listEvents', async () => {
    throw createApiError(400, 'malformedRequest');
  });
  await navigateTo('Activity');
  await screen.findByText("This didn't load");

  server.intercept('listEvents');
  await pressButton('Try again');

  expect(await screen.findByText('Item deleted')).toBeVisible();
});
