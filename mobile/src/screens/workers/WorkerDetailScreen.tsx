import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/feedback/FallbackScreen';
import { WorkerDetail } from '@/components/workers/WorkerDetail';
import { useReadyRecord } from '@/hooks/data';
import type { RootScreenProps } from '@/navigation/types';

export function WorkerDetailScreen({ route }: RootScreenProps<'WorkerDetail'>) {
  const { t } = useTranslation('workers');
  const worker = useReadyRecord((records) => records.workers.get(route.params.workerId));
  if (!worker) return <FallbackScreen title={t('detail.label')} />;
  return <WorkerDetail key={worker.id} worker={worker} />;
}
