import type { Defect, FallSystem, InspectionCreatePayload, Item } from '@/api/types';
import type { CalendarDate } from '@/lib/calendarDate';
import { putRecords, type CompanyRecords } from '@/lib/companyRecords';
import { findQualificationIssue } from '@/lib/compliance/qualification';
import { computeNextDueOn } from '@/lib/dueDate';
import type { Refusal } from '@/lib/refusal';
import { TARGET_COLLECTIONS, type Target } from '@/lib/targets';
import { isBlank } from '@/lib/text';
import { findCommonUnit } from '@/lib/unitTree';
import { findFitBlocker, requiresClearanceNote } from '@/lib/verdict';

import { openDefect } from './defects';
import { quarantineFormerComponents } from './detach';
import {
  hasOnlyFitMembers,
  hasOwnFailure,
  listInspectionParts,
  summarizeInspectionPart,
  type InspectionMutation,
  type InspectionPart,
} from './inspectionParts';
import { checkUnusedId, insertRecord, patchRecords } from './recordWrites';
import { clampToNow, getCompanyDate } from './time';
import type { MutationContext, MutationHandlers } from './types';

function checkPart(records: CompanyRecords, part: InspectionPart): Refusal | undefined {
  if (part.verdict === 'unfit') return undefined;
  const isKitWithoutPoints = part.targetType === 'kit' && part.results.length === 0;
  if (!isKitWithoutPoints && findFitBlocker(part.results.map(({ outcome }) => outcome)))
    return { code: 'verdictMismatch' };
  if (part.targetType === 'kit') return undefined;

  const openDefects =
    records[TARGET_COLLECTIONS[part.targetType]].get(part.targetId)?.openDefects ?? [];
  const needsNote = openDefects.some(
    (defect) => part.clearedDefectIds.includes(defect.id) && requiresClearanceNote(defect),
  );
  return needsNote && isBlank(part.note)
    ? { code: 'clearanceNoteRequired', fields: { note: 'required' } }
    : undefined;
}

function buildFailureDefect(
  { id, note = null }: Pick<InspectionPart, 'id' | 'note'>,
  { doneOn }: InspectionCreatePayload,
  context: MutationContext,
): Defect {
  return { id, kind: 'failedInspection', at: clampToNow(doneOn, context), note };
}

/** Defects are opened and closed by id alone, so the order in which inspections arrive does not matter. */
function getOpenDefectsAfter(
  record: Item | FallSystem,
  part: InspectionPart,
  { payload }: InspectionMutation,
  context: MutationContext,
): Defect[] {
  if (part.verdict === 'fit')
    return record.openDefects.filter(({ id }) => !part.clearedDefectIds.includes(id));
  // A system that is unfit only because of a component gets no defect of its own.
  if (part.targetType !== 'item' && !hasOwnFailure(payload)) return record.openDefects;
  return [...record.openDefects, buildFailureDefect(part, payload, context)];
}

/** The stored date decides wherever it can, since the due date counts from it. */
function isLatestInspection(
  record: Target['record'],
  doneOn: string,
  inspectedOn: CalendarDate,
): boolean {
  if (!record.lastInspection) return true;
  const lastInspectedOn = 'lastInspectedOn' in record ? record.lastInspectedOn : null;
  if (lastInspectedOn && lastInspectedOn !== inspectedOn) return inspectedOn > lastInspectedOn;
  return Date.parse(doneOn) >= Date.parse(record.lastInspection.doneOn);
}

