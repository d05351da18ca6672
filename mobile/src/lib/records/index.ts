export { memoizeByIdentity } from './memoize';
export { createRecordIndex } from './recordIndex';
export { getShardIndex, RecordTable, SHARD_COUNT } from './recordTable';
export type { IdentifiedRecord, RecordShard } from './recordTable';
export { createShardSelector } from './shardSelector';
