import type { StatusChipProps } from '@/components/ui';
import type { StockLevel } from '@/lib/workwear/stockList';

export const STOCK_LEVEL_APPEARANCE: Record<StockLevel, Omit<StatusChipProps, 'label'>> = {
  sufficient: { icon: 'checkmark-circle', tone: 'success' },
  low: { icon: 'arrow-down-circle', tone: 'warning' },
  empty: { icon: 'alert-circle', tone: 'danger' },
};
