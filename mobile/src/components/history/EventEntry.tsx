import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { HistoryEvent } from '@/api/types';
import { PhotoView } from '@/components/equipment/PhotoView';
import { Text, TimelineEntry } from '@/components/ui';
import { useFormats } from '@/i18n/useFormats';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { describeEvent, getEventTargetLabel } from '@/lib/history/eventText';
import type { WithSyncState } from '@/sync/view/localHistory';

import { getEventAppearance } from './eventAppearance';
import { SignedRecordLinks } from './SignedRecordLinks';

const NO_BREAK_SPACE = '\u00A0';

interface EventEntryProps {
  event: WithSyncState<HistoryEvent>;
  isLast: boolean;
  /** Names the event's record, for a timeline that covers several. */
  showsTarget?: boolean;
}

/** Each sync gives events a new identity, but only their sync state and a later void can change. */
function arePropsEqual(previous: EventEntryProps, next: EventEntryProps): boolean {
  return (
    previous.event.id === next.event.id &&
    previous.event.syncState === next.event.syncState &&
    previous.event.inspection?.isVoid === next.event.inspection?.isVoid &&
    previous.isLast === next.isLast &&
    previous.showsTarget === next.showsTarget
  );
}

export const EventEntry = memo(function EventEntry({
  event,
  isLast,
  showsTarget = false,
}: EventEntryProps) {
  const { t } = useTranslation(['history', 'catalog']);
  const formats = useFormats();
  const { title, changeLines } = describeEvent(t, formats, event);
  const { detail, photoRef, syncState } = event;
  const targetLabel = getEventTargetLabel(t, formats, event);
  // The label of a batch is its inspector, and that of a handover is its worker.
  const isTargetNamed = targetLabel === event.actorName || title.endsWith(targetLabel);
  return (
    <TimelineEntry title={title} isLast={isLast} {...getEventAppearance(event)}>
      {showsTarget && !isTargetNamed && (
        <Text variant="secondary" color="primary">
          {targetLabel}
        </Text>
      )}
      <Text variant="secondary">
        {joinDetails(
          event.actorName,
          formats.formatRecentInstant(event.at).replaceAll(' ', NO_BREAK_SPACE),
        )}
      </Text>
      {changeLines.map((line) => (
        <Text key={line} variant="caption" className="mt-1">
          {line}
        </Text>
      ))}
      {!!detail && (
        <View className="mt-1.5 border-l-2 border-border pl-2.5">
          <Text variant="secondary" color="primary">
            {detail}
          </Text>
        </View>
      )}
      {!!photoRef && (
        <View className="mt-2">
          <PhotoView fileRef={photoRef} accessibilityLabel={t('viewPhoto')} />
        </View>
      )}
      {syncState !== 'synced' && (
        <Text
          variant="captionStrong"
          color={syncState === 'local' ? 'warning' : 'danger'}
          className="mt-1"
        >
          {t(`syncState.${syncState}`)}
        </Text>
      )}
      <SignedRecordLinks event={event} />
    </TimelineEntry>
  );
}, arePropsEqual);
