import { screen, waitFor } from '@testing-library/react-native';

import { createApiError } from '../../../test/fakeApi';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { editNotes, getServerItem, item, renderOffline } from '../../../test/syncSteps';
import { pressButton, selectOption } from '../../../test/userActions';

describe('waiting work', () => {
  test('the banner opens the list of changes in plain words', async () => {
    await renderOffline();
    await editNotes('Mine');

    await pressButton('Offline · 1 change waiting');

    expect(await screen.findByText('Item edited · Notes')).toBeVisible();
    expect(screen.getByText('Altura Summit Pro · H-1')).toBeVisible();
  });

  test('"Sync now" sends what is waiting', async () => {
    const { server } = await renderApp({ records: { items: [item] } });
    server.setOffline(true);
    await editNotes('Mine');
    await navigateTo('Sync');
    server.setOffline(false);

    await pressButton('Sync now');

    expect(await screen.findByText('Everything is synced')).toBeVisible();
    expect(getServerItem(server, item).notes).toBe('Mine');
  });
});

test('a refused file is listed, and is uploaded by "Try again"', async () => {
  const { server } = await renderApp({ records: { items: [item] } });
  server.intercept('uploadFile', async () => {
    throw createApiError(403, 'forbidden');
  });
  await navigateTo('Quarantine', { targetType: 'item', targetId: item.id });
  await selectOption(/^Damaged/);
  await pressButton(/^Add (a )?photo/);
  await pressButton(/gallery/i);
  await screen.findByRole('button', { name: /^View/ });
  await pressButton('Quarantine now');
  await pressButton("1 file couldn't be sent");
  server.intercept('uploadFile');

  await pressButton(/^Photo/);
  await pressButton('Try again');

  await waitFor(() => expect(server.getFile(server.listEvents()[0]?.photoRef)).toBeDefined());
});
