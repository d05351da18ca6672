import { ErrorState } from '@/components/ui';
import { useErrorMessage, useSyncStatus } from '@/hooks/data';

/** Says why a request to the server failed: the phone is offline, or `error`. */
export function RequestErrorState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const getErrorMessage = useErrorMessage();
  const { isOffline } = useSyncStatus();
  if (isOffline) return <ErrorState isOffline onRetry={onRetry} />;
  return <ErrorState message={getErrorMessage(error)} onRetry={onRetry} />;
}
