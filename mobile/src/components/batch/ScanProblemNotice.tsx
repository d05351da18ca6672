import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item } from '@/api/types';
import { Button, Card, Notice, Text, useAnnouncement } from '@/components/ui';
import type { ScanProblem } from '@/hooks/batch/useBatchScanning';
import { useFormats } from '@/i18n/useFormats';
import { MAX_BATCH_ITEM_COUNT } from '@/lib/batch/batchScope';
import { getTargetShortLabel, joinDetails } from '@/lib/equipment/targetDisplay';

interface ScanProblemNoticeProps {
  problem: ScanProblem;
  onOpenItem: (item: Item) => void;
  onRegister: () => void;
  onDismiss: () => void;
}

export function ScanProblemNotice({
  problem,
  onOpenItem,
  onRegister,
  onDismiss,
}: ScanProblemNoticeProps) {
  const { t } = useTranslation(['batch', 'catalog']);
  const { formatRecentInstant } = useFormats();
  const isUnknown = problem.kind === 'unknownTag' || problem.kind === 'unknownCode';
  useAnnouncement(isUnknown && t(`problem.${problem.kind}`));
  switch (problem.kind) {
    case 'unknownTag':
    case 'unknownCode':
      return (
        <Card outline="selected">
          <View role="alert">
            <Text variant="bodyStrong">{t(`problem.${problem.kind}`)}</Text>
            <Text variant="secondary">{t(`problem.${problem.kind}Message`)}</Text>
          </View>
          <View className="flex-row flex-wrap gap-2">
            <Button size="small" icon="add" label={t('problem.register')} onPress={onRegister} />
            <Button
              size="small"
              variant="secondary"
              label={t('problem.skip')}
              onPress={onDismiss}
            />
          </View>
        </Card>
      );
    case 'repeat': {
      const { target, item, verdict, finishedAt } = problem.entry;
      return (
        <Notice
          tone="warning"
          isAnnounced
          icon="repeat"
          title={t('problem.repeat')}
          message={joinDetails(
            getTargetShortLabel(target),
            t(`catalog:verdict.${verdict}`),
            finishedAt && formatRecentInstant(finishedAt),
          )}
          onPress={() => onOpenItem(item)}
        />
      );
    }
    case 'unreadableCode':
      return <Notice tone="warning" isAnnounced message={t('problem.unreadableCode')} />;
    case 'ambiguousCode':
      return (
        <Notice
          tone="warning"
          isAnnounced
          message={t('problem.ambiguousCode')}
          action={{ label: t('problem.skip'), onPress: onDismiss }}
        />
      );
    case 'full':
      return (
        <Notice
          tone="warning"
          isAnnounced
          message={t('problem.full', { limit: MAX_BATCH_ITEM_COUNT })}
        />
      );
    case 'retired':
      return <Notice tone="danger" title={t('problem.retired')} message={problem.label} />;
    case 'notAnItem':
      return (
        <Notice
          tone="warning"
          isAnnounced
          message={t('problem.notAnItem', { label: problem.label })}
        />
      );
  }
}
