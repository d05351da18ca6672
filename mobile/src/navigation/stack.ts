import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootParamList } from './types';

export const Stack = createNativeStackNavigator<RootParamList>();
