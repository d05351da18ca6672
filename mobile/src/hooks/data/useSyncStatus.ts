import { useCallback, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { DataErrorCode } from '@/sync/errorCode';
import { isWaitingUpload, type Upload } from '@/sync/files/uploadQueue';
import { isFailedEntry, type OutboxEntry } from '@/sync/outbox/types';

import { useScreenStore } from './useScreenStore';
import { useSessionActions, useSyncEngine } from './useSession';

/** Counts cover all of the user's companies. */
export interface SyncStatus {
  /** Mutations that the server has not acknowledged, failed ones included. Files do not count. */
  waitingCount: number;
  /** Mutations in conflict or rejected, which need the user's decision. */
  failedCount: number;
  pendingUploadCount: number;
  failedUploadCount: number;
  isOffline: boolean;
  lastSyncedAt: string | null;
  /** Why the last push, pull or upload failed. It is retried by itself. */
  errorCode: DataErrorCode | undefined;
}

/** The entries that the server has not acknowledged, in the order of saving. */
export function useWaitingEntries(): readonly OutboxEntry[] {
  return useScreenStore(
    useSyncEngine().outboxStore,
    useShallow(({ entries }) => entries.filter((entry) => entry.state !== 'acknowledged')),
  );
}

/** The files that are pending or were rejected. */
export function useWaitingUploads(): readonly Upload[] {
  return useScreenStore(
    useSyncEngine().uploadsStore,
    useShallow(({ uploadsByRef }) => [...uploadsByRef.values()].filter(isWaitingUpload)),
  );
}

export function useSyncStatus(): SyncStatus {
  const entries = useWaitingEntries();
  const uploads = useWaitingUploads();
  const { statusStore } = useSyncEngine();
  const isOffline = useScreenStore(statusStore, (state) => state.isOffline);
  const lastSyncedAt = useScreenStore(statusStore, (state) => state.lastSyncedAt);
  const errorCode = useScreenStore(
    statusStore,
    ({ errorCodes }) => errorCodes.push ?? errorCodes.pull ?? errorCodes.upload,
  );
  const pendingUploadCount = uploads.filter((upload) => upload.state === 'pending').length;
  return {
    waitingCount: entries.length,
    failedCount: entries.filter(isFailedEntry).length,
    pendingUploadCount,
    failedUploadCount: uploads.length - pendingUploadCount,
    isOffline,
    lastSyncedAt,
    errorCode,
  };
}

/** For pull-to-refresh and "Sync now". `refresh` never rejects, and does not wait for files. */
export function useRefresh() {
  const engine = useSyncEngine();
  const { refreshAccount } = useSessionActions();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    void engine.syncFiles();
    await Promise.allSettled([
      engine.syncRecords(),
      refreshAccount(),
      engine.queryClient.refetchQueries({ type: 'active' }),
    ]);
    setIsRefreshing(false);
  }, [engine, refreshAccount]);
  return { isRefreshing, refresh };
}

export function useResolutions() {
  const { resolutions, writer } = useSyncEngine();
  return useMemo(
    () => ({ ...resolutions, replacePayload: writer.replacePayload }),
    [resolutions, writer],
  );
}
