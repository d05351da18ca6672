import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventKind } from '@/api/types';
import { ActivityFilterSheet } from '@/components/activity/ActivityFilterSheet';
import { ActivityRow } from '@/components/activity/ActivityRow';
import { RequestErrorState } from '@/components/feedback/RequestErrorState';
import { IncompleteHistoryNotice } from '@/components/history/IncompleteHistoryNotice';
import {
  EmptyState,
  FilterChips,
  Header,
  IconButton,
  ListSkeleton,
  Screen,
  SectionList,
  Text,
} from '@/components/ui';
import { useActivity } from '@/hooks/activity/useActivity';
import { useCompany, useRefresh, useSyncStatus } from '@/hooks/data';
import { useFormats } from '@/i18n/useFormats';
import { EVENT_KINDS } from '@/lib/activity/activity';
import { joinDetails } from '@/lib/equipment/targetDisplay';

export function ActivityScreen() {
  const { t } = useTranslation(['activity', 'history', 'common']);
  const { formatDate } = useFormats();
  const company = useCompany();
  const { refresh } = useRefresh();
  const { isOffline } = useSyncStatus();
  const activity = useActivity();
  const { history, sections, userOptions, kind, filters, filterCount } = activity;
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const isIncomplete = isOffline || Boolean(history.error);
  const filterSummary = joinDetails(
    userOptions.find(({ value }) => value === filters.userId)?.label,
    filters.fromOn && t('summary.fromOn', { date: formatDate(filters.fromOn) }),
    filters.toOn && t('summary.toOn', { date: formatDate(filters.toOn) }),
  );

  function renderEmptyState() {
    if (isIncomplete) return <RequestErrorState error={history.error} onRetry={history.retry} />;
    if (!history.hasServerEvents) return <ListSkeleton />;
    const state = kind || filterCount > 0 ? 'noMatch' : 'empty';
    const resetAction = { label: t('noMatch.reset'), onPress: activity.resetFilters };
    return (
      <EmptyState
        icon="pulse-outline"
        title={t(`${state}.title`)}
        message={t(`${state}.message`)}
        secondaryAction={state === 'noMatch' ? resetAction : undefined}
      />
    );
  }

  return (
    <Screen
      layout="list"
      header={
        <>
          <Header
            label={company.name}
            title={t('title')}
            helpTopic="sync"
            actions={
              <IconButton
                icon="options-outline"
                accessibilityLabel={t('common:actions.filter')}
                badgeCount={filterCount}
                onPress={() => setIsFilterSheetOpen(true)}
              />
            }
          />
          <FilterChips<EventKind | null>
            accessibilityLabel={t('filters.kind')}
            options={[
              { value: null, label: t('common:all') },
              ...EVENT_KINDS.map((value) => ({ value, label: t(`history:kind.${value}`) })),
            ]}
            value={kind}
            onChange={activity.setKind}
          />
          {!!filterSummary && <Text variant="secondary">{filterSummary}</Text>}
          {isIncomplete && sections.length > 0 && (
            <IncompleteHistoryNotice error={history.error} onRetry={history.retry} />
          )}
          {isFilterSheetOpen && (
            <ActivityFilterSheet
              filters={filters}
              userOptions={userOptions}
              onApply={activity.setFilters}
              onClose={() => setIsFilterSheetOpen(false)}
            />
          )}
        </>
      }
    >
      <SectionList
        sections={sections}
        getKey={(event) => event.id}
        visibleRowCount={7}
        renderItem={(event) => <ActivityRow event={event} />}
        emptyState={renderEmptyState()}
        footer={history.isLoadingMore && <ListSkeleton rowCount={2} />}
        scrollResetKey={JSON.stringify([kind, filters])}
        onEndReached={history.hasMore && !isIncomplete ? history.loadMore : undefined}
        onRefresh={refresh}
      />
    </Screen>
  );
}
