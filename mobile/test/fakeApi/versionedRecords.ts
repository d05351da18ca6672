import type { Mutation, MutationType, VersionedRecord } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import type { VersionedCollection } from '@/sync/reducers/recordWrites';

const VERSIONED_COLLECTIONS: Partial<Record<MutationType, VersionedCollection>> = {
  'company.update': 'companies',
  'unit.update': 'units',
  'unit.delete': 'units',
  'worker.update': 'workers',
  'worker.delete': 'workers',
  'item.update': 'items',
  'item.delete': 'items',
  'fallSystem.update': 'fallSystems',
  'fallSystem.delete': 'fallSystems',
  'kit.update': 'kits',
  'kit.delete': 'kits',
  'checklist.update': 'checklists',
  'checklist.delete': 'checklists',
  'workwearStock.update': 'workwearStocks',
  'workwearStock.delete': 'workwearStocks',
};

/** Returns the record whose version `mutation` must be based on; undefined when its type needs none or it is gone. */
export function findVersionedRecord(
  records: CompanyRecords,
  mutation: Pick<Mutation, 'type' | 'recordId'>,
): VersionedRecord | undefined {
  const collection = VERSIONED_COLLECTIONS[mutation.type];
  return collection && records[collection].get(mutation.recordId);
}
