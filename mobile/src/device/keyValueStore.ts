import AsyncStorage from '@react-native-async-storage/async-storage';

import { assertStorableValue } from './assertStorableValue';
import type { KeyValueStore } from './types';

/** The library treats an empty batch as an error. */
export const keyValueStore: KeyValueStore = {
  getItem: (key) => AsyncStorage.getItem(key),
  async setItem(key, value) {
    assertStorableValue(value);
    await AsyncStorage.setItem(key, value);
  },
  removeItem: (key) => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: async (keys) => (keys.length > 0 ? AsyncStorage.multiGet(keys) : []),
  async multiSet(entries) {
    entries.forEach(([, value]) => assertStorableValue(value));
    if (entries.length > 0) await AsyncStorage.multiSet(entries);
  },
  async multiRemove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
