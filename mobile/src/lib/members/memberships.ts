import type { Membership } from '@/api/types';

import { compareStrings, sortByText } from '../text';

export function getMemberName({ name, email, inviteCode }: Membership): string {
  return name ?? email ?? inviteCode ?? '';
}

/** Returns the members by name, and the invites newest first. */
export function groupMemberships(memberships: readonly Membership[]) {
  const active = memberships.filter(({ status }) => status === 'active');
  const invited = memberships.filter(({ status }) => status === 'invited');
  return {
    active: sortByText(active, getMemberName),
    invited: invited.sort((first, second) => compareStrings(second.createdAt, first.createdAt)),
  };
}

export function isInviteExpired({ inviteExpiresAt }: Membership, now: Date): boolean {
  return inviteExpiresAt !== null && Date.parse(inviteExpiresAt) <= now.getTime();
}

export function isLastAdmin(memberships: readonly Membership[], membershipId: string): boolean {
  const admins = memberships.filter(({ role, status }) => role === 'admin' && status === 'active');
  return admins.length === 1 && admins[0]?.id === membershipId;
}
