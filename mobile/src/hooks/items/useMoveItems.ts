import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { useMessageDialog } from '@/components/feedback/useMessageDialog';
import { useConfirm, useToast } from '@/components/ui';
import { useSaveAction } from '@/hooks/equipment/useSaveAction';
import { isItemUnitReadOnly } from '@/lib/assignment';

/**
 * Returns a function that moves items to a unit and resolves with whether it did. An item that
 * follows its holder, kit or system stays, and the user is told before anything moves.
 */
export function useMoveItems() {
  const { t } = useTranslation('items');
  const confirm = useConfirm();
  const showMessage = useMessageDialog();
  const showToast = useToast();
  const { saveAction } = useSaveAction();

  async function confirmPartialMove(fixedCount: number, movableCount: number): Promise<boolean> {
    const title = t('move.fixedTitle', { count: fixedCount });
    const message = t('move.fixedMessage');
    if (movableCount > 0)
      return confirm({ title, message, confirmLabel: t('move.moveRest', { count: movableCount }) });
    await showMessage(title, message);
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
    const mutations = movableItems.map(({ id, version }) => ({
      type: 'item.update' as const,
      recordId: id,
      baseVersion: version,
      payload: { unitId },
    }));
    return saveAction(mutations, {
      successMessage: t('move.done', { count: movableItems.length }),
      failureTitle: t('move.failed'),
    });
  };
}
