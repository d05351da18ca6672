import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SummaryCard, SummaryFacts, Text } from '@/components/ui';
import { useFormats } from '@/i18n/useFormats';
import { getInDatePercent, getShareTone, type InDateShare } from '@/lib/compliance/overview';

import { InDateBar } from './InDateBar';

export function ComplianceSummaryCard({ share }: { share: InDateShare }) {
  const { t } = useTranslation('compliance');
  const { formatNumber } = useFormats();
  const { inDateCount, totalCount } = share;
  const tone = getShareTone(share);
  return (
    <SummaryCard tone={tone}>
      <View accessible>
        <Text variant="label">{t('overview.inDateLabel')}</Text>
        <Text variant="figure" color={tone}>
          {t('overview.percent', { percent: getInDatePercent(share) })}
        </Text>
      </View>
      <InDateBar share={share} accessibilityLabel={t('overview.inDateLabel')} />
      <SummaryFacts
        facts={[
          { label: t('overview.inDate'), value: formatNumber(inDateCount) },
          { label: t('overview.notUsable'), value: formatNumber(totalCount - inDateCount) },
          { label: t('overview.total'), value: formatNumber(totalCount) },
        ]}
      />
    </SummaryCard>
  );
}
