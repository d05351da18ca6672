import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, PickerControl } from '@/components/ui';
import type { ControlledFieldProps } from '@/components/ui/form/Field';
import { WorkerSelectSheet } from '@/components/workers/WorkerSelectSheet';
import { useCompanyView } from '@/hooks/data';

/** The form value is a worker's id, or null. */
export function WorkerField<Values extends FieldValues>({
  control,
  name,
  label,
  isOptional,
}: ControlledFieldProps<Values, string | null>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  const workerName = useCompanyView((view) => view.records.workers.get(value)?.fullName);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={label} isOptional={isOptional} error={fieldState.error?.message}>
      <PickerControl
        label={label}
        valueText={workerName}
        placeholder={t('field.choose')}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => onChange(null) : undefined}
      />
      <WorkerSelectSheet
        isOpen={isOpen}
        title={label}
        onSelect={(worker) => onChange(worker.id)}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
