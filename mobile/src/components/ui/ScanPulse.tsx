import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { toneColors, type Tone } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { Pulse } from './motion';
import { getOppositeSurface, SurfaceContext, useForegroundColor, useSurface } from './surface';

/** Radii in a 100-unit view box. */
const RINGS = [
  { radius: 50, opacity: 0.07 },
  { radius: 37.5, opacity: 0.11 },
  { radius: 26, opacity: 0.2 },
];

interface ScanPulseProps {
  /** Whether the reader is waiting for a tag. */
  isActive: boolean;
  icon?: IconName;
  tone?: Tone;
  size?: number;
}

export function ScanPulse({
  isActive,
  icon = 'nfc',
  tone = 'success',
  size = 300,
}: ScanPulseProps) {
  const surface = useSurface();
  const backgroundColor = useForegroundColor('primary');
  const rings = (
    <Svg width={size} height={size} viewBox="0 0 100 100" fill={toneColors[surface][tone].text}>
      {RINGS.map(({ radius, opacity }) => (
        <Circle key={radius} cx={50} cy={50} r={radius} opacity={opacity} />
      ))}
    </Svg>
  );
  return (
    <View aria-hidden className="items-center justify-center self-center">
      {isActive ? <Pulse minimumScale={0.88}>{rings}</Pulse> : rings}
      <View
        className="absolute items-center justify-center rounded-full"
        style={{ width: size / 3, height: size / 3, backgroundColor }}
      >
        <SurfaceContext value={getOppositeSurface(surface)}>
          <Icon name={icon} size={size / 6} />
        </SurfaceContext>
      </View>
    </View>
  );
}
