import type { Kit } from '@/api/types';

import type { CompanyRecords } from '../companyRecords';
import { memoizeByIdentity } from '../records';
import { sortByText } from '../text';
import { filterByQuery } from '../textSearch';

const sortKits = memoizeByIdentity((kits: CompanyRecords['kits']) =>
  sortByText(kits.toArray(), ({ name }) => name),
);

/** The kits whose name, code, holder or unit matches `query`, by name. */
export function listKits(records: CompanyRecords, query: string): readonly Kit[] {
  return filterByQuery(sortKits(records.kits), query, (kit) => [
    kit.name,
    kit.code,
    records.workers.get(kit.holderWorkerId)?.fullName,
    records.units.get(kit.unitId)?.name,
  ]);
}
