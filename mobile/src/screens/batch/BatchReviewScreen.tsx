import { useTranslation } from 'react-i18next';

import { BatchEntryRow } from '@/components/batch/BatchEntryRow';
import { BatchResultCard } from '@/components/batch/BatchResultCard';
import { SigningScreen } from '@/components/inspection/SigningScreen';
import { Header, Notice, SectionList } from '@/components/ui';
import { useBatch } from '@/hooks/batch/useBatch';
import { useSignAndSave } from '@/hooks/inspection/useSignAndSave';
import { buildBatchMutations } from '@/lib/batch/batchEntries';
import type { RootScreenProps } from '@/navigation/types';

export function BatchReviewScreen({ navigation }: RootScreenProps<'BatchReview'>) {
  const { t } = useTranslation(['batch', 'inspection']);
  const batch = useBatch();
  const saving = useSignAndSave({
    completedDrafts: batch.draftAddresses,
    buildMutations: (context, batchId) => buildBatchMutations(context, batchId, batch.entries),
    openResult: (batchId) => navigation.navigate('BatchDetail', { batchId, isJustSaved: true }),
  });
  const { entries, notFoundItems, removedLabels, scope } = batch;
  const unfinished = entries.filter(({ isReady }) => !isReady);
  const unfit = entries.filter(({ isReady, verdict }) => isReady && verdict === 'unfit');
  const fit = entries.filter(({ isReady, verdict }) => isReady && verdict === 'fit');

  function getBlockerMessage(): string | undefined {
    if (entries.length === 0) return t('list.empty.inspected');
    return unfinished.length > 0 ? t('review.unfinished', { count: unfinished.length }) : undefined;
  }

  return (
    <SigningScreen
      {...saving}
      header={<Header label={t('title')} title={t('reviewAndSign')} />}
      saveLabel={t('review.save', { count: entries.length })}
      blockerMessage={getBlockerMessage()}
    >
      <SectionList
        sections={[
          {
            key: 'unfinished',
            label: t('inspection:state.unfinished'),
            color: 'warning',
            items: unfinished,
          },
          { key: 'unfit', label: t('inspection:state.unfit'), color: 'danger', items: unfit },
          { key: 'fit', label: t('inspection:state.fit'), items: fit },
        ]}
        getKey={({ item }) => item.id}
        renderItem={(entry) => (
          <BatchEntryRow
            entry={entry}
            onPress={() => navigation.navigate('BatchItem', { itemId: entry.item.id })}
          />
        )}
        emptyState={null}
        header={
          <>
            <BatchResultCard
              fitCount={fit.length}
              unfitCount={unfit.length}
              extraFact={
                scope.kind === 'none'
                  ? undefined
                  : { label: t('review.notFound'), value: String(notFoundItems.length) }
              }
            />
            {removedLabels.length > 0 && (
              <Notice
                tone="warning"
                title={t('review.removed')}
                message={removedLabels.join('\n')}
              />
            )}
          </>
        }
      />
    </SigningScreen>
  );
}
