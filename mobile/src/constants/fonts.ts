import Ionicons from '@expo/vector-icons/Ionicons';

import { fontFamilies } from './tokens';

export const FONT_ASSETS = {
  ...Ionicons.font,
  [fontFamilies.regular]: require('../../assets/fonts/Inter-Regular.ttf'),
  [fontFamilies.medium]: require('../../assets/fonts/Inter-Medium.ttf'),
  [fontFamilies.semibold]: require('../../assets/fonts/Inter-SemiBold.ttf'),
  [fontFamilies.bold]: require('../../assets/fonts/Inter-Bold.ttf'),
  [fontFamilies.extrabold]: require('../../assets/fonts/Inter-ExtraBold.ttf'),
};
