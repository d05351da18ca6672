import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { joinLabelParts, QuantityStepper, Text, useAnnouncement } from '@/components/ui';

interface QuantityRowProps extends ComponentProps<typeof QuantityStepper> {
  title: string;
  subtitle?: string;
  errorMessage?: string;
}

/** A stepper beside its label, for a card that lists several quantities. */
export function QuantityRow({ title, subtitle, errorMessage, ...stepperProps }: QuantityRowProps) {
  useAnnouncement(errorMessage && joinLabelParts(title, errorMessage));
  return (
    <View className="gap-1.5 py-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="min-w-20 flex-1">
          <Text variant="secondaryStrong">{title}</Text>
          {!!subtitle && <Text variant="caption">{subtitle}</Text>}
        </View>
        <QuantityStepper {...stepperProps} />
      </View>
      {!!errorMessage && (
        <Text role="alert" variant="secondary" color="danger">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}
