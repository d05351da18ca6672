import { BindTagsScreen } from '@/screens/bulk/BindTagsScreen';
import { BulkRegisterScreen } from '@/screens/bulk/BulkRegisterScreen';

import { Stack } from '../stack';

export type BulkParamList = {
  BulkRegister: { templateItemId?: string; unitId?: string } | undefined;
  BindTags: { itemIds: string[] };
};

export const bulkRoutes = (
  <>
    <Stack.Screen name="BulkRegister" component={BulkRegisterScreen} />
    <Stack.Screen name="BindTags" component={BindTagsScreen} />
  </>
);
