import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, type ControlledFieldProps } from './Field';
import { PickerControl } from './PickerControl';
import { SelectSheet, type SelectOption } from './SelectSheet';

interface SelectFieldProps<Values extends FieldValues, Value> extends ControlledFieldProps<
  Values,
  string | number | null
> {
  options: readonly SelectOption<Value>[];
  placeholder?: string;
  emptyState?: ReactNode;
  /** Called after the user chooses, to fill in dependent fields. */
  onSelect?: (value: Value) => void;
}

/** An optional field can be cleared, which sets its form value to null. */
export function SelectField<Values extends FieldValues, Value extends string | number | null>({
  control,
  name,
  options,
  placeholder,
  emptyState,
  onSelect,
  ...labelProps
}: SelectFieldProps<Values, Value>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field {...labelProps} error={fieldState.error?.message}>
      <PickerControl
        ref={ref}
        label={labelProps.label}
        valueText={options.find((option) => option.value === value)?.label}
        placeholder={placeholder ?? t('field.choose')}
        isInvalid={fieldState.invalid}
        onPress={() => setIsOpen(true)}
        onClear={labelProps.isOptional ? () => onChange(null) : undefined}
      />
      <SelectSheet<Value>
        isOpen={isOpen}
        title={labelProps.label}
        options={options}
        value={value}
        emptyState={emptyState}
        onSelect={(selectedValue) => {
          onChange(selectedValue);
          onSelect?.(selectedValue);
        }}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}
