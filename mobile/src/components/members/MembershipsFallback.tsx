import { ErrorState, ListSkeleton, NoPermissionState } from '@/components/ui';
import { useSyncStatus } from '@/hooks/data';
import type { useMemberships } from '@/hooks/members/useMemberships';

/** Says why the members are not shown. */
export function MembershipsFallback({ query }: { query: ReturnType<typeof useMemberships> }) {
  const { isOffline } = useSyncStatus();
  if (!query.isAllowed) return <NoPermissionState />;
  if (query.error) return <ErrorState isOffline={isOffline} onRetry={query.refetch} />;
  return <ListSkeleton rowCount={4} />;
}
