import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, PickerControl } from '@/components/ui';
import type { ControlledFieldProps } from '@/components/ui/form/Field';
import { useCompanyView } from '@/hooks/data';

import { WorkerSelectSheet } from './WorkerSelectSheet';

interface WorkerFieldProps<Values extends FieldValues> extends ControlledFieldProps<
  Values,
  string | null
> {
  /** Defaults to `label`. */
  sheetTitle?: string;
  /** Called after the user chooses, to fill in dependent fields. */
  onSelect?: (workerId: string) => void;
}

/** The form value is a worker's id, or null. */
export function WorkerField<Values extends FieldValues>({
  control,
  name,
  label,
  isOptional,
  sheetTitle = label,
  onSelect,
}: WorkerFieldProps<Values>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const workerName = useCompanyView((view) => view.records.workers.get(value)?.fullName);
  const [isOpen, setIsOpen] = useState(false);

  function selectWorker(workerId: string): void {
    onChange(workerId);
    onSelect?.(workerId);
  }

  return (
    <Field label={label} isOptional={isOptional} error={fieldState.error?.message}>
      <PickerControl
        ref={ref}
        label={label}
        valueText={workerName}
        placeholder={t('field.choose')}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => onChange(null) : undefined}
      />
      <WorkerSelectSheet
        isOpen={isOpen}
        title={sheetTitle}
        onSelect={(worker) => selectWorker(worker.id)}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
