import { useMemo } from 'react';

import { useCompanyRecords } from '@/hooks/data';
import { getBranchUnitIds } from '@/lib/unitTree';
import { groupWorkers, searchWorkers } from '@/lib/workers/workerList';

import { useHoldings } from './useHoldings';

/** The workers that match `query`, by filter. `unitId` limits them to that unit's branch. */
export function useWorkerList(query: string, unitId: string | undefined) {
  const records = useCompanyRecords();
  const holdings = useHoldings();
  const groups = useMemo(() => {
    const matches = searchWorkers(records, query);
    if (!unitId) return groupWorkers(matches, holdings);
    const branchUnitIds = getBranchUnitIds(records, unitId);
    const branchMatches = matches.filter((worker) => branchUnitIds.has(worker.unitId));
    return groupWorkers(branchMatches, holdings);
  }, [records, holdings, query, unitId]);
  return { groups, holdings };
}
