import { useTranslation } from 'react-i18next';

import type { Membership } from '@/api/types';
import { useCompanyView } from '@/hooks/data';
import { joinDetails } from '@/lib/equipment/targetDisplay';
import { getUnitLabel } from '@/lib/unitTree';

/** Returns the role's name, and a manager's branch after it. */
export function useRoleText({ role, unitId }: Pick<Membership, 'role' | 'unitId'>): string {
  const { t } = useTranslation('catalog');
  const unitName = useCompanyView((view) => getUnitLabel(view.records, unitId));
  return joinDetails(t(`role.${role}`), unitName);
}
