import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DataErrorCode } from '@/sync/errorCode';

export type SyncTaskName = 'push' | 'upload' | 'pull';

export interface SyncStatusState {
  /** The phone reports no connection, or the last request got no answer. */
  isOffline: boolean;
  /** The `errors` key of each task's last run, if that failed. */
  errorCodes: Partial<Record<SyncTaskName, DataErrorCode>>;
  /** The end of the last complete pull. */
  lastSyncedAt: string | null;
}

export type SyncStatusStore = StoreApi<SyncStatusState>;

export function createSyncStatusStore(
  initialState: Pick<SyncStatusState, 'isOffline' | 'lastSyncedAt'>,
): SyncStatusStore {
  return createStore<SyncStatusState>(() => ({
    ...initialState,
    errorCodes: {},
  }));
}
