import { CommonActions } from '@react-navigation/native';
import { act, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import { navigationRef } from '@/navigation/navigationRef';
import type { RootParamList } from '@/navigation/types';

import { TEST_NOW } from './builders';
import {
  createFakeServer,
  seedTestCompany,
  signInPhone,
  type CompanySeed,
  type FakeServer,
} from './fakeApi';
import { createFakeDeviceAdapters, type FakeDeviceAdapters } from './fakeDevices';

export interface TestEnvironment {
  server: FakeServer;
  devices: FakeDeviceAdapters;
}

/** An empty server and a new phone, whose shared clock stands at `TEST_NOW`. */
export function createTestEnvironment(): TestEnvironment {
  const devices = createFakeDeviceAdapters();
  devices.clock.setTime(TEST_NOW);
  return { server: createFakeServer({ clock: devices.clock }), devices };
}

/** Starts the app with whatever the phone has stored, and waits until its first screen shows. */
export async function startApp({ server, devices }: TestEnvironment): Promise<void> {
  render(<App deviceAdapters={devices} createApi={server.createApi} />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

/** Unmounts the app, which loses all that it holds in memory, and starts it again. */
export async function restartApp(environment: TestEnvironment): Promise<void> {
  await screen.unmountAsync();
  await startApp(environment);
}

interface RenderAppOptions extends CompanySeed {
  /** Runs after the company is seeded and before the phone signs in and syncs. */
  prepare?: (environment: TestEnvironment) => void;
}

/** Starts the app on Home, signed in to the seeded test company and in sync with the server. */
export async function renderApp({
  prepare,
  ...seed
}: RenderAppOptions = {}): Promise<TestEnvironment> {
  const environment = createTestEnvironment();
  const user = seedTestCompany(environment.server, seed);
  prepare?.(environment);
  await signInPhone(environment.server, environment.devices, user.email);
  await startApp(environment);
  return environment;
}

export async function navigateTo<Name extends keyof RootParamList>(
  name: Name,
  params?: RootParamList[Name],
): Promise<void> {
  await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
}

/** Cuts or restores both the phone's connection and the server's answers. */
export async function setOnline(
  { server, devices }: TestEnvironment,
  isOnline: boolean,
): Promise<void> {
  server.setOffline(!isOnline);
  await act(async () => devices.connectivity.setOnline(isOnline));
}
