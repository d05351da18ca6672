import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Notice, SectionLabel, Skeleton, Text } from '@/components/ui';
import { useErrorMessage, useEvents, useSyncStatus } from '@/hooks/data';

import { EventEntry } from './EventEntry';

const INITIAL_EVENT_COUNT = 5;
const EVENTS_PER_STEP = 20;

interface HistorySectionProps {
  targetId?: string;
  workerId?: string;
}

/** The timeline of one record, or of what one worker received and returned, newest first. */
export function HistorySection({ targetId, workerId }: HistorySectionProps) {
  const { t } = useTranslation(['history', 'common']);
  const getErrorMessage = useErrorMessage();
  const { isOffline } = useSyncStatus();
  const history = useEvents({ targetId, workerId });
  const [visibleCount, setVisibleCount] = useState(INITIAL_EVENT_COUNT);
  const events = history.events.slice(0, visibleCount);
  const isIncomplete = Boolean(history.error) || (isOffline && !history.hasServerEvents);

  function showMore() {
    const nextCount = events.length + EVENTS_PER_STEP;
    setVisibleCount(nextCount);
    if (history.hasMore && nextCount > history.events.length) history.loadMore();
  }

  function renderEntries() {
    if (events.length > 0) {
      return events.map((event, index) => (
        <EventEntry
          key={event.id}
          event={event}
          isLast={index === events.length - 1}
          showsTarget={event.targetId !== (targetId ?? workerId)}
        />
      ));
    }
    if (history.hasServerEvents) return <Text variant="secondary">{t('empty')}</Text>;
    return <Skeleton className="h-10" />;
  }

  return (
    <>
      <SectionLabel label={t('title')} />
      {(events.length > 0 || !isIncomplete) && (
        <Card>
          <View>{renderEntries()}</View>
        </Card>
      )}
      {isIncomplete && isOffline && <Notice icon="cloud-offline-outline" message={t('offline')} />}
      {isIncomplete && !isOffline && (
        <Notice
          tone="warning"
          title={t('loadFailed')}
          message={getErrorMessage(history.error)}
          action={{ label: t('common:actions.retry'), onPress: history.retry }}
        />
      )}
      {(history.hasMore || history.events.length > events.length) && (
        <Button
          variant="secondary"
          label={t('showMore')}
          isLoading={history.isLoadingMore}
          onPress={showMore}
        />
      )}
    </>
  );
}
