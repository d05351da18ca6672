import type { HoldfastApi } from '@/api/holdfastApi';
import type { User } from '@/api/types';
import { isSignedIn, type SessionState, type SignedInSession } from '@/store/session.store';
import type { SyncEngine } from '@/sync/engine';
import type { SessionActions } from '@/sync/session/sessionManager';

import { SessionActionsContext, SessionContext, useDataContext } from './contexts';

export function useSession(): SessionState {
  return useDataContext(SessionContext);
}

export function useSessionActions(): SessionActions {
  return useDataContext(SessionActionsContext);
}

export function useSignedInSession(): SignedInSession {
  const session = useSession();
  if (!isSignedIn(session))
    throw new Error(`This hook needs a signed-in user, got status ${session.status}`);
  return session;
}

export function useUser(): User {
  return useSignedInSession().user;
}

/** For what works online only. Records are read from the view and written through `useEnqueue`. */
export function useApi(): HoldfastApi {
  return useSignedInSession().services.api;
}

export function useSyncEngine(): SyncEngine {
  return useSignedInSession().services.engine;
}
