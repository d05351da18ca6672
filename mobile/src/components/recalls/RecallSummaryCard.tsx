import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Item } from '@/api/types';
import { Notice, SummaryCard, SummaryFacts, Text } from '@/components/ui';
import { useFormats } from '@/i18n/useFormats';
import type { RecallCriteria } from '@/lib/recall';
import { countHolders, describeRecallRanges } from '@/lib/recalls/recallSummary';

interface RecallSummaryCardProps {
  recall: RecallCriteria;
  /** What the large figure counts. */
  label: string;
  items: readonly Item[];
  uncheckedCount: number;
}

export function RecallSummaryCard({
  recall,
  label,
  items,
  uncheckedCount,
}: RecallSummaryCardProps) {
  const { t } = useTranslation('safety');
  const formats = useFormats();
  const { formatNumber } = formats;
  const toneWithoutItems = uncheckedCount > 0 ? 'warning' : 'neutral';
  const tone = items.length > 0 ? 'danger' : toneWithoutItems;
  return (
    <>
      <SummaryCard tone={tone}>
        <View>
          <Text variant="label">{label}</Text>
          <Text variant="figure" color={items.length > 0 ? 'danger' : 'primary'}>
            {formatNumber(items.length)}
          </Text>
          <Text variant="secondary">{describeRecallRanges(t, formats, recall)}</Text>
        </View>
        <SummaryFacts
          facts={[
            { label: t('recall.holders'), value: formatNumber(countHolders(items)) },
            {
              label: t('recall.sections.unchecked'),
              value: formatNumber(uncheckedCount),
              color: uncheckedCount > 0 ? 'warning' : undefined,
            },
          ]}
        />
      </SummaryCard>
      {uncheckedCount > 0 && (
        <Notice tone="warning" message={t('recall.uncheckedMessage', { count: uncheckedCount })} />
      )}
    </>
  );
}
