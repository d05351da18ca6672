import { useDeferredValue, useMemo } from 'react';

import { useCompanyView, useToday } from '@/hooks/data';
import { buildCalendar, type CalendarSection } from '@/lib/deadlines/calendar';

/** Undefined until the phone has the company's records. */
export function useCalendar(unitId?: string): CalendarSection[] | undefined {
  const today = useToday();
  // The tabs stay mounted under other screens, whose saves must not wait for the calendar.
  const records = useDeferredValue(
    useCompanyView((view) => (view.status === 'ready' ? view.records : undefined)),
  );
  return useMemo(() => records && buildCalendar(records, today, unitId), [records, today, unitId]);
}
