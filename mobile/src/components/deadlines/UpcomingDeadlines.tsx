import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/ui';
import { useUpcomingDeadlines } from '@/hooks/deadlines/useUpcomingDeadlines';
import { getDeadlineKey } from '@/lib/deadlines/deadlines';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { DeadlineRow } from './DeadlineRow';

const ROW_COUNT = 3;

export function UpcomingDeadlines() {
  const { t } = useTranslation('deadlines');
  const navigation = useRootNavigation();
  const deadlines = useUpcomingDeadlines(ROW_COUNT);
  if (deadlines.length === 0) return null;
  const openDeadlines = () => navigation.navigate('Tabs', { screen: 'Deadlines', params: {} });
  return (
    <>
      <SectionLabel label={t('upNext')} action={{ label: t('seeAll'), onPress: openDeadlines }} />
      {deadlines.map((deadline) => (
        <DeadlineRow key={getDeadlineKey(deadline)} deadline={deadline} />
      ))}
    </>
  );
}
