import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/feedback/FallbackScreen';
import { UnitDetail } from '@/components/organization/UnitDetail';
import { useReadyRecord } from '@/hooks/data';
import type { RootScreenProps } from '@/navigation/types';

export function UnitDetailScreen({ route }: RootScreenProps<'UnitDetail'>) {
  const { t } = useTranslation('organization');
  const unit = useReadyRecord((records) => records.units.get(route.params.unitId));
  return unit ? <UnitDetail key={unit.id} unit={unit} /> : <FallbackScreen title={t('title')} />;
}
