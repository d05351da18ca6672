import { useTranslation } from 'react-i18next';

import { LargeHeader, Screen } from '@/components/ui';

export type DeadlinesParams = undefined;

export function DeadlinesScreen() {
  const { t } = useTranslation();
  return <Screen header={<LargeHeader title={t('tabs.deadlines')} />}>{null}</Screen>;
}
