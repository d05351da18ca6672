import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UnitSelectSheet } from '@/components/equipment/UnitSelectSheet';
import { ActionBar, Button, useActionMenu } from '@/components/ui';
import { useAssignment } from '@/hooks/assignment/useAssignment';
import type { ItemSelection } from '@/hooks/items/useItemSelection';
import { useMoveItems } from '@/hooks/items/useMoveItems';
import { useAddToKit } from '@/hooks/kits/useAddToKit';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** The actions on the selected items. One that completes ends the selection. */
export function ItemSelectionBar({ selection }: { selection: ItemSelection }) {
  const { t } = useTranslation('items');
  const navigation = useRootNavigation();
  const { canAssign, assignEquipment, returnEquipment } = useAssignment();
  const showMenu = useActionMenu();
  const addToKit = useAddToKit();
  const moveItems = useMoveItems();
  const [isUnitSheetOpen, setIsUnitSheetOpen] = useState(false);
  const { selectedItems, endSelection } = selection;
  const count = selectedItems.length;
  const itemIds = selectedItems.map(({ id }) => id);
  const targets = selectedItems.map((record) => ({ targetType: 'item' as const, record }));
  const untaggedIds = selectedItems.filter(({ tagUid }) => !tagUid).map(({ id }) => id);
  const heldTargets = targets.filter(({ record }) => record.holderWorkerId);

  async function endSelectionAfter(action: Promise<boolean>) {
    if (await action) endSelection();
  }

  function startInspection() {
    endSelection();
    const [itemId] = itemIds;
    if (itemId && count === 1)
      navigation.navigate('Inspection', { targetType: 'item', targetId: itemId });
    else navigation.navigate('BatchSetup', { itemIds });
  }

  function startBinding() {
    endSelection();
    navigation.navigate('BindTags', { itemIds: untaggedIds });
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
        {
          title: t('actions.addToKit'),
          icon: 'briefcase-outline',
          onPress: () => endSelectionAfter(addToKit(itemIds)),
        },
        canAssign && {
          title: t('selection.assign'),
          icon: 'person-outline',
          onPress: () => endSelectionAfter(assignEquipment(targets)),
        },
        canAssign &&
          heldTargets.length > 0 && {
            title: t('selection.return'),
            icon: 'return-down-back',
            onPress: () => endSelectionAfter(returnEquipment(heldTargets)),
          },
        untaggedIds.length > 0 && {
          title: t('selection.bindTags'),
          icon: 'nfc',
          onPress: startBinding,
        },
      ],
    });
  }

  return (
    <>
      <ActionBar
        secondary={
          <Button
            variant="secondary"
            label={t('selection.actions')}
            disabled={count === 0}
            onPress={openMenu}
          />
        }
      >
        <Button
          label={t('actions.inspect')}
          icon="arrow-forward"
          disabled={count === 0}
          onPress={startInspection}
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
