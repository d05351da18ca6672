import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeadlineList } from '@/components/deadlines/DeadlineList';
import { RecordsPendingState } from '@/components/equipment/RecordsPendingState';
import { UnitSelectSheet } from '@/components/equipment/UnitSelectSheet';
import { EmptyState, IconButton, LargeHeader, ListSkeleton, Screen } from '@/components/ui';
import { useCompanyView, useRefresh } from '@/hooks/data';
import { useCalendar } from '@/hooks/deadlines/useCalendar';
import type { DeadlinePeriod } from '@/lib/deadlines/deadlines';
import type { TabScreenProps } from '@/navigation/types';

/** `unitId` includes its sub-units. */
export type DeadlinesParams = { unitId?: string; period?: DeadlinePeriod } | undefined;

export function DeadlinesScreen({ route, navigation }: TabScreenProps<'Deadlines'>) {
  const { t } = useTranslation(['deadlines', 'common']);
  const { refresh } = useRefresh();
  const unit = useCompanyView((view) => view.records.units.get(route.params?.unitId));
  const hasUnits = useCompanyView((view) => view.records.units.size > 0);
  const calendar = useCalendar(unit?.id);
  const [isUnitSheetOpen, setIsUnitSheetOpen] = useState(false);
  const selectUnit = (unitId: string | undefined) => navigation.setParams({ unitId });

  const header = (
    <>
      <LargeHeader
        label={unit?.name ?? t('allUnits')}
        title={t('common:tabs.deadlines')}
        helpTopic="deadlines"
        actions={
          <>
            {unit && (
              <IconButton
                icon="close"
                accessibilityLabel={t('showAllUnits')}
                onPress={() => selectUnit(undefined)}
              />
            )}
            {hasUnits && (
              <IconButton
                icon="options-outline"
                accessibilityLabel={t('filterByUnit')}
                badgeCount={unit ? 1 : 0}
                onPress={() => setIsUnitSheetOpen(true)}
              />
            )}
          </>
        }
      />
      <UnitSelectSheet
        isOpen={isUnitSheetOpen}
        title={t('filterByUnit')}
        value={unit?.id ?? null}
        onSelect={selectUnit}
        onClose={() => setIsUnitSheetOpen(false)}
      />
    </>
  );

  if (!calendar) {
    return (
      <Screen header={header}>
        <RecordsPendingState skeleton={<ListSkeleton />} />
      </Screen>
    );
  }

  if (calendar.length === 0) {
    return (
      <Screen header={header} onRefresh={refresh}>
        <EmptyState
          icon="calendar-outline"
          helpTopic="deadlines"
          title={unit ? t('empty.unitTitle', { unit: unit.name }) : t('empty.title')}
          message={t(unit ? 'empty.unitMessage' : 'empty.message')}
          action={
            unit
              ? {
                  label: t('showAllUnits'),
                  icon: 'arrow-forward',
                  onPress: () => selectUnit(undefined),
                }
              : {
                  label: t('empty.openEquipment'),
                  icon: 'arrow-forward',
                  onPress: () => navigation.navigate('Equipment'),
                }
          }
        />
      </Screen>
    );
  }

  return (
    <Screen layout="list" header={header}>
      <DeadlineList
        key={unit?.id}
        calendar={calendar}
        period={route.params?.period}
        onPeriodChange={(period) => navigation.setParams({ period })}
      />
    </Screen>
  );
}
