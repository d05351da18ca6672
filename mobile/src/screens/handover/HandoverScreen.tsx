import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RoleGate } from '@/components/feedback/RoleGate';
import { HandoverDraftNotices } from '@/components/handover/HandoverDraftNotices';
import { HandoverEditor } from '@/components/handover/HandoverEditor';
import { EmptyState, Header, Screen } from '@/components/ui';
import { WorkerSelectSheet } from '@/components/workers/WorkerSelectSheet';
import { useCompanyView } from '@/hooks/data';
import { canAssignEquipment } from '@/lib/permissions';
import type { RootScreenProps } from '@/navigation/types';

export function HandoverScreen({ route, navigation }: RootScreenProps<'Handover'>) {
  const { t } = useTranslation('handover');
  const worker = useCompanyView((view) => view.records.workers.get(route.params?.workerId));
  const [isChoosingWorker, setIsChoosingWorker] = useState(!route.params?.workerId);
  const chooseWorker = () => setIsChoosingWorker(true);
  return (
    <RoleGate kind="form" title={t('title')} isAllowed={canAssignEquipment}>
      {worker ? (
        <HandoverEditor key={worker.id} worker={worker} onChangeWorker={chooseWorker} />
      ) : (
        <Screen header={<Header leading="close" title={t('title')} helpTopic="handover" />}>
          <HandoverDraftNotices />
          <EmptyState
            icon="person-outline"
            helpTopic="handover"
            title={t('start.title')}
            message={t('start.message')}
            action={{ label: t('start.action'), icon: 'arrow-forward', onPress: chooseWorker }}
          />
        </Screen>
      )}
      <WorkerSelectSheet
        isOpen={isChoosingWorker}
        label={t('title')}
        title={t('start.action')}
        onSelect={({ id }) => navigation.setParams({ workerId: id })}
        onClose={() => setIsChoosingWorker(false)}
      />
    </RoleGate>
  );
}
