import type { KeyValueStore } from '@/device/types';

import { StorageError } from './StorageError';

/** Android accepts a larger value, but some phones then fail on every read of it. */
const MAX_VALUE_BYTES = 500_000;

const MAX_BYTES_PER_CODE_UNIT = 3;

function isWithinValueLimit(text: string): boolean {
  return (
    text.length * MAX_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES ||
    new TextEncoder().encode(text).length <= MAX_VALUE_BYTES
  );
}

/** The values of one stored format. Every method rejects with a `StorageError`. */
interface StorageNamespace<Value> {
  listKeys(): Promise<string[]>;
  read(key: string): Promise<Value | undefined>;
  /** Rejects if a key is missing. */
  readMany(keys: readonly string[]): Promise<Value[]>;
  readAll(): Promise<Value[]>;
  /** Like `readAll`, but passes over a value that does not parse, which stays on disk. */
  readAllIntact(onDamaged: (error: StorageError) => void): Promise<Value[]>;
  /** The keys whose value no release can read. A value of another format version is not among them. */
  listDamagedKeys(): Promise<string[]>;
  write(key: string, value: Value): Promise<void>;
  /** Not atomic: after a rejection, any subset of `entries` may be stored. */
  writeMany(entries: readonly (readonly [string, Value])[]): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
}

/** By earlier format version, the function that turns its value into the current format. */
type FormatUpgrades<Value> = Record<number, (value: never) => Value>;

/** One user's part of the key-value store: keys are `user/<userId>/<namespace>/<key>`. */
export interface UserStorage {
  openNamespace<Value>(
    name: string,
    formatVersion: number,
    upgrades?: FormatUpgrades<Value>,
  ): StorageNamespace<Value>;
  /** Refuses later writes and waits for running ones, so a late response cannot touch the next session's data. */
  close(): Promise<void>;
  /** Removes every key of this user. Works after `close`. */
  erase(): Promise<void>;
}

interface Envelope<Value> {
  version: number;
  value: Value;
}

function isEnvelope(text: string | null | undefined): boolean {
  try {
    return typeof JSON.parse(text ?? '').version === 'number';
  } catch {
    return false;
  }
}

export function createUserStorage(keyValueStore: KeyValueStore, userId: string): UserStorage {
  const userPrefix = `user/${userId}/`;
  const runningWrites = new Set<Promise<void>>();
  let isClosed = false;

  async function listKeysWithPrefix(prefix: string): Promise<string[]> {
    return (await keyValueStore.getAllKeys()).filter((key) => key.startsWith(prefix));
  }

  function openNamespace<Value>(
    name: string,
    formatVersion: number,
    upgrades: FormatUpgrades<Value> = {},
  ): StorageNamespace<Value> {
    const prefix = `${userPrefix}${name}/`;

    async function runRead<Result>(read: () => Promise<Result>): Promise<Result> {
      try {
        return await read();
      } catch (cause) {
        throw new StorageError('storageRead', `Reading namespace ${name} failed`, cause);
      }
    }

    async function runWrite(write: () => Promise<void>): Promise<void> {
      if (isClosed) throw new StorageError('storageWrite', `Namespace ${name} is closed`);
      const runningWrite = write();
      runningWrites.add(runningWrite);
      try {
        await runningWrite;
      } catch (cause) {
        throw new StorageError('storageWrite', `Writing namespace ${name} failed`, cause);
      } finally {
        runningWrites.delete(runningWrite);
      }
    }

    function serializeValue(value: Value): string {
      const text = JSON.stringify({ version: formatVersion, value } satisfies Envelope<Value>);
      if (!isWithinValueLimit(text)) {
        throw new StorageError(
          'storageValueTooLarge',
          `A value of namespace ${name} exceeds ${MAX_VALUE_BYTES} bytes`,
        );
      }
      return text;
    }

    function parseValue(text: string | null): Value {
      if (text === null) throw new Error('The key is missing');
      const { version, value }: Envelope<never> = JSON.parse(text);
      if (version === formatVersion) return value;
      const upgradeValue = upgrades[version];
      if (!upgradeValue) throw new Error(`version must be ${formatVersion}, got ${version}`);
      return upgradeValue(value);
    }

    function listKeys(): Promise<string[]> {
      return runRead(async () =>
        (await listKeysWithPrefix(prefix)).map((key) => key.slice(prefix.length)),
      );
    }

    async function readTexts(keys: readonly string[]): Promise<(string | null)[]> {
      if (keys.length === 0) return [];
      const pairs = await runRead(() => keyValueStore.multiGet(keys.map((key) => prefix + key)));
      return pairs.map(([, text]) => text);
    }

    function readMany(keys: readonly string[]): Promise<Value[]> {
      return runRead(async () => (await readTexts(keys)).map(parseValue));
    }

    async function writeMany(entries: readonly (readonly [string, Value])[]): Promise<void> {
      if (entries.length === 0) return;
      const pairs = entries.map(([key, value]) => [prefix + key, serializeValue(value)] as const);
      await runWrite(() => keyValueStore.multiSet(pairs));
    }

    return {
      listKeys,
      read: (key) =>
        runRead(async () => {
          const text = await keyValueStore.getItem(prefix + key);
          return text === null ? undefined : parseValue(text);
        }),
      readMany,
      readAll: async () => readMany(await listKeys()),
      async readAllIntact(onDamaged) {
        const texts = await readTexts(await listKeys());
        return texts.flatMap((text) => {
          try {
            return [parseValue(text)];
          } catch (cause) {
            onDamaged(
              new StorageError('storageRead', `A value of namespace ${name} is damaged`, cause),
            );
            return [];
          }
        });
      },
      async listDamagedKeys() {
        const keys = await listKeys();
        const texts = await readTexts(keys);
        return keys.filter((_key, index) => !isEnvelope(texts[index]));
      },
      write: (key, value) => writeMany([[key, value]]),
      writeMany,
      async removeMany(keys) {
        if (keys.length > 0)
          await runWrite(() => keyValueStore.multiRemove(keys.map((key) => prefix + key)));
      },
    };
  }

  return {
    openNamespace,
    async close() {
      isClosed = true;
      await Promise.allSettled(runningWrites);
    },
    async erase() {
      await keyValueStore.multiRemove(await listKeysWithPrefix(userPrefix));
    },
  };
}
