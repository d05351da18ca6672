import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordsPendingState } from '@/components/equipment/RecordsPendingState';
import { RecallRow } from '@/components/recalls/RecallRow';
import { ActionBar, Button, EmptyState, Header, List, ListSkeleton, Screen } from '@/components/ui';
import { useCompany, useCompanyView, useRefresh, useRole } from '@/hooks/data';
import { canCreateRecall } from '@/lib/permissions';
import type { RootScreenProps } from '@/navigation/types';

export function RecallsScreen({ navigation }: RootScreenProps<'Recalls'>) {
  const { t } = useTranslation('safety');
  const { refresh } = useRefresh();
  const canCreate = canCreateRecall(useRole());
  const isReady = useCompanyView((view) => view.status === 'ready');
  const recallTable = useCompanyView((view) => view.records.recalls);
  const recalls = useMemo(
    () =>
      [...recallTable.toArray()].sort(
        (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
      ),
    [recallTable],
  );
  const header = (
    <Header label={useCompany().name} title={t('recall.listTitle')} helpTopic="safety" />
  );

  if (!isReady) {
    return (
      <Screen header={header}>
        <RecordsPendingState skeleton={<ListSkeleton />} />
      </Screen>
    );
  }
  return (
    <Screen
      layout="list"
      header={header}
      footer={
        canCreate && (
          <ActionBar>
            <Button
              label={t('recall.form.title')}
              icon="add"
              onPress={() => navigation.navigate('RecallForm')}
            />
          </ActionBar>
        )
      }
    >
      <List
        items={recalls}
        getKey={(recall) => recall.id}
        renderItem={(recall) => (
          <RecallRow
            recall={recall}
            onPress={() => navigation.navigate('RecallDetail', { recallId: recall.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="megaphone-outline"
            helpTopic="safety"
            title={t('recall.empty.title')}
            message={t(canCreate ? 'recall.empty.message' : 'recall.empty.managerMessage')}
          />
        }
        onRefresh={refresh}
      />
    </Screen>
  );
}
