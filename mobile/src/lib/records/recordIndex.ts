import { memoizeByIdentity } from './memoize';
import type { IdentifiedRecord, RecordShard, RecordTable } from './recordTable';

/** A secondary index. Results are in no meaningful order. */
interface RecordIndex<T extends IdentifiedRecord> {
  /** Probes every shard. To look up hundreds of keys in one table, call `groupAll` instead. */
  findAll(table: RecordTable<T>, key: string): readonly T[];
  groupAll(table: RecordTable<T>): ReadonlyMap<string, readonly T[]>;
  /** Indexes `shard` ahead of its first use. */
  indexShard(shard: RecordShard<T>): void;
}

/**
 * Defines an index over `getKey`; a record without a key is left out. Call it once, at module level. Each shard is
 * indexed on first use, so a lookup after a one-record change indexes one shard again.
 */
export function createRecordIndex<T extends IdentifiedRecord>(
  getKey: (record: T) => string | null | undefined,
): RecordIndex<T> {
  const groupShard = memoizeByIdentity((shard: RecordShard<T>) => {
    const groups = new Map<string, T[]>();
    shard.forEach((record) => {
      const key = getKey(record);
      if (key) appendToGroup(groups, key, record);
    });
    return groups;
  });

  return {
    indexShard: groupShard,
    findAll(table, key) {
      const matches: T[] = [];
      for (const shard of table.shards) {
        const group = groupShard(shard).get(key);
        if (group) matches.push(...group);
      }
      return matches;
    },
    groupAll: memoizeByIdentity((table: RecordTable<T>) => {
      const groups = new Map<string, T[]>();
      for (const shard of table.shards) {
        groupShard(shard).forEach((records, key) => {
          for (const record of records) appendToGroup(groups, key, record);
        });
      }
      return groups;
    }),
  };
}

function appendToGroup<T>(groups: Map<string, T[]>, key: string, record: T): void {
  const group = groups.get(key);
  if (group) group.push(record);
  else groups.set(key, [record]);
}
