import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/tokens';

import { joinClassNames } from './joinClassNames';
import { useForegroundColor, useSurface } from './surface';

/** Returns the classes of the outlined box that all text, select and date controls share. */
export function useControlClassName(isInvalid: boolean, isFocused = false): string {
  const isLight = useSurface() === 'light';
  let borderClassName = 'border-borderControl';
  if (isFocused) borderClassName = isLight ? 'border-textPrimary' : 'border-textInverse';
  if (isInvalid) borderClassName = isLight ? 'border-danger' : 'border-dangerInverse';
  return joinClassNames(
    'min-h-[52px] flex-row items-center rounded-control border',
    isLight ? 'bg-surface' : 'bg-surfaceInverseRaised',
    borderClassName,
  );
}

export interface InputProps extends Omit<TextInputProps, 'style' | 'aria-label'> {
  accessibilityLabel: string;
  isInvalid?: boolean;
  isCentered?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text box without a visible label. Forms use `TextField`. */
export function Input({
  accessibilityLabel,
  isInvalid = false,
  isCentered = false,
  leading,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: InputProps) {
  const [isFocused, setIsFocused] = useState(false);
  const color = useForegroundColor('primary');
  const placeholderColor = useForegroundColor('secondary');
  return (
    <View className={joinClassNames(useControlClassName(isInvalid, isFocused), className)}>
      {leading}
      <TextInput
        aria-label={accessibilityLabel}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={placeholderColor}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={joinClassNames(
          'min-w-0 flex-1 self-stretch py-3 font-regular text-[17px] outline-none',
          isCentered && 'px-1 text-center',
          !isCentered && (leading ? 'pl-2 pr-1' : 'px-4'),
          inputProps.multiline && 'min-h-24',
        )}
        style={{ color }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
