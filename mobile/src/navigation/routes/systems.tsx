import { FallSystemDetailScreen } from '@/screens/systems/FallSystemDetailScreen';
import { FallSystemFormScreen } from '@/screens/systems/FallSystemFormScreen';

import { Stack } from '../stack';

export type SystemsParamList = {
  FallSystemDetail: { fallSystemId: string };
  /** `tagUid` and `unitId` apply to a new system. */
  FallSystemForm: { fallSystemId?: string; tagUid?: string; unitId?: string } | undefined;
};

export const systemsRoutes = (
  <>
    <Stack.Screen name="FallSystemDetail" component={FallSystemDetailScreen} />
    <Stack.Screen name="FallSystemForm" component={FallSystemFormScreen} />
  </>
);
