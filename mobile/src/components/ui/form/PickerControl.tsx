import { useImperativeHandle, useRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { useControlClassName } from '../Input';
import { useScrollIntoView } from '../KeyboardAwareScrollView';
import { Text } from '../Text';
import { joinLabelParts, Touchable } from '../Touchable';

interface PickerControlProps {
  label: string;
  /** Undefined while nothing is chosen. */
  valueText: string | undefined;
  placeholder: string;
  icon?: IconName;
  isInvalid?: boolean;
  disabled?: boolean;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
  /** For react-hook-form, which calls `focus` on the first invalid field. */
  ref?: Ref<{ focus: () => void }>;
}

/** Looks like a text box, and opens a picker. */
export function PickerControl({
  label,
  valueText,
  placeholder,
  icon = 'chevron-down',
  isInvalid = false,
  disabled,
  onPress,
  onClear,
  ref,
}: PickerControlProps) {
  const { t } = useTranslation();
  const viewRef = useRef<View>(null);
  const scrollIntoView = useScrollIntoView();
  useImperativeHandle(ref, () => ({ focus: () => scrollIntoView(viewRef.current) }));
  const canClear = onClear !== undefined && valueText !== undefined && !disabled;
  return (
    <View ref={viewRef} className={useControlClassName(isInvalid)}>
      <Touchable
        accessibilityLabel={joinLabelParts(label, valueText)}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className="flex-1 flex-row items-center gap-2 self-stretch px-4 py-3"
      >
        <Text color={valueText === undefined ? 'secondary' : 'primary'} className="flex-1">
          {valueText ?? placeholder}
        </Text>
        {!canClear && <Icon name={icon} size={20} />}
      </Touchable>
      {canClear && (
        <IconButton
          variant="plain"
          icon="close-circle"
          accessibilityLabel={t('field.clear', { label })}
          onPress={onClear}
        />
      )}
    </View>
  );
}
