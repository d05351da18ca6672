import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { Button, Header } from '@/components/ui';
import type { ItemSelection } from '@/hooks/items/useItemSelection';

/** One press must not queue thousands of changes; a longer list has to be narrowed first. */
const MAX_SELECT_ALL_COUNT = 500;

interface ItemSelectionHeaderProps {
  selection: ItemSelection;
  visibleItems: readonly Item[];
}

export function ItemSelectionHeader({ selection, visibleItems }: ItemSelectionHeaderProps) {
  const { t } = useTranslation('items');
  const canSelectAll =
    visibleItems.length <= MAX_SELECT_ALL_COUNT &&
    visibleItems.some(({ id }) => !selection.selectedIds?.has(id));
  return (
    <Header
      leading="close"
      title={t('selection.count', { count: selection.selectedItems.length })}
      onLeadingPress={selection.endSelection}
      actions={
        canSelectAll && (
          <Button
            variant="secondary"
            size="small"
            label={t('selection.selectAll')}
            onPress={() => selection.selectItems(visibleItems.map(({ id }) => id))}
          />
        )
      }
    />
  );
}
