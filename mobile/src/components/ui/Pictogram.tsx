import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FALLBACK_PICTOGRAM_PATH, PICTOGRAM_PATHS } from '@/constants/pictograms';

import { useForegroundColor, type ForegroundColor } from './surface';

interface PictogramProps {
  /** A category key, `kit` or `garment`. Any other value draws the fallback. */
  name: string;
  size?: number;
  color?: ForegroundColor;
}

export function Pictogram({ name, size = 36, color = 'primary' }: PictogramProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48" fill="none">
        <Path
          d={PICTOGRAM_PATHS.get(name) ?? FALLBACK_PICTOGRAM_PATH}
          stroke={useForegroundColor(color)}
          strokeWidth={2.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
