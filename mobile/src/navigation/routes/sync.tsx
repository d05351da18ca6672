import { ActivityScreen } from '@/screens/activity/ActivityScreen';
import { PdfViewerScreen } from '@/screens/items/PdfViewerScreen';
import { EditChangeScreen } from '@/screens/sync/EditChangeScreen';
import { SyncChangeScreen } from '@/screens/sync/SyncChangeScreen';
import { SyncScreen } from '@/screens/sync/SyncScreen';

import { Stack } from '../stack';

export type SyncParamList = {
  Sync: undefined;
  SyncChange: { mutationId: string };
  EditChange: { mutationId: string };
  Activity: undefined;
};

const outboxRoutes = (
  <>
    <Stack.Screen name="Sync" component={SyncScreen} />
    <Stack.Screen name="SyncChange" component={SyncChangeScreen} />
  </>
);

export const syncRoutes = (
  <>
    {outboxRoutes}
    <Stack.Screen name="EditChange" component={EditChangeScreen} />
    <Stack.Screen name="Activity" component={ActivityScreen} />
  </>
);

/** Unsent work and its reports stay reachable after the user's last membership has ended. */
export const noCompanySyncRoutes = (
  <>
    {outboxRoutes}
    <Stack.Screen name="PdfViewer" component={PdfViewerScreen} />
  </>
);
