import { useTranslation } from 'react-i18next';

import { useStatusChip } from '@/components/status/useStatusChip';
import { FilterChips } from '@/components/ui';
import { listUnfilteredStatuses, STATUS_ORDER, type ItemsByStatus } from '@/lib/items/itemList';
import type { Status } from '@/lib/status';

interface ItemStatusChipsProps {
  /** Undefined while the counts are not known. */
  groups: ItemsByStatus | undefined;
  query: string;
  value: Status | undefined;
  onChange: (status: Status | undefined) => void;
}

export function ItemStatusChips({ groups, query, value, onChange }: ItemStatusChipsProps) {
  const { t } = useTranslation(['items', 'common']);
  const getStatusChip = useStatusChip();
  const totalCount =
    groups && listUnfilteredStatuses(query).reduce((sum, status) => sum + groups[status].length, 0);
  return (
    <FilterChips<Status | null>
      accessibilityLabel={t('filters.status')}
      options={[
        { value: null, label: t('common:all'), count: totalCount },
        ...STATUS_ORDER.map((status) => ({
          ...getStatusChip(status),
          value: status,
          count: groups?.[status].length,
        })),
      ]}
      value={value ?? null}
      onChange={(status) => onChange(status ?? undefined)}
    />
  );
}
