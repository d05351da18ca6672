import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { joinLabelParts, ScanPulse, Text, useAnnouncement } from '@/components/ui';

/** Leaves room for the buttons of a result on a small phone. */
export const RESULT_PULSE_SIZE = 180;

interface ScanMessageProps extends ComponentProps<typeof ScanPulse> {
  title: string;
  message: string;
  /** Details and buttons, under the message. */
  children?: ReactNode;
}

/** The rings of the reader above what it found, or what it needs. */
export function ScanMessage({ title, message, children, ...pulseProps }: ScanMessageProps) {
  useAnnouncement(joinLabelParts(title, message));
  return (
    <View className="grow justify-center gap-3 py-2">
      <ScanPulse {...pulseProps} />
      <View className="gap-2 px-3 py-2">
        <Text variant="title" role="heading" className="text-center">
          {title}
        </Text>
        <Text variant="secondary" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
