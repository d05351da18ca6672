import type { CollectionName } from '@/api/types';
import { COLLECTION_NAMES, createCompanyRecords, type CompanyRecords } from '@/lib/companyRecords';
import type { IdentifiedRecord, RecordChange, RecordTable } from '@/lib/records';

export type Change = RecordChange<IdentifiedRecord>;

/** The changes of each collection, oldest first. */
export type ChangeLog = Partial<Record<CollectionName, readonly Change[]>>;

function buildChangeLog(listChanges: (collection: CollectionName) => readonly Change[]): ChangeLog {
  const log: ChangeLog = {};
  for (const collection of COLLECTION_NAMES) {
    const changes = listChanges(collection);
    if (changes.length > 0) log[collection] = changes;
  }
  return log;
}

export function countChanges(log: ChangeLog): number {
  return Object.values(log).reduce((count, changes) => count + changes.length, 0);
}

export function hasRemoval(log: ChangeLog): boolean {
  return Object.values(log).some((changes) => changes.some((change) => typeof change === 'string'));
}

/** The changes that turn an empty company into `records`. */
export function listAllRecords(records: CompanyRecords): ChangeLog {
  return buildChangeLog((collection) => records[collection].toArray());
}

/** The changes that turn `previous` into `records`. */
export function diffRecords(records: CompanyRecords, previous: CompanyRecords): ChangeLog {
  return buildChangeLog((collection) => {
    const table: RecordTable<IdentifiedRecord> = records[collection];
    return table.getChangedIds(previous[collection]).map((id) => table.get(id) ?? id);
  });
}

export function concatChangeLogs(logs: readonly ChangeLog[]): ChangeLog {
  return buildChangeLog((collection) =>
    ([] as Change[]).concat(...logs.map((log) => log[collection] ?? [])),
  );
}

/** Applies `log` to an empty company. */
export function replayChangeLog(log: ChangeLog): CompanyRecords {
  let records = createCompanyRecords();
  for (const collection of COLLECTION_NAMES) {
    const table: RecordTable<IdentifiedRecord> = records[collection];
    records = { ...records, [collection]: table.applyChanges(log[collection] ?? []) };
  }
  return records;
}
