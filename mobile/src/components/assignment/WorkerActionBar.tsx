import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Worker } from '@/api/types';
import { EquipmentPickerSheet } from '@/components/scan/EquipmentPickerSheet';
import { ActionBar, Button } from '@/components/ui';
import { useAssignment } from '@/hooks/assignment/useAssignment';
import { useCompanyRecords, useToday } from '@/hooks/data';
import { useWorkerActions } from '@/hooks/workers/useWorkerActions';
import { getRefusalMessage } from '@/lib/refusal';
import type { Target } from '@/lib/targets';
import { checkTargetAssignable, HOLDABLE_TYPES, isHoldable } from '@/lib/workers/assignable';

import { ReturnSheet } from './ReturnSheet';

interface WorkerActionBarProps {
  worker: Worker;
  holdsEquipment: boolean;
}

/** Assign and Return on a worker's detail. An inactive worker receives nothing. */
export function WorkerActionBar({ worker, holdsEquipment }: WorkerActionBarProps) {
  const { t } = useTranslation(['assignment', 'workers']);
  const { t: translateErrors } = useTranslation('errors');
  const records = useCompanyRecords();
  const today = useToday();
  const { assignEquipment } = useAssignment();
  const { reactivateWorker } = useWorkerActions(worker);
  const [openSheet, setOpenSheet] = useState<'assign' | 'return' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const openReturnSheet = () => setOpenSheet('return');

  function getRefusal(target: Target): string | undefined {
    const refusal = isHoldable(target) ? checkTargetAssignable(records, target, today) : undefined;
    return refusal && getRefusalMessage(translateErrors, refusal);
  }

  function renderMainButton() {
    if (worker.active) {
      const openPicker = () => setOpenSheet('assign');
      return <Button label={t('assign.action')} icon="nfc" onPress={openPicker} />;
    }
    if (holdsEquipment)
      return <Button label={t('return.title')} icon="arrow-undo" onPress={openReturnSheet} />;
    return (
      <Button
        variant="secondary"
        label={t('workers:actions.reactivate')}
        onPress={reactivateWorker}
      />
    );
  }

  return (
    <>
      <ActionBar
        secondary={
          worker.active &&
          holdsEquipment && (
            <Button variant="secondary" label={t('return.action')} onPress={openReturnSheet} />
          )
        }
      >
        {renderMainButton()}
      </ActionBar>
      <EquipmentPickerSheet
        isOpen={openSheet === 'assign'}
        isMultiple
        label={worker.fullName}
        title={t('assign.chooseEquipment')}
        targetTypes={HOLDABLE_TYPES}
        getRefusal={getRefusal}
        onPick={(targets) => assignEquipment(targets, worker.id)}
        onClose={closeSheet}
      />
      {openSheet === 'return' && <ReturnSheet worker={worker} onClose={closeSheet} />}
    </>
  );
}
