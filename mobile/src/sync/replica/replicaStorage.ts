import { COLLECTION_NAMES, type CompanyRecords } from '@/lib/companyRecords';

import { StorageError } from '../storage/StorageError';
import type { UserStorage } from '../storage/userStorage';
import {
  concatChangeLogs,
  countChanges,
  diffRecords,
  hasRemoval,
  listAllRecords,
  replayChangeLog,
  type Change,
  type ChangeLog,
} from './changeLog';
import { openManifestStorage, type Manifest, type ReplicaLayout } from './manifest';
import { packChanges, unpackChanges, type PackedChange } from './recordBlocks';
import type { Replica } from './types';

const CHUNK_FORMAT_VERSION = 2;

/** 500 packed items are about a third of the limit on a stored value. */
const MAX_CHUNK_CHANGE_COUNT = 500;

/** In characters of JSON, about 20 items. Every write of the manifest repeats the journal. */
const MAX_JOURNAL_LENGTH = 20_000;

/** Bounds what a start reads in excess of the records, and makes compaction cost 4 record writes per change. */
const MAX_APPENDED_FRACTION = 1 / 4;

const EMPTY_LAYOUT: ReplicaLayout = { revision: 0, chunkNames: [], journal: {}, appendedCount: 0 };

export interface StoredReplica {
  replica: Replica;
  manifest: Manifest;
}

/**
 * Stores a replica as a log of changes. New chunks are written under new keys and the manifest last, so the stored
 * replica is always exactly one server state, wherever the app is killed.
 */
export interface ReplicaStorage {
  /** Rejects if the replica is damaged. */
  read(companyId: string): Promise<StoredReplica | undefined>;
  /** Appends the differences from `previous`; without one, replaces whatever is stored. */
  write(
    companyId: string,
    replica: Replica,
    previous: StoredReplica | undefined,
  ): Promise<StoredReplica>;
  /** Removes the chunks that an interrupted write left behind. */
  removeOrphanChunks(companyId: string, stored: StoredReplica | undefined): Promise<void>;
  remove(companyId: string): Promise<void>;
  listCompanyIds(): Promise<string[]>;
}

function toChunkKey(companyId: string, chunkName: string): string {
  return `${companyId}/${chunkName}`;
}

function getMaxAppendedCount(records: CompanyRecords): number {
  const recordCount = COLLECTION_NAMES.reduce((count, name) => count + records[name].size, 0);
  return recordCount * MAX_APPENDED_FRACTION;
}

function isWithinJournalLimit(log: ChangeLog): boolean {
  return (
    countChanges(log) <= MAX_CHUNK_CHANGE_COUNT && JSON.stringify(log).length <= MAX_JOURNAL_LENGTH
  );
}

