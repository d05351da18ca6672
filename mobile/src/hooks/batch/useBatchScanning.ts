import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { useConfirm } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import type { NfcTagRead } from '@/device/types';
import { useCompanyRecords, useEnqueue } from '@/hooks/data';
import { useFailureDialog } from '@/hooks/equipment/useFailureDialog';
import { useTagListener } from '@/hooks/nfc/useTagListener';
import type { AssessedEntry } from '@/lib/batch/batchEntries';
import { MAX_BATCH_ITEM_COUNT } from '@/lib/batch/batchScope';
import { getTargetShortLabel } from '@/lib/equipment/targetDisplay';
import { findTargetByTagUid, getItemLabel } from '@/lib/targets';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import type { Batch } from './useBatch';

/** Why a scan opened no checklist. */
export type ScanProblem =
  | { kind: 'unknownTag'; tagUid: string }
  | { kind: 'repeat'; entry: AssessedEntry }
  | { kind: 'readFailed' | 'full' }
  | { kind: 'retired' | 'notAnItem'; label: string };

/** Turns scans and picks into open checklists, or into a problem to show. */
export function useBatchScanning({ entries, scope }: Batch) {
  const { t } = useTranslation('batch');
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const { haptics, nfcReader } = useDeviceAdapters();
  const records = useCompanyRecords();
  const enqueue = useEnqueue();
  const confirm = useConfirm();
  const showFailure = useFailureDialog();
  const [problem, setProblem] = useState<ScanProblem>();
  const unknownTagUid = problem?.kind === 'unknownTag' ? problem.tagUid : undefined;
  const findEntry = (item: Item) => entries.find((entry) => entry.item.id === item.id);

  const reader = useTagListener({
    promptMessage: t('reader.prompt'),
    isStartedOnMount: true,
    onRead: (read) => handleRead(read),
  });

  function showProblem(next: ScanProblem): void {
    haptics.play('warning');
    // The system's scan sheet would hide the notice.
    if (nfcReader.hasSystemPrompt) reader.stop();
    setProblem(next);
  }

  function openItem(item: Item): void {
    const isNew = !findEntry(item);
    if (isNew && item.retiredOn) return showProblem({ kind: 'retired', label: getItemLabel(item) });
    if (isNew && entries.length >= MAX_BATCH_ITEM_COUNT) return showProblem({ kind: 'full' });
    setProblem(undefined);
    navigation.navigate('BatchItem', { itemId: item.id });
  }

  function handleRead(read: NfcTagRead): void {
    if (read.outcome !== 'tag') return showProblem({ kind: 'readFailed' });
    const target = findTargetByTagUid(records, read.tagUid);
    if (!target) return showProblem({ kind: 'unknownTag', tagUid: read.tagUid });
    if (target.targetType !== 'item')
      return showProblem({ kind: 'notAnItem', label: getTargetShortLabel(target) });
    const entry = findEntry(target.record);
    if (entry?.isReady) return showProblem({ kind: 'repeat', entry });
    haptics.play('selection');
    openItem(target.record);
  }

  /** After an unknown tag, picking an item binds the tag to it. */
  async function pickItem(item: Item): Promise<void> {
    if (!unknownTagUid || item.retiredOn) return openItem(item);
    const isConfirmed = await confirm({
      title: t('bind.title'),
      message: t(item.tagUid ? 'bind.replaceMessage' : 'bind.message', {
        label: getItemLabel(item),
      }),
      confirmLabel: t('bind.confirm'),
    });
    if (!isConfirmed) return;
    const payload = { targetType: 'item' as const, tagUid: unknownTagUid };
    await enqueue({ type: 'tag.bind', recordId: item.id, payload }).catch((error) =>
      showFailure(t('bind.failed'), error),
    );
  }

  function registerItem(): void {
    const unitId = scope.kind === 'unit' ? scope.unitId : undefined;
    navigation.navigate('ItemForm', { tagUid: unknownTagUid, unitId, returnsOnSave: true });
  }

  // An unknown tag that has since been bound or registered continues as if it were scanned again.
  const isTagNowKnown = !!unknownTagUid && !!findTargetByTagUid(records, unknownTagUid);
  const repeatRead = useEffectEvent(
    () => unknownTagUid && handleRead({ outcome: 'tag', tagUid: unknownTagUid }),
  );
  useEffect(() => {
    if (isFocused && isTagNowKnown) repeatRead();
  }, [isFocused, isTagNowKnown]);

  return {
    reader,
    problem,
    openItem,
    pickItem,
    registerItem,
    dismissProblem: () => setProblem(undefined),
  };
}
