import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Worker } from '@/api/types';
import { Notice, StatusChip, SummaryCard, SummaryFacts, Text } from '@/components/ui';
import { useHoldings } from '@/hooks/workers/useHoldings';
import { useFormats } from '@/i18n/useFormats';

import { useWorkerChip } from './useWorkerChip';

const NO_VALUE = '–';

/** The worker's card, tinted by the worst held item, and what to do about that. */
export function WorkerSummary({ worker }: { worker: Worker }) {
  const { t } = useTranslation('workers');
  const { formatDate, formatNumber } = useFormats();
  const holding = useHoldings().get(worker.id);
  const chip = useWorkerChip(worker, holding);
  const unusableCount = holding?.unusableCount ?? 0;
  return (
    <>
      <SummaryCard tone={chip?.tone}>
        <View className="gap-2">
          {chip && <StatusChip {...chip} />}
          <Text variant="title">
            {holding
              ? t('detail.unusableTitle', { count: unusableCount })
              : t('detail.noEquipment')}
          </Text>
          {unusableCount > 0 && (
            <Text variant="secondary">{t('detail.unusableMessage', { count: unusableCount })}</Text>
          )}
        </View>
        <SummaryFacts
          facts={[
            { label: t('detail.code'), value: worker.employeeCode ?? NO_VALUE },
            { label: t('detail.itemCount'), value: formatNumber(holding?.itemCount ?? 0) },
            {
              label: t('detail.nextDue'),
              value: holding ? formatDate(holding.nextDueOn, 'medium') : NO_VALUE,
            },
          ]}
        />
      </SummaryCard>
      {!worker.active && (
        <Notice
          tone={holding ? 'warning' : 'neutral'}
          icon="pause-circle-outline"
          title={t('detail.inactiveTitle')}
          message={t(holding ? 'detail.inactiveCollect' : 'detail.inactiveMessage')}
        />
      )}
    </>
  );
}
