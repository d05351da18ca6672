import type { Status } from '@/lib/status';
import { OrganizationScreen } from '@/screens/organization/OrganizationScreen';
import { UnitDetailScreen } from '@/screens/organization/UnitDetailScreen';
import { UnitFormScreen } from '@/screens/organization/UnitFormScreen';
import { UnitItemsScreen } from '@/screens/organization/UnitItemsScreen';

import { Stack } from '../stack';

export type OrganizationParamList = {
  Organization: undefined;
  UnitDetail: { unitId: string };
  UnitItems: { unitId: string; status?: Status };
  UnitForm: { unitId?: string; parentId?: string } | undefined;
};

export const organizationRoutes = (
  <>
    <Stack.Screen name="Organization" component={OrganizationScreen} />
    <Stack.Screen name="UnitDetail" component={UnitDetailScreen} />
    <Stack.Screen name="UnitItems" component={UnitItemsScreen} />
    <Stack.Screen name="UnitForm" component={UnitFormScreen} />
  </>
);
