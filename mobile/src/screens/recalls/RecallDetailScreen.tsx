import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recall } from '@/api/types';
import { FallbackScreen } from '@/components/feedback/FallbackScreen';
import { RecallItemList } from '@/components/recalls/RecallItemList';
import { RecallSummaryCard } from '@/components/recalls/RecallSummaryCard';
import { Card, Header, IconButton, Notice, Screen, Text } from '@/components/ui';
import { useCompanyRecords, useCompanyView, useRefresh, useRole } from '@/hooks/data';
import { useOpenTarget } from '@/hooks/equipment/useOpenTarget';
import { useRecallActions } from '@/hooks/recalls/useRecallActions';
import { useFormats } from '@/i18n/useFormats';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { canDeleteRecall } from '@/lib/permissions';
import { groupRecallItems } from '@/lib/recalls/recallSummary';
import { getModelName } from '@/lib/targets';
import type { RootScreenProps } from '@/navigation/types';

function RecallDetail({ recall }: { recall: Recall }) {
  const { t } = useTranslation('safety');
  const { formatDate, getInstantDate } = useFormats();
  const { refresh } = useRefresh();
  const records = useCompanyRecords();
  const role = useRole();
  const openTarget = useOpenTarget();
  const { openManualCheck, deleteRecall, errorMessage } = useRecallActions(recall);
  const groups = useMemo(() => groupRecallItems(records, recall), [records, recall]);
  return (
    <Screen
      layout="list"
      header={
        <>
          <Header
            label={joinDetails(t('recall.label'), formatDate(getInstantDate(recall.createdAt)))}
            title={getModelName(recall)}
            actions={
              canDeleteRecall(role) && (
                <IconButton
                  icon="trash-outline"
                  accessibilityLabel={t('recall.delete.action')}
                  onPress={deleteRecall}
                />
              )
            }
          />
          {!!errorMessage && <Notice tone="danger" message={errorMessage} />}
        </>
      }
    >
      <RecallItemList
        groups={groups}
        header={
          <>
            <RecallSummaryCard
              recall={recall}
              label={t('recall.sections.quarantined')}
              items={groups.quarantined}
              uncheckedCount={groups.unchecked.length}
            />
            {!!recall.note && (
              <Card>
                <Text variant="secondary" color="primary">
                  {recall.note}
                </Text>
              </Card>
            )}
          </>
        }
        emptyState={<Notice title={t('recall.noItems')} message={t('recall.review.laterItems')} />}
        onPressItem={(item) =>
          groups.unchecked.includes(item) ? openManualCheck(item) : openTarget('item', item.id)
        }
        onRefresh={refresh}
      />
    </Screen>
  );
}

export function RecallDetailScreen({ route }: RootScreenProps<'RecallDetail'>) {
  const { t } = useTranslation('safety');
  const recall = useCompanyView((view) => view.records.recalls.get(route.params.recallId));
  const isReady = useCompanyView((view) => view.status === 'ready');
  if (isReady && recall) return <RecallDetail recall={recall} />;
  return <FallbackScreen title={t('recall.label')} />;
}
