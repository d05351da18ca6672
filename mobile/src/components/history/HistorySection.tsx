import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Deferred, SectionLabel, Skeleton, Text } from '@/components/ui';
import { useEvents, useSyncStatus } from '@/hooks/data';

import { EventEntry } from './EventEntry';
import { IncompleteHistoryNotice } from './IncompleteHistoryNotice';

const INITIAL_EVENT_COUNT = 5;
const EVENTS_PER_STEP = 20;

interface HistorySectionProps {
  targetId?: string;
  workerId?: string;
}

function Timeline({ targetId, workerId }: HistorySectionProps) {
  const { t } = useTranslation('history');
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
      {isIncomplete && <IncompleteHistoryNotice error={history.error} onRetry={history.retry} />}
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

/** The timeline of one record, or of what one worker received and returned, newest first. */
export function HistorySection(props: HistorySectionProps) {
  return (
    <Deferred>
      <Timeline {...props} />
    </Deferred>
  );
}
