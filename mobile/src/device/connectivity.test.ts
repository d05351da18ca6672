import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { createFakeAppLifecycle } from '../../test/fakeDevices/fakeAppLifecycle';
import { createConnectivity } from './connectivity';

const API_BASE_URL = 'https://holdfast.test';
const WIFI = { type: 'wifi', isConnected: true };
const NO_NETWORK = { type: 'none', isConnected: false };

// The Jest preset mocks only the native module, so the library's own probing runs.
const { getCurrentState } = NativeModules.RNCNetInfo;

async function startConnectivity(platform, nativeState) {
  jest.replaceProperty(Platform, 'OS', platform);
  getCurrentState.mockResolvedValue(nativeState);
  const appLifecycle = createFakeAppLifecycle();
  const connectivity = createConnectivity(API_BASE_URL, appLifecycle);
  await jest.advanceTimersByTimeAsync(0);
  return { connectivity, appLifecycle };
}

async function emitNativeState(nativeState) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState);
  await jest.advanceTimersByTimeAsync(0);
}

async function returnToForeground(appLifecycle) {
  appLifecycle.setForeground(false);
  appLifecycle.setForeground(true);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(async () => ({ ok: true }));
});
afterEach(() => jest.useRealTimers());

test.each(['ios', 'android'])(
  "the probe requests the server's health route on %s",
  async (platform) => {
    await startConnectivity(platform, WIFI);

    expect(fetch).toHaveBeenCalledWith('https://holdfast.test/health', expect.anything());
  },
);

test('isOnline is true while the first probe is running', async () => {
  fetch.mockReturnValue(new Promise(() => {}));

  const { connectivity } = await startConnectivity('ios', WIFI);

  expect(connectivity.isOnline()).toBe(true);
});

test('isOnline is false when the network has internet and the server does not answer', async () => {
  fetch.mockRejectedValue(new Error('connection refused'));

  const { connectivity } = await startConnectivity('android', {
    ...WIFI,
    isInternetReachable: true,
  });

  expect(connectivity.isOnline()).toBe(false);
});

test('isOnline becomes false when the network is lost', async () => {
  const { connectivity } = await startConnectivity('ios', WIFI);

  await emitNativeState(NO_NETWORK);

  expect(connectivity.isOnline()).toBe(false);
});

test('isOnline is true when Android finds no internet on a network that reaches the server', async () => {
  const { connectivity } = await startConnectivity('android', {
    ...WIFI,
    isInternetReachable: true,
  });

  await emitNativeState({ ...WIFI, isInternetReachable: false });

  expect(connectivity.isOnline()).toBe(true);
});

test('a return to the foreground reports no change on such a network on Android', async () => {
  const nativeState = { ...WIFI, isInternetReachable: false };
  const { connectivity, appLifecycle } = await startConnectivity('android', nativeState);
  const listener = jest.fn();
  connectivity.subscribe(listener);

  await returnToForeground(appLifecycle);

  expect(listener).not.toHaveBeenCalled();
});

test('a return to the foreground finds a network that iOS joined in the background', async () => {
  const { connectivity, appLifecycle } = await startConnectivity('ios', NO_NETWORK);
  getCurrentState.mockResolvedValue(WIFI);

  await returnToForeground(appLifecycle);

  expect(connectivity.isOnline()).toBe(true);
});
