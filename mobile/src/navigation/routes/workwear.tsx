import { AddGarmentScreen } from '@/screens/workwear/AddGarmentScreen';
import { IssueWorkwearScreen } from '@/screens/workwear/IssueWorkwearScreen';
import { ReceiveDeliveryScreen } from '@/screens/workwear/ReceiveDeliveryScreen';
import { StockDetailScreen } from '@/screens/workwear/StockDetailScreen';
import { WorkwearHistoryScreen } from '@/screens/workwear/WorkwearHistoryScreen';
import { WorkwearScreen } from '@/screens/workwear/WorkwearScreen';

import { Stack } from '../stack';

export type WorkwearParamList = {
  Workwear: undefined;
  StockDetail: { stockId: string };
  /** `garmentType` presets the name, to add sizes to that garment. */
  AddGarment: { garmentType?: string } | undefined;
  ReceiveDelivery: { garmentType?: string } | undefined;
  IssueWorkwear: { workerId?: string; stockId?: string } | undefined;
  WorkwearHistory: { workerId: string };
};

export const workwearRoutes = (
  <>
    <Stack.Screen name="Workwear" component={WorkwearScreen} />
    <Stack.Screen name="StockDetail" component={StockDetailScreen} />
    <Stack.Screen name="AddGarment" component={AddGarmentScreen} />
    <Stack.Screen name="ReceiveDelivery" component={ReceiveDeliveryScreen} />
    <Stack.Screen name="IssueWorkwear" component={IssueWorkwearScreen} />
    <Stack.Screen name="WorkwearHistory" component={WorkwearHistoryScreen} />
  </>
);
