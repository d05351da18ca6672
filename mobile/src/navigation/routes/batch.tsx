import { BatchDetailScreen } from '@/screens/batch/BatchDetailScreen';
import { BatchItemScreen } from '@/screens/batch/BatchItemScreen';
import { BatchReviewScreen } from '@/screens/batch/BatchReviewScreen';
import { BatchScreen } from '@/screens/batch/BatchScreen';
import { BatchSetupScreen } from '@/screens/batch/BatchSetupScreen';

import { Stack } from '../stack';

export type BatchParamList = {
  /** Each parameter preselects what the batch is expected to cover. */
  BatchSetup: { unitId?: string; workerId?: string; itemIds?: string[] } | undefined;
  Batch: undefined;
  BatchItem: { itemId: string };
  BatchReview: undefined;
  BatchDetail: { batchId: string; isJustSaved?: boolean };
};

export const batchRoutes = (
  <>
    <Stack.Screen name="BatchSetup" component={BatchSetupScreen} />
    <Stack.Screen name="Batch" component={BatchScreen} />
    <Stack.Screen name="BatchItem" component={BatchItemScreen} options={{ animation: 'none' }} />
    {/* The swipe that goes back would take strokes from the signature pad. */}
    <Stack.Screen
      name="BatchReview"
      component={BatchReviewScreen}
      options={{ gestureEnabled: false }}
    />
    <Stack.Screen name="BatchDetail" component={BatchDetailScreen} />
  </>
);
