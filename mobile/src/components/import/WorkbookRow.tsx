import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/feedback/useAction';
import { Icon, Notice, Row, RowGroup, Spinner } from '@/components/ui';
import { useApi, useSyncStatus } from '@/hooks/data';
import { useShareDownload } from '@/hooks/files/useShareDownload';

interface WorkbookRowProps {
  title: string;
  subtitle: string;
  /** Without an extension. */
  fileName: string;
  download: (path: string) => Promise<void>;
}

/** Downloads a workbook and opens the share sheet with it. */
export function WorkbookRow({ title, subtitle, fileName, download }: WorkbookRowProps) {
  const shareDownload = useShareDownload();
  const { isOffline } = useSyncStatus();
  const { runAction, isRunning, errorMessage } = useAction();
  return (
    <>
      <RowGroup>
        <Row
          title={title}
          subtitle={subtitle}
          icon="grid-outline"
          trailing={isRunning ? <Spinner /> : <Icon name="download-outline" size={22} />}
          disabled={isOffline}
          onPress={() =>
            runAction(() => shareDownload({ format: 'xlsx', name: fileName, download }))
          }
        />
      </RowGroup>
      {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
    </>
  );
}

export function FailedRowsDownload({ importId }: { importId: string }) {
  const { t } = useTranslation('transfer');
  const api = useApi();
  return (
    <WorkbookRow
      title={t('import.failedRows.title')}
      subtitle={t('import.failedRows.subtitle')}
      fileName={t('import.failedRows.fileName')}
      download={(path) => api.downloadFailedRows(importId, path)}
    />
  );
}
