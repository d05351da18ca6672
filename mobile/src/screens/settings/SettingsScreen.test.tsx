import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { TEST_COMPANY_ID } from '../../../test/builders';
import { navigateTo, renderApp, setOnline } from '../../../test/renderApp';
import { fillField, pressButton, selectOption } from '../../../test/userActions';

const AS_INSPECTOR = { role: 'inspector' };

async function openSettings(options) {
  const environment = await renderApp(options);
  await navigateTo('Settings');
  return environment;
}

async function saveAddress(address) {
  await pressButton(/^Company details/);
  await fillField('Address', address);
  await pressButton('Save');
  await screen.findByText('Saved');
}

async function openSettingsWithUnsentChange() {
  const environment = await openSettings();
  await setOnline(environment, false);
  await saveAddress('Via Roma 1');
  return environment;
}

describe('profile', () => {
  it('stores trimmed text, and a blank firm as null', async () => {
    const { server } = await openSettings({ user: { firm: 'Rivera Ltd' } });
    await pressButton(/^Edit profile/);

    await fillField('Firm', ' ');
    await fillField('Qualification', ' EN 365 ');
    await pressButton('Save');

    expect(await screen.findByText('EN 365')).toBeOnTheScreen();
    expect(server.getUser()).toMatchObject({ firm: null, qualification: 'EN 365' });
  });

  it('keeps the typed text when the save fails', async () => {
    await setOnline(await openSettings(), false);
    await pressButton(/^Edit profile/);

    await fillField('Firm', 'Rivera Ltd');
    await pressButton('Save');

    expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Firm')).toHaveDisplayValue('Rivera Ltd');
  });
});

describe('preferences', () => {
  it('saves the reminder days of a preset', async () => {
    const { server } = await openSettings();
    await pressButton('Remind me, 30 days before');

    await selectOption('60');
    await pressButton('Save');

    expect(await screen.findByText('60 days before')).toBeOnTheScreen();
    expect(server.getUser().reminderDays).toBe(60);
  });

  it.each(['0', '366', '1.5', ''])('refuses "%s" reminder days', async (text) => {
    await openSettings();
    await pressButton(/^Remind me/);

    await fillField('Days before the due date', text);
    await pressButton('Save');

    expect(await screen.findByText('Choose from 1 to 365 days')).toBeOnTheScreen();
  });

  it('turns the weekly email off', async () => {
    const { server } = await openSettings();

    await fireEventAsync.press(screen.getByRole('switch', { name: /^Weekly email/ }));

    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
    expect(server.getUser().weeklyDigest).toBe(false);
  });

  it('changes the language at once', async () => {
    await openSettings();
    await pressButton(/^Language/);

    await selectOption('Italiano');

    expect(await screen.findByRole('heading', { name: 'Impostazioni' })).toBeOnTheScreen();
  });
});

describe('company', () => {
  it('sends only the changed field', async () => {
    const { server } = await openSettings();

    await saveAddress('Via Roma 1');

    await waitFor(() => expect(server.getRecords().companies.get(TEST_COMPANY_ID).version).toBe(2));
    const push = server.requests.find(({ operation }) => operation === 'pushMutations');
    expect(push.parameters[0].mutations[0].payload).toEqual({ address: 'Via Roma 1' });
  });

  it('offers an inspector no company edit, members or weekly email', async () => {
    await openSettings(AS_INSPECTOR);

    expect(screen.queryByRole('button', { name: /^(Company details|Members)/ })).toBeNull();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  it('returns to the choice of company after leaving the only one', async () => {
    await openSettings({
      ...AS_INSPECTOR,
      prepare: ({ server }) => server.seedMember({ role: 'admin' }),
    });

    await pressButton('Leave company');
    await pressButton('Leave');

    expect(await screen.findByText('Set up your company')).toBeOnTheScreen();
  });

  it('tells the last admin to appoint another before leaving', async () => {
    await openSettings();

    await pressButton('Leave company');
    await pressButton('Leave');

    expect(await screen.findByText(/Make someone else an admin first/)).toBeOnTheScreen();
  });

  it('refuses to leave while a change is unsent', async () => {
    await openSettingsWithUnsentChange();

    await pressButton('Leave company');

    expect(await screen.findByText('Send your work first')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Leave' })).toBeNull();
  });
});

describe('account', () => {
  it('signs out after a warning when a change is unsent', async () => {
    await openSettingsWithUnsentChange();
    await pressButton(/^Sign out/);
    await screen.findByText('1 change has not been sent');

    await pressButton('Sign out anyway');

    expect(await screen.findByRole('button', { name: 'Sign in with email' })).toBeOnTheScreen();
  });

  it('warns that deletion loses an unsent change', async () => {
    await openSettingsWithUnsentChange();

    await pressButton('Delete account');

    expect(
      await screen.findByText(/1 change has not been sent and will be lost/),
    ).toBeOnTheScreen();
  });

  it('deletes the account after a confirmation', async () => {
    const { server } = await openSettings({
      prepare: ({ server }) => server.seedMember({ role: 'admin' }),
    });

    await pressButton('Delete account');
    await pressButton('Delete for good');

    expect(await screen.findByRole('button', { name: 'Sign in with email' })).toBeOnTheScreen();
    expect(server.getUser().email).toBe('');
  });
});
