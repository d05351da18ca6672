import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/feedback/FallbackScreen';
import { UnitDetail } from '@/components/organization/UnitDetail';
import { useCompanyView } from '@/hooks/data';
import type { RootScreenProps } from '@/navigation/types';

export function UnitDetailScreen({ route }: RootScreenProps<'UnitDetail'>) {
  const { t } = useTranslation('organization');
  const unit = useCompanyView(({ status, records }) =>
    status === 'ready' ? records.units.get(route.params.unitId) : undefined,
  );
  return unit ? <UnitDetail key={unit.id} unit={unit} /> : <FallbackScreen title={t('title')} />;
}
