import type { Defect } from '@/api/types';
import { putRecords, type CompanyRecords } from '@/lib/companyRecords';

/** The collections whose records have defects and a due date of their own. */
export type EquipmentCollection = 'items' | 'fallSystems';

/** Skips a record that is unknown, is retired or has this defect open already. */
export function openDefect<Name extends EquipmentCollection>(
  records: CompanyRecords,
  collection: Name,
  ids: readonly string[],
  defect: Defect,
): CompanyRecords {
  const changedRecords = ids.flatMap((id) => {
    const record = records[collection].get(id);
    if (!record || record.retiredOn || record.openDefects.some((open) => open.id === defect.id))
      return [];
    return [{ ...record, openDefects: [...record.openDefects, defect] }];
  });
  return putRecords(records, collection, changedRecords);
}
