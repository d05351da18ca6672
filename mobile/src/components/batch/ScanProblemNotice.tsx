import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item } from '@/api/types';
import { Button, Card, Notice, Text } from '@/components/ui';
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
  const { t } = useTranslation(['batch', 'inspection', 'catalog']);
  const { formatRecentInstant } = useFormats();
  switch (problem.kind) {
    case 'unknownTag':
      return (
        <Card outline="selected">
          <View role="alert">
            <Text variant="bodyStrong">{t('problem.unknownTag')}</Text>
            <Text variant="secondary">{t('problem.unknownTagMessage')}</Text>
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
    case 'readFailed':
      return <Notice tone="warning" message={t('inspection:readFailed')} />;
    case 'full':
      return <Notice tone="warning" message={t('problem.full', { limit: MAX_BATCH_ITEM_COUNT })} />;
    case 'retired':
      return <Notice tone="danger" title={t('problem.retired')} message={problem.label} />;
    case 'notAnItem':
      return <Notice tone="warning" message={t('problem.notAnItem', { label: problem.label })} />;
  }
}
