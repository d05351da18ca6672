import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useSyncStatus } from '@/hooks/data';
import { useFormats } from '@/i18n/useFormats';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** Says when work has not reached the server, or when the records may be out of date. */
export function SyncBanner() {
  const { t } = useTranslation('sync');
  const { formatRecentInstant } = useFormats();
  const { waitingCount, failedCount, failedUploadCount, isOffline, errorCode, lastSyncedAt } =
    useSyncStatus();
  const navigation = useRootNavigation();
  const openSync = () => navigation.navigate('Sync');

  if (failedCount > 0) {
    return (
      <Notice tone="danger" title={t('banner.failed', { count: failedCount })} onPress={openSync} />
    );
  }
  if (failedUploadCount > 0) {
    return (
      <Notice
        tone="danger"
        title={t('banner.failedUploads', { count: failedUploadCount })}
        onPress={openSync}
      />
    );
  }

  const waitingText = waitingCount > 0 && t('banner.waiting', { count: waitingCount });
  if (isOffline || errorCode) {
    const lastSyncedText =
      lastSyncedAt && t('banner.lastSynced', { time: formatRecentInstant(lastSyncedAt) });
    const title = joinDetails(
      t(isOffline ? 'banner.offline' : 'banner.failing'),
      waitingText || lastSyncedText,
    );
    return <Notice tone="warning" icon="cloud-offline-outline" title={title} onPress={openSync} />;
  }
  return (
    waitingText && <Notice icon="cloud-upload-outline" title={waitingText} onPress={openSync} />
  );
}
