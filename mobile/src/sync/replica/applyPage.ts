import type { PullResponse } from '@/api/types';
import { COLLECTION_NAMES, type CompanyRecords } from '@/lib/companyRecords';
import type { IdentifiedRecord, RecordTable } from '@/lib/records';

/** Returns `records` itself when the page changes nothing. */
export function applyPage(
  records: CompanyRecords,
  page: Pick<PullResponse, 'records' | 'removals'>,
): CompanyRecords {
  let result = records;
  for (const collection of COLLECTION_NAMES) {
    const removedIds = page.removals
      .filter((removal) => removal.collection === collection)
      .map(({ id }) => id);
    const table: RecordTable<IdentifiedRecord> = records[collection];
    const nextTable = table.deleteMany(removedIds).setMany(page.records[collection]);
    if (nextTable !== table) result = { ...result, [collection]: nextTable };
  }
  return result;
}
