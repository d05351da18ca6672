import { View } from 'react-native';

import { Text } from '@/components/ui';

/** The question of a screen that asks for one thing. */
export function StepIntro({ title, message }: { title: string; message: string }) {
  return (
    <View className="gap-2 pb-3 pt-4">
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
    </View>
  );
}
