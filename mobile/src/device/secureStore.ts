import * as ExpoSecureStore from 'expo-secure-store';

import type { KeyValueStore, SecureStore } from './types';

/** Readable while the phone locks during a sync, and never restored to another phone. */
const OPTIONS = { keychainAccessible: ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

function getMarkerKey(key: string): string {
  return `secureStoreMarker:${key}`;
}

/**
 * The iOS keychain survives an uninstall and `keyValueStore` does not, so a value without a
 * marker there belongs to an earlier install and is not returned.
 */
export function createSecureStore(keyValueStore: KeyValueStore): SecureStore {
  return {
    async getItem(key) {
      if ((await keyValueStore.getItem(getMarkerKey(key))) === null) return null;
      return ExpoSecureStore.getItemAsync(key, OPTIONS);
    },
    async setItem(key, value) {
      await ExpoSecureStore.setItemAsync(key, value, OPTIONS);
      await keyValueStore.setItem(getMarkerKey(key), '1');
    },
    removeItem: (key) => ExpoSecureStore.deleteItemAsync(key, OPTIONS),
  };
}
