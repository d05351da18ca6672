import type { CollectionName, SyncRecords } from '@/api/types';

import { RecordTable } from './records';

export type RecordOf<Name extends CollectionName> = SyncRecords[Name][number];

/** Everything that one user may read of one company. Immutable: a change shares the untouched tables. */
export type CompanyRecords = { readonly [Name in CollectionName]: RecordTable<RecordOf<Name>> };

export function createCompanyRecords(records: Partial<SyncRecords> = {}): CompanyRecords {
  return {
    companies: RecordTable.from(records.companies),
    units: RecordTable.from(records.units),
    workers: RecordTable.from(records.workers),
    items: RecordTable.from(records.items),
    fallSystems: RecordTable.from(records.fallSystems),
    kits: RecordTable.from(records.kits),
    checklists: RecordTable.from(records.checklists),
    workwearStocks: RecordTable.from(records.workwearStocks),
    workwearIssues: RecordTable.from(records.workwearIssues),
    handovers: RecordTable.from(records.handovers),
    recalls: RecordTable.from(records.recalls),
    inspectionBatches: RecordTable.from(records.inspectionBatches),
  };
}

export const COLLECTION_NAMES = Object.keys(createCompanyRecords()) as readonly CollectionName[];

/** Inserts or replaces `changedRecords` in one collection. */
export function putRecords<Name extends CollectionName>(
  records: CompanyRecords,
  collection: Name,
  changedRecords: Iterable<RecordOf<Name>>,
): CompanyRecords {
  const table = records[collection].setMany(changedRecords);
  return table === records[collection] ? records : { ...records, [collection]: table };
}

export function removeRecords(
  records: CompanyRecords,
  collection: CollectionName,
  ids: Iterable<string>,
): CompanyRecords {
  const table = records[collection].deleteMany(ids);
  return table === records[collection] ? records : { ...records, [collection]: table };
}