export function createReplicaStorage(storage: UserStorage): ReplicaStorage {
  const manifestStorage = openManifestStorage(storage);
  const chunkStorage = storage.openNamespace<readonly PackedChange[]>(
    'replicaChunk',
    CHUNK_FORMAT_VERSION,
    // Version 1 is version 2 without blocks.
    { 1: (changes: readonly Change[]) => changes },
  );

  async function readChunk(companyId: string, chunkName: string): Promise<ChangeLog> {
    const changes = await chunkStorage.read(toChunkKey(companyId, chunkName));
    if (!changes) throw new StorageError('storageRead', `Chunk ${chunkName} is missing`);
    return { [chunkName.slice(0, chunkName.indexOf('/'))]: unpackChanges(changes) };
  }

  /** Never rejects: chunks that stay are removed as orphans at the next start. */
  function discardChunks(companyId: string, chunkNames: readonly string[]): Promise<void> {
    const keys = chunkNames.map((name) => toChunkKey(companyId, name));
    return chunkStorage.removeMany(keys).catch(() => undefined);
  }

  /** Writes `log` as chunks that follow those of `base`, then the manifest. */
  async function commit(
    companyId: string,
    replica: Replica,
    base: ReplicaLayout,
    log: ChangeLog,
  ): Promise<StoredReplica> {
    const revision = base.revision + 1;
    const newChunkNames: string[] = [];

    // One write at a time, so that a large replica does not block the screen while it is serialized.
    async function writeChunks(collection: string, changes: readonly Change[], maxCount: number) {
      for (let start = 0; start < changes.length; start += maxCount) {
        const chunk = changes.slice(start, start + maxCount);
        const chunkName = `${collection}/${revision}.${newChunkNames.length}`;
        newChunkNames.push(chunkName);
        try {
          await chunkStorage.write(toChunkKey(companyId, chunkName), packChanges(chunk));
        } catch (error) {
          const isTooLarge = error instanceof StorageError && error.code === 'storageValueTooLarge';
          if (!isTooLarge || chunk.length === 1) throw error;
          newChunkNames.pop();
          await writeChunks(collection, chunk, Math.ceil(chunk.length / 2));
        }
      }
    }

    try {
      for (const [collection, changes] of Object.entries(log))
        await writeChunks(collection, changes, MAX_CHUNK_CHANGE_COUNT);
      const { records, ...position } = replica;
      const { journal, appendedCount } = base;
      const chunkNames = base.chunkNames.concat(newChunkNames);
      const manifest = { ...position, revision, chunkNames, journal, appendedCount };
      await manifestStorage.write(companyId, manifest);
      return { replica, manifest };
    } catch (error) {
      // On a full disk these chunks would take the space that the outbox needs.
      await discardChunks(companyId, newChunkNames);
      throw error;
    }
  }

  function appendChanges(companyId: string, replica: Replica, base: ReplicaLayout, log: ChangeLog) {
    const journal = concatChangeLogs([base.journal, log]);
    const appendedCount = base.appendedCount + countChanges(log);
    return isWithinJournalLimit(journal)
      ? commit(companyId, replica, { ...base, journal, appendedCount }, {})
      : commit(companyId, replica, { ...base, journal: {}, appendedCount }, journal);
  }

  async function writeAllRecords(companyId: string, replica: Replica, previous: ReplicaLayout) {
    const base = { ...EMPTY_LAYOUT, revision: previous.revision };
    const stored = await commit(companyId, replica, base, listAllRecords(replica.records));
    await discardChunks(companyId, previous.chunkNames);
    return stored;
  }

  /** Never rejects. It needs room for a second copy, so after a failure it waits for as many changes again. */
  function compact(companyId: string, { replica, manifest }: StoredReplica) {
    return writeAllRecords(companyId, replica, manifest).catch(() => ({
      replica,
      manifest: { ...manifest, appendedCount: 0 },
    }));
  }

  async function removeOrphanChunks(
    companyId: string,
    stored: StoredReplica | undefined,
  ): Promise<void> {
    const liveKeys = new Set(
      stored?.manifest.chunkNames.map((name) => toChunkKey(companyId, name)),
    );
    const keys = await chunkStorage.listKeys();
    await chunkStorage.removeMany(
      keys.filter((key) => key.startsWith(companyId) && !liveKeys.has(key)),
    );
  }

  async function remove(companyId: string): Promise<void> {
    await manifestStorage.removeMany([companyId]);
    await removeOrphanChunks(companyId, undefined);
  }

  return {
    async read(companyId) {
      const manifest = await manifestStorage.read(companyId);
      if (!manifest) return undefined;
      const { scope, cursor, epoch, appliedMutationIds, chunkNames, journal } = manifest;
      // Separate reads, so that one chunk is parsed while the platform reads the next.
      const chunks = await Promise.all(chunkNames.map((name) => readChunk(companyId, name)));
      const records = replayChangeLog(concatChangeLogs([...chunks, journal]));
      return { manifest, replica: { records, scope, cursor, epoch, appliedMutationIds } };
    },

    async write(companyId, replica, previous) {
      if (!previous) {
        await remove(companyId);
        return writeAllRecords(companyId, replica, EMPTY_LAYOUT);
      }
      const log = diffRecords(replica.records, previous.replica.records);
      const maxAppendedCount = getMaxAppendedCount(replica.records);
      // A full resync always takes this path, so no record of a former role or branch stays on disk.
      if (countChanges(log) > maxAppendedCount)
        return writeAllRecords(companyId, replica, previous.manifest);

      const stored = await appendChanges(companyId, replica, previous.manifest, log);
      // A record that has left a manager's branch must leave the older chunks too.
      const hasLostRecord = Boolean(replica.scope.unitId) && hasRemoval(log);
      const isCompactionDue = hasLostRecord || stored.manifest.appendedCount > maxAppendedCount;
      return isCompactionDue ? compact(companyId, stored) : stored;
    },

    removeOrphanChunks,

    remove,

    async listCompanyIds() {
      const keys = [...(await manifestStorage.listKeys()), ...(await chunkStorage.listKeys())];
      return [...new Set(keys.map((key) => key.replace(/\/.*/, '')))];
    },
  };
}
