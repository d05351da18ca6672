import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { useDraft, useEnqueue } from '@/hooks/data';
import type { Assessment } from '@/lib/inspection/assessment';
import type { FindingsUpdate } from '@/lib/inspection/findings';
import {
  assessInspection,
  rebaseDraftFindings,
  type InspectionDraft,
} from '@/lib/inspection/inspectionDraft';
import { buildQuarantineMutation } from '@/lib/inspection/payload';
import type { Target } from '@/lib/targets';
import type { DraftType } from '@/sync/drafts';

import { useDraftWriteError } from './useDraftWriteError';
import { useInspectionContext } from './useInspectionContext';

/** Its id is the target's. */
export const INSPECTION_DRAFT: DraftType<InspectionDraft> = { name: 'inspection', version: 1 };

/** The unsigned inspection of `target`. It is stored from its first change on. */
export function useInspectionDraft(target: Target) {
  const { t } = useTranslation('inspection');
  const { clock } = useDeviceAdapters();
  const context = useInspectionContext();
  const enqueue = useEnqueue();
  const { value: draft, updateDraft, address } = useDraft(INSPECTION_DRAFT, target.record.id);
  const { trackWrite, writeErrorMessage } = useDraftWriteError();
  const assessment = useMemo(
    () => assessInspection(context, target, draft),
    [context, target, draft],
  );

  function buildDraft(previous?: InspectionDraft): InspectionDraft {
    return {
      targetType: target.targetType,
      startedAt: previous?.startedAt ?? clock.now().toISOString(),
      findingsById: rebaseDraftFindings(context, target, previous),
    };
  }

  function updateFindings(step: Assessment, update: FindingsUpdate): void {
    const { id } = step.target.record;
    trackWrite(
      updateDraft((current = buildDraft()) => ({
        ...current,
        findingsById: {
          ...current.findingsById,
          [id]: update(current.findingsById[id] ?? step.findings),
        },
      })),
    );
  }

  /** A fault found in a member that has left would be lost, so that member is quarantined first. */
  async function acceptChanges(): Promise<void> {
    const quarantines = assessment.failedFormerMembers.map((member) =>
      buildQuarantineMutation(t, context.records, member),
    );
    if (quarantines.length > 0) await enqueue(quarantines);
    await updateDraft(buildDraft);
  }

  return {
    draft,
    address,
    assessment,
    writeErrorMessage,
    updateFindings,
    acceptChanges,
  };
}
