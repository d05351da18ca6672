import { useTranslation } from 'react-i18next';

import type { Worker } from '@/api/types';
import { WorkerActionBar } from '@/components/assignment/WorkerActionBar';
import { HistorySection } from '@/components/history/HistorySection';
import { IncrementalRows } from '@/components/organization/IncrementalRows';
import { UNIT_ICONS } from '@/components/organization/unitIcons';
import { FailedChangeNotices } from '@/components/sync/FailedChangeNotices';
import { Header, MenuButton, Row, RowGroup, Screen, SectionLabel } from '@/components/ui';
import { WorkerWorkwearSection } from '@/components/workwear/WorkerWorkwearSection';
import { useCompanyView, useRefresh, useRole } from '@/hooks/data';
import { useHeldEquipment } from '@/hooks/workers/useHoldings';
import { useWorkerMenu } from '@/hooks/workers/useWorkerMenu';
import { canAssignEquipment, canEditWorkers } from '@/lib/permissions';
import { getUnitLabel } from '@/lib/unitTree';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { HeldEquipmentRow } from './HeldEquipmentRow';
import { WorkerSummary } from './WorkerSummary';

export function WorkerDetail({ worker }: { worker: Worker }) {
  const { t } = useTranslation(['workers', 'catalog']);
  const navigation = useRootNavigation();
  const role = useRole();
  const { refresh } = useRefresh();
  const openMenu = useWorkerMenu(worker);
  const unit = useCompanyView((view) => view.records.units.get(worker.unitId));
  const unitLabel = useCompanyView((view) => getUnitLabel(view.records, worker.unitId));
  const equipment = useHeldEquipment(worker.id);
  const inspectAction = {
    label: t('actions.inspect'),
    onPress: () => navigation.navigate('BatchSetup', { workerId: worker.id }),
  };
  const menuButton = canEditWorkers(role) && <MenuButton onPress={openMenu} />;
  return (
    <Screen
      header={<Header label={t('detail.label')} title={worker.fullName} actions={menuButton} />}
      footer={
        canAssignEquipment(role) && (
          <WorkerActionBar worker={worker} holdsEquipment={equipment.length > 0} />
        )
      }
      onRefresh={refresh}
    >
      <FailedChangeNotices recordId={worker.id} />
      <WorkerSummary worker={worker} />
      {unit && (
        <RowGroup>
          <Row
            icon={UNIT_ICONS[unit.kind]}
            title={unitLabel ?? unit.name}
            value={t(`catalog:unitKind.${unit.kind}`)}
            onPress={() => navigation.push('UnitDetail', { unitId: unit.id })}
          />
        </RowGroup>
      )}
      {equipment.length > 0 && (
        <SectionLabel
          label={t(worker.active ? 'detail.equipment' : 'toCollect')}
          action={inspectAction}
        />
      )}
      <IncrementalRows
        values={equipment}
        renderRows={(targets) =>
          targets.map((target) => <HeldEquipmentRow key={target.record.id} target={target} />)
        }
      />
      <WorkerWorkwearSection workerId={worker.id} />
      <HistorySection workerId={worker.id} />
    </Screen>
  );
}
