import { fireEvent, render, screen } from '@testing-library/react-native';

import { TEST_USER_ID } from '../test/builders';
import { navigateTo, renderApp, restartApp, setOnline } from '../test/renderApp';
import { App } from './App';

const findSelectedTab = (name) => screen.findByRole('tab', { name, selected: true });

describe('App', () => {
  it('opens on Home when the phone is signed in', async () => {
    await renderApp();

    expect(await findSelectedTab('Home')).toBeOnTheScreen();
  });

  it('selects a tab when it is pressed', async () => {
    await renderApp();

    fireEvent.press(screen.getByRole('tab', { name: 'Deadlines' }));

    expect(await findSelectedTab('Deadlines')).toBeOnTheScreen();
  });

  it("uses the phone's language when the profile sets none", async () => {
    await renderApp({
      prepare: ({ devices }) => devices.localization.getLanguageTags.mockReturnValue(['it-IT']),
    });

    expect(await screen.findByRole('tab', { name: 'Scadenze' })).toBeOnTheScreen();
  });

  it("prefers the profile's language to the phone's", async () => {
    await renderApp({ user: { language: 'it' } });

    expect(await screen.findByRole('tab', { name: 'Scadenze' })).toBeOnTheScreen();
  });

  it('says when it last synced after a restart without a connection', async () => {
    const environment = await renderApp();
    await setOnline(environment, false);

    await restartApp(environment);
    await navigateTo('Tabs', { screen: 'More' });

    expect(await screen.findByText('Offline · synced today 10:00')).toBeOnTheScreen();
  });

  it('opens once the user discards a damaged change', async () => {
    const environment = await renderApp();
    await screen.unmountAsync();
    environment.devices.keyValueStore.entries.set(`user/${TEST_USER_ID}/outbox/1`, '{"vers');
    render(<App deviceAdapters={environment.devices} createApi={environment.server.createApi} />);
    expect(await screen.findByText('1 change on this phone is damaged')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Discard and continue' }));

    expect(await findSelectedTab('Home')).toBeOnTheScreen();
  });

  it('opens on a retry after the storage could not be read', async () => {
    const { server, devices } = await renderApp();
    await screen.unmountAsync();
    devices.keyValueStore.failReads();
    render(<App deviceAdapters={devices} createApi={server.createApi} />);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });

    devices.keyValueStore.clearFaults();
    fireEvent.press(retryButton);

    expect(await findSelectedTab('Home')).toBeOnTheScreen();
  });
});
