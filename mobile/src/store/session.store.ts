import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HoldfastApi } from '@/api/holdfastApi';
import type { CompanyMembership, User } from '@/api/types';
import type { SyncEngine } from '@/sync/engine';

/** The services of one sign-in. They stop working when it ends. */
interface UserServices {
  api: HoldfastApi;
  engine: SyncEngine;
}

export interface SignedInSession {
  status: 'profileMissing' | 'noCompany' | 'ready';
  user: User;
  memberships: readonly CompanyMembership[];
  /** Null only while `memberships` is empty. */
  companyId: string | null;
  services: UserServices;
}

export type SessionState =
  | { status: 'loading' }
  /** While `damagedEntryCount` is above 0, only `discardDamagedEntries` leads on. */
  | { status: 'storageError'; damagedEntryCount: number }
  /** `expiredEmail` is set when the server, not the user, ended the session. */
  | { status: 'signedOut'; expiredEmail: string | null }
  | SignedInSession;

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ status: 'loading' }));
}

export function isSignedIn(session: SessionState): session is SignedInSession {
  return 'user' in session;
}
