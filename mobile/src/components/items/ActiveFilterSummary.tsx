import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Text } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import type { ItemFilters } from '@/lib/items/itemList';
import { getUnitLabel } from '@/lib/unitTree';

interface ActiveFilterSummaryProps {
  filters: ItemFilters;
  onClear: () => void;
}

/** Names the filters that narrow the list, since a link from another screen can set them unseen. */
export function ActiveFilterSummary({ filters, onClear }: ActiveFilterSummaryProps) {
  const { t } = useTranslation(['items', 'catalog']);
  const { status, type, unitId, dueWithinDays } = filters;
  const unitName = useCompanyView((view) => getUnitLabel(view.records, unitId));
  return (
    <View className="-my-2 flex-row items-center gap-3">
      <Text variant="secondary" className="flex-1 py-2">
        {joinDetails(
          status && t(`catalog:status.${status}`),
          type && t(`catalog:itemType.${type}`),
          dueWithinDays !== undefined && t('filters.withinDays', { count: dueWithinDays }),
          unitName,
        )}
      </Text>
      <Button
        variant="plain"
        size="small"
        icon="close"
        label={t('filters.clear')}
        onPress={onClear}
      />
    </View>
  );
}
