import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui';
import { getTargetLabel, type Target } from '@/lib/targets';

/** Returns a function that asks whether to take a tag away from `owner`. */
export function useConfirmRebind() {
  const { t } = useTranslation('scan');
  const confirm = useConfirm();
  return (owner: Target) =>
    confirm({
      title: t('rebind.title', {
        name: owner.targetType === 'item' ? owner.record.serial : owner.record.name,
      }),
      message: t('rebind.message', { label: getTargetLabel(owner) }),
      confirmLabel: t('rebind.confirm'),
    });
}
