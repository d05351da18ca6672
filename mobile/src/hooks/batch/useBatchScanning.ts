import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '@/api/types';
import { useConfirm } from '@/components/ui';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import type { Barcode } from '@/device/types';
import { useCompanyRecords } from '@/hooks/data';
import { useBindTag } from '@/hooks/scan/useBindTag';
import { useTagScanner } from '@/hooks/scan/useTagScanner';
import type { AssessedEntry } from '@/lib/batch/batchEntries';
import { MAX_BATCH_ITEM_COUNT } from '@/lib/batch/batchScope';
import { getTargetShortLabel } from '@/lib/equipment/targetDisplay';
import { toItemPrefill, type EquipmentCode } from '@/lib/scan/equipmentCode';
import { findItemsByBarcode } from '@/lib/scan/findItemsByBarcode';
import { findTargetByTagUid, getItemLabel } from '@/lib/targets';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import type { Batch } from './useBatch';

/** Why a scan opened no checklist. */
export type ScanProblem =
  | { kind: 'unknownTag'; tagUid: string }
  | { kind: 'unknownCode'; code: EquipmentCode }
  | { kind: 'ambiguousCode'; items: Item[] }
  | { kind: 'repeat'; entry: AssessedEntry }
  | { kind: 'unreadableCode' | 'full' }
  | { kind: 'retired' | 'notAnItem'; label: string };

/** Turns tags, codes and picks into an open checklist, or into a problem to show. */
export function useBatchScanning({ entries, scope }: Batch, isCameraOn: boolean) {
  const { t } = useTranslation('batch');
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const { haptics, nfcReader } = useDeviceAdapters();
  const records = useCompanyRecords();
  const confirm = useConfirm();
  const bindTag = useBindTag();
  const [problem, setProblem] = useState<ScanProblem>();
  const unknownTagUid = problem?.kind === 'unknownTag' ? problem.tagUid : undefined;
  const findEntry = (item: Item) => entries.find((entry) => entry.item.id === item.id);

  // The system's scan sheet would cover the problem.
  const isPaused = nfcReader.hasSystemPrompt && problem !== undefined;
  const scanner = useTagScanner({
    isActive: isFocused && !isCameraOn && !isPaused,
    isContinuous: true,
    promptMessage: t('reader.scanning'),
    onTag: handleTag,
  });

  function showProblem(next: ScanProblem): void {
    haptics.play('warning');
    setProblem(next);
  }

  function openItem(item: Item): void {
    const isNew = !findEntry(item);
    if (isNew && item.retiredOn) return showProblem({ kind: 'retired', label: getItemLabel(item) });
    if (isNew && entries.length >= MAX_BATCH_ITEM_COUNT) return showProblem({ kind: 'full' });
    haptics.play('selection');
    setProblem(undefined);
    navigation.navigate('BatchItem', { itemId: item.id });
  }

  function openScannedItem(item: Item): void {
    const entry = findEntry(item);
    if (entry?.isReady) showProblem({ kind: 'repeat', entry });
    else openItem(item);
  }

  function handleTag(tagUid: string): void {
    const target = findTargetByTagUid(records, tagUid);
    if (!target) showProblem({ kind: 'unknownTag', tagUid });
    else if (target.targetType === 'item') openScannedItem(target.record);
    else showProblem({ kind: 'notAnItem', label: getTargetShortLabel(target) });
  }

  function handleBarcode(barcode: Barcode): void {
    const { code, items, isExact } = findItemsByBarcode(records, barcode);
    if (isExact && items[0]) openScannedItem(items[0]);
    else if (items.length > 0) showProblem({ kind: 'ambiguousCode', items });
    else showProblem(code ? { kind: 'unknownCode', code } : { kind: 'unreadableCode' });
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
    if (isConfirmed) await bindTag({ targetType: 'item', record: item }, unknownTagUid);
  }

  function registerItem(): void {
    const prefill = problem?.kind === 'unknownCode' ? toItemPrefill(problem.code) : undefined;
    const unitId = scope.kind === 'unit' ? scope.unitId : undefined;
    if (prefill) setProblem(undefined);
    navigation.navigate('ItemForm', {
      tagUid: unknownTagUid,
      prefill,
      unitId,
      returnsOnSave: true,
    });
  }

  // An unknown tag that has since been bound or registered continues as if it were scanned again.
  const boundTagUid = unknownTagUid && findTargetByTagUid(records, unknownTagUid)?.record.tagUid;
  const repeatScan = useEffectEvent(handleTag);
  useEffect(() => {
    if (isFocused && boundTagUid) repeatScan(boundTagUid);
  }, [isFocused, boundTagUid]);

  return {
    scanner,
    problem,
    handleBarcode,
    openItem,
    pickItem,
    registerItem,
    dismissProblem: () => setProblem(undefined),
  };
}
