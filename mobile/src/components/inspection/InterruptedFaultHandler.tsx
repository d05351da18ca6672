import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceAdapters } from '@/device/DeviceAdaptersContext';
import { BATCH_ENTRY_DRAFT } from '@/hooks/batch/batchDrafts';
import { useCompanyId, useCompanyView, useEnqueue, useSyncEngine } from '@/hooks/data';
import { useInspectionContext } from '@/hooks/inspection/useInspectionContext';
import { INSPECTION_DRAFT } from '@/hooks/inspection/useInspectionDraft';
import { assessFindings, needsQuarantine } from '@/lib/inspection/assessment';
import type { Findings } from '@/lib/inspection/findings';
import { buildQuarantineMutation } from '@/lib/inspection/payload';
import { findTargetById } from '@/lib/targets';

/** When a company opens, quarantines what failed in a draft whose screen never closed, as after a kill. */
export function InterruptedFaultHandler() {
  const { t } = useTranslation('inspection');
  const { crashReporter } = useDeviceAdapters();
  const { drafts } = useSyncEngine();
  const companyId = useCompanyId();
  const isReady = useCompanyView((view) => view.status === 'ready');
  const context = useInspectionContext();
  const enqueue = useEnqueue();

  /** Resolves to whether a quarantine was saved. */
  async function quarantineIfFailed(recordId: string, findings: Findings): Promise<boolean> {
    const target = findTargetById(context.records, recordId);
    if (!target || target.targetType === 'kit') return false;
    const assessment = assessFindings(context, target, findings);
    // A later inspection may have closed the quarantine of this same fault.
    if (!needsQuarantine(assessment) || assessment.changes.includes('inspected')) return false;
    await enqueue(buildQuarantineMutation(t, context.records, assessment));
    return true;
  }

  const quarantineDraftFaults = useEffectEvent(async () => {
    for (const { value } of drafts.list(INSPECTION_DRAFT, companyId)) {
      for (const [recordId, findings] of Object.entries(value.findingsById))
        await quarantineIfFailed(recordId, findings);
    }
    for (const { id, value } of drafts.list(BATCH_ENTRY_DRAFT, companyId)) {
      if (!value.isQuarantined && (await quarantineIfFailed(id, value.findings)))
        await drafts.save(
          { type: BATCH_ENTRY_DRAFT, companyId, id },
          { ...value, isQuarantined: true },
        );
    }
  });

  useEffect(() => {
    if (isReady) quarantineDraftFaults().catch(crashReporter.recordError);
  }, [isReady, crashReporter]);
  return null;
}
