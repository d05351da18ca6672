import { useTranslation } from 'react-i18next';

import { LargeHeader, Screen } from '@/components/ui';

export function HomeScreen() {
  const { t } = useTranslation();
  return <Screen header={<LargeHeader title={t('tabs.home')} />}>{null}</Screen>;
}
