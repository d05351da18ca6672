import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TargetType } from '@/api/types';
import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import type { Barcode } from '@/device/types';
import { useCompanyRecords } from '@/hooks/data';
import { getTargetShortLabel } from '@/lib/equipment/targetDisplay';
import { findItemsByBarcode } from '@/lib/scan/findItemsByBarcode';
import { toItemTarget } from '@/lib/scan/targetSearch';
import { findTargetById, findTargetByTagUid, type Target } from '@/lib/targets';

import { useScanFeedback } from './useScanFeedback';
import { useScanMode, type ScanMode } from './useScanMode';
import { useTagScanner } from './useTagScanner';

export interface EquipmentPickerOptions {
  targetTypes: readonly TargetType[];
  isMultiple?: boolean;
  initialMode?: ScanMode;
  /** Why `target` cannot be chosen, in the user's language. */
  getRefusal?: (target: Target) => string | undefined;
  /** Called once, after `onClose`. */
  onPick: (targets: Target[]) => void;
  onClose: () => void;
}

export function useEquipmentPicker(options: EquipmentPickerOptions) {
  const { targetTypes, isMultiple = false, initialMode, getRefusal, onPick, onClose } = options;
  const { t } = useTranslation('scan');
  const { haptics } = useDeviceAdapters();
  const records = useCompanyRecords();
  const { mode, setMode } = useScanMode(initialMode);
  const { feedback, showFeedback, clearFeedback } = useScanFeedback();
  const [query, setQuery] = useState('');
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const selectedTargets = selectedIds.flatMap((id) => findTargetById(records, id) ?? []);

  function finish(targets: Target[]) {
    onClose();
    onPick(targets);
  }

  /** Returns the text for the iOS system sheet. */
  function selectTarget(target: Target): string | void {
    const { id } = target.record;
    const label = getTargetShortLabel(target);
    const refusal = targetTypes.includes(target.targetType)
      ? getRefusal?.(target)
      : t(`picker.wrongType.${target.targetType}`, { label });
    if (refusal) return showFeedback('danger', refusal);
    if (selectedIds.includes(id)) return showFeedback('neutral', t('picker.repeated', { label }));
    if (!isMultiple) {
      haptics.play('success');
      return finish([target]);
    }
    setSelectedIds((ids) => (ids.includes(id) ? ids : [...ids, id]));
    if (mode === 'serial') return clearFeedback();
    return showFeedback('success', t('picker.selected', { label }));
  }

  function toggleTarget(target: Target) {
    if (!selectedIds.includes(target.record.id)) return void selectTarget(target);
    setSelectedIds(selectedIds.filter((id) => id !== target.record.id));
    clearFeedback();
  }

  function selectByBarcode(barcode: Barcode) {
    const { code, items, isExact } = findItemsByBarcode(records, barcode);
    if (items[0] && isExact) return void selectTarget(toItemTarget(items[0]));
    if (!items[0]) {
      const message = t(code ? 'picker.unknownCode' : 'code.unreadable.message');
      return void showFeedback('danger', message);
    }
    setQuery(code?.serial ?? code?.batchNumber ?? barcode.text);
    setMode('serial');
    showFeedback('warning', t('code.choose.message'));
  }

  const scanner = useTagScanner({
    isActive: mode === 'nfc',
    isContinuous: true,
    onTag(tagUid) {
      const target = findTargetByTagUid(records, tagUid);
      return target ? selectTarget(target) : showFeedback('danger', t('picker.unknownTag'));
    },
  });

  return {
    mode,
    changeMode(newMode: ScanMode) {
      setMode(newMode);
      clearFeedback();
    },
    query,
    setQuery,
    scanner,
    feedback,
    selectedIds,
    selectedTargets,
    toggleTarget,
    selectByBarcode,
    confirmSelection: () => finish(selectedTargets),
  };
}
