import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { useCompanyView, useToday } from '@/hooks/data';
import { getReadyRecords, useDeferredRecords } from '@/hooks/equipment/useDeferredRecords';
import { buildDashboard, type Dashboard } from '@/lib/home/dashboard';

/** Undefined until the phone has the company's records. */
export function useDashboard(): Dashboard | undefined {
  const isFocused = useIsFocused();
  const deferredRecords = useDeferredRecords();
  // While Home is covered, a save does not wait for it. In view, its counts are always current.
  const records = useCompanyView((view) => (isFocused ? getReadyRecords(view) : deferredRecords));
  const today = useToday();
  return useMemo(() => records && buildDashboard(records, today), [records, today]);
}
