import { COLLECTION_NAMES, createCompanyRecords, type CompanyRecords } from '@/lib/companyRecords';
import type { IdentifiedRecord } from '@/lib/records';

import { isWithinValueLimit, type UserStorage } from '../storage/userStorage';
import type { Replica } from './types';

const FORMAT_VERSION = 1;

/** Room for the envelope around a chunk. */
const ENVELOPE_PADDING = ' '.repeat(100);

/** Names the chunks that make up the replica. Writing it is what commits a change. */
interface Manifest extends Omit<Replica, 'records'> {
  revision: number;
  /** By `<collection>/<shardIndex>`: the revision that wrote the shard, and its number of chunks. */
  shards: Record<string, [revision: number, chunkCount: number]>;
}

export interface StoredReplica {
  replica: Replica;
  manifest: Manifest;
}

/**
 * A changed shard is written under a new key and the manifest last, so the stored replica is always
 * exactly one server state, wherever the app is killed.
 */
export interface ReplicaStorage {
  /** Rejects if the replica is damaged. */
  read(companyId: string): Promise<StoredReplica | undefined>;
  /** Writes only the shards that differ from `previous`; without one, replaces whatever is stored. */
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

function toChunkKey(
  companyId: string,
  shardName: string,
  revision: number,
  chunkIndex: number,
): string {
  return `${companyId}/${shardName}/${revision}.${chunkIndex}`;
}

function listShardKeys(
  companyId: string,
  shardName: string,
  [revision, chunkCount]: [number, number],
): string[] {
  return Array.from({ length: chunkCount }, (_, index) =>
    toChunkKey(companyId, shardName, revision, index),
  );
}

function listChunkKeys(companyId: string, shards: Manifest['shards']): string[] {
  return Object.entries(shards).flatMap(([shardName, location]) =>
    listShardKeys(companyId, shardName, location),
  );
}

function splitIntoChunks(records: IdentifiedRecord[]): IdentifiedRecord[][] {
  if (records.length === 0) return [];
  if (records.length === 1 || isWithinValueLimit(JSON.stringify(records) + ENVELOPE_PADDING))
    return [records];
  const middle = Math.ceil(records.length / 2);
  return [...splitIntoChunks(records.slice(0, middle)), ...splitIntoChunks(records.slice(middle))];
}

function listChangedShards(records: CompanyRecords, previousRecords: CompanyRecords | undefined) {
  const changedShards: { shardName: string; chunks: IdentifiedRecord[][] }[] = [];
  for (const collection of COLLECTION_NAMES) {
    records[collection].shards.forEach((shard, shardIndex) => {
      if (shard === previousRecords?.[collection].shards[shardIndex]) return;
      changedShards.push({
        shardName: `${collection}/${shardIndex}`,
        chunks: splitIntoChunks([...shard.values()]),
      });
    });
  }
  return changedShards;
}

export function createReplicaStorage(storage: UserStorage): ReplicaStorage {
  const manifestStorage = storage.openNamespace<Manifest>('replica', FORMAT_VERSION);
  const chunkStorage = storage.openNamespace<IdentifiedRecord[]>('replicaChunk', FORMAT_VERSION);

  async function removeOrphanChunks(
    companyId: string,
    stored: StoredReplica | undefined,
  ): Promise<void> {
    const liveKeys = new Set(listChunkKeys(companyId, stored?.manifest.shards ?? {}));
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
      const chunkKeys = listChunkKeys(companyId, manifest.shards);
      const collections = await Promise.all(
        COLLECTION_NAMES.map(async (collection) => {
          const keys = chunkKeys.filter((key) => key.startsWith(`${companyId}/${collection}/`));
          return [collection, (await chunkStorage.readMany(keys)).flat()];
        }),
      );
      const { scope, cursor, epoch, appliedMutationIds } = manifest;
      const records = createCompanyRecords(Object.fromEntries(collections));
      return { manifest, replica: { records, scope, cursor, epoch, appliedMutationIds } };
    },

    async write(companyId, replica, previous) {
      if (!previous) await remove(companyId);
      const { records, ...position } = replica;
      const revision = (previous?.manifest.revision ?? 0) + 1;
      const shards = { ...previous?.manifest.shards };
      const newChunks: [string, IdentifiedRecord[]][] = [];
      const supersededKeys: string[] = [];
      for (const { shardName, chunks } of listChangedShards(records, previous?.replica.records)) {
        const previousLocation = shards[shardName];
        if (previousLocation)
          supersededKeys.push(...listShardKeys(companyId, shardName, previousLocation));
        if (chunks.length === 0) delete shards[shardName];
        else shards[shardName] = [revision, chunks.length];
        chunks.forEach((chunk, index) =>
          newChunks.push([toChunkKey(companyId, shardName, revision, index), chunk]),
        );
      }

      const manifest = { ...position, revision, shards };
      try {
        await chunkStorage.writeMany(newChunks);
        await manifestStorage.write(companyId, manifest);
      } catch (error) {
        // On a full disk these chunks would take the space that the outbox needs.
        await chunkStorage.removeMany(newChunks.map(([key]) => key)).catch(() => undefined);
        throw error;
      }
      // The write has committed; chunks that stay are removed as orphans at the next start.
      await chunkStorage.removeMany(supersededKeys).catch(() => undefined);
      return { replica, manifest };
    },

    removeOrphanChunks,

    remove,

    async listCompanyIds() {
      const keys = [...(await manifestStorage.listKeys()), ...(await chunkStorage.listKeys())];
      return [...new Set(keys.map((key) => key.replace(/\/.*/, '')))];
    },
  };
}
