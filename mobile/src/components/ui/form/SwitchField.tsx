import { useController, type FieldValues } from 'react-hook-form';

import { RowGroup } from '../Card';
import { SwitchRow } from '../Row';
import type { ControlledFieldProps } from './Field';

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: Omit<ControlledFieldProps<Values, boolean>, 'isOptional'>) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <RowGroup>
      <SwitchRow title={label} subtitle={hint} isChecked={value} onChange={onChange} />
    </RowGroup>
  );
}
