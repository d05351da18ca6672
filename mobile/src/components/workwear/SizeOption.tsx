import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WorkwearStock } from '@/api/types';
import {
  Icon,
  joinClassNames,
  joinLabelParts,
  SurfaceContext,
  Text,
  Touchable,
} from '@/components/ui';
import { useFormats } from '@/i18n/useFormats';
import { getStockLevel } from '@/lib/workwear/stockList';

import { STOCK_LEVEL_APPEARANCE } from './stockAppearance';

interface SizeOptionProps {
  stock: WorkwearStock;
  isSelected: boolean;
  onSelect: (stockId: string) => void;
}

export const SizeOption = memo(function SizeOption({
  stock,
  isSelected,
  onSelect,
}: SizeOptionProps) {
  const { t } = useTranslation('workwear');
  const { formatNumber } = useFormats();
  const level = getStockLevel(stock);
  const quantityText = t('inStock', { quantity: formatNumber(stock.quantity) });
  const { icon, tone } = STOCK_LEVEL_APPEARANCE[level];
  const isShort = level !== 'sufficient';
  const levelText = isShort ? t(`level.${level}`) : undefined;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={joinLabelParts(stock.size, quantityText, levelText)}
      onPress={() => onSelect(stock.id)}
      className={joinClassNames(
        'min-w-[31%] max-w-full items-center justify-center rounded-control border px-2 py-2.5',
        isSelected ? 'border-surfaceInverse bg-surfaceInverse' : 'border-borderControl bg-surface',
      )}
    >
      <SurfaceContext value={isSelected ? 'inverse' : 'light'}>
        <View className="max-w-full flex-row items-center gap-1">
          {isShort && <Icon name={icon} size={17} color={tone} />}
          <Text variant="heading" className="shrink">
            {stock.size}
          </Text>
        </View>
        <Text variant="caption" color={isShort ? tone : 'secondary'} className="text-center">
          {quantityText}
        </Text>
      </SurfaceContext>
    </Touchable>
  );
});
