import { screen, waitFor } from '@testing-library/react-native';

import { TEST_UNIT_ID } from '../../../test/builders';
import { navigateTo, renderApp, setOnline } from '../../../test/renderApp';
import { fillField, pressButton, selectOption } from '../../../test/userActions';

const INVITE_CODE_PATTERN = /^\w{4}-\w{4}-\w{4}$/;
const DAY_MS = 24 * 60 * 60 * 1000;

/** `colleague` is the membership of Giulia Ferri. */
async function openMembers(colleague = { role: 'inspector' }) {
  const environment = await renderApp({
    prepare: ({ server }) => server.seedMember({ email: 'giulia@example.com', ...colleague }),
  });
  await navigateTo('Members');
  return environment;
}

async function createInvite() {
  await pressButton('Invite someone');
  await pressButton('Create invite');
  return (await screen.findByText(INVITE_CODE_PATTERN)).props.children;
}

describe('list', () => {
  it('says that a manager cannot open it', async () => {
    await renderApp({ role: 'manager', unitId: TEST_UNIT_ID });

    await navigateTo('Members');

    expect(await screen.findByText("Your role can't open this")).toBeOnTheScreen();
  });

  it('says that it needs a connection when it was never loaded', async () => {
    await setOnline(await renderApp(), false);

    await navigateTo('Members');

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  });
});

describe('invite', () => {
  it('shares the company name and the code', async () => {
    const { devices } = await openMembers();
    const code = await createInvite();

    await pressButton('Share code');

    expect(devices.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(`Test Co.*${code}.*24 Jan 2027`),
    );
  });

  it('requires a branch for a manager', async () => {
    await openMembers();
    await pressButton('Invite someone');

    await selectOption(/^Manager/);
    await pressButton('Create invite');

    expect(await screen.findByText('Choose the unit that they look after')).toBeOnTheScreen();
  });

  it("refuses a member's email beside the field", async () => {
    await openMembers();
    await pressButton('Invite someone');

    await fillField('Email', 'giulia@example.com');
    await pressButton('Create invite');

    expect(await screen.findByText(/with this email is already a member/)).toBeOnTheScreen();
  });

  it('shows the code and a warning when the email could not be sent', async () => {
    const { server } = await openMembers();
    server.intercept('createMembership', async (respond) => ({
      ...(await respond()),
      isEmailSent: false,
    }));
    await pressButton('Invite someone');

    await fillField('Email', 'lee@example.com');
    await pressButton('Create invite');

    expect(await screen.findByText(/We couldn't email lee@example.com/)).toBeOnTheScreen();
    expect(screen.getByText(INVITE_CODE_PATTERN)).toBeOnTheScreen();
  });

  it('does not offer to share an expired code', async () => {
    const { devices } = await openMembers();
    await createInvite();
    await pressButton('Back');
    devices.clock.advanceTime(14 * DAY_MS);

    await pressButton(/^\w{4}-\w{4}-\w{4}, Inspector/);

    expect(await screen.findByText(/This code no longer works/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share code' })).toBeNull();
  });

  it('leaves the list when it is revoked', async () => {
    await openMembers();
    const code = await createInvite();

    await pressButton('Revoke invite');
    await pressButton('Revoke');

    await screen.findByText('Invite revoked');
    await waitFor(() => expect(screen.queryByText(code)).toBeNull());
  });
});

describe('member', () => {
  it('drops the branch when a manager becomes an inspector', async () => {
    await openMembers({ role: 'manager', unitId: TEST_UNIT_ID });
    await pressButton('Giulia Ferri, Manager · Harbour site');

    await selectOption(/^Inspector/);
    await pressButton('Save role');

    expect(
      await screen.findByRole('button', { name: 'Giulia Ferri, Inspector' }),
    ).toBeOnTheScreen();
  });

  it('warns about unsent work before a role is limited', async () => {
    await openMembers();
    await pressButton(/^Giulia Ferri/);

    await selectOption(/^Manager/);

    expect(await screen.findByText(/^Let them sync first/)).toBeOnTheScreen();
  });

  it('leaves the list when removed', async () => {
    await openMembers();
    await pressButton(/^Giulia Ferri/);

    await pressButton('Remove from company');
    await pressButton('Remove');

    expect(await screen.findByText("It's just you so far")).toBeOnTheScreen();
  });

  it('locks the role of the last admin', async () => {
    await openMembers();

    await pressButton(/^Sam Rivera \(you\)/);

    expect(await screen.findByText(/You are the only admin/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Inspector/ })).toBeDisabled();
  });

  it('applies the new role when an admin gives up their own', async () => {
    await openMembers({ role: 'admin' });
    await pressButton(/^Sam Rivera \(you\)/);
    await selectOption(/^Inspector/);

    await pressButton('Save role');
    await pressButton('Change my role');

    expect(
      await screen.findByRole('button', { name: 'Switch company, Test Co, Inspector' }),
    ).toBeOnTheScreen();
  });
});
