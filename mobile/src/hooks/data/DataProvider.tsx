import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { ApiFactory } from '@/api/holdfastApi';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { isSignedIn } from '@/store/session.store';
import { createTodayStore, keepTodayCurrent } from '@/store/today.store';
import { createSessionManager } from '@/sync/session/sessionManager';

import { SessionActionsContext, SessionContext, TodayContext } from './contexts';

interface DataProviderProps {
  /** Read once, when the provider mounts. */
  createApi: ApiFactory;
  children: ReactNode;
}

/** Restores the session and runs sync for as long as it is mounted. */
export function DataProvider({ createApi, children }: DataProviderProps) {
  const devices = useDeviceAdapters();
  const { clock, appLifecycle } = devices;
  const [sessionManager] = useState(() => createSessionManager({ createApi, devices }));
  const [todayStore] = useState(() => createTodayStore(clock));
  const [signedOutQueryClient] = useState(
    () => new QueryClient({ defaultOptions: { mutations: { networkMode: 'always', gcTime: 0 } } }),
  );
  const session = useStore(sessionManager.store);

  useEffect(() => {
    void sessionManager.actions.restoreSession();
    return () => void sessionManager.close();
  }, [sessionManager]);
  useEffect(
    () => keepTodayCurrent(todayStore, clock, appLifecycle),
    [todayStore, clock, appLifecycle],
  );

  const queryClient = isSignedIn(session)
    ? session.services.engine.queryClient
    : signedOutQueryClient;
  return (
    <SessionActionsContext value={sessionManager.actions}>
      <SessionContext value={session}>
        <TodayContext value={todayStore}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </TodayContext>
      </SessionContext>
    </SessionActionsContext>
  );
}
