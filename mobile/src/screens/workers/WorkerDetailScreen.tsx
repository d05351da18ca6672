import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/feedback/FallbackScreen';
import { WorkerDetail } from '@/components/workers/WorkerDetail';
import { useCompanyView } from '@/hooks/data';
import type { RootScreenProps } from '@/navigation/types';

export function WorkerDetailScreen({ route }: RootScreenProps<'WorkerDetail'>) {
  const { t } = useTranslation('workers');
  // Part of a first pull may lack the worker's unsafe equipment.
  const worker = useCompanyView(({ status, records }) =>
    status === 'ready' ? records.workers.get(route.params.workerId) : undefined,
  );
  if (!worker) return <FallbackScreen title={t('detail.label')} />;
  return <WorkerDetail key={worker.id} worker={worker} />;
}
