import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Unit } from '@/api/types';
import { useStatusChip } from '@/components/status/useStatusChip';
import { Icon, joinLabelParts, StatusChip, Text, Touchable } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';
import { useFormats } from '@/i18n/useFormats';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { listManagerNames } from '@/lib/organization/unitOverview';
import type { StatusCounts } from '@/lib/statusCounts';
import { useRootNavigation } from '@/navigation/useRootNavigation';

const COUNTED_STATUSES = ['overdue', 'outOfService'] as const;

interface UnitLinkProps {
  unit: Unit;
  /** Undefined when the unit's branch has no items. */
  counts: StatusCounts | undefined;
  /** False leaves the chevron's position free for a button that the caller lays over it. */
  hasChevron: boolean;
}

/** Opens a unit. It shows who manages the unit, and its items that must not be used. */
export const UnitLink = memo(function UnitLink({ unit, counts, hasChevron }: UnitLinkProps) {
  const { t } = useTranslation(['organization', 'catalog']);
  const { formatNumber } = useFormats();
  const navigation = useRootNavigation();
  const getStatusChip = useStatusChip();
  const unitManagers = useCompanyView((view) => view.scope.unitManagers);
  const names = listManagerNames(unitManagers, unit.id).join(', ');
  const subtitle = joinDetails(
    t(`catalog:unitKind.${unit.kind}`),
    names && t('managedBy', { names }),
  );
  const chips = COUNTED_STATUSES.flatMap((status) => {
    const count = counts?.[status] ?? 0;
    const label = t(`count.${status}`, { count, total: formatNumber(count) });
    return count > 0 ? { ...getStatusChip(status), label } : [];
  });
  return (
    <Touchable
      accessibilityLabel={joinLabelParts(unit.name, subtitle, ...chips.map(({ label }) => label))}
      onPress={() => navigation.push('UnitDetail', { unitId: unit.id })}
      className="gap-1.5 py-3"
    >
      <View className="flex-row items-center">
        <View className={hasChevron ? 'flex-1 pr-3.5' : 'flex-1 pr-8'}>
          <Text variant="bodyStrong" numberOfLines={3}>
            {unit.name}
          </Text>
          <Text variant="secondary" numberOfLines={3}>
            {subtitle}
          </Text>
        </View>
        {hasChevron && <Icon name="chevron-forward" size={18} />}
      </View>
      {chips.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {chips.map((chip) => (
            <StatusChip key={chip.label} {...chip} />
          ))}
        </View>
      )}
    </Touchable>
  );
});
