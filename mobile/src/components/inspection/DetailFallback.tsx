import { ApiError } from '@/api/ApiError';
import { DetailSkeleton, ErrorState, Header, NotFoundState, Screen } from '@/components/ui';
import { useSyncStatus } from '@/hooks/data';

interface DetailFallbackProps {
  title: string;
  isLoading: boolean;
  error: unknown;
  retry: () => void;
}

/** The screen of a signed record that has not loaded. */
export function DetailFallback({ title, isLoading, error, retry }: DetailFallbackProps) {
  const { isOffline } = useSyncStatus();

  function renderState() {
    if (isLoading) return <DetailSkeleton />;
    if (error instanceof ApiError && error.kind === 'refused') return <NotFoundState />;
    return <ErrorState isOffline={isOffline} onRetry={retry} />;
  }

  return <Screen header={<Header title={title} />}>{renderState()}</Screen>;
}
