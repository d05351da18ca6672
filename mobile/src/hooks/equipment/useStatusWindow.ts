import { useMemo } from 'react';

import { useToday, useUser } from '@/hooks/data';
import { createStatusWindow, type StatusWindow } from '@/lib/status';

/** Today, and the last date that the user's reminder days count as due. */
export function useStatusWindow(): StatusWindow {
  const today = useToday();
  const { reminderDays } = useUser();
  return useMemo(() => createStatusWindow(today, reminderDays), [today, reminderDays]);
}
