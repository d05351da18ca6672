import { useMemo } from 'react';

import { useToday } from '@/hooks/data';
import { useDeferredRecords } from '@/hooks/equipment/useDeferredRecords';
import { listUpcomingDeadlines } from '@/lib/deadlines/calendar';
import type { Deadline } from '@/lib/deadlines/deadlines';

/** The next `limit` deadlines from today on. */
export function useUpcomingDeadlines(limit: number): Deadline[] {
  const today = useToday();
  const records = useDeferredRecords();
  return useMemo(
    () => (records ? listUpcomingDeadlines(records, today, limit) : []),
    [records, today, limit],
  );
}
