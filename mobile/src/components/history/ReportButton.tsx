import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/feedback/useAction';
import { Button } from '@/components/ui';
import { useOpenReport } from '@/hooks/inspection/useOpenReport';

export function ReportButton({ inspectionId }: { inspectionId: string }) {
  const { t } = useTranslation('history');
  const openReport = useOpenReport();
  const { runAction, isRunning } = useAction();
  return (
    <Button
      variant="secondary"
      size="small"
      label={t('report')}
      isLoading={isRunning}
      onPress={() => runAction(() => openReport(inspectionId))}
    />
  );
}
