import { WorkerDetailScreen } from '@/screens/workers/WorkerDetailScreen';
import { WorkerFormScreen } from '@/screens/workers/WorkerFormScreen';
import { WorkersScreen } from '@/screens/workers/WorkersScreen';

import { Stack } from '../stack';

export type WorkersParamList = {
  /** `unitId` limits the list to that unit and its sub-units. */
  Workers: { unitId?: string } | undefined;
  WorkerDetail: { workerId: string };
  WorkerForm: { workerId?: string; unitId?: string } | undefined;
};

export const workersRoutes = (
  <>
    <Stack.Screen name="WorkerDetail" component={WorkerDetailScreen} />
    <Stack.Screen name="WorkerForm" component={WorkerFormScreen} />
    <Stack.Screen name="Workers" component={WorkersScreen} />
  </>
);
