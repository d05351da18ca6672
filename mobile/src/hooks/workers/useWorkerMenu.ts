import { useTranslation } from 'react-i18next';

import type { Worker } from '@/api/types';
import { useActionMenu } from '@/components/ui';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { useWorkerActions } from './useWorkerActions';

/** Returns a function that opens a worker's menu, for a role that may edit workers. */
export function useWorkerMenu(worker: Worker) {
  const { t } = useTranslation('workers');
  const navigation = useRootNavigation();
  const showMenu = useActionMenu();
  const { setActive, deleteWorker } = useWorkerActions(worker);
  return () =>
    showMenu({
      title: worker.fullName,
      actions: [
        {
          title: t('actions.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('WorkerForm', { workerId: worker.id }),
        },
        {
          title: t(worker.active ? 'actions.deactivate' : 'actions.reactivate'),
          icon: worker.active ? 'person-remove-outline' : 'person-add-outline',
          onPress: () => setActive(!worker.active),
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
