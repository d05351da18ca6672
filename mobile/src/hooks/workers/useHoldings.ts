import { useMemo } from 'react';

import { useCompanyRecords } from '@/hooks/data';
import { useStatusWindow } from '@/hooks/equipment/useStatusWindow';
import { listHeldEquipment, summarizeHoldings } from '@/lib/workers/heldEquipment';

/** What each worker holds, by worker id. */
export function useHoldings() {
  const records = useCompanyRecords();
  const statusWindow = useStatusWindow();
  return useMemo(() => summarizeHoldings(records, statusWindow), [records, statusWindow]);
}

/** One worker's kits and single items, worst first. */
export function useHeldEquipment(workerId: string) {
  const records = useCompanyRecords();
  const statusWindow = useStatusWindow();
  return useMemo(
    () => listHeldEquipment(records, workerId, statusWindow),
    [records, workerId, statusWindow],
  );
}
