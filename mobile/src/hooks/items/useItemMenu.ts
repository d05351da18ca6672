import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { useActionMenu } from '@/components/ui';
import { useToday } from '@/hooks/data';
import { useDeleteTarget } from '@/hooks/equipment/useDeleteTarget';
import { useTagActions } from '@/hooks/scan/useTagActions';
import { isExpired } from '@/lib/status';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** Returns a function that opens the menu of the item's less frequent actions. */
export function useItemMenu(item: Item) {
  const { t } = useTranslation(['items', 'common']);
  const navigation = useRootNavigation();
  const today = useToday();
  const showMenu = useActionMenu();
  const deleteTarget = useDeleteTarget();
  const listTagActions = useTagActions();
  const target = { targetType: 'item', record: item } as const;
  const targetParams = { targetType: 'item', targetId: item.id } as const;
  const isActive = !item.retiredOn;

  async function deleteItem() {
    if (await deleteTarget(target)) navigation.goBack();
  }

  return () =>
    showMenu({
      label: item.model,
      title: item.serial,
      actions: [
        {
          title: t('common:actions.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('ItemForm', { itemId: item.id }),
        },
        // The action bar offers Retire in place of Inspect once the item has expired.
        isActive &&
          isExpired(item, today) && {
            title: t('actions.inspect'),
            icon: 'clipboard-outline',
            onPress: () => navigation.navigate('Inspection', targetParams),
          },
        ...listTagActions(target),
        isActive && {
          title: t('actions.service'),
          icon: 'construct-outline',
          onPress: () => navigation.navigate('Service', targetParams),
        },
        isActive && {
          title: t('actions.quarantine'),
          icon: 'ban-outline',
          isDestructive: true,
          onPress: () => navigation.navigate('Quarantine', targetParams),
        },
        isActive && {
          title: t('actions.retire'),
          icon: 'archive-outline',
          isDestructive: true,
          onPress: () => navigation.navigate('Retire', targetParams),
        },
        {
          title: t('common:actions.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: deleteItem,
        },
      ],
    });
}
