import type { SyncStatus } from '@/hooks/data/useSyncStatus';

export type SyncSummaryState =
  'needsDecision' | 'offline' | 'failing' | 'sending' | 'neverSynced' | 'synced';

/** The one thing that the user most needs to know about `status`. */
export function getSyncSummaryState(status: SyncStatus): SyncSummaryState {
  if (status.failedCount + status.failedUploadCount > 0) return 'needsDecision';
  if (status.isOffline) return 'offline';
  if (status.errorCode) return 'failing';
  if (status.waitingCount + status.pendingUploadCount > 0) return 'sending';
  return status.lastSyncedAt ? 'synced' : 'neverSynced';
}
