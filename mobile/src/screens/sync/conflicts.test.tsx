import { screen, waitFor } from '@testing-library/react-native';

import { navigateTo, setOnline } from '../../../test/renderApp';
import { editNotes, getServerItem, item, openChange, renderOffline } from '../../../test/syncSteps';
import { pressButton } from '../../../test/userActions';

describe('a conflict', () => {
  async function createConflict(theirChanges = { notes: 'Their note', batchNumber: 'B-7' }) {
    const environment = await renderOffline();
    await editNotes('My note');
    environment.server.applyMutations([
      { type: 'item.update', recordId: item.id, baseVersion: 1, payload: theirChanges },
    ]);
    await setOnline(environment, true);
    await screen.findByText('1 change needs your decision');
    return environment;
  }

  test('shows both values of the edited field', async () => {
    await createConflict();

    await openChange(/^Item edited/);

    expect(await screen.findByText('My note')).toBeVisible();
    expect(screen.getByText('Their note')).toBeVisible();
  });

  test('"Keep mine" stores my field and keeps their other edit', async () => {
    const { server } = await createConflict();
    await openChange(/^Item edited/);

    await pressButton('Keep mine');

    await waitFor(() =>
      expect(getServerItem(server, item)).toMatchObject({ notes: 'My note', batchNumber: 'B-7' }),
    );
  });

  test('"Keep theirs" drops my edit once it is confirmed', async () => {
    const { server } = await createConflict();
    await openChange(/^Item edited/);

    await pressButton('Keep theirs');
    await pressButton('Drop my change');

    expect(await screen.findByText('Everything is synced')).toBeVisible();
    expect(getServerItem(server, item).notes).toBe('Their note');
  });

  test('with equal values says that the choice makes no difference', async () => {
    await createConflict({ notes: 'My note' });

    await openChange(/^Item edited/);

    expect(await screen.findByText(/either choice gives the same result/)).toBeVisible();
  });

  test('over a deletion deletes the item after "Keep mine"', async () => {
    const environment = await renderOffline();
    const { server } = environment;
    await navigateTo('ItemDetail', { itemId: item.id });
    await pressButton('More actions');
    await pressButton('Delete');
    await pressButton(/^Delete/);
    server.applyMutations([
      { type: 'item.update', recordId: item.id, baseVersion: 1, payload: { notes: 'Theirs' } },
    ]);
    await setOnline(environment, true);
    await openChange(/^Item deleted.*Conflict/);

    await pressButton('Keep mine');

    await waitFor(() => expect(getServerItem(server, item)).toBeUndefined());
  });

  test("is marked on the item's detail, which links to the choice", async () => {
    await createConflict();
    await navigateTo('ItemDetail', { itemId: item.id });

    await pressButton(/^In conflict/);

    expect(await screen.findByRole('button', { name: 'Keep mine' })).toBeVisible();
  });
});
