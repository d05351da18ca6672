export { memoizeByIdentity } from './memoize';
export { createRecordIndex } from './recordIndex';
export { getShardIndex, RecordTable } from './recordTable';
export type { IdentifiedRecord, RecordChange, RecordShard } from './recordTable';
export { createShardSelector } from './shardSelector';
