import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Card';
import { Notice } from './Notice';
import { Text } from './Text';

interface ActionBarProps {
  /** Progress, or the reason why the main action is not available. */
  caption?: string;
  /** Why the last action failed. */
  errorMessage?: string | null;
  /** A button to the left of the main one, or above it when their labels need more than one line. */
  secondary?: ReactNode;
  /** The main button, which takes the remaining width. */
  children: ReactNode;
}

export function ActionBar({ caption, errorMessage, secondary, children }: ActionBarProps) {
  return (
    <View>
      <Divider />
      <View className="gap-2 px-gutter py-3">
        {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
        {!!caption && (
          <Text variant="caption" className="text-center">
            {caption}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center gap-2.5">
          {secondary && <View className="min-w-28 max-w-full grow">{secondary}</View>}
          <View className="max-w-full grow-[100] gap-2">{children}</View>
        </View>
      </View>
    </View>
  );
}