function applyPart(
  records: CompanyRecords,
  part: InspectionPart,
  mutation: InspectionMutation,
  context: MutationContext,
): CompanyRecords {
  const collection = TARGET_COLLECTIONS[part.targetType];
  const record = records[collection].get(part.targetId);
  if (!record || record.lastInspection?.id === part.id) return records;

  const summary = summarizeInspectionPart(part, mutation, context);
  const doneOn = clampToNow(summary.doneOn, context);
  const inspectedOn = getCompanyDate(records, doneOn, context);
  const isLatest = isLatestInspection(record, doneOn, inspectedOn);
  // The default snapshot of a pending inspection has no qualification.
  const qualificationIssue = part.snapshot
    ? findQualificationIssue(part.snapshot, summary.doneOn)
    : 'missing';
  const history = {
    inspectionCount: record.inspectionCount + 1,
    lastInspection: isLatest ? { ...summary, doneOn, qualificationIssue } : record.lastInspection,
  };
  if (!('openDefects' in record)) return putRecords(records, 'kits', [{ ...record, ...history }]);

  const lastInspectedOn = isLatest ? inspectedOn : record.lastInspectedOn;
  return patchRecords(records, collection, [record.id], {
    ...history,
    lastInspectedOn,
    nextDueOn: computeNextDueOn({ ...record, lastInspectedOn }),
    openDefects: getOpenDefectsAfter(record, part, mutation, context),
  });
}

function shareSystemFailure(
  records: CompanyRecords,
  { recordId, payload }: InspectionMutation,
  context: MutationContext,
): CompanyRecords {
  if (payload.targetType !== 'fallSystem' || !hasOwnFailure(payload)) return records;
  return quarantineFormerComponents(
    records,
    payload.targetId,
    (payload.members ?? []).map(({ targetId }) => targetId),
    buildFailureDefect({ id: recordId, note: payload.note }, payload, context),
  );
}

function findLastInspectedTargets(
  records: CompanyRecords,
  inspectionIds: ReadonlySet<string>,
): Target['record'][] {
  return [
    ...records.items.toArray(),
    ...records.kits.toArray(),
    ...records.fallSystems.toArray(),
  ].filter(({ lastInspection }) => lastInspection && inspectionIds.has(lastInspection.id));
}

export const inspectionHandlers: MutationHandlers<
  'inspection.create' | 'inspection.void' | 'inspectionBatch.create'
> = {
  'inspection.create': {
    // A target that has been deleted meanwhile is not refused: the server restores it.
    check(records, mutation) {
      const { targetType, verdict, members = [], absentMemberIds = [] } = mutation.payload;
      if (targetType === 'kit' && members.length + absentMemberIds.length === 0)
        return { code: 'kitEmpty' };
      if (verdict === 'fit' && !hasOnlyFitMembers(mutation.payload))
        return { code: 'verdictMismatch' };
      return listInspectionParts(mutation)
        .map((part) => checkPart(records, part))
        .find(Boolean);
    },
    apply(records, mutation, context) {
      const { absentMemberIds = [], doneOn } = mutation.payload;
      let updated = records;
      for (const part of listInspectionParts(mutation))
        updated = applyPart(updated, part, mutation, context);
      updated = shareSystemFailure(updated, mutation, context);
      return openDefect(updated, 'items', absentMemberIds, {
        id: mutation.recordId,
        kind: 'missing',
        at: clampToNow(doneOn, context),
        note: null,
      });
    },
  },

  // Voiding needs the target's history, which only the server has. Its effect arrives with the next pull.
  'inspection.void': {
    check: () => undefined,
    apply: (records) => records,
  },

  'inspectionBatch.create': {
    check: (records, { recordId }) => checkUnusedId(records, 'inspectionBatches', recordId),
    apply(records, { recordId, payload }, context) {
      // The phone has only each target's last inspection; the server's counts replace these.
      const targets = findLastInspectedTargets(records, new Set(payload.inspectionIds));
      const fitCount = targets.filter(
        ({ lastInspection }) => lastInspection?.verdict === 'fit',
      ).length;
      return insertRecord(records, 'inspectionBatches', {
        id: recordId,
        companyId: context.companyId,
        unitId:
          findCommonUnit(
            records,
            targets.map(({ unitId }) => unitId),
          )?.id ?? null,
        inspectorUserId: context.userId,
        inspectorName: context.userName,
        doneOn: payload.doneOn,
        signatureRef: payload.signatureRef,
        certificateRef: payload.certificateRef,
        fitCount,
        unfitCount: targets.length - fitCount,
      });
    },
  },
};
