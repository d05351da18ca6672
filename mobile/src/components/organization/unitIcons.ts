import type { UnitKind } from '@/api/types';
import type { IconName } from '@/components/ui';

export const UNIT_ICONS: Record<UnitKind, IconName> = {
  site: 'business-outline',
  department: 'people-outline',
  area: 'location-outline',
};
