import { useQueryClient } from '@tanstack/react-query';

import type { Membership, MembershipList } from '@/api/types';
import { useCompanyId, useCompanyQuery, useRole } from '@/hooks/data';
import { canManageMembers } from '@/lib/permissions';
import { getCompanyQueryKey } from '@/sync/queryCache';

const QUERY_NAME = 'memberships';

/** The members and open invites, which only an admin may read. Cached for offline use. */
export function useMemberships() {
  const isAllowed = canManageMembers(useRole());
  const { data, error, refetch } = useCompanyQuery(
    [QUERY_NAME],
    (api, companyId) => api.listMemberships(companyId),
    { isEnabled: isAllowed },
  );
  return { isAllowed, memberships: data?.memberships, error, refetch: () => refetch() };
}

/** Writes the server's answer to a change into the cached list, so that it shows at once. */
export function useMembershipCache() {
  const queryClient = useQueryClient();
  const queryKey = getCompanyQueryKey(useCompanyId(), QUERY_NAME);

  function replaceMembership(membershipId: string, replacements: Membership[]): void {
    queryClient.setQueryData<MembershipList>(queryKey, (list) => {
      const others = list?.memberships.filter(({ id }) => id !== membershipId) ?? [];
      return { memberships: [...others, ...replacements] };
    });
    void queryClient.invalidateQueries({ queryKey });
  }

  return {
    putMembership: (membership: Membership) => replaceMembership(membership.id, [membership]),
    dropMembership: (membershipId: string) => replaceMembership(membershipId, []),
  };
}
