import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Worker, WorkwearIssue } from '@/api/types';
import { RoleGate } from '@/components/feedback/RoleGate';
import { EmptyState, FilterChips, Header, List, Screen } from '@/components/ui';
import { CloseIssueSheet } from '@/components/workwear/CloseIssueSheet';
import { IssueRow } from '@/components/workwear/IssueRow';
import { useCompanyView, useRefresh } from '@/hooks/data';
import { useWorkerIssues } from '@/hooks/workwear/useWorkerIssues';
import { canReadWorkwear } from '@/lib/permissions';
import type { RootScreenProps } from '@/navigation/types';

function WorkwearHistory({ worker }: { worker: Worker }) {
  const { t } = useTranslation(['workwear', 'common']);
  const { refresh } = useRefresh();
  const { allIssues, currentIssues } = useWorkerIssues(worker.id);
  const [filter, setFilter] = useState<'all' | 'current'>('all');
  const [openIssue, setOpenIssue] = useState<WorkwearIssue>();
  return (
    <Screen
      layout="list"
      header={
        <>
          <Header label={worker.fullName} title={t('history.title')} />
          <FilterChips<typeof filter>
            accessibilityLabel={t('common:actions.filter')}
            options={[
              { value: 'all', label: t('common:all'), count: allIssues.length },
              { value: 'current', label: t('history.current'), count: currentIssues.length },
            ]}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
    >
      <List
        items={filter === 'all' ? allIssues : currentIssues}
        getKey={(issue) => issue.id}
        visibleRowCount={7}
        renderItem={(issue) => <IssueRow issue={issue} onPress={() => setOpenIssue(issue)} />}
        emptyState={
          <EmptyState
            pictogram="garment"
            title={t('history.noneHeld')}
            message={t('history.emptyMessage')}
          />
        }
        onRefresh={refresh}
      />
      {openIssue && <CloseIssueSheet issue={openIssue} onClose={() => setOpenIssue(undefined)} />}
    </Screen>
  );
}

export function WorkwearHistoryScreen({ route }: RootScreenProps<'WorkwearHistory'>) {
  const { t } = useTranslation('workwear');
  const worker = useCompanyView((view) => view.records.workers.get(route.params.workerId));
  return (
    <RoleGate kind="list" title={t('history.title')} isAllowed={canReadWorkwear}>
      {worker && <WorkwearHistory worker={worker} />}
    </RoleGate>
  );
}
