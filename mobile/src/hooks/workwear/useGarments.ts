import { useMemo } from 'react';

import { useCompanyView } from '@/hooks/data';
import { listGarments, type Garment } from '@/lib/workwear/stockList';

export function useGarments(): Garment[] {
  const stocks = useCompanyView((view) => view.records.workwearStocks);
  return useMemo(() => listGarments(stocks), [stocks]);
}
