import { assertStorableValue } from '@/device/assertStorableValue';
import type { KeyValueStore } from '@/device/types';

/** The smallest cursor window among Android phones. A larger row cannot be read. */
const ANDROID_MAX_READABLE_BYTES = 1024 * 1024;
/** The size that app.config.ts gives the database. */
const ANDROID_MAX_TOTAL_BYTES = 200 * 1024 * 1024;

type KeyFilter = (key: string) => boolean;

export interface FakeKeyValueStore extends KeyValueStore {
  /** The stored data, for seeding and assertions. It bypasses every limit and fault. */
  entries: Map<string, string>;
  /** Each key set or removed, in order. */
  writtenKeys: string[];
  failReads(isAffected?: KeyFilter): void;
  /** A batch still applies its other keys before it rejects, as on iOS. */
  failWrites(isAffected?: KeyFilter): void;
  /** Applies `writeCount` more key writes, even inside a batch; every later write rejects. */
  killAfterWrites(writeCount: number): void;
  /** Ends all scripted faults and keeps the data, like an app restart. */
  clearFaults(): void;
}

function getEntryBytes(key: string, value: string | undefined): number {
  return value === undefined ? 0 : Buffer.byteLength(key) + Buffer.byteLength(value);
}

/** The real adapter's behaviour, with the weaknesses of both platforms. */
export function createFakeKeyValueStore({
  maxTotalBytes = ANDROID_MAX_TOTAL_BYTES,
} = {}): FakeKeyValueStore {
  const entries = new Map<string, string>();
  const writtenKeys: string[] = [];
  let isReadFailing: KeyFilter | null = null;
  let isWriteFailing: KeyFilter | null = null;
  let remainingWriteCount = Infinity;
  let totalBytes = 0;

  function readEntry(key: string): string | null {
    if (isReadFailing?.(key)) throw new Error(`read failed for key ${key}`);
    const value = entries.get(key);
    if (getEntryBytes(key, value) > ANDROID_MAX_READABLE_BYTES) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value ?? null;
  }

  function writeEntry(key: string, value: string | undefined): void {
    assertStorableValue(value ?? '');
    if (remainingWriteCount === 0) throw new Error('process was killed');
    if (isWriteFailing?.(key)) throw new Error(`write failed for key ${key}`);
    const addedBytes = getEntryBytes(key, value) - getEntryBytes(key, entries.get(key));
    if (totalBytes + addedBytes > maxTotalBytes) throw new Error('database or disk is full');

    if (value === undefined) entries.delete(key);
    else entries.set(key, value);
    totalBytes += addedBytes;
    remainingWriteCount -= 1;
    writtenKeys.push(key);
  }

  async function writeBatch(batch: readonly (readonly [string, string | undefined])[]) {
    // Every write is attempted before the first rejection settles the batch.
    await Promise.all(batch.map(async ([key, value]) => writeEntry(key, value)));
  }

  return {
    entries,
    writtenKeys,
    getItem: async (key) => readEntry(key),
    setItem: async (key, value) => writeEntry(key, value),
    removeItem: async (key) => writeEntry(key, undefined),
    getAllKeys: async () => [...entries.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readEntry(key)]),
    multiSet: writeBatch,
    multiRemove: (keys) => writeBatch(keys.map((key) => [key, undefined])),
    failReads(isAffected = () => true) {
      isReadFailing = isAffected;
    },
    failWrites(isAffected = () => true) {
      isWriteFailing = isAffected;
    },
    killAfterWrites(writeCount) {
      remainingWriteCount = writeCount;
    },
    clearFaults() {
      isReadFailing = null;
      isWriteFailing = null;
      remainingWriteCount = Infinity;
    },
  };
}
