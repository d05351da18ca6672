import { KitDetailScreen } from '@/screens/kits/KitDetailScreen';
import { KitFormScreen } from '@/screens/kits/KitFormScreen';

import { Stack } from '../stack';

export type KitsParamList = {
  KitDetail: { kitId: string };
  /** `tagUid`, `unitId` and `itemIds` (its first members) apply to a new kit. */
  KitForm:
    { kitId?: string; tagUid?: string; unitId?: string; itemIds?: readonly string[] } | undefined;
};

export const kitsRoutes = (
  <>
    <Stack.Screen name="KitDetail" component={KitDetailScreen} />
    <Stack.Screen name="KitForm" component={KitFormScreen} />
  </>
);
