import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/feedback/FallbackScreen';
import { NoUnitsState } from '@/components/organization/NoUnitsState';
import { Header, Screen } from '@/components/ui';
import { WorkerEditor } from '@/components/workers/WorkerEditor';
import { useCompanyView, useRole } from '@/hooks/data';
import { useEditedRecord } from '@/hooks/equipment/useEditedRecord';
import { getOnlyUnitId } from '@/lib/items/itemForm';
import { canEditWorkers } from '@/lib/permissions';
import type { RootScreenProps } from '@/navigation/types';

export function WorkerFormScreen({ route }: RootScreenProps<'WorkerForm'>) {
  const { t } = useTranslation('workers');
  const { workerId, unitId } = route.params ?? {};
  const isAllowed = canEditWorkers(useRole());
  const isReady = useCompanyView((view) => view.status === 'ready');
  const units = useCompanyView((view) => view.records.units);
  const worker = useEditedRecord((records) => records.workers.get(workerId));
  const title = t(workerId ? 'form.editTitle' : 'form.newTitle');

  if (!isReady || !isAllowed || (workerId && !worker))
    return <FallbackScreen kind="form" title={title} isAllowed={isAllowed} />;
  if (units.size === 0) {
    return (
      <Screen header={<Header leading="close" title={title} />}>
        <NoUnitsState />
      </Screen>
    );
  }

  return <WorkerEditor worker={worker} unitId={unitId ?? getOnlyUnitId(units)} />;
}
