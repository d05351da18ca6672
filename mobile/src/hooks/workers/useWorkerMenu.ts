import { useTranslation } from 'react-i18next';

import type { Worker } from '@/api/types';
import { useActionMenu } from '@/components/ui';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { useWorkerActions } from './useWorkerActions';

/** Returns a function that opens a worker's menu, for a role that may edit workers. */
export function useWorkerMenu(worker: Worker) {
  const { t } = useTranslation(['workers', 'handover']);
  const navigation = useRootNavigation();
  const showMenu = useActionMenu();
  const { deactivateWorker, reactivateWorker, deleteWorker } = useWorkerActions(worker);
  return () =>
    showMenu({
      title: worker.fullName,
      actions: [
        worker.active && {
          title: t('handover:title'),
          icon: 'document-text-outline',
          onPress: () => navigation.navigate('Handover', { workerId: worker.id }),
        },
        {
          title: t('handover:leaver.title'),
          icon: 'exit-outline',
          onPress: () => navigation.navigate('Leaver', { workerId: worker.id }),
        },
        {
          title: t('actions.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('WorkerForm', { workerId: worker.id }),
        },
        {
          title: t(worker.active ? 'actions.deactivate' : 'actions.reactivate'),
          icon: worker.active ? 'person-remove-outline' : 'person-add-outline',
          onPress: worker.active ? deactivateWorker : reactivateWorker,
        },
        {
          title: t('actions.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: deleteWorker,
        },
      ],
    });
}
