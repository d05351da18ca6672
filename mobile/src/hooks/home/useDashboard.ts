import { useMemo } from 'react';

import { useReadyRecord, useToday } from '@/hooks/data';
import { buildDashboard, type Dashboard } from '@/lib/home/dashboard';

/** Undefined until the phone has the company's records. */
export function useDashboard(): Dashboard | undefined {
  const records = useReadyRecord((readyRecords) => readyRecords);
  const today = useToday();
  return useMemo(() => records && buildDashboard(records, today), [records, today]);
}
