import NetInfo from '@react-native-community/netinfo';

import { createFakeAppLifecycle } from '../../test/fakeDevices/fakeAppLifecycle';
import { createConnectivity } from './connectivity';

const mockListeners = new Set();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(() => mockListeners.clear()),
  addEventListener: (listener) => mockListeners.add(listener),
  refresh: jest.fn(),
}));

const API_BASE_URL = 'https://holdfast.test';

test("the reachability probe targets the server's health route on both platforms", () => {
  createConnectivity(API_BASE_URL, createFakeAppLifecycle());

  expect(jest.mocked(NetInfo.configure).mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://holdfast.test/health',
    useNativeReachability: false,
  });
});

test.each([
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: null }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: null }, false],
])('isOnline maps %j to %s', (state, expectedIsOnline) => {
  const connectivity = createConnectivity(API_BASE_URL, createFakeAppLifecycle());

  mockListeners.forEach((listener) => listener(state));

  expect(connectivity.isOnline()).toBe(expectedIsOnline);
});

test('the state is refreshed when the app returns to the foreground', () => {
  const appLifecycle = createFakeAppLifecycle();
  createConnectivity(API_BASE_URL, appLifecycle);

  appLifecycle.setForeground(false);
  appLifecycle.setForeground(true);

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
