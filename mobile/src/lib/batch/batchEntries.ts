import type { Item } from '@/api/types';
import { assessFindings, type Assessment } from '@/lib/inspection/assessment';
import type { Findings, InspectionContext } from '@/lib/inspection/findings';
import { buildInspectionPayload, type SigningContext } from '@/lib/inspection/payload';
import { memoizeByIdentity } from '@/lib/records';

/** One item of the unsigned batch. Drafts store this shape. */
export interface BatchEntry {
  findings: Findings;
  /** When the inspector saved the findings as they are now; it becomes the inspection's `doneOn`. */
  finishedAt: string | null;
  isQuarantined: boolean;
}

export interface AssessedEntry extends Assessment {
  item: Item;
  finishedAt: string | null;
  /** False also for a saved entry whose item has changed since, or has a new defect. */
  isReady: boolean;
}

/** Each entry is assessed once for a `context`, so that saving an item does not redo the earlier ones. */
export const getEntryAssessor = memoizeByIdentity((context: InspectionContext) =>
  memoizeByIdentity(({ id, value }: { id: string; value: BatchEntry }): AssessedEntry[] => {
    const item = context.records.items.get(id);
    if (!item) return [];
    const { findings, finishedAt } = value;
    const assessment = assessFindings(context, { targetType: 'item', record: item }, findings);
    return [{ ...assessment, item, finishedAt, isReady: !!finishedAt && !assessment.blocker }];
  }),
);

/** Returns each item's inspection, then the batch that certifies them. Every entry must be ready. */
export function buildBatchMutations(
  context: SigningContext,
  batchId: string,
  entries: readonly AssessedEntry[],
) {
  const inspections = entries.map((own) => {
    const assessment = { own, members: [], verdict: own.verdict };
    return {
      type: 'inspection.create' as const,
      recordId: context.createUuid(),
      payload: {
        ...buildInspectionPayload(context, assessment, own.finishedAt ?? undefined),
        batchId,
      },
    };
  });
  const batch = {
    type: 'inspectionBatch.create' as const,
    recordId: batchId,
    payload: {
      doneOn: context.signedAt,
      inspectionIds: inspections.map(({ recordId }) => recordId),
      signatureRef: context.signatureRef,
      certificateRef: context.createUuid(),
    },
  };
  return [...inspections, batch];
}
