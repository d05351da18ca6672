import { useTranslation } from 'react-i18next';

import type { WorkwearStock } from '@/api/types';
import { useConfirm } from '@/components/ui';
import { useRefusal } from '@/hooks/data';
import { useSaveAction } from '@/hooks/equipment/useSaveAction';
import { getGarmentLabel } from '@/lib/workwear';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { MutationInput } from '@/sync/enqueue';

/** Returns a function that deletes `stock` after a confirmation, or explains why it cannot. */
export function useDeleteStock(stock: WorkwearStock) {
  const { t } = useTranslation(['workwear', 'common']);
  const navigation = useRootNavigation();
  const confirm = useConfirm();
  const { saveAction, showRefusal } = useSaveAction();
  const deletion: MutationInput = {
    type: 'workwearStock.delete',
    recordId: stock.id,
    baseVersion: stock.version,
    payload: {},
  };
  const refusal = useRefusal(deletion);

  return async function deleteStock(): Promise<void> {
    const failureTitle = t('delete.failed');
    if (refusal) return showRefusal(failureTitle, refusal);
    const isConfirmed = await confirm({
      title: t('delete.title', { name: getGarmentLabel(stock) }),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    if (await saveAction([deletion], { successMessage: t('delete.done'), failureTitle }))
      navigation.goBack();
  };
}
