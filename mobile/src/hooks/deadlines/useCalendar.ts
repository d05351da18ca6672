import { useMemo } from 'react';

import { useToday } from '@/hooks/data';
import { useDeferredRecords } from '@/hooks/equipment/useDeferredRecords';
import { buildCalendar, type CalendarSection } from '@/lib/deadlines/calendar';

/** Undefined until the phone has the company's records. */
export function useCalendar(unitId?: string): CalendarSection[] | undefined {
  const today = useToday();
  const records = useDeferredRecords();
  return useMemo(() => records && buildCalendar(records, today, unitId), [records, today, unitId]);
}
