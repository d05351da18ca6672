import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Mutation } from '@/api/types';
import type { Clock, DeviceAdapters } from '@/device/types';
import { createMutex } from '@/lib/mutex';

import type { UserStorage } from '../storage/userStorage';
import { sortBySequence, toSequenceKey, toStorageEntries } from './outbox';
import type { OutboxEntry, RetainedEntry } from './types';

const FORMAT_VERSION = 1;
const RETENTION_MS = 14 * 24 * 60 * 60 * 1000;
const RETAINED_TYPE_PATTERN =
  /\.(create|void|quarantine|retire|service|addComponent|removeComponent)$/;

/** Whether the mutation is part of the safety record, which must survive a server restore. */
export function isRetainedMutation(mutation: Mutation): boolean {
  return RETAINED_TYPE_PATTERN.test(mutation.type);
}

export function computeRetentionEnd(clock: Clock): string {
  return new Date(clock.now().getTime() + RETENTION_MS).toISOString();
}

export interface RetentionState {
  /** In sequence order. Empty until the first `load`. */
  entries: readonly RetainedEntry[];
}

export interface Retention {
  store: StoreApi<RetentionState>;
  lastSequence: number;
  /** Reads the entries on first use, since two weeks of work would slow down the app's start. */
  load(): Promise<readonly RetainedEntry[]>;
  retain(entries: readonly OutboxEntry[], epoch: string): Promise<void>;
  remove(entries: readonly RetainedEntry[]): Promise<void>;
}

export async function openRetention(
  storage: UserStorage,
  { clock, crashReporter }: Pick<DeviceAdapters, 'clock' | 'crashReporter'>,
): Promise<Retention> {
  const entryStorage = storage.openNamespace<RetainedEntry>('retained', FORMAT_VERSION);
  const store = createStore<RetentionState>(() => ({ entries: [] }));
  const runExclusive = createMutex();
  const storedKeys = await entryStorage.listKeys();
  let isLoaded = false;

  function listEntriesExcept(excludedEntries: readonly OutboxEntry[]): RetainedEntry[] {
    const sequences = new Set(excludedEntries.map((entry) => entry.sequence));
    return store.getState().entries.filter((entry) => !sequences.has(entry.sequence));
  }

  return {
    store,
    lastSequence: storedKeys.reduce((maximum, key) => Math.max(maximum, Number(key)), 0),
    load: () =>
      runExclusive(async () => {
        if (!isLoaded) {
          // These are spare copies, so a damaged one must not stop the pull that needs the others.
          const entries = await entryStorage.readAllIntact(crashReporter.recordError);
          store.setState({ entries: sortBySequence(entries) });
        }
        isLoaded = true;
        return store.getState().entries;
      }),
    retain: (outboxEntries, epoch) =>
      runExclusive(async () => {
        if (outboxEntries.length === 0) return;
        const expiresAt = computeRetentionEnd(clock);
        const entries = outboxEntries.map((entry): RetainedEntry => ({
          ...entry,
          state: 'acknowledged',
          failure: undefined,
          epoch,
          expiresAt,
        }));
        await entryStorage.writeMany(toStorageEntries(entries));
        store.setState({ entries: sortBySequence([...listEntriesExcept(entries), ...entries]) });
      }),
    remove: (entries) =>
      runExclusive(async () => {
        if (entries.length === 0) return;
        await entryStorage.removeMany(entries.map(toSequenceKey));
        store.setState({ entries: listEntriesExcept(entries) });
      }),
  };
}
