import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SummaryCard, SummaryFacts, Text } from '@/components/ui';

interface BatchResultCardProps {
  fitCount: number;
  unfitCount: number;
  /** A third figure, such as the signing date. */
  extraFact?: { label: string; value: string };
}

export function BatchResultCard({ fitCount, unfitCount, extraFact }: BatchResultCardProps) {
  const { t } = useTranslation(['batch', 'catalog']);
  const total = fitCount + unfitCount;
  return (
    <SummaryCard tone={unfitCount > 0 ? 'danger' : 'success'}>
      <View accessible className="flex-row items-center gap-3">
        <Text variant="verdict">{total}</Text>
        <Text variant="bodyStrong" className="flex-1">
          {t('progress.open', { count: total })}
        </Text>
      </View>
      <SummaryFacts
        facts={[
          { label: t('catalog:verdict.fit'), value: String(fitCount), color: 'success' },
          {
            label: t('catalog:verdict.unfit'),
            value: String(unfitCount),
            color: unfitCount > 0 ? 'danger' : undefined,
          },
          ...(extraFact ? [extraFact] : []),
        ]}
      />
    </SummaryCard>
  );
}
