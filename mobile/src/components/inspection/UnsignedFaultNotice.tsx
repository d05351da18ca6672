import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { BATCH_ENTRY_DRAFT } from '@/hooks/batch/batchDrafts';
import { useDraft, useDrafts } from '@/hooks/data';
import { INSPECTION_DRAFT } from '@/hooks/inspection/useInspectionDraft';
import { hasFailure } from '@/lib/inspection/findings';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** Warns of a fault that only a draft holds, because its quarantine was not saved or has been closed. */
export function UnsignedFaultNotice({ recordId }: { recordId: string }) {
  const { t } = useTranslation('inspection');
  const navigation = useRootNavigation();
  const { value: batchEntry } = useDraft(BATCH_ENTRY_DRAFT, recordId);
  const inspection = useDrafts(INSPECTION_DRAFT).find(({ id, value }) =>
    Object.entries(value.findingsById).some(
      ([partId, findings]) => (id === recordId || partId === recordId) && hasFailure(findings),
    ),
  );
  if (!inspection && !(batchEntry && hasFailure(batchEntry.findings))) return null;

  function resumeDraft(): void {
    if (!inspection) return navigation.navigate('Batch');
    navigation.navigate('Inspection', {
      targetType: inspection.value.targetType,
      targetId: inspection.id,
    });
  }

  return (
    <Notice
      tone="danger"
      icon="hand-left"
      title={t('resume.failed')}
      message={t('resume.doNotUse')}
      onPress={resumeDraft}
    />
  );
}
