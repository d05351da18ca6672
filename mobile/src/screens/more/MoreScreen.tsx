import { useTranslation } from 'react-i18next';

import { LargeHeader, Screen } from '@/components/ui';

export function MoreScreen() {
  const { t } = useTranslation();
  return <Screen header={<LargeHeader title={t('tabs.more')} />}>{null}</Screen>;
}
