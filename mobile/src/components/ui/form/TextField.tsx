import { useController, type FieldValues } from 'react-hook-form';

import { Input, type InputProps } from '../Input';
import { useNumberText } from '../useNumberText';
import { Field, type ControlledFieldProps } from './Field';

type InputOptions = Omit<
  InputProps,
  'accessibilityLabel' | 'value' | 'onChangeText' | 'onBlur' | 'isInvalid' | 'ref'
>;

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  ...inputOptions
}: ControlledFieldProps<Values, string> & InputOptions) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <Field label={label} hint={hint} isOptional={isOptional} error={fieldState.error?.message}>
      <Input
        ref={ref}
        accessibilityLabel={label}
        accessibilityHint={hint}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...inputOptions}
      />
    </Field>
  );
}

/** The form value is null while the field is blank, and NaN while its text is not a number. */
export function NumberField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isOptional,
  ...inputOptions
}: ControlledFieldProps<Values, number | null> & InputOptions) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [text, setText] = useNumberText(value, onChange);
  return (
    <Field label={label} hint={hint} isOptional={isOptional} error={fieldState.error?.message}>
      <Input
        ref={ref}
        accessibilityLabel={label}
        accessibilityHint={hint}
        inputMode="numeric"
        value={text}
        onChangeText={setText}
        onBlur={onBlur}
        isInvalid={fieldState.invalid}
        {...inputOptions}
      />
    </Field>
  );
}
