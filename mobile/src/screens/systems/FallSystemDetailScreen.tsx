import { useTranslation } from 'react-i18next';

import type { FallSystem } from '@/api/types';
import { DocumentRows } from '@/components/equipment/DocumentRows';
import { DuePartNotice } from '@/components/equipment/DuePartNotice';
import { MissingTargetScreen } from '@/components/equipment/MissingTargetScreen';
import { ParentHeader } from '@/components/equipment/ParentHeader';
import { PartSection } from '@/components/equipment/PartSection';
import { TargetSummaryCard } from '@/components/equipment/TargetSummaryCard';
import { TargetWarnings } from '@/components/equipment/TargetWarnings';
import { HistorySection } from '@/components/history/HistorySection';
import { FailedChangeNotices } from '@/components/sync/FailedChangeNotices';
import { AddComponentButton } from '@/components/systems/AddComponentButton';
import { FallSystemFacts } from '@/components/systems/FallSystemFacts';
import { ActionBar, Button, Row, Screen } from '@/components/ui';
import { useCompanyRecords, useReadyRecord, useRefresh } from '@/hooks/data';
import { getUnitPath } from '@/lib/unitTree';
import type { RootScreenProps } from '@/navigation/types';
import { useRootNavigation } from '@/navigation/useRootNavigation';

function FallSystemDetail({ system }: { system: FallSystem }) {
  const { t } = useTranslation('items');
  const navigation = useRootNavigation();
  const records = useCompanyRecords();
  const { refresh } = useRefresh();
  const target = { targetType: 'fallSystem', record: system } as const;
  const unitNames = getUnitPath(records, system.unitId).map(({ name }) => name);
  const openForm = () => navigation.navigate('FallSystemForm', { fallSystemId: system.id });
  const inspect = () =>
    navigation.navigate('Inspection', { targetType: 'fallSystem', targetId: system.id });
  return (
    <Screen
      header={<ParentHeader parent={target} onEdit={openForm} />}
      footer={
        !system.retiredOn && (
          <ActionBar>
            <Button label={t('actions.inspect')} icon="arrow-forward" onPress={inspect} />
          </ActionBar>
        )
      }
      onRefresh={refresh}
    >
      <TargetSummaryCard target={target} />
      <TargetWarnings target={target} />
      <DuePartNotice parent={target} />
      <FailedChangeNotices recordId={system.id} />
      <DocumentRows documents={system.documents}>
        <Row
          icon="location-outline"
          title={unitNames.join(' › ')}
          subtitle={system.locationNote ?? undefined}
        />
      </DocumentRows>
      <PartSection parent={target} />
      {!system.retiredOn && <AddComponentButton system={system} />}
      <HistorySection targetId={system.id} />
      <FallSystemFacts system={system} />
    </Screen>
  );
}

export function FallSystemDetailScreen({ route }: RootScreenProps<'FallSystemDetail'>) {
  const system = useReadyRecord((records) => records.fallSystems.get(route.params.fallSystemId));
  if (!system) return <MissingTargetScreen targetType="fallSystem" />;
  return <FallSystemDetail key={system.id} system={system} />;
}
