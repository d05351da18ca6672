import type { Inspection, InspectionSnapshot, Mutation } from '@/api/types';
import type { CompanyRecords } from '@/lib/companyRecords';
import { buildInspectionSnapshot } from '@/lib/inspectionSnapshot';
import { findTargetById } from '@/lib/targets';

import {
  listInspectionParts,
  type InspectionMutation,
  type InspectionPart,
} from './inspectionParts';
import { clampToNow } from './time';
import type { MutationContext } from './types';

function getAbsentMemberIds(part: InspectionPart, { payload }: InspectionMutation): string[] {
  return part.parentInspectionId ? [] : (payload.absentMemberIds ?? []);
}

/** Builds the snapshot that the server fills in when the mutation has none. */
function buildDefaultSnapshot(
  records: CompanyRecords,
  part: InspectionPart,
  mutation: InspectionMutation,
  context: MutationContext,
): InspectionSnapshot | undefined {
  const company = records.companies.get(context.companyId);
  const target = findTargetById(records, part.targetId);
  if (!company || !target) return undefined;
  return buildInspectionSnapshot(records, {
    company,
    target,
    inspector: {
      name: context.userName,
      firm: null,
      qualification: null,
      qualificationExpiresOn: null,
    },
    language: 'en',
    doneOn: clampToNow(mutation.payload.doneOn, context),
    clearedDefectIds: part.verdict === 'fit' ? part.clearedDefectIds : [],
    absentMemberIds: getAbsentMemberIds(part, mutation),
  });
}

/**
 * Returns the inspections that the server will store for `mutation`, the parent first. `records` is the state before
 * the mutation. An inspection that has neither a snapshot nor a known target is left out.
 */
export function getPendingInspections(
  records: CompanyRecords,
  mutation: Mutation,
  context: MutationContext,
): Inspection[] {
  if (mutation.type !== 'inspection.create') return [];
  const { batchId, doneOn, signatureRef, reportRef } = mutation.payload;
  return listInspectionParts(mutation).flatMap((part) => {
    const snapshot = part.snapshot ?? buildDefaultSnapshot(records, part, mutation, context);
    if (!snapshot) return [];
    return {
      ...part,
      companyId: context.companyId,
      batchId: batchId ?? null,
      inspectorUserId: context.userId,
      doneOn,
      receivedAt: context.now,
      note: part.note ?? null,
      absentMemberIds: getAbsentMemberIds(part, mutation),
      signatureRef,
      reportRef,
      snapshot,
      void: null,
    };
  });
}
