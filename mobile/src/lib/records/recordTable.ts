export interface IdentifiedRecord {
  readonly id: string;
}

export type RecordShard<T> = ReadonlyMap<string, T>;

/** A record to insert or replace, or the id of one to delete. */
export type RecordChange<T> = T | string;

/** 50,000 records give about 200 per shard. */
const SHARD_COUNT = 256;

const EMPTY_SHARD: RecordShard<never> = new Map<string, never>();
const FNV_PRIME = 0x01000193;
const HASHED_SUFFIX_LENGTH = 4;
const TIMESTAMP_DIGIT_INDEX = 7;

/**
 * Returns 0 to SHARD_COUNT - 1. Every lookup calls this, so it hashes only the characters that vary most: the last
 * ones, and for a time-based UUID, whose end is constant, the lowest digit of the timestamp.
 */
export function getShardIndex(id: string): number {
  let hash = Math.imul(id.charCodeAt(TIMESTAMP_DIGIT_INDEX), FNV_PRIME);
  for (let index = Math.max(0, id.length - HASHED_SUFFIX_LENGTH); index < id.length; index += 1) {
    hash = Math.imul(hash ^ id.charCodeAt(index), FNV_PRIME);
  }
  return ((hash >>> 16) ^ (hash & 0xffff)) % SHARD_COUNT;
}

/**
 * An immutable collection of records, keyed by id. A write copies only the shards that it touches, so an unchanged
 * shard keeps its identity, and whatever was derived from it stays valid.
 */
export class RecordTable<T extends IdentifiedRecord> {
  readonly shards: readonly RecordShard<T>[];
  readonly size: number;
  /** Shared by a table and all that derive from it: the key for a cache that follows one table's changes. */
  readonly lineage: object;
  private cachedRecords: readonly T[] | undefined;

  private constructor(shards: readonly RecordShard<T>[], size: number, lineage: object) {
    this.shards = shards;
    this.size = size;
    this.lineage = lineage;
  }

  static from<T extends IdentifiedRecord>(records: Iterable<T> = []): RecordTable<T> {
    const shards = new Array<RecordShard<T>>(SHARD_COUNT).fill(EMPTY_SHARD);
    return new RecordTable(shards, 0, {}).setMany(records);
  }

  /** Accepts an absent id, so that an optional reference such as `item.kitId` needs no guard. */
  get(id: string | null | undefined): T | undefined {
    return id ? this.shards[getShardIndex(id)]?.get(id) : undefined;
  }

  /** Leaves out the ids that the table lacks. */
  getMany(ids: readonly string[]): T[] {
    return ids.flatMap((id) => this.get(id) ?? []);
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
    return this.applyChanges(records);
  }

  delete(id: string): RecordTable<T> {
    return this.deleteMany([id]);
  }

  deleteMany(ids: Iterable<string>): RecordTable<T> {
    return this.applyChanges([...ids].filter((id) => this.has(id)));
  }

  /** Applies `changes` in their order. */
  applyChanges(changes: Iterable<RecordChange<T>>): RecordTable<T> {
    const copies = new Map<number, Map<string, T>>();
    for (const change of changes) {
      if (typeof change === 'string') this.getShardCopy(copies, change).delete(change);
      else this.getShardCopy(copies, change.id).set(change.id, change);
    }
    return this.replaceShards(copies);
  }

  /** Returns the ids that were added, replaced or deleted since `previous`, reading only the shards that differ. */
  getChangedIds(previous: RecordTable<T>): string[] {
    if (previous === this) return [];
    const ids: string[] = [];
    this.shards.forEach((shard, shardIndex) => {
      const previousShard = previous.shards[shardIndex] ?? EMPTY_SHARD;
      if (shard === previousShard) return;
      shard.forEach((record, id) => {
        if (record !== previousShard.get(id)) ids.push(id);
      });
      previousShard.forEach((_record, id) => {
        if (!shard.has(id)) ids.push(id);
      });
    });
    return ids;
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
    const shards = this.shards.slice();
    let { size } = this;
    copies.forEach((copy, shardIndex) => {
      size += copy.size - (shards[shardIndex]?.size ?? 0);
      shards[shardIndex] = copy;
    });
    return new RecordTable(shards, size, this.lineage);
  }
}
