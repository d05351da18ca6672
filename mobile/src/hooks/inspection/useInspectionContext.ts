import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompanyRecords, useToday } from '@/hooks/data';
import type { InspectionContext } from '@/lib/inspection/findings';

export function useInspectionContext(): InspectionContext {
  const { t: translateCatalog } = useTranslation('catalog');
  const records = useCompanyRecords();
  const today = useToday();
  return useMemo(() => ({ records, today, translateCatalog }), [records, today, translateCatalog]);
}
