import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Unit } from '@/api/types';
import { StatusShareBar } from '@/components/status/StatusShareBar';
import { useStatusChip } from '@/components/status/useStatusChip';
import { CountTile, Icon, Row, RowGroup, SummaryCard, Text } from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
import { useFormats } from '@/i18n/useFormats';
import type { UnitOverview } from '@/lib/organization/unitOverview';
import type { Status } from '@/lib/status';
import { getUnitPath } from '@/lib/unitTree';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { Breadcrumbs } from './Breadcrumbs';
import { UNIT_ICONS } from './unitIcons';

const TILE_STATUSES = ['overdue', 'outOfService'] as const;

/** Where the unit is in the company, and the counts that open its items and workers. */
export function UnitSummary({ unit, overview }: { unit: Unit; overview: UnitOverview }) {
  const { t } = useTranslation('organization');
  const { formatNumber } = useFormats();
  const navigation = useRootNavigation();
  const records = useCompanyRecords();
  const getStatusChip = useStatusChip();
  const { counts, itemCount, workerCount, childUnits, unusableItemCount, unusableSystemCount } =
    overview;
  const ancestors = getUnitPath(records, unit.id).slice(0, -1);
  const scopeHint = childUnits.length > 0 ? t('detail.includesSubUnits') : undefined;

  function openItems(status?: Status) {
    navigation.push('UnitItems', { unitId: unit.id, status });
  }

  return (
    <>
      <SummaryCard tone={unusableItemCount + unusableSystemCount > 0 ? 'danger' : 'neutral'}>
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-1">
            <Breadcrumbs unitNames={ancestors.map(({ name }) => name)} />
            <Text variant="title">
              {itemCount > 0
                ? t('detail.unusableItems', { count: unusableItemCount })
                : t('detail.noItems')}
            </Text>
            {unusableSystemCount > 0 && (
              <Text variant="secondaryStrong" color="danger">
                {t('detail.unusableSystems', { count: unusableSystemCount })}
              </Text>
            )}
          </View>
          <Icon name={UNIT_ICONS[unit.kind]} size={44} />
        </View>
        {itemCount > 0 && <StatusShareBar counts={counts} />}
      </SummaryCard>
      <View className="flex-row gap-2.5">
        {TILE_STATUSES.map((status) => {
          const { label, icon, tone } = getStatusChip(status);
          return (
            <CountTile
              key={status}
              label={label}
              count={counts[status]}
              icon={icon}
              tone={counts[status] > 0 ? tone : 'neutral'}
              onPress={() => openItems(status)}
            />
          );
        })}
      </View>
      <RowGroup>
        <Row
          icon="cube-outline"
          title={t('detail.items')}
          subtitle={scopeHint}
          value={formatNumber(itemCount)}
          onPress={() => openItems()}
        />
        <Row
          icon="people-outline"
          title={t('detail.workers')}
          subtitle={scopeHint}
          value={formatNumber(workerCount)}
          onPress={() => navigation.push('Workers', { unitId: unit.id })}
        />
      </RowGroup>
    </>
  );
}
