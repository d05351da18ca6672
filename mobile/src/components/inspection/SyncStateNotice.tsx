import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { SyncState } from '@/sync/view/localHistory';

/** Says so when a signed record is not on the server. */
export function SyncStateNotice({ syncState }: { syncState: SyncState }) {
  const { t } = useTranslation('inspection');
  const navigation = useRootNavigation();
  if (syncState === 'synced') return null;
  if (syncState === 'local')
    return <Notice icon="cloud-upload-outline" message={t('detail.local')} />;
  return (
    <Notice
      tone="danger"
      message={t('detail.rejected')}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
