import { useTranslation } from 'react-i18next';

import type { Worker } from '@/api/types';
import { useStatusChip } from '@/components/status/useStatusChip';
import type { StatusChipProps } from '@/components/ui';
import type { HoldingSummary } from '@/lib/workers/heldEquipment';

/** Counts the held items of the worst status, or says "Inactive". Equipment that must not be used comes first. */
export function useWorkerChip(
  worker: Worker,
  holding: HoldingSummary | undefined,
): StatusChipProps | undefined {
  const { t } = useTranslation('workers');
  const getStatusChip = useStatusChip();
  if (holding && (worker.active || holding.unusableCount > 0)) {
    const { worstStatus, worstStatusCount } = holding;
    const label = t(`statusCount.${worstStatus}`, { count: worstStatusCount });
    return { ...getStatusChip(worstStatus), label };
  }
  if (worker.active) return undefined;
  return { label: t('inactive'), icon: 'pause-circle', tone: holding ? 'warning' : 'neutral' };
}
