import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootParamList } from './types';

/** For navigation from outside a screen. */
export const navigationRef = createNavigationContainerRef<RootParamList>();
