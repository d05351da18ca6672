import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui';
import { useRefresh, useSyncStatus } from '@/hooks/data';

/** Stands in for a screen's content until the first pull: `skeleton` while it runs, or why it failed. */
export function RecordsPendingState({ skeleton }: { skeleton: ReactNode }) {
  const { t } = useTranslation(['errors', 'home']);
  const { errorCode, isOffline } = useSyncStatus();
  const { refresh } = useRefresh();
  if (isOffline)
    return <ErrorState isOffline message={t('home:firstPull.message')} onRetry={refresh} />;
  if (!errorCode) return skeleton;
  return <ErrorState message={t(errorCode, { defaultValue: t('unknown') })} onRetry={refresh} />;
}
