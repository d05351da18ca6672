import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { Worker } from '@/api/types';
import { useCompanyRecords } from '@/hooks/data';
import { useSignAndSave } from '@/hooks/inspection/useSignAndSave';
import { buildHandoverPayload, buildReceiptLines } from '@/lib/handover/handoverPayload';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { useHandoverDraft } from './useHandoverDraft';

/** Takes the worker's signature, and saves the handover as one mutation in place of its draft. */
export function useSignHandover(worker: Worker) {
  const { t } = useTranslation('handover');
  const navigation = useRootNavigation();
  const records = useCompanyRecords();
  const { assessment, address } = useHandoverDraft(worker.id);
  const lines = buildReceiptLines(records, assessment);
  const signing = useSignAndSave({
    completedDrafts: [address],
    buildMutations: (context, recordId) => [
      {
        type: 'handover.create',
        recordId,
        payload: buildHandoverPayload(assessment, {
          ...context,
          worker,
          issuerName: context.inspector.name,
          statement: t('statement'),
        }),
      },
    ],
    openResult: (handoverId) =>
      navigation.navigate('HandoverDetail', { handoverId, isJustSigned: true }),
  });

  // A sync can change a kit's members. A signature covers only the list that the worker saw.
  const {
    isSaving,
    signature: { padRef },
  } = signing;
  const serializedLines = JSON.stringify(lines);
  const shownLinesRef = useRef(serializedLines);
  useEffect(() => {
    // During a save, the screen keeps showing the list that was signed.
    if (isSaving || shownLinesRef.current === serializedLines) return;
    shownLinesRef.current = serializedLines;
    padRef.current?.clear();
  }, [padRef, isSaving, serializedLines]);

  return { ...signing, lines, blocker: assessment.blocker };
}
