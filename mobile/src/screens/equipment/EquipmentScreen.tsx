import { useTranslation } from 'react-i18next';

import type { ItemType } from '@/api/types';
import { LargeHeader, Screen } from '@/components/ui';
import type { Status } from '@/lib/status';

export type EquipmentParams =
  | {
      segment?: 'items' | 'kits' | 'fallSystems';
      status?: Status;
      dueWithinDays?: number;
      unitId?: string;
      type?: ItemType;
    }
  | undefined;

export function EquipmentScreen() {
  const { t } = useTranslation();
  return <Screen header={<LargeHeader title={t('tabs.equipment')} />}>{null}</Screen>;
}
