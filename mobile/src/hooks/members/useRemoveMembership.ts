import { useTranslation } from 'react-i18next';

import type { Membership } from '@/api/types';
import { useAction } from '@/components/feedback/useAction';
import { useConfirm, useToast } from '@/components/ui';
import { useApi, useRefresh } from '@/hooks/data';
import { getMemberName } from '@/lib/members/memberships';

import { useMembershipCache } from './useMemberships';

/** Revokes an invite or removes another member. */
export function useRemoveMembership(membership: Membership, onRemoved: () => void) {
  const { t } = useTranslation('members');
  const api = useApi();
  const confirm = useConfirm();
  const showToast = useToast();
  const { refresh } = useRefresh();
  const { dropMembership } = useMembershipCache();
  const { runAction, isRunning, errorMessage } = useAction();
  const action = membership.status === 'invited' ? 'revoke' : 'remove';
  const name = getMemberName(membership);

  async function removeMembership(): Promise<void> {
    await api.deleteMembership(membership.id);
    onRemoved();
    dropMembership(membership.id);
    showToast(t(`${action}.done`, { name }));
    void refresh();
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`${action}.title`, { name }),
      message: t(`${action}.message`, { code: membership.inviteCode }),
      confirmLabel: t(`${action}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(removeMembership);
  }

  return { label: t(`${action}.action`), confirmRemoval, isRunning, errorMessage };
}
