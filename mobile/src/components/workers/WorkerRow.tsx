import { useTranslation } from 'react-i18next';

import type { Worker } from '@/api/types';
import { Avatar, ListRow } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { getUnitLabel } from '@/lib/unitTree';
import type { HoldingSummary } from '@/lib/workers/heldEquipment';

import { useWorkerChip } from './useWorkerChip';

interface WorkerRowProps {
  worker: Worker;
  holding: HoldingSummary | undefined;
  onPress: () => void;
}

export function WorkerRow({ worker, holding, onPress }: WorkerRowProps) {
  const { t } = useTranslation('workers');
  const unitName = useCompanyView((view) => getUnitLabel(view.records, worker.unitId));
  const chip = useWorkerChip(worker, holding);
  const showsTotal = holding && (!worker.active || holding.itemCount > holding.worstStatusCount);
  return (
    <ListRow
      title={worker.fullName}
      subtitle={joinDetails(worker.employeeCode, unitName)}
      leading={<Avatar name={worker.fullName} />}
      status={chip}
      statusDetail={showsTotal ? t('heldCount', { count: holding.itemCount }) : undefined}
      onPress={onPress}
    />
  );
}
