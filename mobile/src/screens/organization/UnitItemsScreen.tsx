import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/feedback/FallbackScreen';
import { UnitItems } from '@/components/organization/UnitItems';
import { useReadyRecord } from '@/hooks/data';
import type { RootScreenProps } from '@/navigation/types';

export function UnitItemsScreen({ route }: RootScreenProps<'UnitItems'>) {
  const { t } = useTranslation('organization');
  const { unitId, status } = route.params;
  const unit = useReadyRecord((records) => records.units.get(unitId));
  if (!unit) return <FallbackScreen title={t('detail.items')} kind="list" />;
  return <UnitItems key={unit.id} unit={unit} initialStatus={status} />;
}
