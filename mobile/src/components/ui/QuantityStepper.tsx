import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Input } from './Input';
import { useNumberText } from './useNumberText';

const MAX_DIGIT_COUNT = 6;

interface QuantityStepperProps {
  accessibilityLabel: string;
  value: number;
  /** Typed values are reported even outside the limits, so that the form can explain the error. */
  onChange: (value: number) => void;
  minimum?: number;
  maximum?: number;
}

export function QuantityStepper({
  accessibilityLabel,
  value,
  onChange,
  minimum = 0,
  maximum = Infinity,
}: QuantityStepperProps) {
  const { t } = useTranslation();
  const isInRange = Number.isInteger(value) && value >= minimum && value <= maximum;
  const [text, setText] = useNumberText(value, (typedValue) => onChange(typedValue ?? NaN));
  const stepBy = (step: number) =>
    onChange(Math.min(Math.max(Math.round(value || 0) + step, minimum), maximum));
  return (
    <View className="flex-row gap-2">
      <IconButton
        icon="remove"
        accessibilityLabel={t('field.decrease', { label: accessibilityLabel })}
        disabled={value <= minimum}
        onPress={() => stepBy(-1)}
      />
      <Input
        accessibilityLabel={accessibilityLabel}
        inputMode="numeric"
        isCentered
        selectTextOnFocus
        maxLength={MAX_DIGIT_COUNT}
        isInvalid={!isInRange}
        value={text}
        onChangeText={setText}
        className="w-20"
      />
      <IconButton
        icon="add"
        accessibilityLabel={t('field.increase', { label: accessibilityLabel })}
        disabled={value >= maximum}
        onPress={() => stepBy(1)}
      />
    </View>
  );
}
