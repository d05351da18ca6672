import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { useAction } from '@/components/feedback/useAction';
import { useCompanyView, useEnqueue } from '@/hooks/data';
import { useConfirmRebind } from '@/hooks/scan/useConfirmRebind';
import { useFindTagOwner } from '@/hooks/scan/useFindTagOwner';
import { useScanFeedback } from '@/hooks/scan/useScanFeedback';
import { useTagScanner } from '@/hooks/scan/useTagScanner';
import type { Target } from '@/lib/targets';

/** Binds each tag that is read to the next of `itemIds` that has none, while `isActive`. */
export function useTagQueue(itemIds: readonly string[], isActive: boolean) {
  const { t } = useTranslation('bulk');
  const isFocused = useIsFocused();
  const itemTable = useCompanyView((view) => view.records.items);
  const enqueue = useEnqueue();
  const findTagOwner = useFindTagOwner();
  const confirmRebind = useConfirmRebind();
  const { feedback, showFeedback, clearFeedback } = useScanFeedback();
  const { runAction, isRunning, errorMessage } = useAction();
  const [skippedIds, setSkippedIds] = useState<readonly string[]>([]);
  const [boundIds, setBoundIds] = useState<readonly string[]>([]);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [isPaused, setIsPaused] = useState(false);

  const items = useMemo(
    () => itemIds.flatMap((id) => itemTable.get(id) ?? []),
    [itemIds, itemTable],
  );
  const untaggedItems = items.filter((item) => !item.tagUid);
  const waitingItems = untaggedItems.filter(({ id }) => !skippedIds.includes(id));
  const currentItem = untaggedItems.find(({ id }) => id === chosenId) ?? waitingItems[0];
  const lastBoundItem = itemTable.get(boundIds.at(-1));

  /** Closes the iOS system sheet, so that the user can see and use the screen. */
  async function runPaused<Result>(action: () => Promise<Result>): Promise<Result> {
    setIsPaused(true);
    const result = await action();
    setIsPaused(false);
    return result;
  }

  async function bindTag(item: Item, tagUid: string, owner: Target | undefined) {
    clearFeedback();
    if (owner && !(await runPaused(() => confirmRebind(owner)))) return;
    const payload = { targetType: 'item', tagUid, rebind: owner !== undefined } as const;
    try {
      await enqueue({ type: 'tag.bind', recordId: item.id, payload });
    } catch (error) {
      setIsPaused(true);
      throw error;
    }
    setBoundIds((ids) => [...ids, item.id]);
    showFeedback('success', t('tags.bound', { serial: item.serial }));
  }

  /** Returns the text for the iOS system sheet. */
  function handleTag(tagUid: string): string | void {
    if (!currentItem) return;
    const owner = findTagOwner(tagUid);
    const prompt = t('tags.prompt', { serial: currentItem.serial });
    // A tag that stays near the phone is read again.
    if (owner && owner.record.id === lastBoundItem?.id) return prompt;
    if (isRunning) return;
    void runAction(() => bindTag(currentItem, tagUid, owner));
    const nextItem = waitingItems.find(({ id }) => id !== currentItem.id);
    if (nextItem && !owner) return t('tags.prompt', { serial: nextItem.serial });
  }

  const scanner = useTagScanner({
    isActive: isActive && isFocused && currentItem !== undefined && !isPaused,
    isContinuous: true,
    promptMessage: currentItem && t('tags.prompt', { serial: currentItem.serial }),
    onTag: handleTag,
  });

  async function undoLastBinding() {
    if (!lastBoundItem?.tagUid) return;
    const { id, serial, tagUid } = lastBoundItem;
    await enqueue({ type: 'tag.unbind', recordId: id, payload: { targetType: 'item', tagUid } });
    setBoundIds((ids) => ids.slice(0, -1));
    setChosenId(id);
    showFeedback('neutral', t('tags.undone', { serial }));
  }

  function skipCurrentItem() {
    if (currentItem) setSkippedIds([...skippedIds, currentItem.id]);
    setChosenId(null);
    clearFeedback();
  }

  return {
    items,
    untaggedItems,
    currentItem,
    // After a failed save the reader stays off until the user has seen the error.
    scanner:
      isPaused && !isRunning
        ? { status: 'cancelled' as const, isScanning: false, restart: () => setIsPaused(false) }
        : scanner,
    feedback,
    errorMessage,
    chooseItem: setChosenId,
    skipCurrentItem,
    retrySkippedItems: () => setSkippedIds([]),
    undo: lastBoundItem?.tagUid ? () => runAction(undoLastBinding) : undefined,
  };
}
