import { useTranslation } from 'react-i18next';

import type { WorkwearStock } from '@/api/types';
import { useConfirm, useToast } from '@/components/ui';
import { useEnqueue, useRefusal } from '@/hooks/data';
import { useFailureDialog } from '@/hooks/equipment/useFailureDialog';
import { getGarmentLabel } from '@/lib/workwear';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { MutationRefusedError, type MutationInput } from '@/sync/enqueue';

/** Returns a function that deletes `stock` after a confirmation, or explains why it cannot. */
export function useDeleteStock(stock: WorkwearStock) {
  const { t } = useTranslation(['workwear', 'common']);
  const navigation = useRootNavigation();
  const enqueue = useEnqueue();
  const confirm = useConfirm();
  const showToast = useToast();
  const showFailure = useFailureDialog();
  const deletion: MutationInput = {
    type: 'workwearStock.delete',
    recordId: stock.id,
    baseVersion: stock.version,
    payload: {},
  };
  const refusal = useRefusal(deletion);

  return async function deleteStock(): Promise<void> {
    if (refusal) return showFailure(t('delete.failed'), new MutationRefusedError(refusal, 0));
    const isConfirmed = await confirm({
      title: t('delete.title', { name: getGarmentLabel(stock) }),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await enqueue(deletion);
      showToast(t('delete.done'));
      navigation.goBack();
    } catch (error) {
      await showFailure(t('delete.failed'), error);
    }
  };
}
