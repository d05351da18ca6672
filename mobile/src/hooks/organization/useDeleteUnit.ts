import { useTranslation } from 'react-i18next';

import type { Unit } from '@/api/types';
import { useConfirm } from '@/components/ui';
import { useCompanyRecords, useCompanyView } from '@/hooks/data';
import { useSaveAction } from '@/hooks/equipment/useSaveAction';
import { checkUnitEmpty } from '@/lib/unitTree';

/** Returns a function that deletes an empty unit, or says what is inside. It resolves with whether it deleted. */
export function useDeleteUnit() {
  const { t } = useTranslation(['organization', 'common']);
  const records = useCompanyRecords();
  const unitManagers = useCompanyView((view) => view.scope.unitManagers);
  const confirm = useConfirm();
  const { saveAction, showRefusal } = useSaveAction();

  return async function deleteUnit({ id, name, version }: Unit): Promise<boolean> {
    const failureTitle = t('delete.refusedTitle', { name });
    const refusal = checkUnitEmpty(records, id, unitManagers);
    if (refusal) {
      await showRefusal(failureTitle, refusal);
      return false;
    }
    const isConfirmed = await confirm({
      title: t('delete.title', { name }),
      message: t('delete.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    return saveAction([{ type: 'unit.delete', recordId: id, baseVersion: version, payload: {} }], {
      successMessage: t('delete.done'),
      failureTitle,
    });
  };
}
