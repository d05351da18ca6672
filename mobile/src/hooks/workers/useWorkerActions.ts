import { useTranslation } from 'react-i18next';

import type { Worker } from '@/api/types';
import { useConfirm } from '@/components/ui';
import { useRefusal } from '@/hooks/data';
import { useSaveAction } from '@/hooks/equipment/useSaveAction';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { useConfirmDeactivation } from './useConfirmDeactivation';

/** The changes to a worker that need no form. Each asks, explains and reports by itself. */
export function useWorkerActions(worker: Worker) {
  const { t } = useTranslation(['workers', 'common']);
  const navigation = useRootNavigation();
  const confirm = useConfirm();
  const confirmDeactivation = useConfirmDeactivation({ offersLeaver: true });
  const { saveAction, showRefusal } = useSaveAction();
  const name = worker.fullName;
  const address = { recordId: worker.id, baseVersion: worker.version };
  const deletion = { type: 'worker.delete', ...address, payload: {} } as const;
  const deletionRefusal = useRefusal(deletion);

  async function saveActive(active: boolean): Promise<void> {
    await saveAction([{ type: 'worker.update', ...address, payload: { active } }], {
      successMessage: t(active ? 'reactivate.done' : 'deactivate.done', { name }),
      failureTitle: t('saveFailed'),
    });
  }

  async function deactivateWorker(): Promise<void> {
    const answer = await confirmDeactivation(worker);
    if (answer === 'openLeaver') navigation.navigate('Leaver', { workerId: worker.id });
    if (answer === 'deactivate') await saveActive(false);
  }

  async function deleteWorker(): Promise<void> {
    const failureTitle = t('delete.refusedTitle', { name });
    if (deletionRefusal) return showRefusal(failureTitle, deletionRefusal);
    const isConfirmed = await confirm({
      title: t('delete.title', { name }),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await saveAction([deletion], { successMessage: t('delete.done'), failureTitle }))
      navigation.goBack();
  }

  return { deactivateWorker, reactivateWorker: () => saveActive(true), deleteWorker };
}
