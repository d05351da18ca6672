import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterChips, List, NoMatchState, type FilterOption } from '@/components/ui';
import { useRefresh } from '@/hooks/data';
import { useWorkerList } from '@/hooks/workers/useWorkerList';
import { isBlank } from '@/lib/text';
import type { WorkerFilter } from '@/lib/workers/workerList';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { NoWorkersState } from './NoWorkersState';
import { WorkerRow } from './WorkerRow';

interface WorkerListProps {
  query: string;
  unitId: string | undefined;
  onClearQuery: () => void;
  onAdd: () => void;
}

export function WorkerList({ query, unitId, onClearQuery, onAdd }: WorkerListProps) {
  const { t } = useTranslation(['workers', 'common']);
  const navigation = useRootNavigation();
  const { refresh } = useRefresh();
  const [filter, setFilter] = useState<WorkerFilter>('all');
  const { groups, holdings } = useWorkerList(query, unitId);
  const hasWorkers = groups.all.length > 0 || !isBlank(query);
  const options: FilterOption<WorkerFilter>[] = [
    { value: 'all', label: t('common:all'), count: groups.all.length },
    {
      value: 'needsAttention',
      label: t('filters.needsAttention'),
      count: groups.needsAttention.length,
      icon: 'alert-circle',
      tone: groups.needsAttention.length > 0 ? 'danger' : 'neutral',
    },
    { value: 'inactive', label: t('filters.inactive'), count: groups.inactive.length },
  ];

  function resetFilters() {
    setFilter('all');
    onClearQuery();
  }

  return (
    <List
      items={groups[filter]}
      getKey={({ id }) => id}
      visibleRowCount={7}
      scrollResetKey={`${filter}/${query}`}
      header={
        hasWorkers && (
          <FilterChips
            accessibilityLabel={t('common:actions.filter')}
            options={options}
            value={filter}
            onChange={setFilter}
          />
        )
      }
      emptyState={
        hasWorkers ? <NoMatchState onReset={resetFilters} /> : <NoWorkersState onAdd={onAdd} />
      }
      onRefresh={refresh}
      renderItem={(worker) => (
        <WorkerRow
          worker={worker}
          holding={holdings.get(worker.id)}
          onPress={() => navigation.push('WorkerDetail', { workerId: worker.id })}
        />
      )}
    />
  );
}
