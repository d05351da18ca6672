export { memoizeByIdentity } from './memoize';
export { createRecordIndex } from './recordIndex';
export { getShardIndex, RecordTable } from './recordTable';
export type { IdentifiedRecord, RecordChange, RecordShard } from './recordTable';
export { createShardSelector } from './shardSelector';
export { createSortedSelector, MAX_UPDATE_COUNT, updateSortedRecords } from './sortedRecords';
export type { RecordOrder } from './sortedRecords';
