import { OrganizationScreen } from '@/screens/organization/OrganizationScreen';
import { UnitDetailScreen } from '@/screens/organization/UnitDetailScreen';
import { UnitFormScreen } from '@/screens/organization/UnitFormScreen';

import { Stack } from '../stack';

export type OrganizationParamList = {
  Organization: undefined;
  UnitDetail: { unitId: string };
  UnitForm: { unitId?: string; parentId?: string } | undefined;
};

export const organizationRoutes = (
  <>
    <Stack.Screen name="Organization" component={OrganizationScreen} />
    <Stack.Screen name="UnitDetail" component={UnitDetailScreen} />
    <Stack.Screen name="UnitForm" component={UnitFormScreen} />
  </>
);
