import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/feedback/useAction';
import { useMessageDialog } from '@/components/feedback/useMessageDialog';
import { useConfirm } from '@/components/ui';
import { useApi, useCompany, useSessionActions, useSignedInSession } from '@/hooks/data';

import { useUnsentCount } from './useUnsentCount';

export function useLeaveCompany() {
  const { t } = useTranslation('settings');
  const api = useApi();
  const company = useCompany();
  const { memberships } = useSignedInSession();
  const { refreshAccount } = useSessionActions();
  const unsentCount = useUnsentCount(company.id);
  const confirm = useConfirm();
  const showMessage = useMessageDialog();
  const { runAction, isRunning, errorMessage } = useAction();

  async function leaveCompany(): Promise<void> {
    const own = memberships.find((entry) => entry.company.id === company.id);
    if (own) await api.deleteMembership(own.membership.id);
    await refreshAccount();
  }

  async function confirmLeave(): Promise<void> {
    // The server would refuse this work from a former member.
    if (unsentCount > 0) {
      return showMessage(t('leave.unsentTitle'), t('leave.unsentMessage', { count: unsentCount }));
    }
    const isConfirmed = await confirm({
      title: t('leave.title', { company: company.name }),
      message: t('leave.message'),
      confirmLabel: t('leave.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(leaveCompany);
  }

  return { confirmLeave, isRunning, errorMessage };
}
