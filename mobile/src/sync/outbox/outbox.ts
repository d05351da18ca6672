import { createStore, type StoreApi } from 'zustand/vanilla';

import { createMutex } from '@/lib/mutex';

import type { UserStorage } from '../storage/userStorage';
import { isFailedEntry, type FailedEntry, type OutboxEntry } from './types';

const FORMAT_VERSION = 1;

interface OutboxState {
  /** In sequence order. */
  entries: readonly OutboxEntry[];
}

/** Except for `acknowledge`, a method changes `store` only after its write has succeeded. */
export interface Outbox {
  store: StoreApi<OutboxState>;
  getEntries(): readonly OutboxEntry[];
  listEntries(companyId: string): OutboxEntry[];
  /** Throws unless the entry is in conflict or rejected. */
  getFailedEntry(mutationId: string): FailedEntry;
  /** Stores all of `entries` or, even if the app is killed midway, none. */
  append(entries: readonly Omit<OutboxEntry, 'sequence'>[]): Promise<void>;
  /** Puts earlier entries back under their own sequence numbers, unless they are present. */
  restore(entries: readonly OutboxEntry[]): Promise<void>;
  /** Stores each entry for which `transform` returns a different object. */
  update(transform: (entry: OutboxEntry) => OutboxEntry): Promise<void>;
  acknowledge(mutationIds: readonly string[]): Promise<void>;
  remove(mutationIds: readonly string[]): Promise<void>;
}

interface SequenceRange {
  first: number;
  last: number;
}

export function toSequenceKey({ sequence }: Pick<OutboxEntry, 'sequence'>): string {
  return String(sequence);
}

export function toStorageEntries<Entry extends OutboxEntry>(entries: readonly Entry[]) {
  return entries.map((entry) => [toSequenceKey(entry), entry] as const);
}

export function sortBySequence<Entry extends OutboxEntry>(entries: Entry[]): Entry[] {
  return entries.sort((left, right) => left.sequence - right.sequence);
}

function listSequenceKeys({ first, last }: SequenceRange): string[] {
  return Array.from({ length: last - first + 1 }, (_, offset) =>
    toSequenceKey({ sequence: first + offset }),
  );
}

function openNamespaces(storage: UserStorage) {
  return {
    entryStorage: storage.openNamespace<OutboxEntry>('outbox', FORMAT_VERSION),
    // A batch write is not atomic on iOS, so a marker names the entries of an unfinished `append`.
    markerStorage: storage.openNamespace<SequenceRange>('outboxAppend', FORMAT_VERSION),
  };
}

/** The number of stored values that keep `openOutbox` from ever succeeding. */
export async function countDamagedEntries(storage: UserStorage): Promise<number> {
  const namespaces = Object.values(openNamespaces(storage));
  return (await Promise.all(namespaces.map((namespace) => namespace.listDamagedKeys()))).flat()
    .length;
}

export async function removeDamagedEntries(storage: UserStorage): Promise<void> {
  for (const namespace of Object.values(openNamespaces(storage)))
    await namespace.removeMany(await namespace.listDamagedKeys());
}

/**
 * Rejects if any entry cannot be read: a partial outbox must never pass for the whole one.
 * New entries are numbered above `lastRetainedSequence`, so that a replay keeps the order of saving.
 */
export async function openOutbox(
  storage: UserStorage,
  lastRetainedSequence: number,
): Promise<Outbox> {
  const { entryStorage, markerStorage } = openNamespaces(storage);
  const runExclusive = createMutex();

  async function rollBackAppend(range: SequenceRange): Promise<void> {
    await entryStorage.removeMany(listSequenceKeys(range));
    await markerStorage.removeMany([String(range.first)]);
  }

  for (const range of await markerStorage.readAll()) await rollBackAppend(range);
  const store = createStore<OutboxState>(() => ({ entries: [] }));
  const getEntries = () => store.getState().entries;
  store.setState({ entries: sortBySequence(await entryStorage.readAll()) });
  let lastSequence = Math.max(lastRetainedSequence, getEntries().at(-1)?.sequence ?? 0);

  async function append(newEntries: readonly Omit<OutboxEntry, 'sequence'>[]): Promise<void> {
    const range = { first: lastSequence + 1, last: lastSequence + newEntries.length };
    const entries = newEntries.map((entry, offset) => ({
      ...entry,
      sequence: range.first + offset,
    }));
    const needsMarker = entries.length > 1;
    lastSequence = range.last;
    try {
      if (needsMarker) await markerStorage.write(String(range.first), range);
      await entryStorage.writeMany(toStorageEntries(entries));
      if (needsMarker) await markerStorage.removeMany([String(range.first)]);
    } catch (error) {
      // If the rollback fails too, the marker makes the next start repeat it.
      await rollBackAppend(range).catch(() => undefined);
      throw error;
    }
    store.setState({ entries: [...getEntries(), ...entries] });
  }

  async function restore(entries: readonly OutboxEntry[]): Promise<void> {
    const presentSequences = new Set(getEntries().map((entry) => entry.sequence));
    const missingEntries = entries.filter((entry) => !presentSequences.has(entry.sequence));
    if (missingEntries.length === 0) return;
    await entryStorage.writeMany(toStorageEntries(missingEntries));
    store.setState({ entries: sortBySequence([...getEntries(), ...missingEntries]) });
  }

  function transformEntries(transform: (entry: OutboxEntry) => OutboxEntry) {
    const previousEntries = getEntries();
    const entries = previousEntries.map(transform);
    return {
      entries,
      changedEntries: entries.filter((entry, index) => entry !== previousEntries[index]),
    };
  }

  async function update(transform: (entry: OutboxEntry) => OutboxEntry): Promise<void> {
    const { entries, changedEntries } = transformEntries(transform);
    if (changedEntries.length === 0) return;
    await entryStorage.writeMany(toStorageEntries(changedEntries));
    store.setState({ entries });
  }

  /** Memory first: the outbox must drain on a full disk, and a lost acknowledgement only repeats a push. */
  async function acknowledge(mutationIds: ReadonlySet<string>): Promise<void> {
    const { entries, changedEntries } = transformEntries((entry) =>
      mutationIds.has(entry.mutation.id) ? { ...entry, state: 'acknowledged' } : entry,
    );
    if (changedEntries.length === 0) return;
    store.setState({ entries });
    await entryStorage.writeMany(toStorageEntries(changedEntries));
  }

  async function remove(mutationIds: ReadonlySet<string>): Promise<void> {
    const isRemoved = (entry: OutboxEntry) => mutationIds.has(entry.mutation.id);
    const keys = getEntries().filter(isRemoved).map(toSequenceKey);
    if (keys.length === 0) return;
    await entryStorage.removeMany(keys);
    store.setState({ entries: getEntries().filter((entry) => !isRemoved(entry)) });
  }

  return {
    store,
    getEntries,
    listEntries: (companyId) => getEntries().filter((entry) => entry.companyId === companyId),
    getFailedEntry(mutationId) {
      const entry = getEntries().find(({ mutation }) => mutation.id === mutationId);
      if (entry && isFailedEntry(entry)) return entry;
      throw new Error(
        `mutationId ${mutationId} must name a failed entry, got state ${entry?.state ?? 'none'}`,
      );
    },
    append: (entries) => runExclusive(() => append(entries)),
    restore: (entries) => runExclusive(() => restore(entries)),
    update: (transform) => runExclusive(() => update(transform)),
    acknowledge: (mutationIds) => runExclusive(() => acknowledge(new Set(mutationIds))),
    remove: (mutationIds) => runExclusive(() => remove(new Set(mutationIds))),
  };
}
