import { useTranslation } from 'react-i18next';

import type { Unit } from '@/api/types';
import type { MenuAction } from '@/components/ui';
import { useRole } from '@/hooks/data';
import { canEditUnits, canEditWorkers } from '@/lib/permissions';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { useDeleteUnit } from './useDeleteUnit';

/** The menu actions that the user's role has on a unit. */
export function useUnitActions() {
  const { t } = useTranslation('organization');
  const navigation = useRootNavigation();
  const role = useRole();
  const deleteUnit = useDeleteUnit();

  function listAddActions({ id }: Unit, onAddSubUnit?: () => void): (MenuAction | false)[] {
    return [
      canEditUnits(role) && {
        title: t('actions.addSubUnit'),
        icon: 'git-branch-outline',
        onPress: () => {
          onAddSubUnit?.();
          navigation.navigate('UnitForm', { parentId: id });
        },
      },
      canEditWorkers(role) && {
        title: t('actions.addWorker'),
        icon: 'person-add-outline',
        onPress: () => navigation.navigate('WorkerForm', { unitId: id }),
      },
      {
        title: t('actions.addItem'),
        icon: 'cube-outline',
        onPress: () => navigation.navigate('ItemForm', { unitId: id }),
      },
    ];
  }

  /** Only for a role that may edit units. */
  function listEditActions(unit: Unit, onDeleted?: () => void): MenuAction[] {
    return [
      {
        title: t('actions.edit'),
        icon: 'create-outline',
        onPress: () => navigation.navigate('UnitForm', { unitId: unit.id }),
      },
      {
        title: t('actions.delete'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: async () => {
          if (await deleteUnit(unit)) onDeleted?.();
        },
      },
    ];
  }

  return { listAddActions, listEditActions };
}
