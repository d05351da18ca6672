import { useMemo } from 'react';

import { useCompanyRecords, useCompanyView, useToday } from '@/hooks/data';
import { buildDashboard, type Dashboard } from '@/lib/home/dashboard';

/** Undefined until the phone has the company's records. */
export function useDashboard(): Dashboard | undefined {
  const records = useCompanyRecords();
  const isReady = useCompanyView((view) => view.status === 'ready');
  const today = useToday();
  return useMemo(
    () => (isReady ? buildDashboard(records, today) : undefined),
    [isReady, records, today],
  );
}
