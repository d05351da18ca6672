import { secureStore } from './secureStore';

/** The keychain of a phone that has been unlocked once and is now locked. */
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    async getItemAsync(key) {
      const entry = keychain.get(key);
      if (entry && entry.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY) {
        throw new Error('User interaction is not allowed');
      }
      return entry?.value ?? null;
    },
    setItemAsync: async (key, value, options) => keychain.set(key, { value, ...options }),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

beforeEach(() => secureStore.setItem('session', 'token'));

test('getItem returns the value while the phone is locked', async () => {
  expect(await secureStore.getItem('session')).toBe('token');
});

test('getItem returns null after removeItem', async () => {
  await secureStore.removeItem('session');

  expect(await secureStore.getItem('session')).toBeNull();
});
