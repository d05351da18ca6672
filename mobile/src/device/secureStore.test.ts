import { createFakeKeyValueStore } from '../../test/fakeDevices/fakeKeyValueStore';
import { createSecureStore } from './secureStore';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

let keyValueStore;

beforeEach(async () => {
  keyValueStore = createFakeKeyValueStore();
  await createSecureStore(keyValueStore).setItem('session', 'token');
});

test('getItem returns the value after an app restart', async () => {
  expect(await createSecureStore(keyValueStore).getItem('session')).toBe('token');
});

test('getItem returns null after a reinstall, although the iOS keychain kept the value', async () => {
  expect(await createSecureStore(createFakeKeyValueStore()).getItem('session')).toBeNull();
});

test('getItem rejects instead of returning null when the marker cannot be read', async () => {
  keyValueStore.failReads();

  await expect(createSecureStore(keyValueStore).getItem('session')).rejects.toThrow('read failed');
});

test('getItem returns null after removeItem', async () => {
  const secureStore = createSecureStore(keyValueStore);

  await secureStore.removeItem('session');

  expect(await secureStore.getItem('session')).toBeNull();
});

test('setItem keeps the value out of the key-value store', () => {
  expect([...keyValueStore.entries.values()]).not.toContain('token');
});
