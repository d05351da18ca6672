import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WorkwearStock } from '@/api/types';
import {
  Pictogram,
  ProgressBar,
  StatusChip,
  SummaryCard,
  SummaryFacts,
  Text,
} from '@/components/ui';
import { useCompanyRecords } from '@/hooks/data';
import { useGarments } from '@/hooks/workwear/useGarments';
import { useFormats } from '@/i18n/useFormats';
import { countWithWorkers } from '@/lib/workwear/issueHistory';
import { findGarment, getBarMaximum, getStockLevel } from '@/lib/workwear/stockList';

import { STOCK_LEVEL_APPEARANCE } from './stockAppearance';

export function StockSummaryCard({ stock }: { stock: WorkwearStock }) {
  const { t } = useTranslation(['workwear', 'common']);
  const { formatNumber } = useFormats();
  const records = useCompanyRecords();
  const sizes = findGarment(useGarments(), stock.garmentType)?.stocks ?? [stock];
  const level = getStockLevel(stock);
  const appearance = STOCK_LEVEL_APPEARANCE[level];
  const { lowStockLevel } = stock;
  return (
    <SummaryCard tone={appearance.tone}>
      <View className="flex-row items-start justify-between gap-3">
        <StatusChip label={t(`level.${level}`)} {...appearance} />
        <Pictogram name="garment" size={36} />
      </View>
      <View accessible className="flex-row flex-wrap items-baseline gap-x-3">
        <Text variant="figure">{formatNumber(stock.quantity)}</Text>
        <Text variant="heading">{t('detail.inStock')}</Text>
      </View>
      <ProgressBar
        value={stock.quantity}
        maximum={getBarMaximum(sizes)}
        color={appearance.tone}
        accessibilityLabel={t('levelBar')}
      />
      <SummaryFacts
        facts={[
          {
            label: t('detail.withWorkers'),
            value: formatNumber(countWithWorkers(records, stock.id)),
          },
          {
            label: t('fields.lowStockLevel'),
            value: lowStockLevel === null ? t('common:none') : formatNumber(lowStockLevel),
          },
        ]}
      />
    </SummaryCard>
  );
}
