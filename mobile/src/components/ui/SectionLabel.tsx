import { View } from 'react-native';

import { Button } from './Button';
import { joinClassNames } from './joinClassNames';
import type { ForegroundColor } from './surface';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => void;
}

interface SectionLabelProps {
  label: string;
  color?: ForegroundColor;
  action?: Action;
}

export function SectionLabel({ label, color, action }: SectionLabelProps) {
  return (
    <View className={joinClassNames('flex-row items-center gap-3', action ? '-mb-3' : 'pt-2')}>
      <Text variant="label" color={color} role="heading" className="flex-1">
        {label}
      </Text>
      {action && <Button variant="plain" size="small" {...action} />}
    </View>
  );
}
