import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Worker } from '@/api/types';
import { EquipmentPickerSheet } from '@/components/scan/EquipmentPickerSheet';
import { ActionBar, Button, List, Notice, Sheet } from '@/components/ui';
import { HeldEquipmentRow } from '@/components/workers/HeldEquipmentRow';
import { useReturnSelection } from '@/hooks/assignment/useReturnSelection';
import type { Target } from '@/lib/targets';
import { HOLDABLE_TYPES, isHoldable } from '@/lib/workers/assignable';

/** Takes back some or all of a worker's equipment, chosen in the list, by scan or by search. */
export function ReturnSheet({ worker, onClose }: { worker: Worker; onClose: () => void }) {
  const { t } = useTranslation('assignment');
  const selection = useReturnSelection(worker.id, onClose);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function getRefusal(target: Target): string | undefined {
    const isHeld = isHoldable(target) && target.record.holderWorkerId === worker.id;
    return isHeld ? undefined : t('return.notHeld', { name: worker.fullName });
  }

  return (
    <Sheet
      isOpen
      layout="list"
      label={worker.fullName}
      title={t('return.title')}
      onClose={onClose}
      header={
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Button
            variant="secondary"
            size="small"
            icon="nfc"
            label={t('return.scan')}
            onPress={() => setIsPickerOpen(true)}
          />
          <Button
            variant="plain"
            size="small"
            label={t(selection.areAllSelected ? 'return.selectNone' : 'return.selectAll')}
            onPress={selection.toggleAll}
          />
        </View>
      }
      footer={
        <ActionBar errorMessage={selection.errorMessage}>
          <Button
            label={t('return.submit', { count: selection.selectedCount })}
            icon="checkmark"
            disabled={selection.selectedCount === 0}
            isLoading={selection.isSubmitting}
            onPress={selection.submit}
          />
        </ActionBar>
      }
    >
      <List
        items={selection.equipment}
        getKey={({ record }) => record.id}
        emptyState={<Notice message={t('return.nothingTitle')} />}
        renderItem={(target) => (
          <HeldEquipmentRow
            target={target}
            isSelected={selection.isSelected(target)}
            onPress={() => selection.toggleTarget(target)}
          />
        )}
      />
      <EquipmentPickerSheet
        isOpen={isPickerOpen}
        isMultiple
        label={worker.fullName}
        title={t('return.scan')}
        targetTypes={HOLDABLE_TYPES}
        getRefusal={getRefusal}
        onPick={selection.addTargets}
        onClose={() => setIsPickerOpen(false)}
      />
    </Sheet>
  );
}
