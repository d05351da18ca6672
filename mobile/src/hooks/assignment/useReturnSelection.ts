import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/feedback/useAction';
import { useToast } from '@/components/ui';
import { useEnqueue } from '@/hooks/data';
import { useHeldEquipment } from '@/hooks/workers/useHoldings';
import type { Target } from '@/lib/targets';

import { listReturnMutations } from './assignmentMutations';

/** A kit's member stands for its kit, so that scanning one of them returns the set whole. */
function getSelectionId({ targetType, record }: Target): string {
  return (targetType === 'item' && record.kitId) || record.id;
}

/** The choice of what a worker gives back, and its save. */
export function useReturnSelection(workerId: string, onSaved: () => void) {
  const { t } = useTranslation('assignment');
  const enqueue = useEnqueue();
  const showToast = useToast();
  const { runAction, isRunning, errorMessage } = useAction();
  const equipment = useHeldEquipment(workerId);
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const isSelected = ({ record }: Target) => selectedIds.includes(record.id);
  const selectedTargets = equipment.filter(isSelected);
  const areAllSelected = selectedTargets.length === equipment.length;

  function addTargets(targets: readonly Target[]) {
    setSelectedIds((ids) => [...ids, ...targets.map(getSelectionId)]);
  }

  function toggleTarget(target: Target) {
    if (isSelected(target)) setSelectedIds(selectedIds.filter((id) => id !== target.record.id));
    else addTargets([target]);
  }

  function toggleAll() {
    setSelectedIds(areAllSelected ? [] : equipment.map(getSelectionId));
  }

  function submit() {
    return runAction(async () => {
      await enqueue(listReturnMutations(selectedTargets));
      onSaved();
      showToast(t('return.done'));
    });
  }

  return {
    equipment,
    selectedCount: selectedTargets.length,
    areAllSelected,
    isSelected,
    addTargets,
    toggleTarget,
    toggleAll,
    submit,
    isSubmitting: isRunning,
    errorMessage,
  };
}
