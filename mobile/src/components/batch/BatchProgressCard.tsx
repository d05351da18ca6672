import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, SegmentBar, SummaryCard, Text, useAnnouncement } from '@/components/ui';
import type { Batch } from '@/hooks/batch/useBatch';
import { getTargetShortLabel, joinDetails } from '@/lib/equipment/targetDisplay';

export function BatchProgressCard({ batch, children }: { batch: Batch; children?: ReactNode }) {
  const { t } = useTranslation(['batch', 'catalog']);
  const { entries, notFoundItems, scope } = batch;
  const readyEntries = entries.filter(({ isReady }) => isReady);
  const [lastEntry] = readyEntries;
  const unfitCount = readyEntries.filter(({ verdict }) => verdict === 'unfit').length;
  const total = entries.length + notFoundItems.length;
  const progress = joinDetails(
    scope.kind === 'none'
      ? t('progress.open', { count: readyEntries.length })
      : t('progress.ofTotal', { total }),
    unfitCount > 0 && t('progress.unfit', { count: unfitCount }),
  );
  const lastEntryText =
    lastEntry &&
    t(`progress.last.${lastEntry.verdict}`, { label: getTargetShortLabel(lastEntry.target) });
  useAnnouncement(lastEntryText);
  return (
    <SummaryCard>
      <View accessible className="flex-row items-center gap-3">
        <Text variant="verdict">{readyEntries.length}</Text>
        <Text variant="secondaryStrong" className="flex-1">
          {progress}
        </Text>
      </View>
      {total > 0 && (
        <SegmentBar
          accessibilityLabel={`${readyEntries.length} ${progress}`}
          segments={[
            { weight: readyEntries.length - unfitCount, color: 'success' },
            { weight: unfitCount, color: 'danger' },
            { weight: total - readyEntries.length },
          ]}
        />
      )}
      {lastEntry && (
        <Text variant="secondary" color={lastEntry.verdict === 'fit' ? 'success' : 'danger'}>
          {lastEntryText}
        </Text>
      )}
      {!!children && <Divider />}
      {children}
    </SummaryCard>
  );
}
