import { useTranslation } from 'react-i18next';

import type { MenuAction } from '@/components/ui';
import type { Target } from '@/lib/targets';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { useDeleteTarget } from './useDeleteTarget';

/** The actions that end a detail screen's menu: service, quarantine, retire and delete, as they apply. */
export function useTargetMenuActions(target: Target): (MenuAction | false)[] {
  const { t } = useTranslation(['items', 'common']);
  const navigation = useRootNavigation();
  const deleteTarget = useDeleteTarget();
  const { targetType, record } = target;
  const targetId = record.id;
  // A kit has no state of its own; quarantining it quarantines its members.
  const isInUse = targetType === 'kit' ? record.memberIds.length > 0 : !record.retiredOn;

  async function deleteAndClose() {
    if (await deleteTarget(target)) navigation.goBack();
  }

  return [
    isInUse &&
      targetType !== 'kit' && {
        title: t('actions.service'),
        icon: 'construct-outline',
        onPress: () => navigation.navigate('Service', { targetType, targetId }),
      },
    isInUse && {
      title: t('actions.quarantine'),
      icon: 'ban-outline',
      isDestructive: true,
      onPress: () => navigation.navigate('Quarantine', { targetType, targetId }),
    },
    isInUse &&
      targetType !== 'kit' && {
        title: t('actions.retire'),
        icon: 'archive-outline',
        isDestructive: true,
        onPress: () => navigation.navigate('Retire', { targetType, targetId }),
      },
    {
      title: t('common:actions.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deleteAndClose,
    },
  ];
}
