import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { TargetRow } from '@/components/equipment/TargetRow';
import { EmptyState, List, NoMatchState } from '@/components/ui';
import { useRefresh } from '@/hooks/data';
import { useImportLink } from '@/hooks/import/useImportLink';
import type { ItemListModel } from '@/hooks/items/useItemList';
import type { ItemSelection } from '@/hooks/items/useItemSelection';
import type { StatusWindow } from '@/lib/status';
import { useRootNavigation } from '@/navigation/useRootNavigation';

interface ItemRowProps {
  item: Item;
  statusWindow: StatusWindow;
  /** Undefined outside a multiple selection. */
  isSelected: boolean | undefined;
  onToggle: (itemId: string) => void;
}

const ItemRow = memo(function ItemRow({ item, statusWindow, isSelected, onToggle }: ItemRowProps) {
  const toggle = () => onToggle(item.id);
  return (
    <TargetRow
      target={{ targetType: 'item', record: item }}
      statusWindow={statusWindow}
      isSelected={isSelected}
      onPress={isSelected === undefined ? undefined : toggle}
      onLongPress={toggle}
    />
  );
});

interface ItemListProps {
  list: ItemListModel;
  selection: ItemSelection;
  header?: ReactNode;
  /** The unit that the first item starts in. */
  unitId?: string;
  onResetFilters: () => void;
}

export function ItemList({ list, selection, header, unitId, onResetFilters }: ItemListProps) {
  const { t } = useTranslation('items');
  const navigation = useRootNavigation();
  const importLink = useImportLink('items');
  const { refresh } = useRefresh();
  return (
    <List
      items={list.items}
      getKey={(item) => item.id}
      header={header}
      visibleRowCount={5}
      scrollResetKey={list.filterKey}
      onRefresh={refresh}
      renderItem={(item) => (
        <ItemRow
          item={item}
          statusWindow={list.statusWindow}
          isSelected={selection.selectedIds?.has(item.id)}
          onToggle={selection.toggleItem}
        />
      )}
      emptyState={
        list.hasItems ? (
          <NoMatchState onReset={onResetFilters} />
        ) : (
          <EmptyState
            pictogram="fullBodyHarness"
            helpTopic="items"
            secondaryAction={importLink}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={{
              label: t('list.addFirst'),
              icon: 'add',
              onPress: () => navigation.navigate('ItemForm', { unitId }),
            }}
          />
        )
      }
    />
  );
}
