import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../overlay/useConfirm';

/** Returns a function that asks whether to discard unsaved input, such as before a sheet closes. */
export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}

/**
 * Asks before the screen is removed while `hasChanges`, by any button or gesture.
 * Call the returned function after a successful save, before navigating away.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isReleased = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isReleased.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return useCallback(() => {
    isReleased.current = true;
  }, []);
}
