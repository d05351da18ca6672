import { useTranslation } from 'react-i18next';

import { TargetFormGate } from '@/components/equipment/TargetFormGate';
import { SafetyEditor } from '@/components/safety/SafetyEditor';
import { EmptyState, Header, Screen } from '@/components/ui';
import { useEditedRecord } from '@/hooks/equipment/useEditedRecord';
import { isRetired, listQuarantinedIds } from '@/lib/safety/fallEquipment';
import { findTargetById } from '@/lib/targets';
import type { RootScreenProps } from '@/navigation/types';

const ACTIONS_BY_ROUTE = {
  Quarantine: 'quarantine',
  Retire: 'retire',
  Service: 'service',
} as const;

/** Quarantines or retires equipment, or records its service, according to the route's name. */
export function SafetyActionScreen({ route }: RootScreenProps<keyof typeof ACTIONS_BY_ROUTE>) {
  const { t } = useTranslation('safety');
  const action = ACTIONS_BY_ROUTE[route.name];
  const title = t(`${action}.title`);
  const target = useEditedRecord((records) => findTargetById(records, route.params.targetId));

  if (target && (isRetired(target) || listQuarantinedIds(target).length === 0)) {
    const state = isRetired(target) ? 'retired' : 'emptyKit';
    return (
      <Screen header={<Header leading="close" title={title} />}>
        <EmptyState
          icon="archive-outline"
          title={t(`unavailable.${state}.title`)}
          message={t(`unavailable.${state}.message`)}
        />
      </Screen>
    );
  }
  return (
    <TargetFormGate title={title} isMissing={!target}>
      {target && <SafetyEditor action={action} target={target} />}
    </TargetFormGate>
  );
}
