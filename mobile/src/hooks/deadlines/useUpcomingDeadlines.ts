import { useMemo } from 'react';

import { takeDeadlines } from '@/lib/deadlines/calendar';
import { isMonthPeriod, type Deadline } from '@/lib/deadlines/deadlines';

import { useCalendar } from './useCalendar';

/** The next `limit` deadlines from today on. */
export function useUpcomingDeadlines(limit: number): Deadline[] {
  const calendar = useCalendar();
  return useMemo(() => {
    const months = calendar?.filter(({ period }) => isMonthPeriod(period)) ?? [];
    return takeDeadlines(months, limit).flatMap(({ deadlines }) => deadlines);
  }, [calendar, limit]);
}
