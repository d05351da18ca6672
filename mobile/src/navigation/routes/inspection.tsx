import type { TargetType } from '@/api/types';

export type InspectionParamList = {
  /** Starts an inspection, or resumes the target's draft. */
  Inspection: { targetType: TargetType; targetId: string };
  InspectionDetail: { inspectionId: string };
};

export const inspectionRoutes = <></>;
