import type { IdentifiedRecord, RecordShard, RecordTable } from './recordTable';

type Primitive = string | number | boolean;

/**
 * Defines a selector that returns `select`'s result for each shard of a table, for the caller to merge. Call it once,
 * at module level. A shard is computed again only when it or `parameters` differ from its previous call.
 */
export function createShardSelector<
  T extends IdentifiedRecord,
  Parameters extends Primitive[],
  Result,
>(
  select: (records: T[], ...parameters: Parameters) => Result,
): (table: RecordTable<T>, ...parameters: Parameters) => Result[] {
  const cache = new WeakMap<RecordShard<T>, { parameterKey: string; result: Result }>();

  return (table, ...parameters) => {
    const parameterKey = JSON.stringify(parameters);
    return table.shards.map((shard) => {
      const cached = cache.get(shard);
      if (cached?.parameterKey === parameterKey) return cached.result;
      const result = select([...shard.values()], ...parameters);
      cache.set(shard, { parameterKey, result });
      return result;
    });
  };
}
