import { RecordsPendingState } from '@/components/equipment/RecordsPendingState';
import { DetailSkeleton, Header, NoPermissionState, NotFoundState, Screen } from '@/components/ui';
import { useCompanyView } from '@/hooks/data';

interface FallbackScreenProps {
  title: string;
  leading?: 'back' | 'close';
  isAllowed?: boolean;
}

/** Replaces a screen whose record has not loaded, is gone, or is closed to the user's role. */
export function FallbackScreen({ isAllowed = true, ...headerProps }: FallbackScreenProps) {
  const isReady = useCompanyView((view) => view.status === 'ready');
  const readyState = isAllowed ? <NotFoundState /> : <NoPermissionState />;
  return (
    <Screen header={<Header {...headerProps} />}>
      {isReady ? readyState : <RecordsPendingState skeleton={<DetailSkeleton />} />}
    </Screen>
  );
}
