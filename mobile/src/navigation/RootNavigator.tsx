import type { ReactElement } from 'react';

import { MainTabs } from './MainTabs';
import { authRoutes, noCompanyRoutes, profileMissingRoutes, signedOutRoutes } from './routes/auth';
import { batchRoutes } from './routes/batch';
import { bulkRoutes } from './routes/bulk';
import { complianceRoutes } from './routes/compliance';
import { exportRoutes } from './routes/export';
import { handoverRoutes } from './routes/handover';
import { helpRoutes } from './routes/help';
import { inspectionRoutes } from './routes/inspection';
import { itemsRoutes } from './routes/items';
import { kitsRoutes } from './routes/kits';
import { membersRoutes } from './routes/members';
import { organizationRoutes } from './routes/organization';
import { safetyRoutes } from './routes/safety';
import { scanRoutes } from './routes/scan';
import { settingsRoutes } from './routes/settings';
import { noCompanySyncRoutes, syncRoutes } from './routes/sync';
import { systemsRoutes } from './routes/systems';
import { transferRoutes } from './routes/transfer';
import { workersRoutes } from './routes/workers';
import { workwearRoutes } from './routes/workwear';
import { Stack } from './stack';

type SessionStage = 'signedOut' | 'profileMissing' | 'noCompany' | 'ready';

const ROUTES_BY_STAGE: Record<SessionStage, ReactElement> = {
  signedOut: signedOutRoutes,
  profileMissing: profileMissingRoutes,
  noCompany: (
    <>
      {noCompanyRoutes}
      {noCompanySyncRoutes}
      {helpRoutes}
    </>
  ),
  ready: (
    <>
      <Stack.Screen name="Tabs" component={MainTabs} />
      {authRoutes}
      {batchRoutes}
      {bulkRoutes}
      {complianceRoutes}
      {exportRoutes}
      {handoverRoutes}
      {helpRoutes}
      {inspectionRoutes}
      {itemsRoutes}
      {kitsRoutes}
      {membersRoutes}
      {organizationRoutes}
      {safetyRoutes}
      {scanRoutes}
      {settingsRoutes}
      {syncRoutes}
      {systemsRoutes}
      {transferRoutes}
      {workersRoutes}
      {workwearRoutes}
    </>
  ),
};

export function RootNavigator({ stage }: { stage: SessionStage }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {ROUTES_BY_STAGE[stage]}
    </Stack.Navigator>
  );
}
