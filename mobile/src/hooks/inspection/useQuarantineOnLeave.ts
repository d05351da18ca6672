import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui';
import { useCompanyRecords, useEnqueue, useSyncEngine } from '@/hooks/data';
import { useFailureDialog } from '@/hooks/equipment/useFailureDialog';
import { needsQuarantine, type Assessment } from '@/lib/inspection/assessment';
import { buildQuarantineMutation } from '@/lib/inspection/payload';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { DraftAddress } from '@/sync/drafts';

/** When the screen closes with its draft unsigned, quarantines each step that failed and is still in service. */
export function useQuarantineOnLeave(draftAddress: DraftAddress, steps: readonly Assessment[]) {
  const { t } = useTranslation('inspection');
  const navigation = useRootNavigation();
  const { drafts } = useSyncEngine();
  const records = useCompanyRecords();
  const enqueue = useEnqueue();
  const showToast = useToast();
  const showFailure = useFailureDialog();

  const quarantineFailedSteps = useEffectEvent(() => {
    // The store is read because signing and discarding leave before the next render.
    if (!drafts.get(draftAddress)) return;
    const quarantines = steps
      .filter(needsQuarantine)
      .map((step) => buildQuarantineMutation(t, records, step));
    if (quarantines.length === 0) return;
    enqueue(quarantines).then(
      () => showToast(t('leave.quarantined'), 'warning'),
      (error) => showFailure(t('leave.quarantineFailed'), error),
    );
  });
  useEffect(
    () => navigation.addListener('beforeRemove', () => quarantineFailedSteps()),
    [navigation],
  );
}
