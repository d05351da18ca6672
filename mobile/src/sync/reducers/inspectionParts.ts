import type {
  InspectionCreatePayload,
  InspectionSummary,
  MemberInspection,
  MutationByType,
  TargetType,
} from '@/api/types';
import { areAllMembersFit } from '@/lib/verdict';

import type { MutationContext } from './types';

export type InspectionMutation = MutationByType['inspection.create'];

/** One stored inspection: that of the mutation's target, or that of one of its members. */
export interface InspectionPart extends MemberInspection {
  targetType: TargetType;
  parentInspectionId: string | null;
}

/** Returns the target's inspection first, then each member's. */
export function listInspectionParts({ recordId, payload }: InspectionMutation): InspectionPart[] {
  const {
    targetType,
    targetId,
    results,
    verdict,
    note,
    clearedDefectIds,
    photos,
    snapshot,
    members = [],
  } = payload;
  return [
    {
      id: recordId,
      parentInspectionId: null,
      targetType,
      targetId,
      results,
      verdict,
      note,
      clearedDefectIds,
      photos,
      snapshot,
    },
    ...members.map((member) => ({
      ...member,
      targetType: 'item' as const,
      parentInspectionId: recordId,
    })),
  ];
}

export function hasOnlyFitMembers({
  members = [],
  absentMemberIds = [],
}: InspectionCreatePayload): boolean {
  return areAllMembersFit(
    members.map(({ verdict }) => verdict),
    absentMemberIds.length,
  );
}

/** Whether the target is unfit for a reason other than its members. */
export function hasOwnFailure(payload: InspectionCreatePayload): boolean {
  if (payload.verdict === 'fit') return false;
  return payload.results.some(({ outcome }) => outcome === 'fail') || hasOnlyFitMembers(payload);
}

export function summarizeInspectionPart(
  part: InspectionPart,
  { payload }: InspectionMutation,
  context: MutationContext,
): InspectionSummary {
  return {
    id: part.id,
    parentInspectionId: part.parentInspectionId,
    doneOn: payload.doneOn,
    verdict: part.verdict,
    inspectorUserId: context.userId,
    inspectorName: part.snapshot?.inspector.name ?? context.userName,
    reportRef: payload.reportRef,
    isVoid: false,
  };
}
