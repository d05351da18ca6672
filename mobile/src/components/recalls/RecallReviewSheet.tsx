import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, Notice, Sheet } from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
import { findItemsByModel } from '@/lib/lookups';
import { findRecalledItems, type RecallCriteria } from '@/lib/recall';
import { getModelName } from '@/lib/targets';

import { RecallItemList } from './RecallItemList';
import { RecallSummaryCard } from './RecallSummaryCard';

interface RecallReviewSheetProps {
  recall: RecallCriteria;
  isSaving: boolean;
  errorMessage: string | null;
  onSave: () => void;
  onClose: () => void;
}

/** Shows what saving the recall would quarantine. */
export function RecallReviewSheet({
  recall,
  isSaving,
  errorMessage,
  onSave,
  onClose,
}: RecallReviewSheetProps) {
  const { t } = useTranslation('safety');
  const records = useCompanyRecords();
  const groups = useMemo(() => {
    const { affected, incomparable } = findRecalledItems(records, recall);
    return { affected, unchecked: incomparable };
  }, [records, recall]);
  const count = groups.affected.length;
  const isModelKnown = findItemsByModel(records, recall).length > 0;
  return (
    <Sheet
      isOpen
      layout="list"
      label={t('recall.label')}
      title={getModelName(recall)}
      onClose={onClose}
      footer={
        <ActionBar errorMessage={errorMessage} caption={t('recall.review.laterItems')}>
          <Button
            variant={count > 0 ? 'danger' : 'primary'}
            icon={count > 0 ? 'ban-outline' : 'checkmark'}
            label={count > 0 ? t('recall.review.quarantine', { count }) : t('recall.review.save')}
            isLoading={isSaving}
            onPress={onSave}
          />
        </ActionBar>
      }
    >
      <RecallItemList
        groups={groups}
        header={
          <RecallSummaryCard
            recall={recall}
            label={t('recall.review.affectedItems')}
            items={groups.affected}
            uncheckedCount={groups.unchecked.length}
          />
        }
        emptyState={
          isModelKnown ? (
            <Notice tone="success" message={t('recall.noItems')} />
          ) : (
            <Notice tone="warning" message={t('recall.unknownModel')} />
          )
        }
      />
    </Sheet>
  );
}
