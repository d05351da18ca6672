import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';

import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import type { PermissionStatus } from '@/device/types';
import { useSession } from '@/hooks/data';
import type { Language } from '@/i18n';
import { isSignedIn } from '@/store/session.store';

import { useReminderSchedule } from './useReminderSchedule';

interface ReminderPermission {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  requestPermission: () => Promise<void>;
}

const ReminderPermissionContext = createContext<ReminderPermission | null>(null);

export function useReminderPermission(): ReminderPermission {
  const permission = useContext(ReminderPermissionContext);
  if (!permission) throw new Error('useReminderPermission needs a ReminderProvider');
  return permission;
}

function ReminderSchedule({ language }: { language: Language }) {
  useReminderSchedule(language, useReminderPermission().status);
  return null;
}

interface ReminderProviderProps {
  language: Language;
  children: ReactNode;
}

/** Schedules the signed-in user's reminders, and provides the notification permission. */
export function ReminderProvider({ language, children }: ReminderProviderProps) {
  const { appLifecycle, crashReporter, reminderScheduler } = useDeviceAdapters();
  const session = useSession();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    const readStatus = () =>
      reminderScheduler.getPermission().then(setStatus, crashReporter.recordError);
    void readStatus();
    // The user may have changed the permission in the phone's settings.
    return appLifecycle.subscribe((isForeground) => {
      if (isForeground) void readStatus();
    });
  }, [appLifecycle, crashReporter, reminderScheduler]);

  const permission = useMemo(
    () => ({
      status,
      requestPermission: async () => setStatus(await reminderScheduler.requestPermission()),
    }),
    [status, reminderScheduler],
  );

  return (
    <ReminderPermissionContext value={permission}>
      {isSignedIn(session) && <ReminderSchedule language={language} />}
      {children}
    </ReminderPermissionContext>
  );
}
