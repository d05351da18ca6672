import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TargetType } from '@/api/types';
import { RecordsPendingState } from '@/components/equipment/RecordsPendingState';
import { EmptyState, List, ListSkeleton, NoMatchState } from '@/components/ui';
import { useCompanyRecords, useCompanyView } from '@/hooks/data';
import { searchTargets } from '@/lib/scan/targetSearch';
import type { Target } from '@/lib/targets';
import { isBlank } from '@/lib/text';

interface TargetSearchListProps {
  query: string;
  /** Pass a constant: a new array repeats the search. */
  targetTypes: readonly TargetType[];
  renderRow: (target: Target) => ReactElement;
  header?: ReactNode;
  noMatchState?: ReactNode;
}

/** The equipment that matches `query`, or all of it while `query` is blank. */
export function TargetSearchList({
  query,
  targetTypes,
  renderRow,
  header,
  noMatchState = <NoMatchState />,
}: TargetSearchListProps) {
  const { t } = useTranslation('scan');
  const records = useCompanyRecords();
  const isReady = useCompanyView((view) => view.status === 'ready');
  const targets = useMemo(
    () => (isReady ? searchTargets(records, targetTypes, query) : []),
    [isReady, records, targetTypes, query],
  );

  function renderEmptyState() {
    if (!isReady) return <RecordsPendingState skeleton={<ListSkeleton />} />;
    if (!isBlank(query)) return noMatchState;
    return (
      <EmptyState
        icon="cube-outline"
        title={t('search.empty.title')}
        message={t('search.empty.message')}
      />
    );
  }

  return (
    <List
      items={targets}
      getKey={(target) => target.record.id}
      renderItem={renderRow}
      visibleRowCount={6}
      scrollResetKey={query}
      header={header}
      emptyState={renderEmptyState()}
    />
  );
}
