import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HistoryEvent } from '@/api/types';
import { EventEntry } from '@/components/history/EventEntry';
import { Card, IconButton } from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
import { useOpenTarget } from '@/hooks/equipment/useOpenTarget';
import { findTargetById } from '@/lib/targets';
import type { WithSyncState } from '@/sync/view/localHistory';

/** One event, with a link to its equipment while that exists. An inspection has its own links. */
export function ActivityRow({ event }: { event: WithSyncState<HistoryEvent> }) {
  const { t } = useTranslation('activity');
  const openTarget = useOpenTarget();
  const target = findTargetById(useCompanyRecords(), event.targetId);
  return (
    <Card>
      <View className="flex-row items-center">
        <View className="flex-1">
          <EventEntry event={event} isLast showsTarget />
        </View>
        {target && !event.inspection && (
          <View className="-mr-3">
            <IconButton
              variant="plain"
              icon="chevron-forward"
              accessibilityLabel={t('open', { label: event.targetLabel })}
              onPress={() => openTarget(target.targetType, event.targetId)}
            />
          </View>
        )}
      </View>
    </Card>
  );
}
