import { RequestErrorState } from '@/components/feedback/RequestErrorState';
import { ListSkeleton, NoPermissionState } from '@/components/ui';
import type { useMemberships } from '@/hooks/members/useMemberships';

/** Says why the members are not shown. */
export function MembershipsFallback({ query }: { query: ReturnType<typeof useMemberships> }) {
  if (!query.isAllowed) return <NoPermissionState />;
  if (query.error) return <RequestErrorState error={query.error} onRetry={query.refetch} />;
  return <ListSkeleton rowCount={4} />;
}
