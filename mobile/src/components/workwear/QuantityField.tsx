import { useController, type FieldValues } from 'react-hook-form';

import { Field, QuantityStepper } from '@/components/ui';
import type { ControlledFieldProps } from '@/components/ui/form/Field';

interface QuantityFieldProps<Values extends FieldValues> extends ControlledFieldProps<
  Values,
  number
> {
  minimum: number;
  maximum?: number;
}

export function QuantityField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...limits
}: QuantityFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange } = field;
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <QuantityStepper accessibilityLabel={label} value={value} onChange={onChange} {...limits} />
    </Field>
  );
}
