export interface IdentifiedRecord {
  readonly id: string;
}

export type RecordShard<T> = ReadonlyMap<string, T>;

/** Part of the stored replica format, as is `getShardIndex`. 50,000 records give about 200 per shard. */
export const SHARD_COUNT = 256;

const EMPTY_SHARD: RecordShard<never> = new Map<string, never>();
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Hashes `id` with 32-bit FNV-1a and folds the result into the range 0 to SHARD_COUNT - 1. */
export function getShardIndex(id: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < id.length; index += 1) {
    hash = Math.imul(hash ^ id.charCodeAt(index), FNV_PRIME);
  }
  return ((hash >>> 16) ^ (hash & 0xffff)) % SHARD_COUNT;
}

/**
 * An immutable collection of records, keyed by id. A write copies only the shards that it touches, so an unchanged
 * shard keeps its identity, and whatever was derived from it or stored for it stays valid.
 */
export class RecordTable<T extends IdentifiedRecord> {
  readonly shards: readonly RecordShard<T>[];
  readonly size: number;
  private cachedRecords: readonly T[] | undefined;

  private constructor(shards: readonly RecordShard<T>[]) {
    this.shards = shards;
    this.size = shards.reduce((count, shard) => count + shard.size, 0);
  }

  static from<T extends IdentifiedRecord>(records: Iterable<T> = []): RecordTable<T> {
    return new RecordTable<T>(new Array<RecordShard<T>>(SHARD_COUNT).fill(EMPTY_SHARD)).setMany(
      records,
    );
  }

  /** Accepts an absent id, so that an optional reference such as `item.kitId` needs no guard. */
  get(id: string | null | undefined): T | undefined {
    return id ? this.shards[getShardIndex(id)]?.get(id) : undefined;
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  /** Returns the same array on every call, in no meaningful order. */
  toArray(): readonly T[] {
    if (!this.cachedRecords) {
      const records: T[] = [];
      for (const shard of this.shards) shard.forEach((record) => records.push(record));
      this.cachedRecords = records;
    }
    return this.cachedRecords;
  }

  set(record: T): RecordTable<T> {
    return this.setMany([record]);
  }

  setMany(records: Iterable<T>): RecordTable<T> {
    const copies = new Map<number, Map<string, T>>();
    for (const record of records) this.getShardCopy(copies, record.id).set(record.id, record);
    return this.replaceShards(copies);
  }

  delete(id: string): RecordTable<T> {
    return this.deleteMany([id]);
  }

  deleteMany(ids: Iterable<string>): RecordTable<T> {
    const copies = new Map<number, Map<string, T>>();
    for (const id of ids) {
      if (this.has(id)) this.getShardCopy(copies, id).delete(id);
    }
    return this.replaceShards(copies);
  }

  /** Returns the ids that were added, replaced or deleted since `previous`, reading only the shards that differ. */
  getChangedIds(previous: RecordTable<T>): string[] {
    if (previous === this) return [];
    return this.shards.flatMap((shard, shardIndex) => {
      const previousShard = previous.shards[shardIndex] ?? EMPTY_SHARD;
      if (shard === previousShard) return [];
      const ids = new Set([...shard.keys(), ...previousShard.keys()]);
      return [...ids].filter((id) => shard.get(id) !== previousShard.get(id));
    });
  }

  private getShardCopy(copies: Map<number, Map<string, T>>, id: string): Map<string, T> {
    const shardIndex = getShardIndex(id);
    let copy = copies.get(shardIndex);
    if (!copy) {
      copy = new Map(this.shards[shardIndex]);
      copies.set(shardIndex, copy);
    }
    return copy;
  }

  private replaceShards(copies: ReadonlyMap<number, RecordShard<T>>): RecordTable<T> {
    if (copies.size === 0) return this;
    return new RecordTable(this.shards.map((shard, shardIndex) => copies.get(shardIndex) ?? shard));
  }
}
