import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useCompanyId, useWaitingEntries, useWaitingUploads } from '@/hooks/data';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** Warns of the current company's changes and files that the server does not have yet. */
export function UnsyncedWorkNotice() {
  const { t } = useTranslation('export');
  const navigation = useRootNavigation();
  const currentCompanyId = useCompanyId();
  const isCurrent = ({ companyId }: { companyId: string }) => companyId === currentCompanyId;
  const changeCount = useWaitingEntries().filter(isCurrent).length;
  const fileCount = useWaitingUploads().filter(isCurrent).length;
  if (changeCount + fileCount === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="sync-outline"
      title={
        changeCount > 0
          ? t('unsynced.changes', { count: changeCount })
          : t('unsynced.files', { count: fileCount })
      }
      message={t('unsynced.message')}
      onPress={() => navigation.navigate('Sync')}
    />
  );
}
