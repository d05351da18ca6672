import { screen, waitFor } from '@testing-library/react-native';

import { createApiError, seedTestCompany, TEST_USER_EMAIL } from '../../../test/fakeApi';
import {
  createTestEnvironment,
  navigateTo,
  renderApp,
  setOnline,
  startApp,
} from '../../../test/renderApp';
import { fillField, pressButton, selectOption } from '../../../test/userActions';

async function startSignedOut() {
  const environment = createTestEnvironment();
  await startApp(environment);
  return environment;
}

async function requestCode(email = TEST_USER_EMAIL) {
  await pressButton('Sign in with email');
  await fillField('Email', email);
  await pressButton('Send code');
}

async function enterEmailedCode(server) {
  await screen.findByLabelText('Six-digit code');
  await fillField('Six-digit code', server.getSignInCode(TEST_USER_EMAIL));
}

async function signUp() {
  const environment = await startSignedOut();
  await requestCode();
  await enterEmailedCode(environment.server);
  await fillField('Full name', 'Sam Rivera');
  await pressButton('Continue');
  return environment;
}

const listRequests = (server, name) =>
  server.requests.filter(({ operation }) => operation === name);

describe('email', () => {
  it('refuses a malformed address without a request', async () => {
    const { server } = await startSignedOut();

    await requestCode('sam@');

    expect(await screen.findByText('Enter an address like name@company.com')).toBeOnTheScreen();
    expect(server.requests).toEqual([]);
  });

  it('keeps the address when the server is unreachable', async () => {
    const { server } = await startSignedOut();
    server.setOffline(true);

    await requestCode();

    expect(await screen.findByText("Can't reach the server, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(TEST_USER_EMAIL);
  });

  it.each([
    [503, 'mailUnavailable', /couldn't send the email/],
    [429, 'rateLimited', /Too many attempts/],
  ])('explains the answer %i %s', async (status, code, expectedMessage) => {
    const { server } = await startSignedOut();
    server.intercept('requestCode', () => Promise.reject(createApiError(status, code)));

    await requestCode();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('code', () => {
  it('signs in when a code with a space is pasted', async () => {
    const { server } = await startSignedOut();
    seedTestCompany(server);
    await requestCode(` ${TEST_USER_EMAIL} `);
    const code = server.getSignInCode(TEST_USER_EMAIL);

    await fillField('Six-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('shows an error and empties the field when the code is wrong', async () => {
    await startSignedOut();
    await requestCode();

    await fillField('Six-digit code', '000000');

    expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  it('keeps the code for a retry when the server is unreachable', async () => {
    const { server } = await startSignedOut();
    await requestCode();
    server.setOffline(true);
    await enterEmailedCode(server);
    await screen.findByText("Can't reach the server, try again");

    server.setOffline(false);
    await pressButton('Sign in');

    expect(await screen.findByRole('heading', { name: 'About you' })).toBeOnTheScreen();
  });

  it('offers a new code only after 30 seconds', async () => {
    const { server, devices } = await startSignedOut();
    await requestCode();
    await screen.findByText(/ask for a new code in 30 s/);

    devices.clock.advanceTime(30_000);
    await pressButton('Send a new code');

    expect(await screen.findByText(/ask for a new code in 30 s/)).toBeOnTheScreen();
    expect(listRequests(server, 'requestCode')).toHaveLength(2);
  });
});

describe('expired session', () => {
  it('keeps unsent work and sends it after the next sign-in', async () => {
    const environment = await renderApp();
    const { server } = environment;
    await setOnline(environment, false);
    await navigateTo('EditCompany');
    await fillField('Company name', 'Renamed Co');
    await pressButton('Save');
    await screen.findByText('Saved');
    server.revokeSessions();
    await setOnline(environment, true);
    await screen.findByText(/Your work is still on this phone/);

    await pressButton('Sign in with email');
    await pressButton('Send code');
    await enterEmailedCode(server);

    await waitFor(() => expect(server.getRecords().companies.toArray()[0].name).toBe('Renamed Co'));
  });
});

describe('first sign-in', () => {
  it('acceptance check 1: a new user who creates "Test Co" is its admin and sees zero counts and the first-unit prompt', async () => {
    await signUp();

    await pressButton('Create a company');
    await fillField('Company name', 'Test Co');
    await pressButton('Create company');

    expect(await screen.findByRole('heading', { name: 'Add your first unit' })).toBeOnTheScreen();
    for (const name of [
      'Switch company, Test Co, Admin',
      'Overdue, 0',
      'Due in 30 days, 0',
      'Out of service, 0',
    ])
      expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('requires a name that is not blank', async () => {
    const { server } = await startSignedOut();
    await requestCode();
    await enterEmailedCode(server);

    await fillField('Full name', '  ');
    await pressButton('Continue');

    expect(await screen.findByText('Fill this in')).toBeOnTheScreen();
  });

  it("creates the company in the searched country and the phone's time zone", async () => {
    const { server } = await signUp();
    await pressButton('Create a company');
    await fillField('Company name', 'Test Co');

    await pressButton('Country, Italy');
    await fillField('Search', 'switz');
    await selectOption('Switzerland');
    await pressButton('Create company');

    expect(listRequests(server, 'createCompany')[0].parameters).toMatchObject([
      { country: 'CH', timeZone: 'Europe/Rome' },
    ]);
  });

  it('repeats the company id when the first answer is lost', async () => {
    const { server } = await signUp();
    await pressButton('Create a company');
    await fillField('Company name', 'Test Co');
    server.setOffline(true);
    await pressButton('Create company');

    server.setOffline(false);
    await pressButton('Create company');

    const [first, second] = listRequests(server, 'createCompany');
    expect(second.parameters).toEqual(first.parameters);
  });

  it('keeps a wrong invite code and says why it was refused', async () => {
    await signUp();
    await pressButton(/^Join a company/);

    await fillField('Invite code', 'AAAA-BBBB-CCCC');
    await pressButton('Join company');

    expect(await screen.findByText(/That invite code is wrong/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('AAAA-BBBB-CCCC');
  });
});
