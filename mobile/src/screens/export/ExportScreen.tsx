import { useTranslation } from 'react-i18next';

import { ExportFields } from '@/components/export/ExportFields';
import { UnsyncedWorkNotice } from '@/components/export/UnsyncedWorkNotice';
import { SubmitBar } from '@/components/feedback/SubmitBar';
import { Header, Notice, Screen } from '@/components/ui';
import { useCompany, useSyncStatus } from '@/hooks/data';
import { useExportForm } from '@/hooks/export/useExportForm';

export function ExportScreen() {
  const { t } = useTranslation('export');
  const company = useCompany();
  const { isOffline } = useSyncStatus();
  const { form, submission } = useExportForm();

  function getCaption(): string | undefined {
    if (submission.isSubmitting) return t('preparing');
    return isOffline ? t('offline.caption') : undefined;
  }

  return (
    <Screen
      header={<Header label={company.name} title={t('title')} helpTopic="export" />}
      footer={
        <SubmitBar
          label={t('submit')}
          icon="share-outline"
          submission={submission}
          disabled={isOffline}
          caption={getCaption()}
        />
      }
    >
      {isOffline && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t('offline.title')}
          message={t('offline.message')}
        />
      )}
      <UnsyncedWorkNotice />
      <ExportFields control={form.control} />
    </Screen>
  );
}
