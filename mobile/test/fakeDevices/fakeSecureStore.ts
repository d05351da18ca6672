import type { SecureStore } from '@/device/types';

export interface FakeSecureStore extends SecureStore {
  entries: Map<string, string>;
  failReads(): void;
  clearFaults(): void;
}

function assertValidKey(key: string): void {
  if (!/^[\w.-]+$/.test(key)) {
    throw new Error(`key must hold only letters, digits, ".", "-" and "_", got "${key}"`);
  }
}

export function createFakeSecureStore(): FakeSecureStore {
  const entries = new Map<string, string>();
  let isReadFailing = false;
  return {
    entries,
    async getItem(key) {
      assertValidKey(key);
      if (isReadFailing) throw new Error('keychain is unavailable');
      return entries.get(key) ?? null;
    },
    async setItem(key, value) {
      assertValidKey(key);
      entries.set(key, value);
    },
    async removeItem(key) {
      assertValidKey(key);
      entries.delete(key);
    },
    failReads() {
      isReadFailing = true;
    },
    clearFaults() {
      isReadFailing = false;
    },
  };
}
