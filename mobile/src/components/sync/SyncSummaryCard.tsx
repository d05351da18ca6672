import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Notice, SummaryCard, SummaryFacts, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/tokens';
import { useSyncStatus } from '@/hooks/data';
import { getSyncSummaryState, type SyncSummaryState } from '@/hooks/sync/syncSummary';
import { useFormats } from '@/i18n/useFormats';

const APPEARANCES: Record<SyncSummaryState, { icon: IconName; tone: Tone }> = {
  needsDecision: { icon: 'alert-circle-outline', tone: 'danger' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  failing: { icon: 'warning-outline', tone: 'warning' },
  sending: { icon: 'cloud-upload-outline', tone: 'neutral' },
  neverSynced: { icon: 'cloud-download-outline', tone: 'neutral' },
  synced: { icon: 'cloud-done-outline', tone: 'success' },
};

export function SyncSummaryCard() {
  const { t } = useTranslation(['sync', 'errors']);
  const { formatNumber, formatRecentInstant } = useFormats();
  const status = useSyncStatus();
  const { waitingCount, pendingUploadCount, failedUploadCount, lastSyncedAt, errorCode } = status;
  const state = getSyncSummaryState(status);
  const { icon, tone } = APPEARANCES[state];
  const color = tone === 'neutral' ? 'primary' : tone;
  return (
    <>
      <SummaryCard tone={tone}>
        <View className="flex-row flex-wrap items-center gap-x-2.5">
          <Icon name={icon} size={32} color={color} />
          <Text variant="title" color={color} role="heading" className="shrink">
            {t(`summary.${state}.title`)}
          </Text>
        </View>
        <Text variant="secondary">{t(`summary.${state}.message`)}</Text>
        <SummaryFacts
          facts={[
            { label: t('facts.changes'), value: formatNumber(waitingCount) },
            {
              label: t('facts.files'),
              value: formatNumber(pendingUploadCount + failedUploadCount),
            },
            {
              label: t('facts.lastSync'),
              value: lastSyncedAt ? formatRecentInstant(lastSyncedAt) : t('facts.never'),
            },
          ]}
        />
      </SummaryCard>
      {!!errorCode && !status.isOffline && (
        <Notice
          tone="warning"
          message={t(`errors:${errorCode}`, { defaultValue: t('errors:unknown') })}
        />
      )}
    </>
  );
}
