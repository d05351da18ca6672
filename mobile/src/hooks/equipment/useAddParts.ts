import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { useMessageDialog } from '@/components/feedback/useMessageDialog';
import { useConfirm, useToast } from '@/components/ui';
import { useCompanyId, useEnqueue, useErrorMessage, useSyncEngine } from '@/hooks/data';
import {
  findCurrentParent,
  PARENT_NAMESPACES,
  toAddPartInput,
  type ParentTarget,
} from '@/lib/equipment/parts';
import { getTargetShortLabel } from '@/lib/equipment/targetDisplay';
import { MutationRefusedError } from '@/sync/enqueue';

import { useFailureDialog } from './useFailureDialog';

const MAX_LISTED_LINE_COUNT = 6;

function getItemName(record: Item): string {
  return getTargetShortLabel({ targetType: 'item', record });
}

/**
 * Returns a function that adds items to a kit or system, and resolves with whether it added any.
 * It asks before it takes an item from another one. A refused item does not stop the others.
 */
export function useAddParts(parentType: ParentTarget['targetType']) {
  const { t } = useTranslation(PARENT_NAMESPACES[parentType]);
  const companyId = useCompanyId();
  const { views } = useSyncEngine();
  const enqueue = useEnqueue();
  const confirm = useConfirm();
  const showMessage = useMessageDialog();
  const showToast = useToast();
  const showFailure = useFailureDialog();
  const getErrorMessage = useErrorMessage();

  function joinLines(lines: readonly string[]): string {
    const count = lines.length - MAX_LISTED_LINE_COUNT;
    const listedLines = lines.slice(0, MAX_LISTED_LINE_COUNT);
    return [...listedLines, ...(count > 0 ? [t('parts.more', { count })] : [])].join('\n');
  }

  /** Returns the items to add: without those of another parent, unless the user agrees to move them. */
  async function confirmMoves(parent: ParentTarget, itemIds: readonly string[]): Promise<Item[]> {
    const { records } = views.getView(companyId);
    const getParent = (item: Item) => findCurrentParent(records, parent, item);
    const items = itemIds
      .flatMap((id) => records.items.get(id) ?? [])
      .filter((item) => getParent(item)?.id !== parent.record.id);
    if (items.length === 0) showToast(t('parts.alreadyIncluded'));
    const moveLines = items.flatMap((item) => {
      const from = getParent(item)?.name;
      return from === undefined ? [] : t('parts.move.line', { name: getItemName(item), from });
    });
    const count = moveLines.length;
    if (count === 0) return items;
    const isConfirmed = await confirm({
      title: t('parts.move.title', { count, to: parent.record.name }),
      message: `${joinLines(moveLines)}\n\n${t('parts.move.consequence')}`,
      confirmLabel: t('parts.move.confirm'),
      cancelLabel: t('parts.move.decline'),
    });
    return isConfirmed ? items : items.filter((item) => !getParent(item));
  }

  /** Saves the items that the rules accept, and returns why each other one was refused. */
  async function saveParts(parent: ParentTarget, items: readonly Item[]): Promise<string[]> {
    if (items.length === 0) return [];
    try {
      await enqueue(items.map((item) => toAddPartInput(parent, item)));
      return [];
    } catch (error) {
      const refusedItem = error instanceof MutationRefusedError && items[error.mutationIndex];
      if (!refusedItem) throw error;
      const otherItems = items.filter((item) => item !== refusedItem);
      const reason = `${getItemName(refusedItem)}: ${getErrorMessage(error)}`;
      return [reason, ...(await saveParts(parent, otherItems))];
    }
  }

  return async function addParts(parent: ParentTarget, itemIds: readonly string[]) {
    const items = await confirmMoves(parent, itemIds);
    try {
      const refusalLines = await saveParts(parent, items);
      const addedCount = items.length - refusalLines.length;
      if (refusalLines.length > 0) {
        const title = t('parts.refused', { count: refusalLines.length });
        await showMessage(title, joinLines(refusalLines));
      }
      if (addedCount > 0) showToast(t('parts.added', { count: addedCount }));
      return addedCount > 0;
    } catch (error) {
      await showFailure(t('parts.addFailed'), error);
      return false;
    }
  };
}
