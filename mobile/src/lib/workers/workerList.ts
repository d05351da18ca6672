import type { Unit, Worker } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { createSortedSelector, memoizeByIdentity, type RecordTable } from '@/lib/records';
import { getSortKey, isBlank } from '@/lib/text';
import { createQueryMatcher, toSearchText } from '@/lib/textSearch';

import type { HoldingSummary } from './heldEquipment';

export type WorkerFilter = 'all' | 'needsAttention' | 'inactive';

const sortWorkers = createSortedSelector<Worker>({
  getGroupKey: ({ active }) => (active ? 'active' : 'inactive'),
  getSortKey: ({ fullName }) => getSortKey(fullName),
});

const indexWorkers = memoizeByIdentity((workers: RecordTable<Worker>) =>
  sortWorkers(workers).map((worker) => ({
    worker,
    searchText: toSearchText(`${worker.fullName} ${worker.employeeCode ?? ''}`),
  })),
);

const indexUnits = memoizeByIdentity(
  (units: RecordTable<Unit>) =>
    new Map(units.toArray().map(({ id, name }) => [id, toSearchText(name)])),
);

/** Matches name, employee code and unit name. The result is by name, with inactive workers last. */
export function searchWorkers(records: CompanyRecords, query: string): readonly Worker[] {
  if (isBlank(query)) return sortWorkers(records.workers);
  const isMatch = createQueryMatcher(query);
  const unitTexts = indexUnits(records.units);
  return indexWorkers(records.workers)
    .filter(({ worker, searchText }) =>
      isMatch(`${searchText} ${unitTexts.get(worker.unitId) ?? ''}`),
    )
    .map(({ worker }) => worker);
}

/** Whether there is equipment to collect: it must not be used, or its holder is inactive. */
function needsAttention(worker: Worker, holding: HoldingSummary | undefined): boolean {
  return holding !== undefined && (holding.unusableCount > 0 || !worker.active);
}

export function groupWorkers(
  workers: readonly Worker[],
  holdings: ReadonlyMap<string, HoldingSummary>,
): Record<WorkerFilter, readonly Worker[]> {
  return {
    all: workers,
    needsAttention: workers.filter((worker) => needsAttention(worker, holdings.get(worker.id))),
    inactive: workers.filter(({ active }) => !active),
  };
}
