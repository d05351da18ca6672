import { screen } from '@testing-library/react-native';

import { Sheet } from '@/components/ui';

import { renderApp, setOnline } from '../../test/renderApp';

const mockWindow = { isDismissing: false, isBlocked: false };

// As on iOS: of the modals that one render unmounts, only the topmost is dismissed.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useLayoutEffect } = jest.requireActual('react');
  function recordDismissal() {
    mockWindow.isBlocked ||= mockWindow.isDismissing;
    mockWindow.isDismissing = true;
    void Promise.resolve().then(() => (mockWindow.isDismissing = false));
  }
  function MockModal({ children }) {
    useLayoutEffect(() => recordDismissal, []);
    return children;
  }
  return { __esModule: true, default: MockModal };
});

function MockHome() {
  return (
    <Sheet isOpen title="Filters" onClose={() => {}}>
      <Sheet isOpen title="Unit" onClose={() => {}}>
        <Sheet isOpen title="Sub-unit" onClose={() => {}} />
      </Sheet>
    </Sheet>
  );
}

jest.mock('@/screens/home/HomeScreen', () => ({ HomeScreen: () => <MockHome /> }));

async function openStackedSheets() {
  const environment = await renderApp({
    prepare: ({ devices }) => (devices.modalDismissalMs = 20),
  });
  await screen.findByText('Sub-unit');
  await setOnline(environment, false);
  mockWindow.isBlocked = false;
  return environment;
}

test('an expired session leaves no modal over the sign-in screen', async () => {
  const environment = await openStackedSheets();

  environment.server.revokeSessions();
  await setOnline(environment, true);

  await screen.findByRole('button', { name: 'Sign in with email' });
  expect(mockWindow.isBlocked).toBe(false);
});

test('a removed membership leaves no modal over the choice of company', async () => {
  const environment = await openStackedSheets();

  environment.server.changeMembership({ status: 'removed' });
  await setOnline(environment, true);

  await screen.findByText('Set up your company');
  expect(mockWindow.isBlocked).toBe(false);
});
