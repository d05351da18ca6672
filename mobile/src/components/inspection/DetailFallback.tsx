import { ApiError } from '@/api/ApiError';
import { RequestErrorState } from '@/components/feedback/RequestErrorState';
import { DetailSkeleton, Header, NotFoundState, Screen } from '@/components/ui';

interface DetailFallbackProps {
  title: string;
  isLoading: boolean;
  error: unknown;
  retry: () => void;
}

/** The screen of a signed record that has not loaded. */
export function DetailFallback({ title, isLoading, error, retry }: DetailFallbackProps) {
  function renderState() {
    if (isLoading) return <DetailSkeleton />;
    if (error instanceof ApiError && error.kind === 'refused') return <NotFoundState />;
    return <RequestErrorState error={error} onRetry={retry} />;
  }

  return <Screen header={<Header title={title} />}>{renderState()}</Screen>;
}
