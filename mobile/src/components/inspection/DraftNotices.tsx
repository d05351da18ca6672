import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { BATCH_DRAFT, BATCH_ENTRY_DRAFT } from '@/hooks/batch/batchDrafts';
import { useDrafts } from '@/hooks/data';
import { INSPECTION_DRAFT } from '@/hooks/inspection/useInspectionDraft';
import { hasFailure } from '@/lib/inspection/findings';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** Links to the unsigned inspections and batch. One whose fault no status shows yet is red. */
export function DraftNotices() {
  const { t } = useTranslation(['inspection', 'batch']);
  const navigation = useRootNavigation();
  const inspections = useDrafts(INSPECTION_DRAFT);
  const hasBatch = useDrafts(BATCH_DRAFT).length > 0;
  const entries = useDrafts(BATCH_ENTRY_DRAFT);
  const hasBatchFailure = entries.some(
    ({ value }) => hasFailure(value.findings) && !value.isQuarantined,
  );
  return (
    <>
      {hasBatch && (
        <Notice
          tone={hasBatchFailure ? 'danger' : 'warning'}
          icon="layers"
          title={t('batch:resume.title')}
          message={t('batch:resume.message', { count: entries.length })}
          onPress={() => navigation.navigate('Batch')}
        />
      )}
      {inspections.map(({ id, value: { targetType, findingsById } }) => {
        const isFailing = Object.values(findingsById).some(hasFailure);
        return (
          <Notice
            key={id}
            tone={isFailing ? 'danger' : 'warning'}
            icon="clipboard"
            title={t(isFailing ? 'resume.failed' : 'resume.title')}
            message={findingsById[id]?.basis.label}
            onPress={() => navigation.navigate('Inspection', { targetType, targetId: id })}
          />
        );
      })}
    </>
  );
}
