import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useErrorMessage, useSyncStatus } from '@/hooks/data';

/** Says why a history may lack entries: the phone is offline, or `error`. */
export function IncompleteHistoryNotice({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}) {
  const { t } = useTranslation(['history', 'common']);
  const getErrorMessage = useErrorMessage();
  const { isOffline } = useSyncStatus();
  if (isOffline) return <Notice icon="cloud-offline-outline" message={t('offline')} />;
  return (
    <Notice
      tone="warning"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}
