import type { TargetType } from '@/api/types';
import { InspectionDetailScreen } from '@/screens/inspection/InspectionDetailScreen';
import { InspectionReviewScreen } from '@/screens/inspection/InspectionReviewScreen';
import { InspectionScreen } from '@/screens/inspection/InspectionScreen';

import { Stack } from '../stack';

export type InspectionParamList = {
  /** Starts an inspection, or resumes the target's draft. `stepId` is the record whose checklist shows. */
  Inspection: { targetType: TargetType; targetId: string; stepId?: string };
  InspectionReview: { targetId: string };
  InspectionDetail: { inspectionId: string; isJustSaved?: boolean };
};

export const inspectionRoutes = (
  <>
    <Stack.Screen name="Inspection" component={InspectionScreen} />
    {/* The swipe that goes back would take strokes from the signature pad. */}
    <Stack.Screen
      name="InspectionReview"
      component={InspectionReviewScreen}
      options={{ gestureEnabled: false }}
    />
    <Stack.Screen name="InspectionDetail" component={InspectionDetailScreen} />
  </>
);
