import { useTranslation } from 'react-i18next';

import { FallbackScreen } from '@/components/feedback/FallbackScreen';
import { UnitEditor } from '@/components/organization/UnitEditor';
import { useCompanyView, useRole } from '@/hooks/data';
import { useEditedRecord } from '@/hooks/equipment/useEditedRecord';
import { canEditUnits } from '@/lib/permissions';
import type { RootScreenProps } from '@/navigation/types';

export function UnitFormScreen({ route }: RootScreenProps<'UnitForm'>) {
  const { t } = useTranslation('organization');
  const { unitId, parentId } = route.params ?? {};
  const isAllowed = canEditUnits(useRole());
  const isReady = useCompanyView((view) => view.status === 'ready');
  const unit = useEditedRecord((records) => records.units.get(unitId));
  if (isReady && isAllowed && (unit || !unitId))
    return <UnitEditor unit={unit} parentId={parentId} />;
  const title = t(unitId ? 'form.editTitle' : 'form.newTitle');
  return <FallbackScreen kind="form" title={title} isAllowed={isAllowed} />;
}
