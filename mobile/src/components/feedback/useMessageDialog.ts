import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui';

/** Returns a function that shows a dialog with only a Close button, and resolves when it has closed. */
export function useMessageDialog() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async function showMessage(title: string, message: string): Promise<void> {
    await confirm({ title, message, confirmLabel: t('actions.close'), cancelLabel: null });
  };
}
