import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStatusChip } from '@/components/status/useStatusChip';
import { CountTile } from '@/components/ui';
import { useOpenItemList } from '@/hooks/home/useOpenItemList';
import { DASHBOARD_DUE_DAYS } from '@/lib/status';
import type { StatusCounts } from '@/lib/statusCounts';

const ALL_STATUSES = ['overdue', 'due', 'outOfService'] as const;
const SECONDARY_STATUSES = ['due', 'outOfService'] as const;

interface CountTilesProps {
  /** Undefined while they are not known. */
  counts: StatusCounts | undefined;
  /** False under a card that shows the overdue count itself. */
  showsOverdue: boolean;
}

export function CountTiles({ counts, showsOverdue }: CountTilesProps) {
  const { t } = useTranslation('home');
  const getStatusChip = useStatusChip();
  const openItemList = useOpenItemList();
  return (
    <View className="flex-row gap-2.5">
      {(showsOverdue ? ALL_STATUSES : SECONDARY_STATUSES).map((status) => {
        const { icon, tone } = getStatusChip(status);
        return (
          <CountTile
            key={status}
            label={t(`counts.${status}`, { days: DASHBOARD_DUE_DAYS })}
            count={counts?.[status]}
            icon={showsOverdue ? undefined : icon}
            tone={counts?.[status] ? tone : 'neutral'}
            onPress={() => openItemList(status)}
          />
        );
      })}
    </View>
  );
}
