import type { FieldValues } from 'react-hook-form';

import type { ControlledFieldProps } from '@/components/ui/form/Field';

/** The props of a form control that has a default label. */
export interface EquipmentFieldProps<Values extends FieldValues, Value> extends Omit<
  ControlledFieldProps<Values, Value>,
  'label' | 'isOptional'
> {
  label?: string;
}
