import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Unit } from '@/api/types';
import { Field, PickerControl } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';
import { getUnitLabel } from '@/lib/unitTree';

import type { EquipmentFieldProps } from './fieldProps';
import { UnitSelectSheet } from './UnitSelectSheet';

interface UnitFieldProps<Values extends FieldValues> extends EquipmentFieldProps<
  Values,
  string | null
> {
  isOptional?: boolean;
  disabled?: boolean;
  placeholder?: string;
  isUnitDisabled?: (unit: Unit) => boolean;
}

/** The form value is a unit's id, or null. */
export function UnitField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  disabled,
  placeholder,
  isUnitDisabled,
}: UnitFieldProps<Values>) {
  const { t } = useTranslation(['items', 'common']);
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const unitName = useCompanyView((view) => getUnitLabel(view.records, value));
  const [isOpen, setIsOpen] = useState(false);
  const title = label ?? t('fields.unitId');
  return (
    <Field label={title} hint={hint} isOptional={isOptional} error={fieldState.error?.message}>
      <PickerControl
        ref={ref}
        label={title}
        valueText={unitName}
        placeholder={placeholder ?? t('common:field.choose')}
        isInvalid={fieldState.invalid}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => onChange(null) : undefined}
      />
      <UnitSelectSheet
        isOpen={isOpen}
        title={title}
        value={value}
        isUnitDisabled={isUnitDisabled}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
