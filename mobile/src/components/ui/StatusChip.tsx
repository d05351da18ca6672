import { View } from 'react-native';

import { toneColors, type Tone } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { SurfaceContext, useSurface } from './surface';
import { Text } from './Text';

export interface StatusChipProps {
  label: string;
  icon: IconName;
  tone: Tone;
  /** Reserved for "Out of service". */
  isSolid?: boolean;
}

export function StatusChip({ label, icon, tone, isSolid = false }: StatusChipProps) {
  const surface = useSurface();
  const backgroundColor = isSolid ? toneColors.light[tone].text : toneColors[surface][tone].tint;
  const color = isSolid ? 'primary' : tone;
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-full py-1 pl-2 pr-2.5"
      style={{ backgroundColor }}
    >
      <SurfaceContext value={isSolid ? 'inverse' : surface}>
        <Icon name={icon} size={15} color={color} />
        <Text variant="captionStrong" color={color} className="shrink">
          {label}
        </Text>
      </SurfaceContext>
    </View>
  );
}
