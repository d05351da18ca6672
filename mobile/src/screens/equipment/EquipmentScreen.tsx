import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordsPendingState } from '@/components/equipment/RecordsPendingState';
import { ActiveFilterSummary } from '@/components/items/ActiveFilterSummary';
import { EquipmentHeader } from '@/components/items/EquipmentHeader';
import { ItemFilterSheet } from '@/components/items/ItemFilterSheet';
import { ItemList } from '@/components/items/ItemList';
import { ItemSelectionBar } from '@/components/items/ItemSelectionBar';
import { ItemSelectionHeader } from '@/components/items/ItemSelectionHeader';
import { ItemStatusChips } from '@/components/items/ItemStatusChips';
import { KitList } from '@/components/kits/KitList';
import { FallSystemList } from '@/components/systems/FallSystemList';
import { IconButton, ListSkeleton, Screen, SearchField } from '@/components/ui';
import { useEquipmentFilters, type EquipmentSegment } from '@/hooks/items/useEquipmentFilters';
import { useItemList } from '@/hooks/items/useItemList';
import { useItemSelection } from '@/hooks/items/useItemSelection';
import { countSheetFilters, type ItemFilters } from '@/lib/items/itemList';
import type { TabScreenProps } from '@/navigation/types';

export type EquipmentParams = (ItemFilters & { segment?: EquipmentSegment }) | undefined;

export function EquipmentScreen(screenProps: TabScreenProps<'Equipment'>) {
  const { t } = useTranslation(['items', 'common']);
  const { segment, changeSegment, query, setQuery, filters, setFilters, reset } =
    useEquipmentFilters(screenProps);
  const list = useItemList(filters, segment === 'items' ? query : '');
  const selection = useItemSelection();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const sheetFilterCount = countSheetFilters(filters);
  const showsItems = segment === 'items' && list.hasItems;
  const isSelecting = showsItems && selection.isSelecting;

  const header = (
    <>
      {isSelecting ? (
        <ItemSelectionHeader selection={selection} visibleItems={list.items ?? []} />
      ) : (
        <EquipmentHeader
          segment={segment}
          onSegmentChange={changeSegment}
          unitId={filters.unitId}
          onStartSelection={showsItems ? selection.startSelection : undefined}
        />
      )}
      <SearchField
        placeholder={t(`list.search.${segment}`)}
        value={query}
        onChangeText={setQuery}
        action={
          showsItems && (
            <IconButton
              icon="options-outline"
              accessibilityLabel={t('common:actions.filter')}
              badgeCount={sheetFilterCount}
              onPress={() => setIsFilterSheetOpen(true)}
            />
          )
        }
      />
      {showsItems && (
        <ItemStatusChips
          groups={list.groups}
          query={query}
          value={filters.status}
          onChange={(status) => setFilters({ ...filters, status })}
        />
      )}
    </>
  );

  if (!list.items) {
    return (
      <Screen header={header}>
        <RecordsPendingState skeleton={<ListSkeleton />} />
      </Screen>
    );
  }

  return (
    <Screen
      layout="list"
      header={header}
      footer={isSelecting && <ItemSelectionBar selection={selection} />}
    >
      {segment === 'items' && (
        <ItemList
          list={list}
          selection={selection}
          header={
            sheetFilterCount > 0 && (
              <ActiveFilterSummary filters={filters} onClear={() => setFilters({})} />
            )
          }
          onResetFilters={reset}
        />
      )}
      {segment === 'kits' && <KitList query={query} />}
      {segment === 'fallSystems' && <FallSystemList query={query} />}
      {isFilterSheetOpen && (
        <ItemFilterSheet
          filters={filters}
          matchCount={list.items.length}
          onChange={setFilters}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
