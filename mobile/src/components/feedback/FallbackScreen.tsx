import { RecordsPendingState } from '@/components/equipment/RecordsPendingState';
import {
  DetailSkeleton,
  FormSkeleton,
  Header,
  ListSkeleton,
  NoPermissionState,
  NotFoundState,
  Screen,
} from '@/components/ui';
import { useCompanyView } from '@/hooks/data';

const SKELETONS = { detail: <DetailSkeleton />, list: <ListSkeleton />, form: <FormSkeleton /> };

export interface FallbackScreenProps {
  title: string;
  /** The kind of screen that is replaced, which decides the skeleton and the leading button. */
  kind?: keyof typeof SKELETONS;
}

/** Replaces a screen whose record has not loaded, is gone, or is closed to the user's role. */
export function FallbackScreen({
  title,
  kind = 'detail',
  isAllowed = true,
}: FallbackScreenProps & { isAllowed?: boolean }) {
  const isReady = useCompanyView((view) => view.status === 'ready');

  function renderState() {
    if (!isAllowed) return <NoPermissionState />;
    return isReady ? <NotFoundState /> : <RecordsPendingState skeleton={SKELETONS[kind]} />;
  }

  return (
    <Screen header={<Header leading={kind === 'form' ? 'close' : 'back'} title={title} />}>
      {renderState()}
    </Screen>
  );
}
