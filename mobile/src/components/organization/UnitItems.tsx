import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Unit } from '@/api/types';
import { ItemList } from '@/components/items/ItemList';
import { ItemSelectionBar } from '@/components/items/ItemSelectionBar';
import { ItemSelectionHeader } from '@/components/items/ItemSelectionHeader';
import { ItemStatusChips } from '@/components/items/ItemStatusChips';
import { Header, IconButton, Screen, SearchField } from '@/components/ui';
import { useItemList } from '@/hooks/items/useItemList';
import { useItemSelection } from '@/hooks/items/useItemSelection';
import { STATUS_ORDER } from '@/lib/items/itemList';
import type { Status } from '@/lib/status';

interface UnitItemsProps {
  unit: Unit;
  initialStatus: Status | undefined;
}

/** The items of a unit and its sub-units. */
export function UnitItems({ unit, initialStatus }: UnitItemsProps) {
  const { t } = useTranslation(['organization', 'items']);
  const [status, setStatus] = useState(initialStatus);
  const [query, setQuery] = useState('');
  const list = useItemList({ unitId: unit.id, status }, query);
  const selection = useItemSelection();
  const isUnitEmpty = query === '' && STATUS_ORDER.every((key) => list.groups?.[key].length === 0);

  function resetFilters() {
    setStatus(undefined);
    setQuery('');
  }

  const selectButton = !isUnitEmpty && (
    <IconButton
      icon="checkbox-outline"
      accessibilityLabel={t('items:selection.start')}
      onPress={selection.startSelection}
    />
  );
  const header = (
    <>
      {selection.isSelecting ? (
        <ItemSelectionHeader selection={selection} visibleItems={list.items ?? []} />
      ) : (
        <Header label={unit.name} title={t('detail.items')} actions={selectButton} />
      )}
      {!isUnitEmpty && (
        <>
          <SearchField
            placeholder={t('items:list.search.items')}
            value={query}
            onChangeText={setQuery}
          />
          <ItemStatusChips groups={list.groups} query={query} value={status} onChange={setStatus} />
        </>
      )}
    </>
  );

  return (
    <Screen
      layout="list"
      header={header}
      footer={selection.isSelecting && <ItemSelectionBar selection={selection} />}
    >
      <ItemList
        list={{ ...list, hasItems: !isUnitEmpty }}
        selection={selection}
        unitId={unit.id}
        onResetFilters={resetFilters}
      />
    </Screen>
  );
}
