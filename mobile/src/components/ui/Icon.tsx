import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useForegroundColor, type ForegroundColor } from './surface';

/** An Ionicons name, or `nfc` for the contactless symbol, which Ionicons lacks. */
export type IconName = keyof typeof Ionicons.glyphMap | 'nfc';

const NFC_PATH =
  'M5 9.6a5 5 0 0 1 0 4.8M9 7.6a9.2 9.2 0 0 1 0 8.8M13 5.6a13.4 13.4 0 0 1 0 12.8M17 3.6a17.6 17.6 0 0 1 0 16.8';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the enclosing control or an adjacent text carries the meaning. */
export function Icon({ name, size = 22, color = 'primary' }: IconProps) {
  const foregroundColor = useForegroundColor(color);
  if (name !== 'nfc')
    return <Ionicons aria-hidden name={name} size={size} color={foregroundColor} />;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
        <Path d={NFC_PATH} stroke={foregroundColor} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
