import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnitSelectSheet } from '@/components/equipment/UnitSelectSheet';
import { ActionBar, Button, useActionMenu } from '@/components/ui';
import type { ItemSelection } from '@/hooks/items/useItemSelection';
import { useMoveItems } from '@/hooks/items/useMoveItems';

/** The actions on the selected items. One that completes ends the selection. */
export function ItemSelectionBar({ selection }: { selection: ItemSelection }) {
  const { t } = useTranslation('items');
  const showMenu = useActionMenu();
  const moveItems = useMoveItems();
  const [isUnitSheetOpen, setIsUnitSheetOpen] = useState(false);
  const { selectedItems, endSelection } = selection;
  const count = selectedItems.length;

  async function endSelectionAfter(action: Promise<boolean>) {
    if (await action) endSelection();
  }

  function openMenu() {
    void showMenu({
      title: t('itemCount', { count }),
      actions: [
        {
          title: t('selection.move'),
          icon: 'business-outline',
          onPress: () => setIsUnitSheetOpen(true),
        },
      ],
    });
  }

  return (
    <>
      <ActionBar>
        <Button
          variant="secondary"
          label={t('selection.actions')}
          disabled={count === 0}
          onPress={openMenu}
        />
      </ActionBar>
      <UnitSelectSheet
        isOpen={isUnitSheetOpen}
        title={t('selection.move')}
        value={null}
        onSelect={(unitId) => endSelectionAfter(moveItems(selectedItems, unitId))}
        onClose={() => setIsUnitSheetOpen(false)}
      />
    </>
  );
}
