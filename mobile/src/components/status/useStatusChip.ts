import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { StatusChipProps } from '@/components/ui';
import type { StatusLabel } from '@/lib/status';

const STATUS_APPEARANCES: Record<StatusLabel, Omit<StatusChipProps, 'label'>> = {
  inService: { icon: 'checkmark-circle', tone: 'success' },
  due: { icon: 'time', tone: 'warning' },
  overdue: { icon: 'alert-circle', tone: 'danger' },
  expired: { icon: 'hourglass', tone: 'danger' },
  washLimitExceeded: { icon: 'water', tone: 'danger' },
  outOfService: { icon: 'ban', tone: 'danger', isSolid: true },
  retired: { icon: 'archive', tone: 'neutral' },
  empty: { icon: 'remove-circle', tone: 'neutral' },
};

/** Returns a function that gives the word, icon and colour of a status. */
export function useStatusChip(): (status: StatusLabel) => StatusChipProps {
  const { t } = useTranslation('catalog');
  return useCallback(
    (status) => ({ ...STATUS_APPEARANCES[status], label: t(`status.${status}`) }),
    [t],
  );
}
