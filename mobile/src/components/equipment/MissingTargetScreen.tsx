import { useTranslation } from 'react-i18next';

import type { TargetType } from '@/api/types';
import { DetailSkeleton, Header, NotFoundState, Screen } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';

import { RecordsPendingState } from './RecordsPendingState';

/** Stands in for a detail screen before the first pull, or once its record is gone. */
export function MissingTargetScreen({ targetType }: { targetType: TargetType }) {
  const { t } = useTranslation('catalog');
  const isReady = useCompanyView((view) => view.status === 'ready');
  return (
    <Screen header={<Header title={t(`targetType.${targetType}`)} />}>
      {isReady ? <NotFoundState /> : <RecordsPendingState skeleton={<DetailSkeleton />} />}
    </Screen>
  );
}
