import { useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Worker } from '@/api/types';
import { Field, PickerControl } from '@/components/ui';
import { WorkerSelectSheet } from '@/components/workers/WorkerSelectSheet';
import { useCompanyRecords } from '@/hooks/data';
import { useGarments } from '@/hooks/workwear/useGarments';
import { suggestStockId } from '@/lib/workwear/issueHistory';
import { findGarment } from '@/lib/workwear/stockList';
import type { IssueForm } from '@/lib/workwear/workwearForms';

/** The worker of an issue. Choosing one suggests their last size, unless the user chose a size. */
export function RecipientField({ form }: { form: UseFormReturn<IssueForm> }) {
  const { t } = useTranslation(['workwear', 'common']);
  const records = useCompanyRecords();
  const garments = useGarments();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({ control: form.control, name: 'workerId' });
  const { ref, value: workerId, onChange } = field;

  function selectWorker(worker: Worker): void {
    const { garmentType, stockId } = form.getValues();
    const sizes = findGarment(garments, garmentType)?.stocks ?? [];
    const isSuggestedSize =
      stockId === null || stockId === suggestStockId(records, workerId, sizes);
    if (isSuggestedSize) form.setValue('stockId', suggestStockId(records, worker.id, sizes));
    onChange(worker.id);
  }

  return (
    <Field label={t('fields.worker')} error={fieldState.error?.message}>
      <PickerControl
        ref={ref}
        label={t('fields.worker')}
        valueText={records.workers.get(workerId)?.fullName}
        placeholder={t('common:field.choose')}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
      />
      <WorkerSelectSheet
        isOpen={isOpen}
        title={t('issue.chooseWorker')}
        onSelect={selectWorker}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
