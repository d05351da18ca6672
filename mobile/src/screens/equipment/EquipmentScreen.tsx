import { useTranslation } from 'react-i18next';

import { LargeHeader, Screen } from '@/components/ui';

export type EquipmentParams = undefined;

export function EquipmentScreen() {
  const { t } = useTranslation();
  return <Screen header={<LargeHeader title={t('tabs.equipment')} />}>{null}</Screen>;
}
