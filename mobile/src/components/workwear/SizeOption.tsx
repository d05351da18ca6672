import { useTranslation } from 'react-i18next';

import type { WorkwearStock } from '@/api/types';
import { joinClassNames, joinLabelParts, SurfaceContext, Text, Touchable } from '@/components/ui';
import { useFormats } from '@/i18n/useFormats';
import { getStockLevel } from '@/lib/workwear/stockList';

import { STOCK_LEVEL_APPEARANCE } from './stockAppearance';

interface SizeOptionProps {
  stock: WorkwearStock;
  isSelected: boolean;
  onSelect: () => void;
}

export function SizeOption({ stock, isSelected, onSelect }: SizeOptionProps) {
  const { t } = useTranslation('workwear');
  const { formatNumber } = useFormats();
  const level = getStockLevel(stock);
  const quantityText = t('inStock', { quantity: formatNumber(stock.quantity) });
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={joinLabelParts(stock.size, quantityText)}
      onPress={onSelect}
      className={joinClassNames(
        'basis-[31%] items-center justify-center rounded-control border px-2 py-2.5',
        isSelected ? 'border-surfaceInverse bg-surfaceInverse' : 'border-borderControl bg-surface',
      )}
    >
      <SurfaceContext value={isSelected ? 'inverse' : 'light'}>
        <Text variant="heading">{stock.size}</Text>
        <Text
          variant="caption"
          color={level === 'sufficient' ? 'secondary' : STOCK_LEVEL_APPEARANCE[level].tone}
        >
          {quantityText}
        </Text>
      </SurfaceContext>
    </Touchable>
  );
}
