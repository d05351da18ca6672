import { useTranslation } from 'react-i18next';

import { TargetThumbnail } from '@/components/equipment/TargetThumbnail';
import { VERDICT_APPEARANCES } from '@/components/inspection/verdictAppearance';
import { ListRow, type StatusChipProps } from '@/components/ui';
import type { AssessedEntry } from '@/lib/batch/batchEntries';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { describeUnfitReason } from '@/lib/inspection/assessment';

interface BatchEntryRowProps {
  entry: AssessedEntry;
  badge?: StatusChipProps;
  onPress: () => void;
}

export function BatchEntryRow({ entry, badge, onPress }: BatchEntryRowProps) {
  const { t } = useTranslation('inspection');
  const { item, target, blocker, isReady, verdict } = entry;
  const state = isReady ? verdict : 'unfinished';
  return (
    <ListRow
      title={item.model}
      subtitle={joinDetails(
        item.serial,
        blocker ? t(`blocker.${blocker}`) : describeUnfitReason(t, entry),
      )}
      leading={<TargetThumbnail target={target} />}
      status={{ ...VERDICT_APPEARANCES[state], label: t(`state.${state}`) }}
      statusPosition={isReady ? 'trailing' : 'below'}
      badge={badge}
      onPress={onPress}
    />
  );
}
