import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { BRAND_MARK } from '@/constants/brandMark';

import { useForegroundColor } from './surface';

export function BrandMark({ size = 48 }: { size?: number }) {
  const bodyColor = useForegroundColor('primary');
  const checkColor = useForegroundColor('success');
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 48 48" {...BRAND_MARK.stroke}>
        <Path d={BRAND_MARK.bodyPath} stroke={bodyColor} />
        <Path d={BRAND_MARK.checkPath} stroke={checkColor} />
      </Svg>
    </View>
  );
}
