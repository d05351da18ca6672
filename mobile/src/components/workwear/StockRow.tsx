import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WorkwearStock } from '@/api/types';
import { joinLabelParts, ProgressBar, StatusChip, Text, Touchable } from '@/components/ui';
import { useFormats } from '@/i18n/useFormats';
import { getGarmentLabel } from '@/lib/workwear';
import { getStockLevel } from '@/lib/workwear/stockList';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { STOCK_LEVEL_APPEARANCE } from './stockAppearance';

interface StockRowProps {
  stock: WorkwearStock;
  barMaximum: number;
}

export const StockRow = memo(function StockRow({ stock, barMaximum }: StockRowProps) {
  const { t } = useTranslation('workwear');
  const { formatNumber } = useFormats();
  const navigation = useRootNavigation();
  const level = getStockLevel(stock);
  const appearance = STOCK_LEVEL_APPEARANCE[level];
  const quantityText = t('inStock', { quantity: formatNumber(stock.quantity) });
  const levelText = level === 'sufficient' ? undefined : t(`level.${level}`);
  return (
    <Touchable
      accessibilityLabel={joinLabelParts(getGarmentLabel(stock), quantityText, levelText)}
      onPress={() => navigation.navigate('StockDetail', { stockId: stock.id })}
      className="flex-row items-center gap-3 rounded-card border border-border bg-surface py-2.5 pl-2.5 pr-4"
    >
      <View className="min-h-12 min-w-14 max-w-[35%] items-center justify-center rounded-control bg-surfaceMuted px-2">
        <Text variant="bodyStrong" numberOfLines={2} className="text-center">
          {stock.size}
        </Text>
      </View>
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="bodyStrong">{quantityText}</Text>
          {!!levelText && <StatusChip label={levelText} {...appearance} />}
        </View>
        <ProgressBar
          value={stock.quantity}
          maximum={barMaximum}
          color={appearance.tone}
          accessibilityLabel={t('levelBar')}
        />
      </View>
    </Touchable>
  );
});
