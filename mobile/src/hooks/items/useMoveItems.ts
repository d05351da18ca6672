import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { useConfirm, useToast } from '@/components/ui';
import { useEnqueue } from '@/hooks/data';
import { useFailureDialog } from '@/hooks/equipment/useFailureDialog';
import { isItemUnitReadOnly } from '@/lib/assignment';

/**
 * Returns a function that moves items to a unit and resolves with whether it did. An item that
 * follows its holder, kit or system stays, and the user is told before anything moves.
 */
export function useMoveItems() {
  const { t } = useTranslation(['items', 'common']);
  const confirm = useConfirm();
  const showToast = useToast();
  const showFailure = useFailureDialog();
  const enqueue = useEnqueue();

  async function confirmPartialMove(fixedCount: number, movableCount: number): Promise<boolean> {
    const explanation = {
      title: t('move.fixedTitle', { count: fixedCount }),
      message: t('move.fixedMessage'),
    };
    if (movableCount > 0)
      return confirm({ ...explanation, confirmLabel: t('move.moveRest', { count: movableCount }) });
    await confirm({ ...explanation, confirmLabel: t('common:actions.close'), cancelLabel: null });
    return false;
  }

  return async function moveItems(items: readonly Item[], unitId: string): Promise<boolean> {
    const itemsElsewhere = items.filter((item) => item.unitId !== unitId);
    const movableItems = itemsElsewhere.filter((item) => !isItemUnitReadOnly(item));
    const fixedCount = itemsElsewhere.length - movableItems.length;
    if (itemsElsewhere.length === 0) {
      showToast(t('move.alreadyThere'));
      return true;
    }
    if (fixedCount > 0 && !(await confirmPartialMove(fixedCount, movableItems.length)))
      return false;
    try {
      await enqueue(
        movableItems.map(({ id, version }) => ({
          type: 'item.update' as const,
          recordId: id,
          baseVersion: version,
          payload: { unitId },
        })),
      );
    } catch (error) {
      await showFailure(t('move.failed'), error);
      return false;
    }
    showToast(t('move.done', { count: movableItems.length }));
    return true;
  };
}
