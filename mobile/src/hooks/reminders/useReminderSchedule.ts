import { useEffect, useMemo } from 'react';

import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import type { PermissionStatus } from '@/device/types';
import { useCompanyViews, useUser } from '@/hooks/data';
import type { Language } from '@/i18n';

import { createReminderService } from './reminderService';

/** A pull of several pages, or a run of saves, causes one rebuild. */
const DEBOUNCE_MS = 300;

/** Rebuilds the reminders of all the user's companies whenever one of their inputs changes. */
export function useReminderSchedule(language: Language, permission: PermissionStatus | undefined) {
  const devices = useDeviceAdapters();
  const { id: userId, reminderDays } = useUser();
  const views = useCompanyViews();
  const service = useMemo(() => createReminderService(devices, userId), [devices, userId]);

  useEffect(() => {
    // Planning without a company that is still being read would cancel its reminders.
    if (!permission || views.some(({ status }) => status === 'reading')) return;
    const companies =
      permission === 'granted' ? views.filter(({ status }) => status === 'ready') : [];
    const controller = new AbortController();
    const rebuild = () =>
      service.rebuildReminders({ companies, reminderDays, language, signal: controller.signal });
    const timer = setTimeout(rebuild, DEBOUNCE_MS);
    // Leaving the app rebuilds too, because a background app's timer may never fire.
    const unsubscribe = devices.appLifecycle.subscribe(rebuild);
    return () => {
      controller.abort();
      clearTimeout(timer);
      unsubscribe();
    };
  }, [devices, service, views, permission, reminderDays, language]);
}
