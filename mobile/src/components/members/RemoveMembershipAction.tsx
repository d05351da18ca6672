import type { Membership } from '@/api/types';
import { DestructiveAction } from '@/components/settings/DestructiveAction';
import { useRemoveMembership } from '@/hooks/members/useRemoveMembership';

interface RemoveMembershipActionProps {
  membership: Membership;
  onRemoved: () => void;
}

export function RemoveMembershipAction({ membership, onRemoved }: RemoveMembershipActionProps) {
  const { label, confirmRemoval, ...state } = useRemoveMembership(membership, onRemoved);
  return (
    <DestructiveAction
      icon="person-remove-outline"
      title={label}
      onPress={confirmRemoval}
      {...state}
    />
  );
}
