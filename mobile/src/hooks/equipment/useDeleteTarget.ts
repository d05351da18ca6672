import { useTranslation } from 'react-i18next';

import { useMessageDialog } from '@/components/feedback/useMessageDialog';
import { useConfirm } from '@/components/ui';
import { getTargetShortLabel } from '@/lib/equipment/targetDisplay';
import type { Target } from '@/lib/targets';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { useSaveAction } from './useSaveAction';

/**
 * Returns a function that deletes a record after a confirmation, and resolves with whether it did.
 * For a record with inspections it explains the block, and offers to retire it instead.
 */
export function useDeleteTarget() {
  const { t } = useTranslation(['items', 'common']);
  const navigation = useRootNavigation();
  const confirm = useConfirm();
  const showMessage = useMessageDialog();
  const { saveAction } = useSaveAction();

  async function explainBlock(target: Target): Promise<void> {
    const title = t('delete.blockedTitle', { name: getTargetShortLabel(target) });
    if (target.targetType === 'kit') return showMessage(title, t('delete.blockedKit'));
    if (target.record.retiredOn) return showMessage(title, t('delete.blocked'));
    const message = t('delete.blockedRetire');
    if (await confirm({ title, message, confirmLabel: t('actions.retire') }))
      navigation.navigate('Retire', { targetType: target.targetType, targetId: target.record.id });
  }

  return async function deleteTarget(target: Target): Promise<boolean> {
    const { targetType, record } = target;
    if (record.inspectionCount > 0) {
      await explainBlock(target);
      return false;
    }
    const isConfirmed = await confirm({
      title: t('delete.title', { name: getTargetShortLabel(target) }),
      message: t(`delete.message.${targetType}`),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    return saveAction(
      [
        {
          type: `${targetType}.delete`,
          recordId: record.id,
          baseVersion: record.version,
          payload: {},
        },
      ],
      { successMessage: t('delete.done'), failureTitle: t('delete.failed') },
    );
  };
}
