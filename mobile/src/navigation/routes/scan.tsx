import { ScanScreen } from '@/screens/scan/ScanScreen';

import { Stack } from '../stack';

export type ScanParamList = {
  Scan: undefined;
};

export const scanRoutes = <Stack.Screen name="Scan" component={ScanScreen} />;
