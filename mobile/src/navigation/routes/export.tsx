import { ExportScreen } from '@/screens/export/ExportScreen';
import { RecordCardScreen } from '@/screens/export/RecordCardScreen';

import { Stack } from '../stack';

export type ExportParamList = {
  Export: undefined;
  RecordCard: { itemId: string };
};

export const exportRoutes = (
  <>
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="RecordCard" component={RecordCardScreen} />
  </>
);
