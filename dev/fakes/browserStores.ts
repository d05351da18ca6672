import * as idb from 'idb-keyval';

import { assertStorableValue } from '@/device/assertStorableValue';
import type { KeyValueStore, SecureStore } from '@/device/types';

const SECURE_KEY_PREFIX = 'holdfast.secure.';

const keyValueTable = idb.createStore('holdfast-key-values', 'entries');
export const fileTable = idb.createStore('holdfast-files', 'entries');

async function multiSet(entries: readonly (readonly [string, string])[]): Promise<void> {
  entries.forEach(([, value]) => assertStorableValue(value));
  await idb.setMany(
    entries.map(([key, value]) => [key, value]),
    keyValueTable,
  );
}

export const browserKeyValueStore: KeyValueStore = {
  getItem: async (key) => (await idb.get<string>(key, keyValueTable)) ?? null,
  setItem: (key, value) => multiSet([[key, value]]),
  removeItem: (key) => idb.del(key, keyValueTable),
  getAllKeys: () => idb.keys<string>(keyValueTable),
  async multiGet(keys) {
    const values = await idb.getMany<string>([...keys], keyValueTable);
    return keys.map((key, index) => [key, values[index] ?? null]);
  },
  multiSet,
  multiRemove: (keys) => idb.delMany([...keys], keyValueTable),
};

export const browserSecureStore: SecureStore = {
  getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
};

/** Deletes everything that the app and the preview stored, like a reinstall. */
export async function eraseBrowserStores(): Promise<void> {
  localStorage.clear();
  await Promise.all([idb.clear(keyValueTable), idb.clear(fileTable)]);
}
