import { useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { useAction } from '@/components/feedback/useAction';
import { useConfirm } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useDraft, useEnqueue, useSyncEngine } from '@/hooks/data';
import { useFailureDialog } from '@/hooks/equipment/useFailureDialog';
import { useDraftWriteError } from '@/hooks/inspection/useDraftWriteError';
import { useInspectionContext } from '@/hooks/inspection/useInspectionContext';
import type { BatchEntry } from '@/lib/batch/batchEntries';
import { assessFindings } from '@/lib/inspection/assessment';
import {
  createFindings,
  hasFailure,
  rebaseFindings,
  type FindingsUpdate,
} from '@/lib/inspection/findings';
import { buildQuarantineMutation } from '@/lib/inspection/payload';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { BATCH_ENTRY_DRAFT } from './batchDrafts';

/** One item's part of the batch. A failed item is quarantined when its screen closes, saved or not. */
export function useBatchEntry(item: Item) {
  const { t } = useTranslation('inspection');
  const { t: translateBatch } = useTranslation('batch');
  const navigation = useRootNavigation();
  const { clock, haptics } = useDeviceAdapters();
  const { drafts } = useSyncEngine();
  const context = useInspectionContext();
  const enqueue = useEnqueue();
  const confirm = useConfirm();
  const showFailure = useFailureDialog();
  const {
    value: storedEntry,
    updateDraft,
    removeDraft,
    address,
  } = useDraft(BATCH_ENTRY_DRAFT, item.id);
  const { trackWrite, writeErrorMessage } = useDraftWriteError();
  const { runAction, isRunning, errorMessage } = useAction();

  const target = useMemo(() => ({ targetType: 'item' as const, record: item }), [item]);
  const entry = useMemo(
    () =>
      storedEntry ?? {
        findings: createFindings(context, target),
        finishedAt: null,
        isQuarantined: false,
      },
    [context, storedEntry, target],
  );
  const assessment = assessFindings(context, target, entry.findings);

  function updateEntry(getChanges: (current: BatchEntry) => Partial<BatchEntry>): Promise<void> {
    return updateDraft((current = entry) => ({ ...current, ...getChanges(current) }));
  }

  async function quarantineItem(): Promise<void> {
    await enqueue(buildQuarantineMutation(t, context.records, assessment));
    await updateEntry(() => ({ isQuarantined: true }));
  }

  async function finishEntry(): Promise<void> {
    if (assessment.verdict === 'unfit' && !entry.isQuarantined) await quarantineItem();
    await updateEntry(() => ({ finishedAt: clock.now().toISOString() }));
    haptics.play(assessment.verdict === 'fit' ? 'success' : 'warning');
    if (navigation.isFocused()) navigation.goBack();
  }

  async function removeEntry(): Promise<void> {
    const isConfirmed = await confirm({
      title: translateBatch('remove.title'),
      message: translateBatch(entry.isQuarantined ? 'remove.quarantinedMessage' : 'remove.message'),
      confirmLabel: translateBatch('remove.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeDraft();
    navigation.goBack();
  }

  const quarantineUnsavedFailure = useEffectEvent(() => {
    // The store is read because `finishEntry` and `removeEntry` leave before the next render.
    const current = drafts.get(address)?.value;
    if (!current || current.isQuarantined || !hasFailure(current.findings)) return;
    quarantineItem().catch((error) => showFailure(translateBatch('quarantineFailed'), error));
  });
  useEffect(
    () => navigation.addListener('beforeRemove', () => quarantineUnsavedFailure()),
    [navigation],
  );

  function updateFindings(update: FindingsUpdate): void {
    trackWrite(updateEntry(({ findings }) => ({ findings: update(findings), finishedAt: null })));
  }

  function acceptChanges(): void {
    trackWrite(
      updateEntry(({ findings, isQuarantined }) => ({
        findings: rebaseFindings(context, target, findings),
        finishedAt: null,
        // A colleague's inspection may have closed the quarantine.
        isQuarantined: isQuarantined && item.openDefects.length > 0,
      })),
    );
  }

  return {
    assessment,
    isStored: storedEntry !== undefined,
    isBusy: isRunning,
    errorMessage: errorMessage ?? writeErrorMessage,
    updateFindings,
    acceptChanges,
    finish: () => runAction(finishEntry),
    remove: () => runAction(removeEntry),
  };
}
