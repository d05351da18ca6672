import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui';
import { useRefresh, useSyncStatus } from '@/hooks/data';

/** Stands in for a screen's content until the first pull: `skeleton` while it runs, or why it failed. */
export function RecordsPendingState({ skeleton }: { skeleton: ReactNode }) {
  const { errorCode, isOffline } = useSyncStatus();
  const { refresh } = useRefresh();
  return errorCode || isOffline ? <ErrorState isOffline={isOffline} onRetry={refresh} /> : skeleton;
}
