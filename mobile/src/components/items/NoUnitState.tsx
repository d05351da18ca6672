import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { useRole } from '@/hooks/data';
import { canEditUnits } from '@/lib/permissions';

/** Explains that equipment cannot be added until the company has a unit. */
export function NoUnitState() {
  const { t } = useTranslation('items');
  const role = useRole();
  return (
    <EmptyState
      icon="business-outline"
      title={t('unit.emptyTitle')}
      message={t(canEditUnits(role) ? 'unit.emptyMessage' : 'unit.emptyAskAdmin')}
    />
  );
}
