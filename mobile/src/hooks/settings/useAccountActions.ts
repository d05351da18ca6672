import { useTranslation } from 'react-i18next';

import { useAction } from '@/components/feedback/useAction';
import { useConfirm } from '@/components/ui';
import { useSessionActions, useUser } from '@/hooks/data';

import { useUnsentCount } from './useUnsentCount';

export function useAccountActions() {
  const { t } = useTranslation('settings');
  const { email } = useUser();
  const { signOut, deleteAccount } = useSessionActions();
  const count = useUnsentCount();
  const confirm = useConfirm();
  const { runAction, isRunning, errorMessage } = useAction();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm(
      count > 0
        ? {
            title: t('signOut.unsentTitle', { count }),
            message: t('signOut.unsentMessage', { email }),
            confirmLabel: t('signOut.unsentConfirm'),
            isDestructive: true,
          }
        : {
            title: t('signOut.title'),
            message: t('signOut.message'),
            confirmLabel: t('signOut.confirm'),
          },
    );
    if (isConfirmed) await runAction(signOut);
  }

  async function confirmDeletion(): Promise<void> {
    const message = t('deleteAccount.message', { email });
    const isConfirmed = await confirm({
      title: t('deleteAccount.title'),
      message: count > 0 ? `${t('deleteAccount.unsent', { count })} ${message}` : message,
      confirmLabel: t('deleteAccount.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await runAction(deleteAccount);
  }

  return { confirmSignOut, confirmDeletion, isRunning, errorMessage };
}
