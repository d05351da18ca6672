import { keyValueStore } from './keyValueStore';

/** Only the native module is replaced, so the library's own argument checks run. */
jest.mock('@react-native-async-storage/async-storage', () => {
  const entries = new Map();
  const INVALID_KEY_ERROR = { message: 'Invalid key' };
  jest.requireActual('react-native').NativeModules.RNCAsyncStorage = {
    multiGet: (keys, callback) =>
      callback(
        null,
        keys.map((key) => [key, entries.get(key) ?? null]),
      ),
    multiSet(pairs, callback) {
      pairs.forEach(([key, value]) => entries.set(key, value));
      callback();
    },
    multiRemove(keys, callback) {
      keys.forEach((key) => entries.delete(key));
      callback(keys.length === 0 ? INVALID_KEY_ERROR : undefined);
    },
  };
  return jest.requireActual('@react-native-async-storage/async-storage');
});

test('multiGet returns stored values, and null for a missing key', async () => {
  await keyValueStore.multiSet([['stored', 'value']]);

  expect(await keyValueStore.multiGet(['stored', 'missing'])).toEqual([
    ['stored', 'value'],
    ['missing', null],
  ]);
});

test.each(['multiSet', 'multiRemove'])('%s accepts an empty batch', async (method) => {
  await expect(keyValueStore[method]([])).resolves.toBeUndefined();
});

test('setItem keeps the old value when the new one is too large for Android to read', async () => {
  await keyValueStore.setItem('draft', 'old');

  await expect(keyValueStore.setItem('draft', 'è'.repeat(500_001))).rejects.toThrow('at most');

  expect(await keyValueStore.getItem('draft')).toBe('old');
});

test('multiSet writes nothing when one value is too large', async () => {
  const write = keyValueStore.multiSet([
    ['small', 'a'],
    ['large', 'a'.repeat(1_000_001)],
  ]);

  await expect(write).rejects.toThrow('at most');

  expect(await keyValueStore.getItem('small')).toBeNull();
});
