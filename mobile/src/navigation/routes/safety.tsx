import { RecallDetailScreen } from '@/screens/recalls/RecallDetailScreen';
import { RecallFormScreen } from '@/screens/recalls/RecallFormScreen';
import { RecallsScreen } from '@/screens/recalls/RecallsScreen';
import { SafetyActionScreen } from '@/screens/safety/SafetyActionScreen';

import { Stack } from '../stack';

export type SafetyParamList = {
  Quarantine: { targetType: 'item' | 'kit' | 'fallSystem'; targetId: string };
  Service: { targetType: 'item' | 'fallSystem'; targetId: string };
  Retire: { targetType: 'item' | 'fallSystem'; targetId: string };
  Recalls: undefined;
  RecallForm: undefined;
  RecallDetail: { recallId: string };
};

export const safetyRoutes = (
  <>
    <Stack.Screen name="Quarantine" component={SafetyActionScreen} />
    <Stack.Screen name="Service" component={SafetyActionScreen} />
    <Stack.Screen name="Retire" component={SafetyActionScreen} />
    <Stack.Screen name="Recalls" component={RecallsScreen} />
    <Stack.Screen name="RecallForm" component={RecallFormScreen} />
    <Stack.Screen name="RecallDetail" component={RecallDetailScreen} />
  </>
);
