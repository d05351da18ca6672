import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field, Input, joinClassNames, Text } from '@/components/ui';
import { useControlClassName } from '@/components/ui/Input';
import { extractSignInCode, SIGN_IN_CODE_LENGTH, type CodeForm } from '@/lib/auth/signInForms';

interface CodeFieldProps {
  form: UseFormReturn<CodeForm>;
  onComplete: () => void;
}

/** One text input drawn as a cell for each digit, so that paste and autofill fill the whole code. */
export function CodeField({ form, onComplete }: CodeFieldProps) {
  const { t } = useTranslation('auth');
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { ref, value, onChange } = field;

  function changeCode(text: string): void {
    const code = extractSignInCode(text);
    if (code === value) return;
    form.clearErrors();
    onChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH) onComplete();
  }

  return (
    <Field label={t('code.label')} error={fieldState.error?.message}>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <DigitCell
              key={index}
              digit={value[index]}
              isActive={index === value.length}
              isInvalid={fieldState.invalid}
            />
          ))}
        </View>
        {/* iOS sends no touches to a view whose opacity is below 0.01. */}
        <Input
          ref={ref}
          accessibilityLabel={t('code.label')}
          value={value}
          onChangeText={changeCode}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          className="absolute bottom-0 left-0 right-0 top-0 opacity-[0.011]"
        />
      </View>
    </Field>
  );
}

interface DigitCellProps {
  digit: string | undefined;
  isActive: boolean;
  isInvalid: boolean;
}

function DigitCell({ digit, isActive, isInvalid }: DigitCellProps) {
  const controlClassName = useControlClassName(isInvalid, isActive);
  return (
    <View className={joinClassNames(controlClassName, 'flex-1 justify-center py-3')}>
      <Text variant="display" className="min-h-9">
        {digit}
      </Text>
      {isActive && <View className="h-7 w-0.5 rounded-full bg-surfaceInverse" />}
    </View>
  );
}
