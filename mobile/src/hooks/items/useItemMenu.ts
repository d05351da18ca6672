import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { useActionMenu } from '@/components/ui';
import { useToday } from '@/hooks/data';
import { useTargetMenuActions } from '@/hooks/equipment/useTargetMenuActions';
import { useAddToKit } from '@/hooks/kits/useAddToKit';
import { useTagActions } from '@/hooks/scan/useTagActions';
import { findServiceLifeEnd } from '@/lib/status';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** Returns a function that opens the menu of the item's less frequent actions. */
export function useItemMenu(item: Item) {
  const { t } = useTranslation(['items', 'common', 'export']);
  const navigation = useRootNavigation();
  const today = useToday();
  const showMenu = useActionMenu();
  const addToKit = useAddToKit();
  const listTagActions = useTagActions();
  const target = { targetType: 'item', record: item } as const;
  const lifecycleActions = useTargetMenuActions(target);
  const isActive = !item.retiredOn;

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
        // The action bar offers Retire in place of Inspect once the item's service life has ended.
        isActive &&
          findServiceLifeEnd(item, today) !== undefined && {
            title: t('actions.inspect'),
            icon: 'clipboard-outline',
            onPress: () =>
              navigation.navigate('Inspection', { targetType: 'item', targetId: item.id }),
          },
        ...listTagActions(target),
        isActive &&
          !item.systemId && {
            title: t(item.kitId ? 'actions.moveToKit' : 'actions.addToKit'),
            icon: 'briefcase-outline',
            onPress: () => addToKit([item.id]),
          },
        {
          title: t('actions.addSimilar'),
          icon: 'copy-outline',
          onPress: () =>
            navigation.navigate('BulkRegister', { templateItemId: item.id, unitId: item.unitId }),
        },
        {
          title: t('export:card.title'),
          icon: 'document-text-outline',
          onPress: () => navigation.navigate('RecordCard', { itemId: item.id }),
        },
        ...lifecycleActions,
      ],
    });
}
